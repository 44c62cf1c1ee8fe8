import { memoisePerDatabase, type Database } from './database.js';

interface QueryDefinition<Value> {
  /** The only table that `load` reads. */
  table: string;
  /** `load` reads only the rows in which this column equals its `key`. If null, `key` is empty. */
  keyColumn: string | null;
  maxEntryCount: number;
  load(db: Database, key: string): Value;
}

const CHANGED_ROWS = { INSERT: ['NEW'], UPDATE: ['OLD', 'NEW'], DELETE: ['OLD'] };

const definitions: QueryDefinition<unknown>[] = [];

const getState = memoisePerDatabase(({ $client: client }) => {
  const state = {
    /** One for each of `definitions`. */
    caches: [] as Map<string, unknown>[],
    dataVersion: undefined as unknown,
    isSnapshotOpen: false,
    /** True only while every row that the connection sees is committed. */
    isCacheEnabled: false,
    begin: client.prepare('BEGIN'),
    commit: client.prepare('COMMIT'),
    selectDataVersion: client.prepare('PRAGMA data_version').pluck(),
  };
  client.function('evict_cache_entry', (cacheIndex: number, key: string) => {
    state.caches[cacheIndex]?.delete(key);
    state.isCacheEnabled = false;
  });
  return state;
});

/** Call outside a transaction, since a rollback would drop the triggers. */
function createMissingCaches(db: Database): void {
  const { caches } = getState(db);
  for (const { table, keyColumn } of definitions.slice(caches.length)) {
    for (const [event, rows] of Object.entries(CHANGED_ROWS)) {
      const keys = keyColumn === null ? ["''"] : rows.map(row => `${row}.${keyColumn}`);
      const evictions = keys.map(key => `evict_cache_entry(${caches.length}, ${key})`);
      db.$client.exec(`
        CREATE TEMP TRIGGER evict_${caches.length}_${event} AFTER ${event} ON main.${table}
        BEGIN SELECT ${evictions.join(', ')}; END`);
    }
    caches.push(new Map());
  }
}

function beginReadSnapshot(db: Database): void {
  const state = getState(db);
  createMissingCaches(db);
  state.begin.run();
  state.isSnapshotOpen = true;
  // The version changes when another connection commits, which fires no trigger on this one.
  const dataVersion = state.selectDataVersion.get();
  if (dataVersion !== state.dataVersion) {
    state.dataVersion = dataVersion;
    state.caches.forEach(cache => cache.clear());
  }
  state.isCacheEnabled = true;
}

/** Does nothing when no snapshot is open. */
export function endReadSnapshot(db: Database): void {
  const state = getState(db);
  const needsCommit = state.isSnapshotOpen && db.$client.inTransaction;
  state.isSnapshotOpen = false;
  state.isCacheEnabled = false;
  if (needsCommit) {
    state.commit.run();
  }
}

/**
 * Runs the synchronous part of `callback` in one read transaction, with cached queries enabled.
 * Separate statements would each lock and unlock the database file.
 */
export function runInReadSnapshot<Result>(db: Database, callback: () => Result): Result {
  if (db.$client.inTransaction) {
    return callback();
  }
  try {
    beginReadSnapshot(db);
    return callback();
  } finally {
    endReadSnapshot(db);
  }
}

/**
 * Caches a query by key. A trigger evicts the key of every row that changes, so a value is never
 * stale. Outside a read snapshot, and therefore in every write, the query runs uncached. Callers
 * share a value and must not change it.
 */
export function createCachedQuery<Value>(
  definition: QueryDefinition<Value>,
): (db: Database, key: string) => Readonly<Value> {
  const cacheIndex = definitions.push(definition) - 1;
  return (db, key) => {
    const { caches, isCacheEnabled } = getState(db);
    const cache = caches[cacheIndex] as Map<string, Value> | undefined;
    if (!cache || !isCacheEnabled) {
      return definition.load(db, key);
    }
    let value = cache.get(key);
    if (value === undefined) {
      value = definition.load(db, key);
      if (cache.size >= definition.maxEntryCount) {
        cache.clear();
      }
      cache.set(key, value);
    }
    return value;
  };
}

/** As `createCachedQuery`, for one value that any change to `table` evicts. */
export function createCachedTableQuery<Value>(
  table: string,
  load: (db: Database) => Value,
): (db: Database) => Readonly<Value> {
  const getValue = createCachedQuery({ table, keyColumn: null, maxEntryCount: 1, load });
  return db => getValue(db, '');
}
