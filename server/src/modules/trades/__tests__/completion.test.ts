import { describe, expect, test } from 'vitest';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { priceHistory } from '../../../db/schema/market.js';
import { updateUser } from '../../members/members.repository.js';
import { calculateCashAdjustedValue } from '../cashAdjustedValue.rules.js';

const readAccount = async member => (await member.api.get('/account')).body;

test('a trade passes through each status and records an event for it', async () => {
  const trade = await startTrade(createTestServer(), { status: 'complete' });

  const { events } = await trade.readInspection();

  expect(events.filter(event => event.userId === null).map(event => event.type)).toEqual([
    'awaiting_payment',
    'awaiting_shipment',
    'in_transit',
    'received',
    'authenticating',
    'passed',
    'complete',
  ]);
});

test('nothing changes owner until both parcels are delivered', async () => {
  const trade = await startTrade(createTestServer(), { status: 'passed' });

  await trade.deliverParcelTo(trade.sender);

  expect(await trade.readTrade()).toMatchObject({
    status: 'passed',
    situation: 'onward_delivered',
  });
  expect(trade.readPairRow(trade.accepter)).toMatchObject({
    ownerId: trade.accepter.id,
    lockTradeId: trade.id,
  });
});

test('a received pair arrives verified, Untouchable and unlocked', async () => {
  const trade = await startTrade(createTestServer(), { status: 'complete' });

  const { items } = (await trade.sender.api.get('/closet')).body;

  expect(items).toMatchObject([
    {
      id: trade.accepter.pairs[0].id,
      willingness: 3,
      locked: false,
      verifiedAt: expect.any(String),
    },
  ]);
});

test('the received size leaves the Wishlist', async () => {
  const trade = await startTrade(createTestServer(), { status: 'passed' });
  await trade.sender.api
    .put(`/wishlist/${trade.accepter.pairs[0].shoeId}`)
    .send({ sizes: [10.5, 11] });

  await trade.deliverParcelTo(trade.sender);
  await trade.deliverParcelTo(trade.accepter);

  expect((await trade.sender.api.get('/wishlist')).body.items).toMatchObject([{ sizes: [11] }]);
});

test('a repeated delivery event counts the trade and its prices once', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'complete', cashCents: 4000 });

  await trade.sendTrackingEvent(
    (await trade.readOwnSide(trade.sender)).outboundTracking,
    'delivered',
  );

  expect((await readAccount(trade.sender)).completedTrades).toBe(1);
  expect(server.context.db.select().from(priceHistory).all()).toMatchObject([
    { shoeId: trade.sender.pairs[0].shoeId, cashCents: 4000, valueCents: 18_000 },
    { shoeId: trade.accepter.pairs[0].shoeId, cashCents: 4000, valueCents: 22_000 },
  ]);
});

describe('Trusted', () => {
  test('starts with the fifth completed trade', async () => {
    const server = createTestServer();
    const trade = await startTrade(server, { status: 'passed' });
    updateUser(server.context.db, trade.sender.id, { completedTrades: 4 });

    await trade.deliverParcelTo(trade.sender);
    await trade.deliverParcelTo(trade.accepter);

    expect((await readAccount(trade.sender)).trusted).toBe(true);
  });

  test.each([
    [5, 'Your pair is verified; waiting on the other pair'],
    [4, 'Authentication is under way'],
  ])(
    'decides the waiting message of a member with %i trades',
    async (completedTrades, headline) => {
      const server = createTestServer();
      const trade = await startTrade(server, { status: 'received' });
      updateUser(server.context.db, trade.sender.id, { completedTrades });

      await trade.passSide(trade.sender);

      expect(await trade.readTrade()).toMatchObject({ status: 'authenticating', headline });
    },
  );
});

describe('calculateCashAdjustedValue', () => {
  test.each([
    ['keeps the estimate when the cash evens the trade', 30_000, 30_000, 34_000, -4000, 30_000],
    ['averages uneven sides without cash', 30_000, 30_000, 34_000, 0, 32_000],
    ['splits a side in proportion to its estimates', 10_000, 40_000, 40_000, 8000, 11_000],
    ['clamps to half the estimate', 10_000, 10_000, 10_000, -500_000, 5000],
    ['clamps to twice the estimate', 10_000, 10_000, 10_000, 500_000, 20_000],
    ['is zero for a pair without an estimate', 0, 0, 10_000, 0, 0],
  ])(
    '%s',
    (
      _name,
      pairEstimateCents,
      sideEstimateCents,
      otherEstimateCents,
      receivedCashCents,
      expectedCents,
    ) => {
      const valuation = { sideEstimateCents, otherEstimateCents, receivedCashCents };

      expect(calculateCashAdjustedValue(pairEstimateCents, valuation)).toBe(expectedCents);
    },
  );
});
