import { createTrader } from './members.js';
import { createPair } from './pairs.js';

/** The body of an offer or a counter. `cash` is `{ cashCents, cashPayer }`. */
export function createOfferTerms(fromPairs, toPairs, cash = {}) {
  return {
    fromItemIds: fromPairs.map(pair => pair.id),
    toItemIds: toPairs.map(pair => pair.id),
    cashCents: 0,
    cashPayer: 'none',
    ...cash,
  };
}

export async function sendOffer(sender, recipient, fromPairs, toPairs, cash = {}) {
  const body = { toUserId: recipient.id, ...createOfferTerms(fromPairs, toPairs, cash) };
  return (await sender.api.post('/offers').send(body).expect(201)).body;
}

/** `fromPairs` belong to `member`, who received `offer`. */
export async function sendCounter(member, offer, fromPairs, toPairs, cash = {}) {
  const terms = createOfferTerms(fromPairs, toPairs, cash);
  return (await member.api.post(`/offers/${offer.id}/counter`).send(terms).expect(201)).body;
}

/** Resolves to the Trade. */
export async function acceptOffer(recipient, offer) {
  return (await recipient.api.post(`/offers/${offer.id}/accept`).expect(200)).body;
}

export async function readOffer(member, offer) {
  return (await member.api.get(`/offers/${offer.id}`).expect(200)).body;
}

/** A trader whose Closet holds one pair, available as `pair`. */
export function createTraderWithPair(server, pairOverrides = {}) {
  const trader = createTrader(server);
  return { ...trader, pair: createPair(server, trader, pairOverrides) };
}

/** Offers `sender.pair` for `recipient.pair`. */
export function sendOnePairOffer(sender, recipient, cash = {}) {
  return sendOffer(sender, recipient, [sender.pair], [recipient.pair], cash);
}
