import { expect, test } from 'vitest';
import { BoundedMap } from '../cacheStores.js';
import { createCachedQuery } from '../queryCache.js';
import { runInReadSnapshot } from '../readSnapshot.js';
import { openTwoConnections, readExpiry, writeExpiry } from './connections.js';

const getChallenge = createCachedQuery({
  table: 'auth_challenges',
  keyColumns: ['challenge'],
  createStore: () => new BoundedMap(2),
  load: (db, challenge) => ({ expiresAt: readExpiry(db.$client, challenge) }),
});

function readCached(db, challenge) {
  return runInReadSnapshot(db, () => getChallenge(db, challenge));
}

function setUpCachedRow() {
  const connections = openTwoConnections();
  writeExpiry(connections.client, 'a', 1);
  return { ...connections, cachedValue: readCached(connections.db, 'a') };
}

test('a value stays cached while other keys change', () => {
  const { db, client, cachedValue } = setUpCachedRow();
  writeExpiry(client, 'b', 2);
  expect(readCached(db, 'a')).toBe(cachedValue);
});

test.each([
  ['UPDATE auth_challenges SET expires_at = 2', 2, undefined],
  ["UPDATE auth_challenges SET challenge = 'b'", undefined, 1],
  ["REPLACE INTO auth_challenges VALUES ('a', 'test', 2), ('b', 'test', 3)", 2, 3],
  ['DELETE FROM auth_challenges', undefined, undefined],
])('a cached read shows the result of %s', (statement, expectedA, expectedB) => {
  const { db, client } = setUpCachedRow();
  readCached(db, 'b');
  client.exec(statement);
  expect(readCached(db, 'a').expiresAt).toBe(expectedA);
  expect(readCached(db, 'b').expiresAt).toBe(expectedB);
});

test('a cached read shows another connection’s commit', () => {
  const { db, otherClient } = setUpCachedRow();
  writeExpiry(otherClient, 'a', 2);
  expect(readCached(db, 'a').expiresAt).toBe(2);
});

test('a value that a rolled-back transaction read is not cached', () => {
  const { db, client, transactions } = setUpCachedRow();
  const writeAndFail = () => {
    writeExpiry(client, 'a', 2);
    throw new Error(`Read ${getChallenge(db, 'a').expiresAt}`);
  };
  expect(() => runInReadSnapshot(db, () => transactions.runAtomically(writeAndFail))).toThrow(
    'Read 2',
  );
  expect(readCached(db, 'a').expiresAt).toBe(1);
});

test('a transaction does not see a value that its rolled-back savepoint read', () => {
  const { db, client, transactions } = setUpCachedRow();
  const writeAndFail = () => {
    writeExpiry(client, 'a', 2);
    throw new Error(`Read ${getChallenge(db, 'a').expiresAt}`);
  };
  transactions.runAtomically(() => {
    expect(() => transactions.runAtomically(writeAndFail)).toThrow('Read 2');
    expect(getChallenge(db, 'a').expiresAt).toBe(1);
  });
});

test('a value is not cached when its transaction fails to commit', () => {
  const { db, client, transactions } = setUpCachedRow();
  const violateDeferredConstraint = () => {
    client.pragma('defer_foreign_keys = ON');
    client.exec("INSERT INTO apple_identities VALUES ('subject', 'unknown-user')");
    writeExpiry(client, 'a', 2);
    getChallenge(db, 'a');
  };
  expect(() => transactions.runAtomically(violateDeferredConstraint)).toThrow('FOREIGN KEY');
  expect(readCached(db, 'a').expiresAt).toBe(1);
});

test('a value that a committed transaction read stays cached', () => {
  const { db, client, transactions } = setUpCachedRow();
  const value = transactions.runAtomically(() => {
    writeExpiry(client, 'a', 2);
    return getChallenge(db, 'a');
  });
  expect(readCached(db, 'a')).toBe(value);
});

test('a transaction reads a cached value', () => {
  const { db, transactions, cachedValue } = setUpCachedRow();
  expect(transactions.runAtomically(() => getChallenge(db, 'a'))).toBe(cachedValue);
});

test('a transaction sees another connection’s commit', () => {
  const { db, otherClient, transactions } = setUpCachedRow();
  writeExpiry(otherClient, 'a', 2);
  expect(transactions.runAtomically(() => getChallenge(db, 'a')).expiresAt).toBe(2);
});

test('a read after a transaction sees another connection’s commit', () => {
  const { db, otherClient, transactions } = setUpCachedRow();
  transactions.runAtomically(() => getChallenge(db, 'a'));
  writeExpiry(otherClient, 'a', 2);
  expect(getChallenge(db, 'a').expiresAt).toBe(2);
});

test('a cache holds no more than its limit', () => {
  const { db, cachedValue } = setUpCachedRow();
  readCached(db, 'b');
  readCached(db, 'c');
  expect(readCached(db, 'a')).not.toBe(cachedValue);
});

test('a transaction inside a snapshot can write after another connection has committed', () => {
  const { db, client, otherClient, transactions } = setUpCachedRow();
  runInReadSnapshot(db, () => {
    writeExpiry(otherClient, 'b', 2);
    transactions.runAtomically(() => writeExpiry(client, 'a', 3));
  });
  expect(readExpiry(otherClient, 'a')).toBe(3);
});

test('a snapshot ends when its callback throws', () => {
  const { db, client } = openTwoConnections();
  expect(() => runInReadSnapshot(db, () => client.exec('invalid'))).toThrow('syntax error');
  expect(client.inTransaction).toBe(false);
});
