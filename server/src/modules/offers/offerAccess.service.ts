import type { AppContext } from '../../context.js';
import type { OfferRow } from '../../db/schema/offers.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { getActiveTrader } from '../members/members.service.js';
import { isBlockedBetween } from '../social/blocks.repository.js';
import { describeFinalStatus } from './offers.messages.js';
import { findOffer } from './offers.repository.js';
import { ACTIONS_BY_SIDE, applyDeadline, getMemberSide, type OfferAction } from './offers.rules.js';

/** The offer with its deadline applied. Anyone but its sender and recipient gets 404. */
export function getMemberOffer(context: AppContext, userId: string, offerId: string): OfferRow {
  const offer = findOffer(context.db, offerId);
  if (!offer || (offer.fromUserId !== userId && offer.toUserId !== userId)) {
    throw createNotFoundError('offer');
  }
  return applyDeadline(offer, context.clock.getTime());
}

/** Throws unless the offer is pending and `action` belongs to the member's side. */
export function getOfferForAction(
  context: AppContext,
  userId: string,
  offerId: string,
  action: OfferAction,
): OfferRow {
  const offer = getMemberOffer(context, userId, offerId);
  const side = getMemberSide(offer, userId);
  if (!ACTIONS_BY_SIDE[side].includes(action)) {
    const relation = side === 'from' ? 'sent' : 'received';
    throw new ApiError(
      403,
      'action_not_allowed',
      `You can’t ${action} an offer that you ${relation}.`,
    );
  }
  if (offer.status !== 'pending') {
    throw new ApiError(409, `offer_${offer.status}`, describeFinalStatus(offer));
  }
  return offer;
}

/** Throws unless `userId` can trade with `counterpartyId`. */
export function getCounterparty(
  context: AppContext,
  userId: string,
  counterpartyId: string,
): UserRow {
  if (counterpartyId === userId) {
    throw new ApiError(422, 'self_offer', 'You can’t send an offer to yourself.', 'toUserId');
  }
  const counterparty = getActiveTrader(context, counterpartyId);
  if (isBlockedBetween(context.db, userId, counterpartyId)) {
    throw new ApiError(409, 'member_unavailable', 'You can’t trade with this collector.');
  }
  return counterparty;
}
