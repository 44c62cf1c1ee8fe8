import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import {
  acceptOffer,
  createTraderWithPair,
  readOffer,
  sendOnePairOffer,
} from '../../../../test/offers.js';
import { createTestServer } from '../../../../test/testServer.js';
import { closetItems } from '../../../db/schema/closet.js';
import { findClosetItem } from '../../closet/closet.repository.js';

let server, sender, recipient, offer;

beforeEach(async () => {
  server = createTestServer();
  sender = createTraderWithPair(server);
  recipient = createTraderWithPair(server);
  offer = await sendOnePairOffer(sender, recipient);
});

function postAction(member, action, offerId = offer.id) {
  return member.api.post(`/offers/${offerId}/${action}`);
}

describe('accepting', () => {
  it('links the offer to a new trade', async () => {
    const trade = await acceptOffer(recipient, offer);
    expect(trade).toMatchObject({ offerId: offer.id, status: 'awaiting_payment' });
    expect(await readOffer(sender, offer)).toMatchObject({ status: 'accepted', tradeId: trade.id });
  });

  it('locks the pairs of both sides', async () => {
    const trade = await acceptOffer(recipient, offer);
    const lockTradeIds = [sender, recipient].map(
      ({ pair }) => findClosetItem(server.context.db, pair.id).lockTradeId,
    );
    expect(lockTradeIds).toEqual([trade.id, trade.id]);
  });

  it.each([
    ['from', [7500, 3500]],
    ['to', [3500, 7500]],
  ])('charges the cash to the %s side', async (cashPayer, expectedAmounts) => {
    const trade = await acceptOffer(
      recipient,
      await sendOnePairOffer(sender, recipient, { cashCents: 4000, cashPayer }),
    );
    const responses = await Promise.all(
      [sender, recipient].map(member => member.api.get(`/trades/${trade.id}`)),
    );
    expect(responses.map(({ body }) => body.amountDueCents)).toEqual(expectedAmounts);
  });

  it('expires the other offers that give or request its pairs', async () => {
    const thirdMember = createTraderWithPair(server);
    const competingOffers = [
      await sendOnePairOffer(thirdMember, recipient),
      await sendOnePairOffer(sender, thirdMember),
    ];
    await acceptOffer(recipient, offer);
    for (const competingOffer of competingOffers) {
      expect(await readOffer(thirdMember, competingOffer)).toMatchObject({
        status: 'expired',
        expiryReason: 'pair_traded',
      });
    }
  });

  it('succeeds for one of two concurrent offers that share a pair', async () => {
    const thirdMember = createTraderWithPair(server);
    const competingOffer = await sendOnePairOffer(sender, thirdMember);
    const responses = await Promise.all([
      postAction(recipient, 'accept'),
      postAction(thirdMember, 'accept', competingOffer.id),
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it.each([
    ['differs from its snapshot', { hasBox: false }, 'pair_changed'],
    ['is locked', { lockTradeId: 'trade-1' }, 'pair_locked'],
    ['is archived', { archivedAt: 1 }, 'pair_unavailable'],
  ])('is refused when a pair %s', async (_description, changes, code) => {
    server.context.db
      .update(closetItems)
      .set(changes)
      .where(eq(closetItems.id, sender.pair.id))
      .run();
    const { body } = await postAction(recipient, 'accept').expect(409);
    expect(body.code).toBe(code);
  });
});

describe('closing', () => {
  it('by declining notifies the sender', async () => {
    expect((await postAction(recipient, 'decline')).body.status).toBe('declined');
    const { body } = await sender.api.get('/notifications');
    expect(body.items[0].title).toBe(`@${recipient.username} declined your offer`);
  });

  it('by cancelling stops a later accept', async () => {
    await postAction(sender, 'cancel').expect(200);
    const { body } = await postAction(recipient, 'accept').expect(409);
    expect(body.message).toBe('This offer has already been cancelled.');
  });

  it('is refused after acceptance', async () => {
    await acceptOffer(recipient, offer);
    await postAction(sender, 'cancel').expect(409);
    await postAction(recipient, 'decline').expect(409);
  });
});

describe('access', () => {
  it.each(['accept', 'decline'])('the sender cannot %s', async action => {
    await postAction(sender, action).expect(403);
  });

  it('the recipient cannot cancel', async () => {
    await postAction(recipient, 'cancel').expect(403);
  });

  it.each(['accept', 'decline', 'cancel'])('another member cannot %s', async action => {
    await postAction(createTrader(server), action).expect(404);
  });

  it('another member cannot read the offer', async () => {
    await createTrader(server).api.get(`/offers/${offer.id}`).expect(404);
  });
});
