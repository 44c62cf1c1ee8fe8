import type Sqlite from 'better-sqlite3';
import type { Database } from './database.js';

export class TransactionManager {
  private readonly transaction: Sqlite.Transaction<(callback: () => unknown) => unknown>;
  private readonly commitCallbacks: (() => void)[] = [];

  constructor(private readonly db: Database) {
    this.transaction = db.$client.transaction(callback => callback());
  }

  /** Runs a synchronous `callback` atomically. A nested call uses a savepoint. */
  runAtomically<Result>(callback: () => Result): Result {
    const previousCallbackCount = this.commitCallbacks.length;
    let result: Result;
    try {
      result = this.transaction.immediate(callback) as Result;
    } catch (error) {
      this.commitCallbacks.length = previousCallbackCount;
      throw error;
    }
    if (!this.db.$client.inTransaction) {
      this.commitCallbacks.splice(0).forEach(commitCallback => commitCallback());
    }
    return result;
  }

  /** Defers `callback` until the outermost transaction commits, and discards it on rollback. */
  runAfterCommit(callback: () => void): void {
    if (this.db.$client.inTransaction) {
      this.commitCallbacks.push(callback);
    } else {
      callback();
    }
  }
}
