import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../test/testServer.js';
import { startTrade } from '../../../test/trades.js';
import { findTradeState } from '../../modules/trades/tradeState.repository.js';
import { openDatabase } from '../database.js';

/** Returns the path of a database that has only the first migration. */
function createFirstSchemaDatabase() {
  const directory = mkdtempSync(join(tmpdir(), 'crosslace-migrations-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync(new URL('../../../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = join(directory, 'meta', '_journal.json');
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'));
  writeFileSync(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));

  const client = new Sqlite(join(directory, 'first.sqlite'));
  migrate(drizzle({ client }), { migrationsFolder: directory });
  return client.close().name;
}

/** Fills each table at `targetPath` from the same columns of `client`. Returns the table names. */
function copyRows(client, targetPath) {
  const selectNames = query => client.prepare(query).pluck().all();
  client.pragma('foreign_keys = OFF');
  client.prepare('ATTACH ? AS target').run(targetPath);
  const tableNames = selectNames(
    `SELECT name FROM target.sqlite_schema
     WHERE type = 'table' AND name NOT IN ('__drizzle_migrations', 'sqlite_sequence')`,
  );
  for (const table of tableNames) {
    const columns = selectNames(`SELECT name FROM pragma_table_info('${table}', 'target')`).map(
      name => `"${name}"`,
    );
    client.exec(`INSERT INTO target.${table} (${columns}) SELECT ${columns} FROM main.${table}`);
  }
  client.exec('DETACH target');
  return tableNames;
}

function countRows(db, table) {
  return db.$client.prepare(`SELECT count(*) FROM ${table}`).pluck().get();
}

it('migrates a populated database of the first schema without losing a row', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'complete', cashCents: 4000 });
  await startTrade(server, { status: 'in_transit' });
  const databasePath = createFirstSchemaDatabase();
  const tableNames = copyRows(server.context.db.$client, databasePath);

  const migratedDb = openDatabase(databasePath);
  onTestFinished(() => void migratedDb.$client.close());
  const hasLostRows = table => countRows(migratedDb, table) < countRows(server.context.db, table);
  expect(tableNames.filter(hasLostRows)).toEqual([]);
  expect(findTradeState(migratedDb, trade.id).trade.status).toBe('complete');
});
