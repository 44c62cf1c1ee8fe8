import { expect, test } from 'vitest';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { DAY_MS, formatTimestamp, HOUR_MS } from '../../../time.js';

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

test('an unpaid trade is cancelled after 24 hours, and the side that paid is refunded', async () => {
  const server = createTestServer();
  const trade = await startTrade(server);
  await trade.payCharge(trade.sender);
  await server.advanceClock(DAY_MS - 1);
  expect(await trade.readStatus()).toBe('awaiting_payment');

  await server.advanceClock(1);

  expect(await trade.readTrade(trade.sender)).toMatchObject({
    status: 'cancelled',
    explanation: expect.stringContaining(`@${trade.accepter.username} didn’t pay within 24 hours`),
    refund: { amountCents: 3500 },
    deadline: null,
  });
  expect((await trade.readTrade(trade.accepter)).explanation).toContain(
    'your payment didn’t arrive',
  );
  expect(trade.traders.map(trader => trade.readPairRow(trader).lockTradeId)).toEqual([null, null]);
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

test('a late shipment forfeits that side’s fee and returns the punctual side’s parcel', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'awaiting_shipment', cashCents: 4000 });
  await trade.receiveParcel(trade.accepter);

  await server.advanceClock(5 * DAY_MS);

  expect(await trade.readTrade(trade.sender)).toMatchObject({
    status: 'cancelled',
    explanation: expect.stringContaining('your parcel wasn’t shipped within 5 days'),
    refund: { amountCents: 4000 },
    keptFeeCents: 3500,
  });
  expect(await trade.readTrade(trade.accepter)).toMatchObject({
    refund: { amountCents: 3500 },
    explanation: expect.stringContaining('didn’t ship within 5 days'),
    outboundParcel: { kind: 'return', trackingNumber: expect.any(String) },
  });
  expect(trade.traders.map(trader => trade.readPairRow(trader).lockTradeId)).toEqual([
    null,
    trade.id,
  ]);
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
