import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createPair } from '../../../../test/pairs.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { recordTrades } from '../../../../test/priceHistory.js';
import { blockMember } from '../../social/blocks.service.js';
import { MAX_WISHLIST_ITEMS, WISHLIST_SCAN_LIMIT } from '../wishlist.rules.js';
import {
  mergeWishlistShoe,
  removeWishlistSize,
  saveWishlistEntry,
} from '../wishlistEntries.service.js';

let server, trader, shoe;

beforeEach(() => {
  server = createTestServer();
  trader = createTrader(server);
  shoe = createShoe(server);
});

const putSizes = (sizes, shoeId = shoe.id) => trader.api.put(`/wishlist/${shoeId}`).send({ sizes });
const listItems = async (query = {}) => (await trader.api.get('/wishlist').query(query)).body.items;

function createOwner(pairOverrides = {}, matchingPair = undefined) {
  const owner = createTrader(server);
  createPair(server, owner, { shoeId: shoe.id, ...pairOverrides });
  if (matchingPair) {
    saveWishlistEntry(server.context, owner.id, matchingPair.shoeId, [matchingPair.sizeUS]);
  }
  return owner;
}

describe('saving', () => {
  it('stores distinct sizes in order', async () => {
    const { body } = await putSizes([11, 10.5, 11]).expect(200);
    expect(body).toMatchObject({ ownerId: trader.id, shoeId: shoe.id, sizes: [10.5, 11] });
  });

  it('replaces the sizes of an existing entry', async () => {
    const { body: firstItem } = await putSizes([10]);
    await putSizes([9]);
    expect(await listItems()).toMatchObject([{ id: firstItem.id, sizes: [9] }]);
  });

  it.each([[[]], [[10.25]], [[42]], [['10']], [null]])(
    'refuses sizes %j and keeps the entry',
    async sizes => {
      await putSizes([10]);
      await putSizes(sizes).expect(422);
      expect(await listItems()).toMatchObject([{ sizes: [10] }]);
    },
  );

  it('refuses a size outside the shoe’s category', async () => {
    const { body } = await putSizes(
      [6, 9],
      createShoe(server, { sizeCategory: 'youth' }).id,
    ).expect(422);
    expect(body.message).toContain('US 9Y');
  });

  it('refuses another member’s pending shoe', async () => {
    const pendingShoe = createShoe(server, {
      status: 'pending',
      submittedById: createTrader(server).id,
    });
    expect((await putSizes([10], pendingShoe.id)).status).toBe(404);
  });

  it('allows only edits once the Wishlist is full', async () => {
    await putSizes([10]);
    for (let index = 1; index < MAX_WISHLIST_ITEMS; index += 1) {
      saveWishlistEntry(server.context, trader.id, createShoe(server).id, [10]);
    }
    expect((await putSizes([10], createShoe(server).id)).body.code).toBe('wishlist_full');
    expect((await putSizes([11])).status).toBe(200);
  });

  it('treats a repeated delete as done', async () => {
    await putSizes([10]);
    await trader.api.delete(`/wishlist/${shoe.id}`).expect(204);
    await trader.api.delete(`/wishlist/${shoe.id}`).expect(204);
    expect(await listItems()).toEqual([]);
  });
});

describe('listing', () => {
  it('pages newest first', async () => {
    const newerShoe = createShoe(server);
    await putSizes([10]);
    await putSizes([10], newerShoe.id);
    const { body: firstPage } = await trader.api.get('/wishlist?limit=1');
    expect(firstPage.items).toMatchObject([{ shoeId: newerShoe.id }]);
    expect(await listItems({ cursor: firstPage.nextCursor })).toMatchObject([{ shoeId: shoe.id }]);
  });

  it.each([
    ['panda dun', 1],
    ['DD1391 100', 1],
    ['dunk chicago', 0],
    ['"panda%', 1],
  ])('searches for %s', async (query, expectedCount) => {
    await putSizes([10]);
    await putSizes([10], createShoe(server, { name: 'Dunk Low Panda', sku: 'DD1391-100' }).id);
    expect(await listItems({ query })).toHaveLength(expectedCount);
  });

  it('summarises the count and sizes', async () => {
    await putSizes([10, 11]);
    const { body } = await trader.api.get('/wishlist/summary');
    expect(body).toEqual({ itemCount: 1, sizesByShoeId: { [shoe.id]: [10, 11] } });
  });

  it('estimates the value in the member’s own size', async () => {
    recordTrades(server, shoe, 10.5, [30_000, 31_000, 35_000]);
    expect((await putSizes([9, 10.5])).body.estimatedValueCents).toBe(31_000);
  });
});

describe('match counts', () => {
  it('counts only the pairs that the member can ask for', async () => {
    createOwner();
    createOwner({ sizeUS: 11, willingness: 2 });
    createOwner({ sizeUS: 9 });
    createOwner({ willingness: 3 });
    createOwner({ lockTradeId: 'trade-1' });
    blockMember(server.context, createOwner().id, trader.id);
    createPair(server, trader, { shoeId: shoe.id });
    expect((await putSizes([10.5, 11])).body.availableCount).toBe(2);
  });

  it('counts each owner who wants a requestable pair in its size once', async () => {
    const myPair = createPair(server, trader);
    createPair(server, createOwner({}, myPair), { shoeId: shoe.id });
    createOwner({}, { ...myPair, sizeUS: 9 });
    createOwner({}, createPair(server, trader, { willingness: 3 }));
    expect((await putSizes([10.5])).body).toMatchObject({
      availableCount: 4,
      mutualOwnerCount: 1,
      isMutualOwnerCountCapped: false,
    });
  });

  it.each([
    [WISHLIST_SCAN_LIMIT, false],
    [WISHLIST_SCAN_LIMIT + 1, true],
  ])(
    'with %i mutual owners, reports capped as %s',
    async (ownerCount, isMutualOwnerCountCapped) => {
      const myPair = createPair(server, trader);
      Array.from({ length: ownerCount }, () => createOwner({}, myPair));
      expect((await putSizes([10.5])).body).toMatchObject({
        availableCount: ownerCount,
        mutualOwnerCount: WISHLIST_SCAN_LIMIT,
        isMutualOwnerCountCapped,
      });
    },
  );
});

describe('another member’s Wishlist', () => {
  const listAs = async viewer =>
    (await viewer.api.get(`/members/${trader.id}/wishlist`)).body.items;

  it('marks the viewer’s pair only in a listed size', async () => {
    const viewer = createTrader(server);
    const matchingPair = createPair(server, viewer);
    await putSizes([10.5], matchingPair.shoeId);
    await putSizes([9], createPair(server, viewer).shoeId);
    expect(await listAs(viewer)).toMatchObject([{ myItemId: null }, { myItemId: matchingPair.id }]);
  });

  it('leaves out a pending shoe', async () => {
    await putSizes(
      [10],
      createShoe(server, { status: 'pending', submittedById: trader.id }).id,
    ).expect(200);
    expect(await listAs(createTrader(server))).toEqual([]);
  });

  it('is empty across a block', async () => {
    const viewer = createTrader(server);
    await putSizes([10]);
    blockMember(server.context, trader.id, viewer.id);
    expect(await listAs(viewer)).toEqual([]);
  });
});

describe('changes by other modules', () => {
  it.each([
    [[10, 11], [{ sizes: [11] }]],
    [[11], [{ sizes: [11] }]],
    [[10], []],
  ])('removes size 10 from %j', async (sizes, expectedItems) => {
    await putSizes(sizes);
    removeWishlistSize(server.context, trader.id, shoe.id, 10);
    expect(await listItems()).toMatchObject(expectedItems);
  });

  it('merges two entries, keeping the sizes that the target is made in', async () => {
    const youthShoe = createShoe(server, { sizeCategory: 'youth' });
    await putSizes([6, 7, 10]);
    await putSizes([5, 6], youthShoe.id);
    mergeWishlistShoe(server.context, shoe.id, youthShoe.id);
    expect(await listItems()).toMatchObject([{ shoeId: youthShoe.id, sizes: [5, 6, 7] }]);
  });
});
