import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export const DATABASE_FILE_NAME = 'crosslace.sqlite';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Eight times the default. A checkpoint writes a page once, however often it has changed. */
const CHECKPOINT_PAGE_COUNT = 8000;

class Connection extends Sqlite {
  /** SQLite recompiles a statement whenever a bare LIMIT parameter is bound. `+` prevents that. */
  override prepare<Parameters extends unknown[] | object = unknown[], Result = unknown>(
    source: string,
  ): ReturnType<typeof Sqlite.prototype.prepare<Parameters, Result>> {
    return super.prepare<Parameters, Result>(source.replace(/\blimit (?=[?:])/gi, '$&+'));
  }
}

/** Opens and migrates the database at `filePath`, which may be `:memory:`. */
export function openDatabase(filePath: string): Database {
  const client = new Connection(filePath);
  client.pragma('journal_mode = WAL');
  // WAL defaults to NORMAL, which can lose a committed payment on power failure.
  client.pragma('synchronous = FULL');
  client.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGE_COUNT}`);
  const db = drizzle({ client, casing: 'snake_case' });
  applyMigrations(db);
  return db;
}

function applyMigrations(db: Database): void {
  const readSchemaVersion = (): unknown => db.$client.pragma('schema_version', { simple: true });
  const previousSchemaVersion = readSchemaVersion();
  // With foreign keys on, a migration that rebuilds a table cascades a delete to its children.
  db.$client.pragma('foreign_keys = OFF');
  migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
  if (readSchemaVersion() !== previousSchemaVersion) {
    const violation = db.$client.prepare('PRAGMA foreign_key_check').get();
    if (violation) {
      throw new Error(`Migration left a foreign key violation: ${JSON.stringify(violation)}`);
    }
  }
  db.$client.pragma('foreign_keys = ON');
}

/**
 * Memoises `create` per database. Repositories use it for prepared statements, which cost about an
 * eighth of a query that Drizzle builds on each call.
 */
export function memoisePerDatabase<Value extends object>(
  create: (db: Database) => Value,
): (db: Database) => Value {
  const values = new WeakMap<Database, Value>();
  return db => {
    let value = values.get(db);
    if (!value) {
      value = create(db);
      values.set(db, value);
    }
    return value;
  };
}
