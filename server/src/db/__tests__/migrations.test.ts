import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../test/testServer.js';
import { startTrade } from '../../../test/trades.js';
import { updateClosetItemRow } from '../../modules/closet/closet.repository.js';
import {
  listFollowedActivities,
  listPreviewPairs,
} from '../../modules/feed/activity.repository.js';
import { listSizeStats } from '../../modules/market/shoeStats.repository.js';
import { findTradeState } from '../../modules/trades/tradeState.repository.js';
import { openDatabase } from '../database.js';
import { MAX_ID } from '../ids.js';

/** Returns the path of a database that has only the first `migrationCount` migrations. */
function createOldDatabase(migrationCount) {
  const directory = mkdtempSync(join(tmpdir(), 'crosslace-migrations-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  cpSync(new URL('../../../migrations', import.meta.url), directory, { recursive: true });
  const journalPath = join(directory, 'meta', '_journal.json');
  const journal = JSON.parse(readFileSync(journalPath, 'utf8'));
  writeFileSync(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );

  const client = new Sqlite(join(directory, 'old.sqlite'));
  migrate(drizzle({ client }), { migrationsFolder: directory });
  return client.close().name;
}

/** Fills the tables at `targetPath` that `client` also has. Returns their names. */
function copyRows(client, targetPath) {
  const selectNames = query => client.prepare(query).pluck().all();
  client.pragma('foreign_keys = OFF');
  client.prepare('ATTACH ? AS target').run(targetPath);
  const tableNames = selectNames(
    `SELECT name FROM target.sqlite_schema
     WHERE type = 'table' AND name NOT IN ('__drizzle_migrations', 'sqlite_sequence')
       AND name IN (SELECT name FROM main.sqlite_schema)`,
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
  const databasePath = createOldDatabase(1);
  const tableNames = copyRows(server.context.db.$client, databasePath);

  const migratedDb = openDatabase(databasePath);
  onTestFinished(() => void migratedDb.$client.close());
  const hasLostRows = table => countRows(migratedDb, table) < countRows(server.context.db, table);
  expect(tableNames.filter(hasLostRows)).toEqual([]);
  expect(findTradeState(migratedDb, trade.id).trade.status).toBe('complete');
});

describe('a database of release 1.0', () => {
  function migrateReleaseData() {
    const client = new Sqlite(createOldDatabase(5));
    client.pragma('foreign_keys = ON');
    client.exec(readFileSync(new URL('release-1.0.sql', import.meta.url), 'utf8'));
    const db = openDatabase(client.close().name);
    onTestFinished(() => void db.$client.close());
    return db;
  }

  const readFeed = db =>
    listFollowedActivities(db, 'follower', MAX_ID, 10).map(entry => ({
      pairCount: entry.pairCount,
      pairIds: listPreviewPairs(db, entry).map(pair => pair.id),
    }));

  it('keeps the pairs of each Following entry', () => {
    expect(readFeed(migrateReleaseData())).toEqual([
      { pairCount: 1, pairIds: ['pair-3'] },
      { pairCount: 2, pairIds: ['pair-2', 'pair-1'] },
    ]);
  });

  it('still removes a deleted pair from its Following entry', () => {
    const db = migrateReleaseData();
    ['pair-2', 'pair-3'].forEach(id => updateClosetItemRow(db, id, { archivedAt: 9 }));
    expect(readFeed(db)).toEqual([{ pairCount: 1, pairIds: ['pair-1'] }]);
  });

  it('keeps the figures of each size', () => {
    expect(listSizeStats(migrateReleaseData(), 'shoe')).toEqual([
      { sizeUS: 10, availableCount: 3, demand: 1, tradeCount: 1, medianValueCents: 21_000 },
    ]);
  });

  it('still counts the available pairs of a size', () => {
    const db = migrateReleaseData();
    updateClosetItemRow(db, 'pair-1', { willingness: 3 });
    expect(listSizeStats(db, 'shoe')).toMatchObject([{ availableCount: 2 }]);
  });
});
