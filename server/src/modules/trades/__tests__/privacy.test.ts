import { expect, test } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { FAIL_NOTE, startTrade } from '../../../../test/trades.js';
import { anonymiseTradeHistory } from '../anonymisation.service.js';
import { getTradeState } from '../tradeState.service.js';

const REVIEW_MESSAGE = 'They were never worn.';

async function startFailedTrade(server = createTestServer()) {
  const trade = await startTrade(server, { status: 'received' });
  await trade.failSide(trade.accepter);
  await trade.accepter.api.post(`/trades/${trade.id}/review`).send({ message: REVIEW_MESSAGE });
  return trade;
}

test('the other trader reads no address, tracking number, payment, reason or evidence', async () => {
  const trade = await startFailedTrade();
  const side = await trade.readOwnSide(trade.accepter);
  const privateValues = [
    trade.accepter.address.line1,
    side.inboundTracking,
    side.outboundTracking,
    side.paymentId,
    side.failReason,
    side.pairs[0].evidence.photoUrls[0],
    FAIL_NOTE,
    REVIEW_MESSAGE,
    'review_requested',
  ];

  const responses = await Promise.all(
    [`/trades/${trade.id}`, '/trades', '/notifications'].map(path =>
      trade.sender.api.get(path).expect(200),
    ),
  );

  const responseText = responses.map(response => response.text).join();
  expect(privateValues.filter(value => responseText.includes(value))).toEqual([]);
  expect(responses[0].body.sides[1].authResult).toBe('fail');
});

test('only the sender and authenticators can download evidence', async () => {
  const trade = await startFailedTrade();
  const [photoUrl] = (await trade.readOwnSide(trade.accepter)).pairs[0].evidence.photoUrls;

  await trade.accepter.api.get(photoUrl).expect(200);
  await trade.authenticator.api.get(photoUrl).expect(200);
  await trade.sender.api.get(photoUrl).expect(404);
});

test('only the sender and authenticators can download an inbound label', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'awaiting_shipment' });
  const { labelUrl } = await trade.readTrade(trade.sender);

  await trade.sender.api.get(labelUrl).expect(200).expect('Content-Type', 'application/pdf');
  await trade.authenticator.api.get(labelUrl).expect(200);
  await trade.accepter.api.get(labelUrl).expect(404);
  await server.api.get(labelUrl).expect(401);
});

test('no trader can download an onward label', async () => {
  const trade = await startTrade(createTestServer(), { status: 'passed' });
  const { labelUrl } = (await trade.readInspectionSide(trade.sender)).outboundParcel;

  await trade.authenticator.api.get(labelUrl).expect(200);
  await trade.sender.api.get(labelUrl).expect(404);
  await trade.accepter.api.get(labelUrl).expect(404);
});

test('a member outside the trade gets 404 from each of its routes', async () => {
  const server = createTestServer();
  const trade = await startTrade(server);
  const { api } = createTrader(server);

  await api.get(`/trades/${trade.id}`).expect(404);
  await api.put(`/trades/${trade.id}/address`).send(trade.sender.address).expect(404);
  for (const action of ['checkout', 'pay', 'confirm-receipt', 'review']) {
    await api.post(`/trades/${trade.id}/${action}`).send({ paymentId: 'unknown' }).expect(404);
  }
});

test('anonymising clears one member’s address and card, and keeps the other’s', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'complete' });

  anonymiseTradeHistory(server.context, trade.sender.id);

  const state = getTradeState(server.context, trade.id);
  expect(JSON.stringify(state)).not.toContain(trade.sender.address.line1);
  expect(state.sides.map(side => side.payments[0].cardLast4)).toEqual([null, '4242']);
  expect((await trade.readTrade(trade.accepter)).address).toEqual(trade.accepter.address);
});
