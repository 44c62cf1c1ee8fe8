import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { readAllPages } from '../../../../test/pages.js';
import { createPair } from '../../../../test/pairs.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { MAX_CASH_CENTS } from '../../offers/offers.rules.js';
import { saveWishlistEntry } from '../../wishlist/wishlistEntries.service.js';

let server, viewer;

beforeEach(() => {
  server = createTestServer();
  viewer = createTrader(server, { favouriteBrands: ['Nike'] });
});

function listPair({ owner = createTrader(server), shoe = {}, ...overrides } = {}) {
  return createPair(server, owner, {
    shoeId: overrides.shoeId ?? createShoe(server, shoe).id,
    ...overrides,
  });
}

function addToWishlist(userId, pair, sizeUS = pair.sizeUS) {
  saveWishlistEntry(server.context, userId, pair.shoeId, [sizeUS]);
}

async function readMatches(query = {}, member = viewer) {
  return (await readAllPages(member, '/feed/for-you', query)).filter(item => item.type === 'match');
}

describe('ranking', () => {
  it('orders mutual matches, one-way matches, favourite brands, then other brands', async () => {
    const myPair = listPair({ owner: viewer });
    const otherBrandPair = listPair({ shoe: { brand: 'Vans' } });
    const [brandPair, interestedPair, wishlistPair, mutualPair] = [1, 2, 3, 4].map(() =>
      listPair(),
    );
    [wishlistPair, mutualPair].forEach(pair => addToWishlist(viewer.id, pair));
    [interestedPair, mutualPair].forEach(pair => addToWishlist(pair.ownerId, myPair));
    expect((await readMatches()).map(match => [match.reason, match.theirPair.id])).toEqual([
      ['mutual', mutualPair.id],
      ['on_my_wishlist', wishlistPair.id],
      ['on_their_wishlist', interestedPair.id],
      ['favourite_brand', brandPair.id],
      ['my_size', otherBrandPair.id],
    ]);
  });

  it('orders one owner’s mutual matches by their difference in value', async () => {
    const owner = createTrader(server);
    addToWishlist(owner.id, listPair({ owner: viewer, shoe: { estimatedValueCents: 20_000 } }));
    [90_000, 21_000, 10_000].forEach(estimatedValueCents =>
      addToWishlist(viewer.id, listPair({ owner, shoe: { estimatedValueCents } })),
    );
    const valuesCents = (await readMatches()).map(match => match.theirPair.estimatedValueCents);
    expect(valuesCents).toEqual([21_000, 10_000, 90_000]);
  });

  it('is not mutual when the owner wants my shoe in another size', async () => {
    const theirPair = listPair();
    addToWishlist(viewer.id, theirPair);
    addToWishlist(theirPair.ownerId, listPair({ owner: viewer }), 9);
    expect(await readMatches()).toMatchObject([{ reason: 'on_my_wishlist' }]);
  });

  it('finds the one mutual owner of a shoe with hundreds of newer listings', async () => {
    const theirPair = listPair();
    Array.from({ length: 200 }, () => listPair({ shoeId: theirPair.shoeId }));
    addToWishlist(viewer.id, theirPair);
    addToWishlist(theirPair.ownerId, listPair({ owner: viewer }));
    expect((await readMatches())[0]).toMatchObject({ reason: 'mutual', id: theirPair.id });
  });

  it('finds a mutual match for a pair beyond the scanned part of a large Closet', async () => {
    const myPair = Array.from({ length: 300 }, () => listPair({ owner: viewer }))[150];
    const theirPair = listPair();
    addToWishlist(viewer.id, theirPair);
    addToWishlist(theirPair.ownerId, myPair);
    expect(await readMatches()).toMatchObject([{ reason: 'mutual', myPair: { id: myPair.id } }]);
  });

  it('is not mutual when both members own and want the same shoe and size', async () => {
    const theirPair = listPair();
    listPair({ owner: viewer, shoeId: theirPair.shoeId });
    [viewer.id, theirPair.ownerId].forEach(userId => addToWishlist(userId, theirPair));
    expect(await readMatches()).toMatchObject([{ reason: 'on_my_wishlist', offer: null }]);
  });

  it('alternates between Wishlist shoes', async () => {
    const [olderId, newerId] = [createShoe(server).id, createShoe(server).id];
    [olderId, olderId, newerId, newerId].forEach(shoeId =>
      addToWishlist(viewer.id, listPair({ shoeId })),
    );
    const shoeIds = (await readMatches()).map(match => match.theirPair.shoeId);
    expect(shoeIds).toEqual([newerId, olderId, newerId, olderId]);
  });

  it('converts my size for a women’s shoe', async () => {
    listPair({ shoe: { sizeCategory: 'women' }, sizeUS: 10.5 });
    const fittingPair = listPair({ shoe: { sizeCategory: 'women' }, sizeUS: 12 });
    expect(await readMatches()).toMatchObject([{ id: fittingPair.id }]);
  });

  it('shows at most three cards of one owner', async () => {
    const owner = createTrader(server);
    Array.from({ length: 8 }, () => addToWishlist(viewer.id, listPair({ owner })));
    expect(await readMatches()).toHaveLength(3);
  });

  it('shows at most two owners of one Wishlist shoe', async () => {
    const shoeId = createShoe(server).id;
    Array.from({ length: 8 }, () => addToWishlist(viewer.id, listPair({ shoeId })));
    expect(await readMatches()).toHaveLength(2);
  });
});

describe('the ready-made offer', () => {
  it('gives my pair closest in value, with balancing cash', async () => {
    const [, closestPair] = [10_000, 31_000, 90_000].map(estimatedValueCents =>
      listPair({ owner: viewer, shoe: { estimatedValueCents } }),
    );
    const theirPair = listPair({ shoe: { estimatedValueCents: 34_000 } });
    expect((await readMatches())[0].offer).toEqual({
      toUserId: theirPair.ownerId,
      fromItemIds: [closestPair.id],
      toItemIds: [theirPair.id],
      cashCents: 3000,
      cashPayer: 'from',
    });
  });

  it('keeps the cash within the limit', async () => {
    listPair({ owner: viewer });
    listPair({ shoe: { estimatedValueCents: 2_000_000 } });
    expect((await readMatches())[0].offer.cashCents).toBe(MAX_CASH_CENTS);
  });

  it('never gives my Untouchable pair', async () => {
    listPair({ owner: viewer, willingness: 3 });
    listPair();
    expect(await readMatches()).toMatchObject([{ myPair: null, offer: null }]);
  });

  it('leaves the feed once it is sent', async () => {
    listPair({ owner: viewer });
    listPair();
    await viewer.api
      .post('/offers')
      .send((await readMatches())[0].offer)
      .expect(201);
    expect(await readMatches()).toEqual([]);
  });

  it('is accepted by POST /offers for every card in a random community', async () => {
    const members = Array.from({ length: 8 }, () =>
      createTrader(server, { favouriteBrands: ['Nike'] }),
    );
    const shoeIds = Array.from(
      { length: 14 },
      (_, index) => createShoe(server, { estimatedValueCents: 9950 + index ** 3 * 333 }).id,
    );
    const pairArbitrary = fc.record({
      owner: fc.constantFrom(...members),
      shoeId: fc.constantFrom(...shoeIds),
      sizeUS: fc.constantFrom(10, 10.5),
      willingness: fc.constantFrom(1, 2, 3),
      condition: fc.constantFrom('deadstock', 'deadstock', 'used'),
      inspectionHold: fc.constantFrom(null, null, null, 'needs_correction'),
    });
    const samples = fc.sample(fc.tuple(pairArbitrary, fc.constantFrom(...members)), {
      seed: 6,
      numRuns: 80,
    });
    samples.forEach(([pair, member]) => addToWishlist(member.id, listPair(pair)));

    const statuses = [];
    for (const member of members) {
      for (const { offer } of (await readMatches({}, member)).filter(match => match.offer)) {
        statuses.push((await member.api.post('/offers').send(offer)).status);
      }
    }
    expect(statuses.length).toBeGreaterThan(20);
    expect(new Set(statuses)).toEqual(new Set([201]));
  });
});

describe('exclusions', () => {
  it.each([
    ['an Untouchable pair', { willingness: 3 }],
    ['a locked pair', { lockTradeId: 'trade-1' }],
    ['a pair that needs photos', { condition: 'used' }],
    ['a flagged pair', { inspectionHold: 'flagged' }],
    ['a deleted pair', { archivedAt: 1 }],
  ])('omits %s', async (_description, overrides) => {
    addToWishlist(viewer.id, listPair(overrides));
    expect(await readMatches()).toEqual([]);
  });

  it('omits the pairs of a member who blocked me', async () => {
    const owner = createTrader(server);
    addToWishlist(viewer.id, listPair({ owner }));
    await owner.api.put(`/blocks/${viewer.id}`);
    expect(await readMatches()).toEqual([]);
  });
});

describe('a new member', () => {
  it('gets collectors and catalogue shoes of their brands', async () => {
    const pair = listPair();
    const unlistedShoe = createShoe(server);
    createShoe(server, { brand: 'Vans' });
    expect(await readAllPages(viewer, '/feed/for-you')).toMatchObject([
      { reason: 'favourite_brand', member: { id: pair.ownerId }, offer: null },
      { type: 'shoe', id: unlistedShoe.id },
    ]);
  });
});

describe('paging', () => {
  it('has no repeat or gap when the ranking changes between pages', async () => {
    const pairs = Array.from({ length: 7 }, () => listPair());
    const { body: firstPage } = await viewer.api.get('/feed/for-you?limit=3');
    const firstIds = firstPage.items.map(item => item.id);
    addToWishlist(
      viewer.id,
      pairs.find(pair => !firstIds.includes(pair.id)),
    );
    const laterMatches = await readMatches({ limit: 3, cursor: firstPage.nextCursor });
    expect([...firstIds, ...laterMatches.map(match => match.id)].sort()).toEqual(
      pairs.map(pair => pair.id),
    );
  });

  it('refuses a malformed cursor', async () => {
    await viewer.api.get('/feed/for-you?cursor=abc').expect(422);
  });
});
