import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createPair } from '../../../../test/pairs.js';
import { recordTrades } from '../../../../test/priceHistory.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { blockMember } from '../../social/blocks.service.js';

let server, trader, shoe;

beforeEach(() => {
  server = createTestServer();
  trader = createTrader(server);
  shoe = createShoe(server);
});

const getDetail = async (query = {}, shoeId = shoe.id) =>
  (await trader.api.get(`/shoes/${shoeId}`).query(query)).body;

describe('estimate', () => {
  it.each([
    ['the catalogue value below 3 trades', [100, 200], 20_000, 'catalogue'],
    ['the middle value of an odd count', [900, 100, 200], 200, 'trades'],
    ['the mean of the middle values of an even count', [100, 900, 200, 400], 300, 'trades'],
    ['from the last 10 trades only', [9, 9, 9, 1, 1, 1, 1, 1, 9, 9, 9, 9, 9], 5, 'trades'],
  ])('is %s', async (_rule, valuesCents, estimatedValueCents, estimateSource) => {
    recordTrades(server, shoe, 10.5, valuesCents);
    expect((await getDetail()).selectedSize).toMatchObject({ estimatedValueCents, estimateSource });
  });

  it('charts the requested size, oldest trade first', async () => {
    recordTrades(server, shoe, 10.5, [500]);
    recordTrades(server, shoe, 9, [300, 100]);
    expect((await getDetail({ sizeUS: 9 })).valuePoints).toMatchObject([
      { valueCents: 300 },
      { valueCents: 100 },
    ]);
  });
});

describe('selected size', () => {
  it.each([
    ['men', 10.5, 10.5],
    ['women', 12, 12],
    ['youth', null, 6],
  ])('defaults for a %s shoe', async (sizeCategory, mySizeUS, sizeUS) => {
    const detail = await getDetail({}, createShoe(server, { sizeCategory }).id);
    expect(detail).toMatchObject({ mySizeUS, selectedSize: { sizeUS } });
  });

  it('must be one that the shoe is made in', async () => {
    const youthShoe = createShoe(server, { sizeCategory: 'youth' });
    expect((await getDetail({ sizeUS: 12 }, youthShoe.id)).code).toBe('size_unavailable');
  });
});

it('includes the viewer’s Wishlist sizes', async () => {
  await trader.api.put(`/wishlist/${shoe.id}`).send({ sizes: [10, 11] });
  expect((await getDetail()).myWishlistSizes).toEqual([10, 11]);
});

it('shows covers of public pairs of unblocked owners only', async () => {
  const [owner, blockedOwner] = [createTrader(server), createTrader(server)];
  blockMember(server.context, trader.id, blockedOwner.id);
  createPair(server, owner, { shoeId: shoe.id, photoUrls: ['/media/cover', '/media/sole'] });
  createPair(server, owner, {
    shoeId: shoe.id,
    photoUrls: ['/media/flagged'],
    inspectionHold: 'flagged',
  });
  createPair(server, blockedOwner, { shoeId: shoe.id, photoUrls: ['/media/blocked'] });
  expect((await getDetail()).ownerPhotoUrls).toEqual(['/media/cover']);
});

it.each(['', '/trades', '/owners'])(
  'hides another member’s pending shoe at /shoes/:id%s',
  async suffix => {
    const pendingShoe = createShoe(server, {
      status: 'pending',
      submittedById: createTrader(server).id,
    });
    expect((await trader.api.get(`/shoes/${pendingShoe.id}${suffix}`)).status).toBe(404);
  },
);

describe('trade history', () => {
  const getPage = async query =>
    (await trader.api.get(`/shoes/${shoe.id}/trades`).query(query)).body;

  it('gives the date, size, cash and value, and no identity', async () => {
    recordTrades(server, shoe, 9, [25_000], 4000);
    expect((await getPage({})).items).toEqual([
      { id: '1', at: '2027-01-04T12:00:00.000Z', sizeUS: 9, cashCents: 4000, valueCents: 25_000 },
    ]);
  });

  it('pages one size’s trades that share a timestamp', async () => {
    recordTrades(server, shoe, 9, [1, 2, 3]);
    recordTrades(server, shoe, 10, [4]);
    const firstPage = await getPage({ sizeUS: 9, limit: 2 });
    const secondPage = await getPage({ sizeUS: 9, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...secondPage.items].map(trade => trade.valueCents)).toEqual([
      3, 2, 1,
    ]);
  });
});
