import type Sqlite from 'better-sqlite3';

/** Safe only while nothing else uses `client`, since any concurrent write would join the transaction. */
export async function runAsyncTransaction(
  client: Sqlite.Database,
  callback: () => Promise<void>,
): Promise<void> {
  client.exec('BEGIN IMMEDIATE');
  try {
    await callback();
  } catch (error) {
    client.exec('ROLLBACK');
    throw error;
  }
  client.exec('COMMIT');
}
