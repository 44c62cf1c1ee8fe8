import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptOffer,
  createTraderWithPair,
  sendOffer,
  sendOnePairOffer,
} from '../../../../test/offers.js';
import { createPair } from '../../../../test/pairs.js';
import { createTestServer } from '../../../../test/testServer.js';

let server, sender, recipient;

beforeEach(() => {
  server = createTestServer();
  sender = createTraderWithPair(server);
  recipient = createTraderWithPair(server);
});

/** Reads one offer a page, so that every cursor is exercised. */
async function listOfferIds(member, segment) {
  const offerIds = [];
  let cursor;
  do {
    const { body } = await member.api
      .get('/offers')
      .query({ segment, cursor, limit: 1 })
      .expect(200);
    offerIds.push(...body.items.map(offer => offer.id));
    cursor = body.nextCursor;
  } while (cursor);
  return offerIds;
}

describe('lists', () => {
  it('split pending offers into sent and received, newest first', async () => {
    const first = await sendOnePairOffer(sender, recipient);
    const second = await sendOnePairOffer(sender, recipient, { cashCents: 100, cashPayer: 'to' });
    const received = await sendOnePairOffer(recipient, sender);
    expect(await listOfferIds(sender, 'sent')).toEqual([second.id, first.id]);
    expect(await listOfferIds(sender, 'received')).toEqual([received.id]);
  });

  it('order closed offers of both directions by closing time', async () => {
    const sent = await sendOnePairOffer(sender, recipient);
    const received = await sendOnePairOffer(recipient, sender);
    await sender.api.post(`/offers/${received.id}/decline`);
    await server.advanceClock(1000);
    await sender.api.post(`/offers/${sent.id}/cancel`);
    expect(await listOfferIds(sender, 'closed')).toEqual([sent.id, received.id]);
  });

  it('hold no offer between other members', async () => {
    const offer = await sendOnePairOffer(sender, recipient);
    await sender.api.post(`/offers/${offer.id}/cancel`);
    expect(await listOfferIds(createTraderWithPair(server), 'closed')).toEqual([]);
  });
});

it('action counts cover received offers and trades that need payment', async () => {
  await sendOffer(sender, recipient, [createPair(server, sender)], [createPair(server, recipient)]);
  await acceptOffer(recipient, await sendOnePairOffer(sender, recipient));
  expect((await recipient.api.get('/offers/action-counts')).body).toEqual({
    offerCount: 1,
    tradeCount: 1,
  });
});
