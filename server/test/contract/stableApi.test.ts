// These tests use only the API's stable routes and fields, as a third-party client would.
import { beforeEach, expect, test } from 'vitest';
import { uploadPhoto } from '../media.js';
import { createApiClient, createAuthenticator } from '../members.js';
import { createShoe } from '../shoes.js';
import { createTestServer } from '../testServer.js';

let server, authenticator, sender, accepter, tradeId;

async function readBody(request) {
  const response = await request;
  expect(response.ok, response.text).toBe(true);
  return response.body;
}

async function signIn(email) {
  await readBody(server.api.post('/auth/code').send({ email }));
  const { items } = await readBody(server.api.get('/dev/mailbox').query({ to: email }));
  const [code] = items[0].text.match(/\d{6}/);
  const { token, user } = await readBody(server.api.post('/auth/verify').send({ email, code }));
  return { id: user.id, api: createApiClient(server, token) };
}

async function registerTrader(username) {
  const { id, api } = await signIn(`${username}@example.com`);
  const address = {
    name: username,
    line1: '9 Elm Street',
    city: 'Austin',
    state: 'TX',
    postalCode: '78701',
  };
  await readBody(api.patch('/account').send({ username, sizeUS: 10, favouriteBrands: ['Nike'] }));
  await readBody(api.put('/account/address').send(address));
  const itemIds = [];
  for (const shoe of (await readBody(api.get('/shoes?query=&brand=&sizeUS='))).items) {
    const pair = {
      shoeId: shoe.id,
      sizeUS: 10,
      condition: 'deadstock',
      hasBox: true,
      willingness: 1,
      photoUrls: [],
    };
    itemIds.push((await readBody(api.post('/closet').send(pair))).id);
  }
  return { id, api, itemIds };
}

function readTrade(trader) {
  return readBody(trader.api.get(`/trades/${tradeId}`));
}

async function readSide(trader, viewer = trader) {
  return (await readTrade(viewer)).sides.find(side => side.userId === trader.id);
}

async function readCloset(trader) {
  const { items } = await readBody(trader.api.get('/closet'));
  return Object.fromEntries(items.map(({ id, ownerId, locked }) => [id, { ownerId, locked }]));
}

function createExpectedCloset(owner, itemIds) {
  return Object.fromEntries(itemIds.map(id => [id, { ownerId: owner.id, locked: false }]));
}

async function payByCard({ api }, cardNumber) {
  const { paymentId } = await readBody(api.post(`/trades/${tradeId}/checkout`));
  await readBody(server.api.post(`/dev/payments/${paymentId}/card`).send({ cardNumber }));
  return api.post(`/trades/${tradeId}/pay`).send({ paymentId });
}

function postSideAction(trader, action, body) {
  return readBody(
    authenticator.api.post(`/inspections/${tradeId}/sides/${trader.id}/${action}`).send(body),
  );
}

function postTrackingEvent(trackingNumber, status) {
  return readBody(server.api.post(`/dev/shipments/${trackingNumber}`).send({ status }));
}

async function sendParcelsToCentre() {
  for (const trader of [sender, accepter]) {
    await readBody(payByCard(trader, '4242424242424242'));
    await postTrackingEvent((await readSide(trader)).inboundTracking, 'in_transit');
    await postSideAction(trader, 'receive');
  }
}

function passSide(trader) {
  return postSideAction(trader, 'verdict', {
    items: trader.itemIds.map(itemId => ({ itemId, result: 'pass' })),
  });
}

async function deliverParcels() {
  for (const trader of [sender, accepter]) {
    const trackingNumber = (await readSide(trader)).outboundTracking;
    await postSideAction(trader, 'dispatch', { trackingNumber });
    await postTrackingEvent(trackingNumber, 'delivered');
  }
}

beforeEach(async () => {
  server = createTestServer();
  createShoe(server);
  createShoe(server);
  authenticator = await signIn(createAuthenticator(server).email);
  sender = await registerTrader('sender');
  accepter = await registerTrader('accepter');
  const terms = {
    toUserId: accepter.id,
    fromItemIds: sender.itemIds,
    toItemIds: accepter.itemIds,
    cashCents: 4000,
    cashPayer: 'from',
  };
  const offer = await readBody(sender.api.post('/offers').send(terms));
  await readBody(accepter.api.post(`/offers/${offer.id}/accept`));
  ({ tradeId } = await readBody(sender.api.get(`/offers/${offer.id}`)));
});

test('two passes and two deliveries complete the trade and swap the Closets', async () => {
  await sendParcelsToCentre();
  await passSide(sender);
  await passSide(accepter);
  await deliverParcels();

  expect((await readTrade(sender)).status).toBe('complete');
  expect(await readCloset(sender)).toEqual(createExpectedCloset(sender, accepter.itemIds));
  expect(await readCloset(accepter)).toEqual(createExpectedCloset(accepter, sender.itemIds));
  expect(await readBody(sender.api.get('/account'))).toMatchObject({
    completedTrades: 1,
    trusted: false,
    role: 'trader',
  });
});

test('a fail that lists one of a side’s two pairs refunds the trade and returns every pair', async () => {
  await sendParcelsToCentre();
  const verdict = {
    itemId: accepter.itemIds[1],
    result: 'fail',
    reason: 'wrong_size',
    note: 'The tag says US 9.',
    photoUrls: [await uploadPhoto(authenticator)],
  };

  await postSideAction(accepter, 'verdict', { items: [verdict] });

  expect((await readTrade(sender)).status).toBe('refunded');
  expect(await readSide(accepter)).toMatchObject({ authResult: 'fail', failReason: 'wrong_size' });
  expect(await readSide(accepter, sender)).not.toHaveProperty('failReason');
  await deliverParcels();
  expect(await readCloset(sender)).toEqual(createExpectedCloset(sender, sender.itemIds));
  expect(await readCloset(accepter)).toEqual(createExpectedCloset(accepter, accepter.itemIds));
});

test('a declined card gives 402, and the trade is cancelled after 24 hours', async () => {
  expect((await payByCard(sender, '4000000000000002')).status).toBe(402);
  expect((await readTrade(sender)).status).toBe('awaiting_payment');

  await readBody(server.api.post('/dev/clock').send({ advanceHours: 25 }));

  expect((await readTrade(sender)).status).toBe('cancelled');
});
