import { expect, test } from 'vitest';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { DAY_MS } from '../../../time.js';

async function loseReturn(reason) {
  const trade = await startTrade(createTestServer(), { status: 'received' });
  await trade.failSide(trade.sender, { reason });
  await trade.dispatchParcelTo(trade.sender);
  await trade.resolveParcel(trade.sender, 'outboundParcel', 'lost');
  return trade;
}

async function loseInbound() {
  const trade = await startTrade(createTestServer(), { status: 'in_transit', cashCents: 4000 });
  await trade.resolveParcel(trade.sender, 'inboundParcel', 'lost');
  return trade;
}

test('a shipment is listed 14 days after its own last event', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'in_transit' });
  await server.advanceClock(13 * DAY_MS);
  await trade.shipParcel(trade.accepter);
  expect(await trade.listQueueKinds('exceptions')).toEqual([]);

  await server.advanceClock(DAY_MS);

  expect(await trade.listQueueKinds('exceptions')).toEqual(['stalled_parcel']);
  expect((await trade.readInspectionSide(trade.sender)).inboundParcel.isStalled).toBe(true);
});

test('an authenticator can mark an onward parcel delivered', async () => {
  const trade = await startTrade(createTestServer(), { status: 'passed' });
  await trade.deliverParcelTo(trade.accepter);
  await trade.dispatchParcelTo(trade.sender);

  expect((await trade.resolveParcel(trade.sender, 'outboundParcel', 'delivered')).status).toBe(
    'complete',
  );
});

test('a parcel that the carrier never had cannot be lost', async () => {
  const trade = await startTrade(createTestServer(), { status: 'awaiting_shipment' });
  const { id } = (await trade.readTrade()).inboundParcel;

  await trade.postConsoleAction(`shipments/${id}/resolve`, { outcome: 'lost' }).expect(409);
});

test('a lost inbound parcel cancels the trade with full refunds and archives its pair', async () => {
  const trade = await loseInbound();

  expect(await trade.readTrade(trade.sender)).toMatchObject({
    status: 'cancelled',
    situation: 'lost',
    refund: { amountCents: 7500 },
  });
  expect((await trade.readTrade(trade.accepter)).refund.amountCents).toBe(3500);
  expect(trade.readPairRow(trade.sender)).toMatchObject({
    archivedAt: expect.any(Number),
    lockTradeId: null,
  });
});

test('compensation is paid only once an authenticator confirms it', async () => {
  const trade = await loseInbound();
  const { payments } = trade.server.standIns;
  const [payout] = (await trade.readTrade()).payouts;
  expect(payments.getLedger().payouts).toEqual([]);
  expect(await trade.listQueueKinds('exceptions')).toEqual(['compensation']);

  await trade.postConsoleAction(`payouts/${payout.id}/confirm`).expect(200);
  await trade.postConsoleAction(`payouts/${payout.id}/confirm`).expect(200);

  expect(payments.getLedger().payouts).toMatchObject([
    { amountCents: 20_000, recipientId: trade.sender.id },
  ]);
});

test('a lost inbound parcel that turns up goes back instead of being compensated', async () => {
  const trade = await loseInbound();

  await trade.receiveParcel(trade.sender);

  expect(await trade.readTrade()).toMatchObject({
    status: 'cancelled',
    situation: 'return_pending',
    payouts: [],
  });
  expect(trade.readPairRow(trade.sender)).toMatchObject({
    archivedAt: null,
    lockTradeId: trade.id,
  });
});

test('a lost onward parcel completes the trade and compensates its recipient', async () => {
  const trade = await startTrade(createTestServer(), { status: 'passed', cashCents: 4000 });
  await trade.deliverParcelTo(trade.accepter);
  await trade.dispatchParcelTo(trade.sender);

  await trade.resolveParcel(trade.sender, 'outboundParcel', 'lost');

  expect(await trade.readTrade(trade.sender)).toMatchObject({
    status: 'complete',
    refund: { amountCents: 3500 },
    payouts: [{ kind: 'compensation', amountCents: 20_000 }],
  });
  expect(await trade.readTrade(trade.accepter)).toMatchObject({
    refund: null,
    payouts: [{ kind: 'cash', amountCents: 4000 }],
  });
  expect((await trade.sender.api.get('/closet')).body.items).toEqual([]);
});

test('a lost return keeps the status, refunds the fee and compensates the sender', async () => {
  const trade = await loseReturn('defect');

  expect(await trade.readTrade()).toMatchObject({
    status: 'refunded',
    refund: { amountCents: 3500 },
    payouts: [{ amountCents: 20_000 }],
  });
});

test('a lost pair that failed as not_authentic has no value', async () => {
  const trade = await loseReturn('not_authentic');

  expect(await trade.readTrade()).toMatchObject({ refund: { amountCents: 3500 }, payouts: [] });
});
