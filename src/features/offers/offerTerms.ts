import type { CashTerms, Offer, PairSnapshot } from '../../core/api/generated/types';
import type { OfferDraft } from './offers.service';

export function getViewerPairs(offer: Offer): Record<'give' | 'get', PairSnapshot[]> {
  return offer.viewerSide === 'from'
    ? { give: offer.fromItems, get: offer.toItems }
    : { give: offer.toItems, get: offer.fromItems };
}

export function getItemIds(pairs: PairSnapshot[]): string[] {
  return pairs.map(pair => pair.itemId);
}

export function sumEstimates(pairs: PairSnapshot[]): number {
  return pairs.reduce((totalCents, pair) => totalCents + pair.estimatedValueCents, 0);
}

export function isSameCash(first: CashTerms, second: CashTerms): boolean {
  return first.cashCents === second.cashCents && first.cashPayer === second.cashPayer;
}

/** Keeps the position of a pair's first occurrence and the data of its last. */
export function deduplicatePairs<Pair extends PairSnapshot>(pairs: Pair[]): Pair[] {
  return [...new Map(pairs.map(pair => [pair.itemId, pair])).values()];
}

/** The offer's terms with the viewer as the sender. */
export function createDraftFromOffer(offer: Offer): OfferDraft {
  const { give, get } = getViewerPairs(offer);
  const payerSide = offer.cashPayer === offer.viewerSide ? 'from' : 'to';
  return {
    toUserId: offer.counterparty.id,
    fromItemIds: getItemIds(give),
    toItemIds: getItemIds(get),
    cashCents: offer.cashCents,
    cashPayer: offer.cashPayer === 'none' ? 'none' : payerSide,
  };
}
