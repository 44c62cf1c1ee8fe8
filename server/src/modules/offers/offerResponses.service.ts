import type { AppContext } from '../../context.js';
import type { OfferRow, OfferSide } from '../../db/schema/offers.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/ApiError.js';
import { formatUsername } from '../../text.js';
import { hasListingChanged } from '../closet/closet.rules.js';
import { notifyMember } from '../notifications/notifications.service.js';
import { createTrade } from '../trades/tradeCreation.service.js';
import type { Trade } from '../trades/trades.schemas.js';
import { getTrade } from '../trades/trades.service.js';
import { getCounterparty, getOfferForAction } from './offerAccess.service.js';
import { expireOffersForItems } from './offerExpiry.service.js';
import { getAvailablePair, loadOfferPairs } from './offerPairs.service.js';
import { getItemIds, type OfferPairs } from './offers.rules.js';
import type { Offer } from './offers.schemas.js';
import { toOffer } from './offers.service.js';
import { changeOfferStatus } from './offerStatus.service.js';
import type { PairSnapshot } from './pairSnapshot.schemas.js';

/** The offer's pairs with current estimates. Throws if one is unavailable or differs from its snapshot. */
function revalidatePairs(context: AppContext, offer: OfferRow): OfferPairs {
  const snapshots = loadOfferPairs(context, offer.id);
  const scope = { ...offer, consentedItemIds: getItemIds(snapshots.to) };
  const revalidateSide = (side: OfferSide): PairSnapshot[] =>
    snapshots[side].map(snapshot => {
      const pair = getAvailablePair(context, scope, side, snapshot.itemId);
      if (hasListingChanged(snapshot, pair)) {
        throw new ApiError(
          409,
          'pair_changed',
          'A pair was edited after this offer was sent. Counter to see it as it is now.',
        );
      }
      return pair;
    });
  return { from: revalidateSide('from'), to: revalidateSide('to') };
}

/** Call inside a transaction, so that only one of two accepts that share a pair can succeed. */
export function acceptOffer(context: AppContext, user: UserRow, offerId: string): Trade {
  const offer = getOfferForAction(context, user.id, offerId, 'accept');
  const sender = getCounterparty(context, user.id, offer.fromUserId);
  const pairs = revalidatePairs(context, offer);
  const tradeId = createTrade(context, {
    offerId,
    accepterId: user.id,
    cashCents: offer.cashCents,
    cashPayerId: { from: sender.id, to: user.id, none: null }[offer.cashPayer],
    sides: [
      { userId: sender.id, pairs: pairs.from },
      { userId: user.id, pairs: pairs.to },
    ],
  });
  changeOfferStatus(context, offer, { status: 'accepted', tradeId });
  expireOffersForItems(context, getItemIds([...pairs.from, ...pairs.to]), 'pair_traded');
  return getTrade(context, user.id, tradeId);
}

const CLOSING_OUTCOMES = {
  decline: {
    status: 'declined',
    summary: 'declined your offer',
    body: 'You can try again with other pairs or cash.',
  },
  cancel: {
    status: 'cancelled',
    summary: 'cancelled their offer',
    body: 'You no longer need to answer it.',
  },
} as const;

/** Ends the negotiation without a trade. */
export function closeOffer(
  context: AppContext,
  user: UserRow,
  offerId: string,
  action: keyof typeof CLOSING_OUTCOMES,
): Offer {
  const { status, summary, body } = CLOSING_OUTCOMES[action];
  const row = getOfferForAction(context, user.id, offerId, action);
  const offer = toOffer(context, changeOfferStatus(context, row, { status }), user.id);
  notifyMember(context, offer.counterparty.id, {
    category: 'offers',
    title: `${formatUsername(user.username)} ${summary}`,
    body,
    subject: { type: 'offer', id: offerId },
  });
  return offer;
}
