import { memoisePerDatabase, type Database } from './database.js';
import {
  createMissingCaches,
  disableCaches,
  enableCaches,
  evictUncommittedEntries,
} from './queryCache.js';

const getSnapshot = memoisePerDatabase(({ $client: client }) => ({
  isOpen: false,
  begin: client.prepare('BEGIN'),
  commit: client.prepare('COMMIT'),
}));

function beginReadSnapshot(db: Database): void {
  const snapshot = getSnapshot(db);
  createMissingCaches(db);
  snapshot.begin.run();
  snapshot.isOpen = true;
  enableCaches(db);
}

/** Does nothing when no snapshot is open. */
export function endReadSnapshot(db: Database): void {
  const snapshot = getSnapshot(db);
  if (!snapshot.isOpen) {
    return;
  }
  snapshot.isOpen = false;
  disableCaches(db);
  // A handler may have written without a transaction of its own, and this commit can fail.
  evictUncommittedEntries(db);
  if (db.$client.inTransaction) {
    snapshot.commit.run();
  }
}

/**
 * Runs the synchronous part of `callback` in one read transaction, which fills the query caches.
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
