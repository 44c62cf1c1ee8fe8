import { beforeEach, describe, expect, it } from 'vitest';
import { createTraderWithPair, readOffer, sendOnePairOffer } from '../../../../test/offers.js';
import { createTestServer } from '../../../../test/testServer.js';
import { HOUR_MS } from '../../../time.js';
import { createOffer } from '../offerCreation.service.js';
import {
  expireOffersForItems,
  expireOffersOfMember,
  listPendingOffersForItem,
} from '../offerExpiry.service.js';
import { listPendingRowsByMember } from '../offers.repository.js';

const LIFETIME_MS = 72 * HOUR_MS;

let server, sender, recipient, offer;

beforeEach(async () => {
  server = createTestServer();
  sender = createTraderWithPair(server);
  recipient = createTraderWithPair(server);
  offer = await sendOnePairOffer(sender, recipient);
});

async function listNotificationTitles(member) {
  return (await member.api.get('/notifications')).body.items.map(item => item.title);
}

describe('the expiry job', () => {
  it('leaves an offer pending until its deadline', async () => {
    await server.advanceClock(LIFETIME_MS - 1);
    expect((await readOffer(sender, offer)).status).toBe('pending');
  });

  it('notifies the sender once', async () => {
    await server.advanceClock(LIFETIME_MS);
    await server.runDueJobs();
    expect(await listNotificationTitles(sender)).toEqual([
      `Your offer to @${recipient.username} expired`,
    ]);
  });

  it('clears a backlog larger than one batch', async () => {
    for (let cashCents = 1; cashCents <= 150; cashCents += 1) {
      createOffer(server.context, sender, { ...offer, cashCents, cashPayer: 'from' });
    }
    await server.advanceClock(LIFETIME_MS);
    expect(listPendingRowsByMember(server.context.db, sender.id)).toEqual([]);
  });
});

describe('an overdue offer that the job has not reached', () => {
  beforeEach(() => {
    server.standIns.clock.advanceTime(LIFETIME_MS);
  });

  it('reads as timed out', async () => {
    expect(await readOffer(recipient, offer)).toMatchObject({
      status: 'expired',
      expiryMessage: 'It wasn’t answered within 72 hours.',
      allowedActions: [],
    });
  });

  it('cannot be accepted', async () => {
    const { body } = await recipient.api.post(`/offers/${offer.id}/accept`).expect(409);
    expect(body.code).toBe('offer_expired');
  });

  it('moves from the received list to the closed list', async () => {
    expect((await recipient.api.get('/offers?segment=received')).body.items).toEqual([]);
    expect((await recipient.api.get('/offers?segment=closed')).body.items).toMatchObject([
      { id: offer.id },
    ]);
  });

  it('is not counted in the badge', async () => {
    expect((await recipient.api.get('/offers/action-counts')).body.offerCount).toBe(0);
  });

  it('no longer holds its pairs', () => {
    expect(listPendingOffersForItem(server.context, sender.pair.id)).toEqual([]);
  });

  it('can be sent again', async () => {
    expect((await sendOnePairOffer(sender, recipient)).status).toBe('pending');
  });

  it('keeps its reason when a pair changes afterwards', async () => {
    expireOffersForItems(server.context, [sender.pair.id], 'pair_changed');
    expect((await readOffer(sender, offer)).expiryReason).toBe('timed_out');
  });
});

describe('a Closet edit', () => {
  it('expires the offer, which keeps its snapshot', async () => {
    await sender.api.patch(`/closet/${sender.pair.id}`).send({ sizeUS: 9 }).expect(200);
    expect(await readOffer(recipient, offer)).toMatchObject({
      expiryReason: 'pair_changed',
      fromItems: [{ sizeUS: 10.5 }],
    });
  });

  it('to Untouchable expires an offer that requests the pair', async () => {
    await recipient.api.patch(`/closet/${recipient.pair.id}`).send({ willingness: 3 }).expect(200);
    expect((await readOffer(sender, offer)).expiryReason).toBe('pair_unavailable');
  });

  it('to Untouchable keeps an offer that gives the pair', async () => {
    await sender.api.patch(`/closet/${sender.pair.id}`).send({ willingness: 3 }).expect(200);
    expect((await readOffer(sender, offer)).status).toBe('pending');
  });
});

describe('a block', () => {
  it('expires only the offers between the two members', async () => {
    const otherOffer = await sendOnePairOffer(createTraderWithPair(server), recipient);
    await recipient.api.put(`/blocks/${sender.id}`);
    expect((await readOffer(recipient, offer)).expiryReason).toBe('member_unavailable');
    expect((await readOffer(recipient, otherOffer)).status).toBe('pending');
  });

  it('does not notify the blocked member', async () => {
    await recipient.api.put(`/blocks/${sender.id}`);
    expect(await listNotificationTitles(sender)).toEqual([]);
  });
});

it('expiring a member’s offers notifies the other side without a username', async () => {
  expireOffersOfMember(server.context, recipient.id);
  expect(await listNotificationTitles(sender)).toEqual(['An offer expired']);
});
