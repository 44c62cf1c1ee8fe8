import type { AppContext } from '../../context.js';
import { toMemberSummary } from '../members/members.service.js';
import { calculateFeeCents } from '../payments/fees.rules.js';
import { getCounterparty, getOfferForAction } from './offerAccess.service.js';
import { createPairScope, filterAvailablePairs } from './offerPairs.service.js';
import { calculateBalancingCash, MAX_PAIRS_PER_SIDE, sumEstimates } from './offers.rules.js';
import type { OfferQuote, OfferQuoteQuery } from './offers.schemas.js';

const PAIR_COUNTS = Array.from({ length: MAX_PAIRS_PER_SIDE }, (_, index) => index + 1);

export function getOfferQuote(
  context: AppContext,
  senderId: string,
  query: OfferQuoteQuery,
): OfferQuote {
  const recipient = getCounterparty(context, senderId, query.toUserId);
  const parentOffer = query.parentOfferId
    ? getOfferForAction(context, senderId, query.parentOfferId, 'counter')
    : undefined;
  const scope = createPairScope(context, senderId, recipient.id, parentOffer);
  const fromItems = filterAvailablePairs(context, scope, 'from', query.fromItemIds);
  const toItems = filterAvailablePairs(context, scope, 'to', query.toItemIds);
  return {
    toUser: toMemberSummary(recipient),
    fromItems,
    toItems,
    balancingCash: calculateBalancingCash(sumEstimates(fromItems), sumEstimates(toItems)),
    fees: PAIR_COUNTS.map(pairCount => ({
      pairCount,
      feeCents: calculateFeeCents(context.settings, pairCount),
    })),
  };
}
