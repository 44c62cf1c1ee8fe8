import Sqlite from 'better-sqlite3';
import { runAsyncTransaction } from '../asyncTransaction.js';

export interface Collection<Value> {
  getValue(key: string): Value | undefined;
  setValue(key: string, value: Value): void;
  deleteValue(key: string): void;
  /** In insertion order. */
  listValues(): Value[];
}

/**
 * The stand-ins' own records. Like a real provider's, they are outside the application's
 * database, so they survive its restarts and ignore its rollbacks.
 */
export class StandInStore {
  private readonly client: Sqlite.Database;

  constructor(filePath: string) {
    this.client = new Sqlite(filePath);
    this.client.pragma('journal_mode = WAL');
    this.client.exec(
      'CREATE TABLE IF NOT EXISTS records (collection TEXT, key TEXT, value TEXT, UNIQUE (collection, key))',
    );
  }

  openCollection<Value>(name: string): Collection<Value> {
    const selectOne = this.client
      .prepare<[string, string], string>(
        'SELECT value FROM records WHERE collection = ? AND key = ?',
      )
      .pluck();
    const selectAll = this.client
      .prepare<[string], string>('SELECT value FROM records WHERE collection = ? ORDER BY rowid')
      .pluck();
    const upsert = this.client.prepare(
      'INSERT INTO records VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
    );
    const deleteOne = this.client.prepare('DELETE FROM records WHERE collection = ? AND key = ?');
    return {
      getValue(key) {
        const json = selectOne.get(name, key);
        return json === undefined ? undefined : JSON.parse(json);
      },
      setValue(key, value) {
        upsert.run(name, key, JSON.stringify(value));
      },
      deleteValue(key) {
        deleteOne.run(name, key);
      },
      listValues: () => selectAll.all(name).map(json => JSON.parse(json)),
    };
  }

  runTransaction(callback: () => Promise<void>): Promise<void> {
    return runAsyncTransaction(this.client, callback);
  }

  closeStore(): void {
    this.client.close();
  }
}
