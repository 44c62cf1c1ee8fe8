import { expect, test } from 'vitest';
import { openTwoConnections, readExpiry, writeExpiry } from './connections.js';

async function listStatuses(promises) {
  return (await Promise.allSettled(promises)).map(result => result.status);
}

test('writes of one turn share a commit, and resolve only after it', async () => {
  const { client, otherClient, transactions } = openTwoConnections();
  const [valueAfterCommit, valueDuringBatch] = await Promise.all([
    transactions
      .runInBatch(() => writeExpiry(client, 'a', 1))
      .then(() => readExpiry(otherClient, 'a')),
    transactions.runInBatch(() => readExpiry(otherClient, 'a')),
  ]);
  expect(valueDuringBatch).toBeUndefined();
  expect(valueAfterCommit).toBe(1);
});

test('a write that throws loses only its own rows and commit callbacks', async () => {
  const { client, otherClient, transactions } = openTwoConnections();
  const keys = ['a', 'b', 'c'];
  const committedKeys = [];
  const writes = keys.map(key =>
    transactions.runInBatch(() => {
      writeExpiry(client, key, 1);
      transactions.runAfterCommit(() => committedKeys.push(key));
      if (key === 'b') {
        throw new Error('Refused');
      }
    }),
  );
  expect(await listStatuses(writes)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(keys.map(key => readExpiry(otherClient, key))).toEqual([1, undefined, 1]);
  expect(committedKeys).toEqual(['a', 'c']);
});

test.each([
  [
    'the transaction is rolled back',
    "INSERT OR ROLLBACK INTO auth_challenges VALUES ('a', 'test', 2)",
  ],
  [
    'the commit fails',
    "PRAGMA defer_foreign_keys = ON; INSERT INTO apple_identities VALUES ('a', 'absent')",
  ],
])('every write of a batch is rejected when %s', async (_description, statement) => {
  const { client, transactions } = openTwoConnections();
  const writes = [
    transactions.runInBatch(() => writeExpiry(client, 'a', 1)),
    transactions.runInBatch(() => client.exec(statement)),
    transactions.runInBatch(() => writeExpiry(client, 'c', 1)),
  ];
  expect(await listStatuses(writes)).toEqual(['rejected', 'rejected', 'rejected']);
  expect([readExpiry(client, 'a'), readExpiry(client, 'c')]).toEqual([undefined, undefined]);
});
