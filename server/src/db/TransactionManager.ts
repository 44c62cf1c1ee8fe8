import type Sqlite from 'better-sqlite3';
import type { Database } from './database.js';
import { disableCaches, enableCaches, evictUncommittedEntries } from './queryCache.js';
import { endReadSnapshot } from './readSnapshot.js';

interface BatchedWrite {
  callback(): unknown;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

export class TransactionManager {
  private readonly transaction: Sqlite.Transaction<(callback: () => unknown) => unknown>;
  private readonly commitCallbacks: (() => void)[] = [];
  private readonly batchedWrites: BatchedWrite[] = [];

  constructor(private readonly db: Database) {
    this.transaction = db.$client.transaction(callback => callback());
  }

  get hasBatchedWrites(): boolean {
    return this.batchedWrites.length > 0;
  }

  /** Runs a synchronous `callback` atomically. A nested call uses a savepoint. */
  runAtomically<Result>(callback: () => Result): Result {
    // A snapshot cannot become a write once another process has committed.
    endReadSnapshot(this.db);
    const previousCallbackCount = this.commitCallbacks.length;
    const body = this.db.$client.inTransaction ? callback : () => this.runWithCaches(callback);
    let result: Result;
    try {
      result = this.transaction.immediate(body) as Result;
    } catch (error) {
      this.commitCallbacks.length = previousCallbackCount;
      evictUncommittedEntries(this.db);
      throw error;
    }
    if (!this.db.$client.inTransaction) {
      this.commitCallbacks.splice(0).forEach(commitCallback => commitCallback());
    }
    return result;
  }

  /**
   * As `runAtomically`, but the calls of one event loop turn share a commit and its disk sync. Each
   * has its own savepoint, so it fails alone, and none settles before the commit.
   */
  runInBatch<Result>(callback: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (!this.hasBatchedWrites) {
        setImmediate(() => this.commitBatch());
      }
      this.batchedWrites.push({ callback, resolve, reject });
    });
  }

  /** Defers `callback` until the outermost transaction commits, and discards it on rollback. */
  runAfterCommit(callback: () => void): void {
    endReadSnapshot(this.db);
    if (this.db.$client.inTransaction) {
      this.commitCallbacks.push(callback);
    } else {
      callback();
    }
  }

  private runWithCaches<Result>(callback: () => Result): Result {
    enableCaches(this.db);
    try {
      return callback();
    } finally {
      disableCaches(this.db);
    }
  }

  private commitBatch(): void {
    const writes = this.batchedWrites.splice(0);
    try {
      const settlers = this.runAtomically(() => writes.map(write => this.runBatchedWrite(write)));
      settlers.forEach(settlePromise => settlePromise());
    } catch (error) {
      writes.forEach(write => write.reject(error));
    }
  }

  /** Returns the function that settles the write's promise. */
  private runBatchedWrite({ callback, resolve, reject }: BatchedWrite): () => void {
    try {
      const result = this.runAtomically(callback);
      return () => resolve(result);
    } catch (error) {
      // An error such as a full disk rolls back the whole batch, not only this savepoint.
      if (!this.db.$client.inTransaction) {
        throw error;
      }
      return () => reject(error);
    }
  }
}
