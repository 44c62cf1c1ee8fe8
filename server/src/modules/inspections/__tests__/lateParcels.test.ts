import { expect, test } from 'vitest';
import { readOffer, sendOffer } from '../../../../test/offers.js';
import { createTestServer } from '../../../../test/testServer.js';
import { createTradeParty, startTrade } from '../../../../test/trades.js';
import { DAY_MS } from '../../../time.js';

async function startCancelledTrade() {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'awaiting_shipment' });
  await server.advanceClock(5 * DAY_MS);
  return { server, trade, sender: trade.sender };
}

test('a late parcel is returned by the snapshot, and the trade never reopens', async () => {
  const { trade, sender } = await startCancelledTrade();
  await sender.api.patch(`/closet/${sender.pairs[0].id}`).send({ sizeUS: 9 }).expect(200);

  const inspection = await trade.receiveParcel(sender);

  expect(inspection.status).toBe('cancelled');
  expect(inspection.sides[0]).toMatchObject({
    pairs: [{ sizeUS: 10.5 }],
    outboundParcel: { kind: 'return', address: sender.address },
  });
  expect((await trade.readTrade()).isSettled).toBe(false);
});

test('its scan locks the pair again and expires its pending offers', async () => {
  const { trade, sender } = await startCancelledTrade();
  const offer = await sendOffer(sender, trade.accepter, sender.pairs, trade.accepter.pairs);

  await trade.receiveParcel(sender);

  expect(trade.readPairRow(sender).lockTradeId).toBe(trade.id);
  expect((await readOffer(sender, offer)).status).toBe('expired');
});

test('its scan cancels a newer trade that holds the pair, with full refunds', async () => {
  const { server, trade, sender } = await startCancelledTrade();
  const newerTrade = await startTrade(server, { sender, status: 'awaiting_shipment' });

  await trade.receiveParcel(sender);

  for (const trader of newerTrade.traders) {
    expect(await newerTrade.readTrade(trader)).toMatchObject({
      status: 'cancelled',
      refund: { amountCents: 3500 },
    });
  }
  expect(trade.readPairRow(sender).lockTradeId).toBe(trade.id);
});

test('a pair that two parcels name stays locked until both are settled', async () => {
  const { server, trade, sender } = await startCancelledTrade();
  const newerTrade = await startTrade(server, { sender, status: 'in_transit' });
  await trade.receiveParcel(sender);

  await trade.deliverParcelTo(sender);

  expect(trade.readPairRow(sender).lockTradeId).toBe(newerTrade.id);
});

test('its scan leaves alone a pair that now belongs to someone else', async () => {
  const { server, trade, sender } = await startCancelledTrade();
  await startTrade(server, { sender, status: 'complete' });

  const inspection = await trade.receiveParcel(sender);
  await trade.failSide(sender, { reason: 'not_authentic' });

  expect(inspection.sides[0].outboundParcel.kind).toBe('return');
  expect(trade.readPairRow(sender)).toMatchObject({ lockTradeId: null, inspectionHold: null });
});

async function receiveUnaddressedParcel() {
  const server = createTestServer();
  const sender = await createTradeParty(server, { hasAddress: false });
  const trade = await startTrade(server, { sender });
  await server.advanceClock(DAY_MS);
  await trade.receiveParcel(sender);
  return { server, trade, sender };
}

test('a parcel with no known address is held until its sender saves one', async () => {
  const { server, trade, sender } = await receiveUnaddressedParcel();
  expect((await trade.readTrade()).headline).toBe('Tell us where to send your pair');
  expect(await trade.listQueueKinds('exceptions')).toEqual(['missing_address']);
  await trade.postSideAction(sender, 'dispatch', { trackingNumber: 'OWN12345' }).expect(409);

  await sender.api.put('/account/address').send(sender.address).expect(200);
  await server.runDueJobs();

  expect((await trade.readInspectionSide(sender)).outboundParcel).toMatchObject({
    address: sender.address,
    trackingNumber: expect.any(String),
  });
});

test('confirming the address that a held parcel was given keeps its label', async () => {
  const { server, trade, sender } = await receiveUnaddressedParcel();
  const address = { ...sender.address, line2: undefined };
  await sender.api.put('/account/address').send(address).expect(200);
  await server.runDueJobs();

  await sender.api.put(`/trades/${trade.id}/address`).send(address).expect(200);

  expect(server.standIns.shipping.listLabels()).toMatchObject([{ isVoided: false }]);
});
