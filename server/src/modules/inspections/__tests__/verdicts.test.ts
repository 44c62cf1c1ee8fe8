import { describe, expect, test } from 'vitest';
import { createOfferTerms } from '../../../../test/offers.js';
import { createPair } from '../../../../test/pairs.js';
import { createTestServer } from '../../../../test/testServer.js';
import { createTradeParty, startTrade } from '../../../../test/trades.js';

const startTradeAt = status => startTrade(createTestServer(), { status });

async function postFail(trade, trader, overrides) {
  return trade.postSideAction(trader, 'verdict', await trade.createFailBody(trader, overrides));
}

test.each([
  ['reason', undefined],
  ['note', '  '],
  ['photoUrls', []],
])('a fail without %s is refused', async (field, value) => {
  const trade = await startTradeAt('received');

  const response = await postFail(trade, trade.sender, { [field]: value });

  expect([response.status, response.body.field]).toEqual([422, `items.0.${field}`]);
});

test('a pass may give null for each optional field', async () => {
  const trade = await startTradeAt('received');
  const itemId = trade.sender.pairs[0].id;
  const items = [{ itemId, result: 'pass', reason: null, note: null, photoUrls: null }];

  await trade.postSideAction(trade.sender, 'verdict', { items }).expect(200);
});

test('a verdict needs a received parcel', async () => {
  const trade = await startTradeAt('in_transit');

  await trade.postPass(trade.sender).expect(409);
});

test('a verdict that names another side’s pair records nothing', async () => {
  const trade = await startTradeAt('received');

  await trade.postPass(trade.sender, [...trade.sender.pairs, ...trade.accepter.pairs]).expect(422);

  expect((await trade.readOwnSide(trade.sender)).authResult).toBe('pending');
});

test('a side passes only when each of its pairs has', async () => {
  const server = createTestServer();
  const sender = await createTradeParty(server, { pairCount: 2 });
  const trade = await startTrade(server, { sender, status: 'received' });

  expect((await trade.postPass(sender, [sender.pairs[0]])).body.sides[0].authResult).toBe(
    'pending',
  );
  expect((await trade.postPass(sender, [sender.pairs[1]])).body.sides[0].authResult).toBe('pass');
});

test('an onward dispatch is refused until both sides have passed', async () => {
  const trade = await startTradeAt('received');
  await trade.passSide(trade.sender);

  for (const trader of trade.traders) {
    await trade.postSideAction(trader, 'dispatch', { trackingNumber: 'OWN12345' }).expect(409);
  }
});

test('a pass changed to a fail turns both onward parcels into returns', async () => {
  const trade = await startTradeAt('passed');

  const inspection = await trade.failSide(trade.sender);

  expect(inspection.status).toBe('refunded');
  expect(inspection.sides.map(side => side.outboundParcel)).toMatchObject(
    trade.traders.map(({ id }) => ({ kind: 'return', trader: { id } })),
  );
  expect(trade.server.standIns.shipping.listLabels().filter(label => label.isVoided)).toHaveLength(
    2,
  );
});

test('no pass can change after the first onward dispatch', async () => {
  const trade = await startTradeAt('passed');
  await trade.dispatchParcelTo(trade.sender);

  for (const trader of trade.traders) {
    expect((await postFail(trade, trader)).body.code).toBe('inspection_closed');
  }
});

test('a fail is final', async () => {
  const trade = await startTradeAt('received');
  await trade.failSide(trade.sender);

  expect((await trade.postPass(trade.sender).expect(409)).body.code).toBe('fail_is_final');
});

test('a replayed fail changes nothing', async () => {
  const trade = await startTradeAt('received');
  const inspection = await trade.failSide(trade.sender);

  expect(await trade.failSide(trade.sender)).toEqual(inspection);
});

describe('a returned pair', () => {
  async function returnFailedPair(reason) {
    const trade = await startTradeAt('received');
    await trade.failSide(trade.sender, { reason });
    await trade.deliverParcelTo(trade.sender);
    await trade.deliverParcelTo(trade.accepter);
    return trade;
  }

  const postOffer = ({ sender, accepter }) =>
    sender.api
      .post('/offers')
      .send({ toUserId: accepter.id, ...createOfferTerms(sender.pairs, accepter.pairs) });

  const correctListing = ({ sender }) =>
    sender.api.patch(`/closet/${sender.pairs[0].id}`).send({ hasBox: false });

  test('can be offered again once its listing is corrected', async () => {
    const trade = await returnFailedPair('box_mismatch');
    expect((await postOffer(trade)).clientError).toBe(true);
    expect((await trade.readTrade()).allowedActions[0]).toBe('correct_listing');

    await correctListing(trade).expect(200);

    await postOffer(trade).expect(201);
    expect((await trade.readTrade()).correctableItemIds).toEqual([]);
  });

  test('stays flagged after not_authentic, even if its listing is edited', async () => {
    const trade = await returnFailedPair('not_authentic');

    await correctListing(trade);

    expect(trade.readPairRow(trade.sender).inspectionHold).toBe('flagged');
    expect((await postOffer(trade)).clientError).toBe(true);
  });

  test('shows its not_authentic verdict when the owner sends that shoe and size again', async () => {
    const { server, sender, id } = await returnFailedPair('not_authentic');
    const { shoeId } = sender.pairs[0];
    const pairs = [10.5, 11].map(sizeUS => createPair(server, sender, { shoeId, sizeUS }));

    const trade = await startTrade(server, { sender: { ...sender, pairs } });

    const side = await trade.readInspectionSide(sender);
    expect(side.pairs.map(pair => pair.earlierFail?.tradeId)).toEqual([id, undefined]);
  });
});
