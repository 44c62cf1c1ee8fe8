import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createCachedTableQuery } from '../../db/queryCache.js';

const selectRevision = memoisePerDatabase(db =>
  db.$client.prepare<[], string>('SELECT revision FROM catalogue_state').pluck(),
);

const getRevision = createCachedTableQuery('catalogue_state', db => selectRevision(db).get());

/**
 * Memoises a value derived from the approved shoes. The revision is stored in the database, so a
 * rollback and a write by another process both invalidate the value.
 */
export function memoisePerRevision<Value>(
  create: (db: Database) => Value,
): (db: Database) => Value {
  const entries = new WeakMap<Database, { revision: string | undefined; value: Value }>();
  return db => {
    const revision = getRevision(db);
    let entry = entries.get(db);
    if (!entry || entry.revision !== revision) {
      entry = { revision, value: create(db) };
      entries.set(db, entry);
    }
    return entry.value;
  };
}
