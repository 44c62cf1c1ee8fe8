import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { expect, it, onTestFinished } from 'vitest';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { openDatabase } from '../../../db/database.js';
import { getShoe } from '../catalogue.service.js';
import { saveShoe } from '../shoeWriter.service.js';

function openSharedDatabase({ context }) {
  const db = openDatabase(join(context.settings.DATA_DIRECTORY, 'shared.sqlite'));
  onTestFinished(() => db.$client.close());
  return { ...context, db };
}

it('serves a repeated read from the cache', async () => {
  const server = createTestServer();
  const { id } = createShoe(server);
  const firstResult = getShoe(server.context, id);
  await setImmediate();
  expect(getShoe(server.context, id)).toBe(firstResult);
});

it('shows an update at once', () => {
  const server = createTestServer();
  const shoe = createShoe(server);
  getShoe(server.context, shoe.id);
  saveShoe(server.context, { ...shoe, name: 'Renamed' });
  expect(getShoe(server.context, shoe.id).name).toBe('Renamed');
});

it('discards a value read inside a transaction that rolls back', () => {
  const server = createTestServer();
  const { context } = server;
  const shoe = createShoe(server);
  expect(() =>
    context.transactions.runAtomically(() => {
      saveShoe(context, { ...shoe, name: 'Uncommitted' });
      throw new Error(getShoe(context, shoe.id).name);
    }),
  ).toThrow('Uncommitted');
  expect(getShoe(context, shoe.id).name).toBe(shoe.name);
});

it('shows an update by another connection in the next request', async () => {
  const server = createTestServer();
  const serverContext = openSharedDatabase(server);
  const shoe = createShoe({ context: serverContext });
  getShoe(serverContext, shoe.id);
  saveShoe(openSharedDatabase(server), { ...shoe, name: 'Renamed' });
  await setImmediate();
  expect(getShoe(serverContext, shoe.id).name).toBe('Renamed');
});
