import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { DATABASE_FILE_NAME, openDatabase } from '../database.js';
import { TransactionManager } from '../TransactionManager.js';

export function readExpiry(client, challenge) {
  return client
    .prepare('SELECT expires_at FROM auth_challenges WHERE challenge = ?')
    .pluck()
    .get(challenge);
}

export function writeExpiry(client, challenge, expiresAt) {
  client.prepare("REPLACE INTO auth_challenges VALUES (?, 'test', ?)").run(challenge, expiresAt);
}

/** A database on disk, and a second connection that sees only its committed rows. */
export function openTwoConnections() {
  const directory = mkdtempSync(join(tmpdir(), 'crosslace-test-'));
  const db = openDatabase(join(directory, DATABASE_FILE_NAME));
  const otherClient = new Sqlite(join(directory, DATABASE_FILE_NAME));
  onTestFinished(() => {
    otherClient.close();
    db.$client.close();
    rmSync(directory, { recursive: true });
  });
  return { db, client: db.$client, otherClient, transactions: new TransactionManager(db) };
}
