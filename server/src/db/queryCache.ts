import type { CacheStore } from './cacheStores.js';
import { memoisePerDatabase, type Database } from './database.js';

interface QueryDefinition<Key, Value> {
  /** The only table that `load` reads. */
  table: string;
  /** `load` reads only the rows whose values in these columns give its `key`. */
  keyColumns: string[];
  /** Builds the key from the values of `keyColumns`. Defaults to the first value. */
  createKey?(...columnValues: unknown[]): Key;
  createStore(): CacheStore<NoInfer<Key>, NoInfer<Value>>;
  load(db: Database, key: Key): Value;
}

type Cache = CacheStore<unknown, unknown>;

const CHANGED_ROWS = { INSERT: ['NEW'], UPDATE: ['OLD', 'NEW'], DELETE: ['OLD'] };

const definitions: QueryDefinition<unknown, unknown>[] = [];

const getState = memoisePerDatabase(({ $client: client }) => {
  const state = {
    /** One for each of `definitions`. */
    caches: [] as Cache[],
    /** False outside a transaction, where another connection's commit would go unnoticed. */
    isEnabled: false,
    hasChangedRows: false,
    /** The entries that were stored after the transaction's first change to a cached table. */
    uncommittedEntries: [] as { cache: Cache; key: unknown }[],
    dataVersion: undefined as unknown,
    selectDataVersion: client.prepare('PRAGMA data_version').pluck(),
  };
  function evictEntry(cacheIndex: number, ...columnValues: unknown[]): void {
    const key = definitions[cacheIndex]?.createKey?.(...columnValues) ?? columnValues[0];
    state.caches[cacheIndex]?.delete(key);
    state.hasChangedRows = true;
  }
  client.function('evict_cache_entry', { varargs: true }, evictEntry);
  return state;
});

/** Call outside a transaction, since a rollback would drop the eviction triggers. */
export function createMissingCaches(db: Database): void {
  const { caches } = getState(db);
  for (const { table, keyColumns, createStore } of definitions.slice(caches.length)) {
    for (const [event, rows] of Object.entries(CHANGED_ROWS)) {
      const evictions = rows.map(row => {
        const columnValues = keyColumns.map(column => `${row}.${column}`);
        return `evict_cache_entry(${[caches.length, ...columnValues].join(', ')})`;
      });
      db.$client.exec(`
        CREATE TEMP TRIGGER evict_${caches.length}_${event} AFTER ${event} ON main.${table}
        BEGIN SELECT ${evictions.join(', ')}; END`);
    }
    caches.push(createStore());
  }
}

/** Call at the start of a transaction, and call `disableCaches` at its end. */
export function enableCaches(db: Database): void {
  const state = getState(db);
  // The version changes when another connection commits, which fires no trigger on this one.
  const dataVersion = state.selectDataVersion.get();
  if (dataVersion !== state.dataVersion) {
    state.dataVersion = dataVersion;
    state.caches.forEach(cache => cache.clear());
  }
  state.isEnabled = true;
  state.hasChangedRows = false;
  state.uncommittedEntries = [];
}

export function disableCaches(db: Database): void {
  getState(db).isEnabled = false;
}

/** Call after a rollback, which fires no trigger. */
export function evictUncommittedEntries(db: Database): void {
  for (const { cache, key } of getState(db).uncommittedEntries.splice(0)) {
    cache.delete(key);
  }
}

/**
 * Caches a query by key. A trigger evicts the key of every row that changes, so a value is never
 * stale. Outside a transaction the query runs uncached. Callers must not change a value.
 */
export function createCachedQuery<Key, Value>(
  definition: QueryDefinition<Key, Value>,
): (db: Database, key: Key) => Readonly<Value> {
  const cacheIndex = definitions.push(definition) - 1;
  return (db, key) => {
    const { caches, isEnabled, hasChangedRows, uncommittedEntries } = getState(db);
    const cache = caches[cacheIndex] as CacheStore<Key, Value> | undefined;
    if (!cache || !isEnabled) {
      return definition.load(db, key);
    }
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) {
      return cachedValue;
    }
    const value = definition.load(db, key);
    cache.set(key, value);
    if (hasChangedRows) {
      uncommittedEntries.push({ cache, key });
    }
    return value;
  };
}

/** As `createCachedQuery`, for one value that any change to `table` evicts. */
export function createCachedTableQuery<Value>(
  table: string,
  load: (db: Database) => Value,
): (db: Database) => Readonly<Value> {
  const getValue = createCachedQuery({ table, keyColumns: [], createStore: () => new Map(), load });
  return db => getValue(db, undefined);
}
