import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { readAllPages } from '../../../../test/pages.js';
import { createPair } from '../../../../test/pairs.js';
import { recordTrades } from '../../../../test/priceHistory.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { saveWishlistEntry } from '../../wishlist/wishlistEntries.service.js';

let server;
let owner;
let pairs;

function createShoePair(shoeFields, pairFields) {
  return createPair(server, owner, { shoeId: createShoe(server, shoeFields).id, ...pairFields });
}

beforeEach(() => {
  server = createTestServer();
  owner = createTrader(server);
  pairs = {
    panda: createShoePair({
      name: 'Nike Dunk Low Panda',
      sku: 'DD1391-100',
      estimatedValueCents: 10_000,
    }),
    chicago: createShoePair(
      {
        name: 'Air Jordan 1 Chicago',
        brand: 'Jordan',
        sku: 'DZ5485-612',
        estimatedValueCents: 30_000,
      },
      { sizeUS: 9, willingness: 3 },
    ),
    concord: createShoePair(
      {
        name: 'Air Jordan 11 Concord',
        brand: 'Jordan',
        sku: '378037-100',
        estimatedValueCents: 30_000,
      },
      { inspectionHold: 'needs_correction' },
    ),
    samba: createShoePair(
      { name: 'adidas Samba', brand: 'adidas', sizeCategory: 'women', estimatedValueCents: 9000 },
      { sizeUS: 9, condition: 'used' },
    ),
    deleted: createShoePair({ brand: 'Vans' }, { archivedAt: 1 }),
  };
});

/** Reads one pair a page, so that every test also crosses cursors. */
async function listPairNames(query, viewer = owner, path = '/closet') {
  const items = await readAllPages(viewer, path, { ...query, limit: 1 });
  return items.map(item => Object.keys(pairs).find(name => pairs[name].id === item.id));
}

it.each([
  ['newest', ['samba', 'concord', 'chicago', 'panda']],
  ['value', ['concord', 'chicago', 'panda', 'samba']],
  ['name', ['samba', 'chicago', 'concord', 'panda']],
])('sorts by %s', async (sort, expectedNames) => {
  expect(await listPairNames({ sort })).toEqual(expectedNames);
});

it('sorts by the traded value of a size once it has one', async () => {
  recordTrades(server, { id: pairs.panda.shoeId }, 10.5, [50_000, 50_000, 50_000]);
  const { body } = await owner.api.get('/closet?sort=value').expect(200);
  expect(body.items[0]).toMatchObject({ id: pairs.panda.id, estimatedValueCents: 50_000 });
});

it.each([
  [{ query: 'panda dun' }, ['panda']],
  [{ query: 'dd1391 100' }, ['panda']],
  [{ query: 'aj1' }, ['chicago']],
  [{ query: `pan%da' "` }, []],
  [{ brand: 'jordan' }, ['concord', 'chicago']],
  [{ sizeUS: 9, sizeCategory: 'women' }, ['samba']],
  [{ condition: 'used' }, ['samba']],
  [{ brand: 'Jordan', willingness: 3 }, ['chicago']],
  [{ state: 'needs_photos' }, ['samba']],
  [{ state: 'needs_correction' }, ['concord']],
  [{ state: 'offerable' }, ['chicago', 'panda']],
  [{ state: 'requestable' }, ['panda']],
])('filters by %j', async (query, expectedNames) => {
  expect(await listPairNames(query)).toEqual(expectedNames);
});

it('refuses a cursor of the name order in another order', async () => {
  const { body } = await owner.api.get('/closet?sort=name&limit=1').expect(200);
  await owner.api.get(`/closet?cursor=${body.nextCursor}`).expect(422);
});

describe('the summary', () => {
  const readSummary = async () => (await owner.api.get('/closet/summary').expect(200)).body;

  it('totals the pairs that are not deleted', async () => {
    expect(await readSummary()).toEqual({
      pairCount: 4,
      estimatedValueCents: 79_000,
      openToTradeCount: 1,
      wantedByCount: 0,
      needsPhotosCount: 1,
      needsCorrectionCount: 1,
      brands: ['adidas', 'Jordan', 'Nike'],
      sizes: [
        { sizeUS: 9, sizeCategory: 'men' },
        { sizeUS: 10.5, sizeCategory: 'men' },
        { sizeUS: 9, sizeCategory: 'women' },
      ],
    });
  });

  it('counts once each other collector who wants a public pair in its size', async () => {
    const addWish = (member, pair, sizeUS = pair.sizeUS) =>
      saveWishlistEntry(server.context, member.id, pair.shoeId, [sizeUS]);
    const collector = createTrader(server);
    addWish(collector, pairs.panda);
    addWish(collector, pairs.chicago);
    addWish(owner, pairs.panda);
    addWish(createTrader(server), pairs.panda, 12);
    addWish(createTrader(server), pairs.samba);
    expect((await readSummary()).wantedByCount).toBe(1);
  });
});

describe('another member', () => {
  let viewer;
  let closetPath;

  beforeEach(() => {
    viewer = createTrader(server);
    closetPath = `/members/${owner.id}/closet`;
  });

  it('sees public pairs only', async () => {
    pairs.flagged = createPair(server, owner, { inspectionHold: 'flagged' });
    expect(await listPairNames({}, viewer, closetPath)).toEqual(['concord', 'chicago', 'panda']);
    await viewer.api.get(`/closet/${pairs.samba.id}`).expect(404);
  });

  it('sees an Untouchable pair as not requestable', async () => {
    const { body } = await viewer.api.get(`/closet/${pairs.chicago.id}`).expect(200);
    expect(body).toMatchObject({ isRequestable: false, owner: { username: owner.username } });
  });

  it('sees which pairs match their Wishlist sizes', async () => {
    saveWishlistEntry(server.context, viewer.id, pairs.panda.shoeId, [10.5]);
    saveWishlistEntry(server.context, viewer.id, pairs.chicago.shoeId, [10.5]);
    const { body } = await viewer.api.get(closetPath).expect(200);
    expect(body.items.filter(item => item.isOnWishlist)).toMatchObject([{ id: pairs.panda.id }]);
  });

  it('cannot read or filter by an inspection hold', async () => {
    const { body } = await viewer.api.get(`/closet/${pairs.concord.id}`).expect(200);
    expect(body.inspectionHold).toBeNull();
    await viewer.api.get(`${closetPath}?state=needs_correction`).expect(422);
  });

  it('sees nothing after a block', async () => {
    await owner.api.put(`/blocks/${viewer.id}`).expect(204);
    await viewer.api.get(closetPath).expect(404);
    await viewer.api.get(`/closet/${pairs.panda.id}`).expect(404);
  });
});
