import { memoisePerDatabase, type Database } from '../../db/database.js';
import { catalogueState } from '../../db/schema/catalogue.js';

const selectRevision = memoisePerDatabase(db =>
  db.select({ revision: catalogueState.revision }).from(catalogueState).prepare(),
);

/** Committed revisions, each kept until the current synchronous run ends: one read per list. */
const recentRevisions = new WeakMap<Database, string | undefined>();

function getRevision(db: Database): string | undefined {
  if (recentRevisions.has(db)) {
    return recentRevisions.get(db);
  }
  const revision = selectRevision(db).get()?.revision;
  if (!db.$client.inTransaction) {
    recentRevisions.set(db, revision);
    queueMicrotask(() => expireRevision(db));
  }
  return revision;
}

/** Call with each write to `shoes`, so that a read in the same synchronous run sees the write. */
export function expireRevision(db: Database): void {
  recentRevisions.delete(db);
}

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
