import { createTrader, createUniqueName } from './apiFixtures';
import { addPair } from './pairFixtures';

export const SKUS = {
  lostAndFound: 'DZ5485-612',
  darkMocha: '555088-105',
  panda: 'DD1391-100',
  militaryBlue: 'FV5029-141',
  bredReimagined: 'FV5029-006',
  zebra: 'CP9654',
  grey990: 'M990GL6',
  samba: 'B75806',
};

/** A new trader whose `pairs` are Open deadstock pairs of `skus`, in that order. */
export async function createTraderWithPairs(apiUrl, skus, usernamePrefix) {
  const trader = await createTrader(apiUrl, { username: createUniqueName(usernamePrefix) });
  const pairs = [];
  for (const sku of skus) {
    pairs.push(await addPair(trader, sku));
  }
  return { ...trader, pairs };
}

function createOfferTerms(fromPairs, toPairs, cash) {
  return {
    fromItemIds: fromPairs.map(pair => pair.id),
    toItemIds: toPairs.map(pair => pair.id),
    ...cash,
  };
}

/** `cash` is an optional `{ cashCents, cashPayer }`. */
export function sendOffer(sender, recipient, fromPairs, toPairs, cash) {
  return sender.api.post('/offers', {
    toUserId: recipient.id,
    ...createOfferTerms(fromPairs, toPairs, cash),
  });
}

/** Offers the first of `sender.pairs` for the first of `recipient.pairs`. */
export function sendFirstPairOffer(sender, recipient, cash) {
  return sendOffer(sender, recipient, [sender.pairs[0]], [recipient.pairs[0]], cash);
}

/** `fromPairs` belong to `member`, who received `offer`. */
export function sendCounter(member, offer, fromPairs, toPairs, cash) {
  return member.api.post(`/offers/${offer.id}/counter`, createOfferTerms(fromPairs, toPairs, cash));
}

/** Resolves to the Trade. */
export function acceptOffer(recipient, offer) {
  return recipient.api.post(`/offers/${offer.id}/accept`);
}
