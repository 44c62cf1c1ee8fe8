import { beforeEach, describe, expect, test } from 'vitest';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { DAY_MS, formatTimestamp, HOUR_MS } from '../../../time.js';

const listLockTradeIds = trade =>
  trade.traders.map(trader => trade.readPairRow(trader).lockTradeId);

test('both traders see the payment deadline', async () => {
  const server = createTestServer();
  const trade = await startTrade(server);
  const at = formatTimestamp(server.context.clock.getTime() + DAY_MS);

  expect((await trade.readTrade(trade.accepter)).deadline).toEqual({
    label: 'You must pay by',
    at,
    isMine: true,
  });
  expect((await trade.readTrade(trade.sender)).deadline).toEqual({
    label: `@${trade.accepter.username} must pay by`,
    at,
    isMine: false,
  });
});

test.each([
  [DAY_MS - 1, 'awaiting_payment'],
  [DAY_MS, 'cancelled'],
])('after %i ms an unpaid trade is %s', async (elapsedMs, expectedStatus) => {
  const trade = await startTrade(createTestServer());

  await trade.server.advanceClock(elapsedMs);

  expect(await trade.readStatus()).toBe(expectedStatus);
});

describe('a payment timeout', () => {
  let trade;

  beforeEach(async () => {
    trade = await startTrade(createTestServer());
    await trade.payCharge(trade.sender);
    await trade.server.advanceClock(DAY_MS);
  });

  test('refunds the side that paid', async () => {
    expect((await trade.readTrade(trade.sender)).refund.amountCents).toBe(3500);
  });

  test('clears the deadline', async () => {
    expect((await trade.readTrade()).deadline).toBeNull();
  });

  test('tells each side who did not pay', async () => {
    expect((await trade.readTrade(trade.sender)).explanation).toContain(
      `@${trade.accepter.username} didn’t pay within 24 hours`,
    );
    expect((await trade.readTrade(trade.accepter)).explanation).toContain(
      'your payment didn’t arrive',
    );
  });

  test('unlocks both pairs', () => {
    expect(listLockTradeIds(trade)).toEqual([null, null]);
  });
});

test('the five days start with the primary payment', async () => {
  const server = createTestServer();
  const trade = await startTrade(server);
  await server.advanceClock(20 * HOUR_MS);

  const { deadline } = await trade.payCharge(trade.accepter);

  expect(deadline).toMatchObject({
    label: 'You must ship by',
    at: formatTimestamp(server.context.clock.getTime() + 5 * DAY_MS),
  });
});

describe('a late shipment', () => {
  let trade;

  beforeEach(async () => {
    trade = await startTrade(createTestServer(), { status: 'awaiting_shipment', cashCents: 4000 });
    await trade.receiveParcel(trade.accepter);
    await trade.server.advanceClock(5 * DAY_MS);
  });

  test('cancels the trade at the cost of the late side’s fee', async () => {
    expect(await trade.readTrade(trade.sender)).toMatchObject({
      status: 'cancelled',
      explanation: expect.stringContaining('your parcel wasn’t shipped within 5 days'),
      refund: { amountCents: 4000 },
      keptFeeCents: 3500,
    });
  });

  test('gives the punctual side its fee and parcel back', async () => {
    expect(await trade.readTrade(trade.accepter)).toMatchObject({
      refund: { amountCents: 3500 },
      explanation: expect.stringContaining('didn’t ship within 5 days'),
      outboundParcel: { kind: 'return', trackingNumber: expect.any(String) },
    });
  });

  test('unlocks the unshipped pair only', () => {
    expect(listLockTradeIds(trade)).toEqual([null, trade.id]);
  });
});

test('both fees are refunded when both sides are late', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'awaiting_shipment' });

  await server.advanceClock(5 * DAY_MS);

  for (const trader of trade.traders) {
    expect((await trade.readTrade(trader)).refund.amountCents).toBe(3500);
  }
});

test('a side that passed but never paid gets no onward parcel, and is late', async () => {
  const server = createTestServer();
  const trade = await startTrade(server);
  await trade.payCharge(trade.accepter);
  for (const trader of trade.traders) {
    await trade.receiveParcel(trader);
    await trade.passSide(trader);
  }
  await trade
    .postSideAction(trade.accepter, 'dispatch', { trackingNumber: 'OWN12345' })
    .expect(409);

  await server.advanceClock(5 * DAY_MS);

  expect(await trade.readTrade(trade.sender)).toMatchObject({
    status: 'cancelled',
    explanation: expect.stringContaining('your fee wasn’t paid'),
    outboundParcel: { kind: 'return' },
  });
});

test('the deadline ends once the carrier has both parcels', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'in_transit' });

  await server.advanceClock(20 * DAY_MS);

  expect(await trade.readTrade()).toMatchObject({ status: 'in_transit', deadline: null });
});
