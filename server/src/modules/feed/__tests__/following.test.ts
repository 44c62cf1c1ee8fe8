import { beforeEach, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { readAllPages } from '../../../../test/pages.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { updateClosetItemRow } from '../../closet/closet.repository.js';
import { addClosetItems } from '../../closet/closet.service.js';
import { setWillingnessOfItems } from '../../closet/closetBulk.service.js';

let server, viewer, owner, shoe;

beforeEach(async () => {
  server = createTestServer();
  viewer = createTrader(server);
  owner = createTrader(server);
  shoe = createShoe(server);
  await viewer.api.put(`/follows/${owner.id}`);
});

function addPairs(pairCount, { importJobId, member = owner, ...overrides } = {}) {
  const input = {
    shoeId: shoe.id,
    sizeUS: 10,
    condition: 'deadstock',
    hasBox: true,
    willingness: 1,
    photoUrls: [],
    ...overrides,
  };
  return addClosetItems(server.context, member, Array(pairCount).fill(input), importJobId);
}

function readFeed(query) {
  return readAllPages(viewer, '/feed/following', query);
}

it('pages the new pairs of several collectors, newest first', async () => {
  const secondOwner = createTrader(server);
  await viewer.api.put(`/follows/${secondOwner.id}`);
  const pairs = [owner, secondOwner, secondOwner, owner, secondOwner].flatMap(member =>
    addPairs(1, { member }),
  );
  const entries = await readFeed({ limit: 2 });
  expect(entries.map(entry => entry.pairs[0].id)).toEqual(pairs.map(pair => pair.id).reverse());
});

it('omits a collector after an unfollow', async () => {
  addPairs(1);
  await viewer.api.delete(`/follows/${owner.id}`);
  expect(await readFeed()).toEqual([]);
});

it('shows the batches of an import as one entry that counts public pairs only', async () => {
  addPairs(4, { importJobId: 'import-1' });
  addPairs(3, { importJobId: 'import-1' });
  addPairs(2, { importJobId: 'import-1', condition: 'used' });
  expect(await readFeed()).toMatchObject([{ type: 'closet', pairCount: 7, pairs: [{}, {}, {}] }]);
});

it.each([
  ['deleted', () => ({ archivedAt: 1 })],
  ['flagged', () => ({ inspectionHold: 'flagged' })],
  ['traded away', () => ({ ownerId: createTrader(server).id })],
])('drops a pair that is %s', async (_description, getChanges) => {
  const [removedPair, remainingPair] = addPairs(2, { importJobId: 'import-1' });
  updateClosetItemRow(server.context.db, removedPair.id, getChanges());
  expect(await readFeed()).toMatchObject([{ pairCount: 1, pairs: [{ id: remainingPair.id }] }]);
});

it('drops an entry with its last pair', async () => {
  const [pair] = addPairs(1);
  await owner.api.delete(`/closet/${pair.id}`).expect(204);
  expect(await readFeed()).toEqual([]);
});

it('moves a pair that is opened to trade to a new entry', async () => {
  const [openedPair] = addPairs(1, { willingness: 3 });
  const [newerPair] = addPairs(1);
  await owner.api.patch(`/closet/${openedPair.id}`).send({ willingness: 2 });
  expect(await readFeed()).toMatchObject([
    { isUpdate: true, pairs: [{ id: openedPair.id }] },
    { isUpdate: false, pairs: [{ id: newerPair.id }] },
  ]);
});

it('shows pairs that are opened together as one entry', async () => {
  const itemIds = addPairs(2, { willingness: 3 }).map(pair => pair.id);
  setWillingnessOfItems(server.context, owner.id, itemIds, 1);
  expect(await readFeed()).toMatchObject([{ isUpdate: true, pairCount: 2 }]);
});

it.each([
  [1, 2],
  [1, 3],
  [3, 3],
])('adds no entry when willingness goes from %i to %i', async (previous, willingness) => {
  const [pair] = addPairs(1, { willingness: previous });
  await owner.api.patch(`/closet/${pair.id}`).send({ willingness }).expect(200);
  expect(await readFeed()).toMatchObject([{ isUpdate: false }]);
});

it.each([
  [[9, 10, 11], true],
  [[9], false],
])('marks Wishlist sizes 9 and 10 changed to %j as an update: %s', async (sizes, isUpdate) => {
  await owner.api.put(`/wishlist/${shoe.id}`).send({ sizes: [9, 10] });
  await owner.api.put(`/wishlist/${shoe.id}`).send({ sizes });
  expect(await readFeed()).toMatchObject([{ isUpdate }]);
});

it('shows a Wishlist shoe once, with its current sizes', async () => {
  await owner.api.put(`/wishlist/${shoe.id}`).send({ sizes: [9] });
  await owner.api.put(`/wishlist/${shoe.id}`).send({ sizes: [9, 9.5] });
  expect(await readFeed()).toMatchObject([
    { type: 'wishlist', shoe: { id: shoe.id }, sizes: [9, 9.5] },
  ]);
});

it('drops a shoe that leaves the Wishlist', async () => {
  await owner.api
    .put(`/wishlist/${shoe.id}`)
    .send({ sizes: [9] })
    .expect(200);
  await owner.api.delete(`/wishlist/${shoe.id}`);
  expect(await readFeed()).toEqual([]);
});
