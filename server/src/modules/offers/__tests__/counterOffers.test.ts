import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptOffer,
  createOfferTerms,
  createTraderWithPair,
  readOffer,
  sendCounter,
  sendOffer,
  sendOnePairOffer,
} from '../../../../test/offers.js';
import { createPair } from '../../../../test/pairs.js';
import { createShoe } from '../../../../test/shoes.js';
import { createTestServer } from '../../../../test/testServer.js';
import { MAX_NEGOTIATION_VERSIONS } from '../offers.rules.js';

let server, sender, recipient, offer;

beforeEach(async () => {
  server = createTestServer();
  sender = createTraderWithPair(server);
  recipient = createTraderWithPair(server);
  offer = await sendOnePairOffer(sender, recipient);
});

function counterForCash() {
  return sendCounter(recipient, offer, [recipient.pair], [sender.pair], {
    cashCents: 4000,
    cashPayer: 'to',
  });
}

describe('a counter', () => {
  it('marks the original as countered', async () => {
    await counterForCash();
    expect(await readOffer(sender, offer)).toMatchObject({
      status: 'countered',
      allowedActions: [],
    });
  });

  it('is pending for the original sender', async () => {
    expect(await readOffer(sender, await counterForCash())).toMatchObject({
      status: 'pending',
      parentOfferId: offer.id,
      toUserId: sender.id,
      allowedActions: ['accept', 'counter', 'decline'],
      viewerCost: { cashCents: 4000, feeCents: 3500, totalCents: 7500 },
    });
  });

  it('can keep an Untouchable pair that its owner offered', async () => {
    const untouchablePair = createPair(server, sender, { willingness: 3 });
    const original = await sendOffer(sender, recipient, [untouchablePair], [recipient.pair]);
    const counter = await sendCounter(
      recipient,
      original,
      [createPair(server, recipient)],
      [untouchablePair],
    );
    expect((await acceptOffer(sender, counter)).status).toBe('awaiting_payment');
  });

  it('cannot add another Untouchable pair, and then leaves the original pending', async () => {
    const terms = createOfferTerms(
      [recipient.pair],
      [createPair(server, sender, { willingness: 3 })],
    );
    await recipient.api.post(`/offers/${offer.id}/counter`).send(terms).expect(409);
    expect((await readOffer(sender, offer)).status).toBe('pending');
  });

  it('is refused beyond the version limit', async () => {
    let [member, counterparty, latestOffer] = [recipient, sender, offer];
    for (let versionCount = 1; versionCount < MAX_NEGOTIATION_VERSIONS; versionCount += 1) {
      latestOffer = await sendCounter(member, latestOffer, [member.pair], [counterparty.pair]);
      [member, counterparty] = [counterparty, member];
    }
    const { body } = await member.api
      .post(`/offers/${latestOffer.id}/counter`)
      .send(createOfferTerms([member.pair], [counterparty.pair]));
    expect(body.code).toBe('too_many_counters');
  });
});

describe('versions', () => {
  it('list the whole negotiation from any of its offers', async () => {
    const counter = await counterForCash();
    expect((await readOffer(sender, offer)).versions).toMatchObject([
      { id: offer.id, status: 'countered', viewerSide: 'from', changes: [] },
      { id: counter.id, status: 'pending', viewerSide: 'to' },
    ]);
  });

  it('word a cash change for each viewer', async () => {
    const counter = await counterForCash();
    const readChanges = async member =>
      (await readOffer(member, counter)).versions[1].changes.map(change => change.description);
    expect(await readChanges(sender)).toEqual(['You add $40 (before: no cash)']);
    expect(await readChanges(recipient)).toEqual(['They add $40 (before: no cash)']);
  });

  it('name the pairs that were added and removed', async () => {
    const shoe = createShoe(server, { name: 'Samba OG', sizeCategory: 'women' });
    const counter = await sendCounter(
      recipient,
      offer,
      [recipient.pair],
      [createPair(server, sender, { shoeId: shoe.id, sizeUS: 8.5 })],
    );
    expect((await readOffer(sender, counter)).versions[1].changes).toEqual([
      { type: 'pair_added', description: 'Added your Samba OG (US\u00A08.5W)' },
      {
        type: 'pair_removed',
        description: `Removed your ${offer.fromItems[0].shoe.name} (US\u00A010.5)`,
      },
    ]);
  });
});
