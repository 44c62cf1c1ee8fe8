import { beforeEach, describe, expect, it } from 'vitest';
import { createAuthenticator } from '../../../../test/members.js';
import {
  createOfferTerms,
  createTraderWithPair,
  sendOffer,
  sendOnePairOffer,
} from '../../../../test/offers.js';
import { createPair } from '../../../../test/pairs.js';
import { createTestServer } from '../../../../test/testServer.js';
import { HOUR_MS } from '../../../time.js';

let server, sender, recipient;

beforeEach(() => {
  server = createTestServer();
  sender = createTraderWithPair(server);
  recipient = createTraderWithPair(server);
});

function postOffer(overrides = {}) {
  const terms = createOfferTerms([sender.pair], [recipient.pair]);
  return sender.api.post('/offers').send({ toUserId: recipient.id, ...terms, ...overrides });
}

function createPairs(owner, pairCount) {
  return Array.from({ length: pairCount }, () => createPair(server, owner));
}

describe('a new offer', () => {
  it('is pending for 72 hours', async () => {
    const offer = await sendOnePairOffer(sender, recipient);
    expect(offer).toMatchObject({
      status: 'pending',
      fromItemIds: [sender.pair.id],
      toItemIds: [recipient.pair.id],
      allowedActions: ['cancel'],
      isSizeSwap: false,
    });
    expect(Date.parse(offer.expiresAt) - Date.parse(offer.createdAt)).toBe(72 * HOUR_MS);
  });

  it('can hold five pairs a side and $5,000', async () => {
    const offer = await sendOffer(
      sender,
      recipient,
      createPairs(sender, 5),
      createPairs(recipient, 5),
      { cashCents: 500_000, cashPayer: 'from' },
    );
    expect(offer.viewerCost).toEqual({ cashCents: 500_000, feeCents: 7500, totalCents: 507_500 });
  });

  it('has no cash payer when its cash is zero', async () => {
    expect((await postOffer({ cashPayer: 'from' }).expect(201)).body.cashPayer).toBe('none');
  });

  it('can give the sender’s own Untouchable pair', async () => {
    await postOffer({ fromItemIds: [createPair(server, sender, { willingness: 3 }).id] }).expect(
      201,
    );
  });

  it('is a size swap when it trades one shoe in two sizes', async () => {
    const largerPair = createPair(server, recipient, { shoeId: sender.pair.shoeId, sizeUS: 11 });
    expect((await postOffer({ toItemIds: [largerPair.id] })).body.isSizeSwap).toBe(true);
  });

  it('is e-mailed to the recipient from their point of view', async () => {
    await postOffer({ cashCents: 3000, cashPayer: 'from' });
    await server.runDueJobs();
    expect(server.standIns.mailbox.listMessages(recipient.email)).toMatchObject([
      {
        subject: `@${sender.username} sent you an offer`,
        text: expect.stringContaining('They add $30.'),
      },
    ]);
  });

  it('publishes offer.received to the recipient only', async () => {
    const events = [];
    server.context.events.on('memberEvent', (userIds, event) => events.push({ userIds, ...event }));
    const offer = await sendOnePairOffer(sender, recipient);
    expect(events.filter(event => event.type === 'offer.received')).toEqual([
      { type: 'offer.received', userIds: [recipient.id], offerId: offer.id },
    ]);
  });

  it('is created once for a repeated Idempotency-Key', async () => {
    const first = await postOffer().set('Idempotency-Key', 'key-1');
    const second = await postOffer().set('Idempotency-Key', 'key-1').expect(201);
    expect(second.body.id).toBe(first.body.id);
  });
});

describe('an offer is refused', () => {
  it.each([
    ['no pair to give', { fromItemIds: [] }, 'fromItemIds'],
    ['no pair to get', { toItemIds: [] }, 'toItemIds'],
    ['six pairs on a side', { toItemIds: ['1', '2', '3', '4', '5', '6'] }, 'toItemIds'],
    ['a repeated pair', { fromItemIds: ['1', '1'] }, 'fromItemIds'],
    ['cash over $5,000', { cashCents: 500_001, cashPayer: 'to' }, 'cashCents'],
    ['negative cash', { cashCents: -100, cashPayer: 'to' }, 'cashCents'],
    ['a fraction of a cent', { cashCents: 0.5, cashPayer: 'to' }, 'cashCents'],
    ['cash and no payer', { cashCents: 100 }, 'cashPayer'],
  ])('with %s', async (_description, overrides, field) => {
    const { body } = await postOffer(overrides).expect(422);
    expect(body.field).toBe(field);
  });

  it.each([
    ['Untouchable', { willingness: 3 }, 'pair_untouchable'],
    ['locked', { lockTradeId: 'trade-1' }, 'pair_locked'],
    ['awaiting correction', { inspectionHold: 'needs_correction' }, 'pair_not_tradable'],
    ['private', { condition: 'used' }, 'pair_unavailable'],
    ['deleted', { archivedAt: 1 }, 'pair_unavailable'],
  ])('when the requested pair is %s', async (_description, overrides, code) => {
    const { body } = await postOffer({
      toItemIds: [createPair(server, recipient, overrides).id],
    }).expect(409);
    expect(body.code).toBe(code);
  });

  it.each([
    ['flagged', { inspectionHold: 'flagged' }, 'pair_not_tradable'],
    ['missing its photos', { condition: 'used' }, 'pair_not_tradable'],
    ['locked', { lockTradeId: 'trade-1' }, 'pair_locked'],
  ])('when the sender’s pair is %s', async (_description, overrides, code) => {
    const { body } = await postOffer({
      fromItemIds: [createPair(server, sender, overrides).id],
    }).expect(409);
    expect(body.code).toBe(code);
  });

  it.each(['fromItemIds', 'toItemIds'])('when %s holds a third member’s pair', async field => {
    const { body } = await postOffer({ [field]: [createTraderWithPair(server).pair.id] }).expect(
      409,
    );
    expect(body).toMatchObject({ code: 'pair_unavailable', field });
  });

  it('to oneself', async () => {
    const { body } = await postOffer({ toUserId: sender.id }).expect(422);
    expect(body.code).toBe('self_offer');
  });

  it('to an authenticator', async () => {
    await postOffer({ toUserId: createAuthenticator(server).id }).expect(404);
  });

  it('from an authenticator', async () => {
    await createAuthenticator(server)
      .api.post('/offers')
      .send({ toUserId: recipient.id })
      .expect(403);
  });

  it('when the recipient has blocked the sender', async () => {
    await recipient.api.put(`/blocks/${sender.id}`);
    const { body } = await postOffer().expect(409);
    expect(body.code).toBe('member_unavailable');
  });

  it('when an identical offer is pending, in any order of pairs', async () => {
    const itemIds = createPairs(sender, 2).map(pair => pair.id);
    await postOffer({ fromItemIds: itemIds }).expect(201);
    const { body } = await postOffer({ fromItemIds: itemIds.toReversed() }).expect(409);
    expect(body.code).toBe('duplicate_offer');
  });
});
