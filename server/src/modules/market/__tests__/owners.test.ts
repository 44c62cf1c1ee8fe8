import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createPair } from '../../../../test/pairs.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { updateClosetItemRow } from '../../closet/closet.repository.js';
import { blockMember } from '../../social/blocks.service.js';
import { saveWishlistEntry } from '../../wishlist/wishlistEntries.service.js';

let server, trader, shoe;

beforeEach(() => {
  server = createTestServer();
  trader = createTrader(server);
  shoe = createShoe(server, { estimatedValueCents: 34_000 });
});

const requestOwners = (query = {}) => trader.api.get(`/shoes/${shoe.id}/owners`).query(query);
const listOwners = async query => (await requestOwners(query).expect(200)).body.items;
const getPairIds = listings => listings.map(listing => listing.pair.id);

function createListing(overrides = {}, matchingPair = undefined) {
  const owner = createTrader(server);
  if (matchingPair) {
    saveWishlistEntry(server.context, owner.id, matchingPair.shoeId, [matchingPair.sizeUS]);
  }
  return createPair(server, owner, { shoeId: shoe.id, ...overrides });
}

function createMyPair(estimatedValueCents, overrides = {}) {
  return createPair(server, trader, {
    shoeId: createShoe(server, { estimatedValueCents }).id,
    ...overrides,
  });
}

it('lists only requestable pairs of other, unblocked members in the given sizes', async () => {
  const expectedPairs = [createListing(), createListing({ sizeUS: 11, willingness: 2 })];
  createListing({ sizeUS: 9 });
  createListing({ willingness: 3 });
  createListing({ lockTradeId: 'trade-1' });
  createListing({ condition: 'used' });
  blockMember(server.context, createListing().ownerId, trader.id);
  createPair(server, trader, { shoeId: shoe.id });
  expect(getPairIds(await listOwners({ sizes: '10.5,11' }))).toEqual(
    expectedPairs.map(pair => pair.id).reverse(),
  );
});

it.each([{ sizes: '' }, { sizes: '10,big' }, { cursor: 'abc' }])('refuses %j', async query => {
  expect((await requestOwners(query)).status).toBe(422);
});

it('puts mutual matches first', async () => {
  const mutualPair = createListing({}, createMyPair(31_000));
  const otherPair = createListing();
  expect(await listOwners()).toMatchObject([
    { pair: { id: mutualPair.id }, isMutual: true },
    { pair: { id: otherPair.id }, isMutual: false },
  ]);
});

it('puts a mutual match before hundreds of newer listings', async () => {
  const mutualPair = createListing({}, createMyPair(31_000));
  Array.from({ length: 300 }, () => createListing());
  expect((await listOwners())[0]).toMatchObject({ pair: { id: mutualPair.id }, isMutual: true });
});

it('moves a listing to its new size after both sizes have been read', async () => {
  const pair = createListing({ sizeUS: 9 });
  await listOwners({ sizes: '9,11' });
  updateClosetItemRow(server.context.db, pair.id, { sizeUS: 11 });
  expect(await listOwners({ sizes: '9' })).toEqual([]);
  expect(getPairIds(await listOwners({ sizes: '11' }))).toEqual([pair.id]);
});

it('marks an owner as mutual once they add my pair to their Wishlist', async () => {
  const myPair = createMyPair(31_000);
  const { ownerId } = createListing();
  await listOwners();
  saveWishlistEntry(server.context, ownerId, myPair.shoeId, [myPair.sizeUS]);
  expect(await listOwners()).toMatchObject([{ isMutual: true }]);
});

it('counts each other, unblocked owner once in the shoe’s detail', async () => {
  createPair(server, { id: createListing().ownerId }, { shoeId: shoe.id });
  createPair(server, trader, { shoeId: shoe.id });
  blockMember(server.context, createListing().ownerId, trader.id);
  const { body } = await trader.api.get(`/shoes/${shoe.id}?sizeUS=10.5`);
  expect(body.ownerCount).toBe(1);
});

it('pages without a repeat or gap while pairs are added', async () => {
  const myPair = createMyPair(31_000);
  const pairIds = Array.from(
    { length: 210 },
    (_, index) => createListing({ sizeUS: 9 + (index % 3) }, index % 2 ? myPair : undefined).id,
  );
  const listedIds = [];
  let cursor;
  do {
    const { body } = await requestOwners({ limit: 70, cursor });
    listedIds.push(...getPairIds(body.items));
    createListing({}, myPair);
    cursor = body.nextCursor;
  } while (cursor);
  expect(listedIds.toSorted()).toEqual(pairIds);
});

describe('suggested offer', () => {
  it('gives the pair that the owner wants, with balancing cash', async () => {
    const myPair = createMyPair(31_000);
    createMyPair(34_000);
    const pair = createListing({}, myPair);
    const [{ offer }] = await listOwners();
    expect(offer).toEqual({
      toUserId: pair.ownerId,
      fromItemIds: [myPair.id],
      toItemIds: [pair.id],
      cashCents: 3000,
      cashPayer: 'from',
    });
  });

  it('can be sent as it stands', async () => {
    createListing({}, createMyPair(31_000));
    const [{ offer }] = await listOwners();
    expect((await trader.api.post('/offers').send(offer)).body.status).toBe('pending');
  });

  it('falls back to the requestable pair closest in value', async () => {
    createMyPair(10_000);
    createMyPair(34_000, { willingness: 3 });
    const closestPair = createMyPair(36_000);
    createListing();
    expect(await listOwners()).toMatchObject([
      { offer: { fromItemIds: [closestPair.id], cashCents: 2000, cashPayer: 'to' } },
    ]);
  });

  it('never gives the same shoe in the same size', async () => {
    createListing({}, createPair(server, trader, { shoeId: shoe.id }));
    expect(await listOwners()).toMatchObject([
      {
        isMutual: false,
        myPair: null,
        offer: { fromItemIds: [], cashCents: 0, cashPayer: 'none' },
      },
    ]);
  });
});

describe('size swap', () => {
  it('gives the swap pair for other sizes, to owners who want it first', async () => {
    const swapPair = createPair(server, trader, { shoeId: shoe.id, willingness: 3 });
    const mutualPair = createListing({ sizeUS: 11 }, swapPair);
    const otherPair = createListing({ sizeUS: 11 }, createMyPair(34_000));
    createListing();
    const offer = { fromItemIds: [swapPair.id], cashPayer: 'none' };
    expect(await listOwners({ swapItemId: swapPair.id })).toMatchObject([
      { pair: { id: mutualPair.id }, isMutual: true, offer },
      { pair: { id: otherPair.id }, isMutual: false, offer },
    ]);
  });

  it('refuses another member’s pair', async () => {
    expect((await requestOwners({ swapItemId: createListing().id })).status).toBe(404);
  });

  it('refuses a locked pair', async () => {
    const lockedPair = createMyPair(34_000, { lockTradeId: 'trade-1' });
    expect((await requestOwners({ swapItemId: lockedPair.id })).status).toBe(409);
  });
});
