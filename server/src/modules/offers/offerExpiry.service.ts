import { setImmediate } from 'node:timers/promises';
import type { AppContext } from '../../context.js';
import type { OfferExpiryReason, OfferRow } from '../../db/schema/offers.js';
import { getUser } from '../members/members.service.js';
import { notifyMember } from '../notifications/notifications.service.js';
import { EXPIRY_MESSAGES } from './offers.messages.js';
import {
  listOverdueRows,
  listPendingRowsByItem,
  listPendingRowsByMember,
} from './offers.repository.js';
import { applyDeadline, getCounterpartyId, isOverdue } from './offers.rules.js';
import { changeOfferStatus } from './offerStatus.service.js';

const EXPIRY_BATCH_SIZE = 100;

function notifyOfExpiry(
  context: AppContext,
  userId: string,
  offer: OfferRow,
  reason: OfferExpiryReason,
): void {
  const { username } = getUser(context, getCounterpartyId(offer, userId));
  const description = userId === offer.fromUserId ? 'Your offer to' : 'The offer from';
  notifyMember(context, userId, {
    category: 'offers',
    // A notification outlives an account deletion, so it must not keep that member's username.
    title:
      reason === 'member_unavailable' || username === null
        ? 'An offer expired'
        : `${description} @${username} expired`,
    body: EXPIRY_MESSAGES[reason],
    subject: { type: 'offer', id: offer.id },
  });
}

export function expireOverdueOffer(context: AppContext, offer: OfferRow): void {
  changeOfferStatus(context, offer, applyDeadline(offer, context.clock.getTime()));
  notifyOfExpiry(context, offer.fromUserId, offer, 'timed_out');
}

/** An offer past its deadline already reads as timed out, so it keeps that reason. */
function expireOffer(
  context: AppContext,
  offer: OfferRow,
  reason: OfferExpiryReason,
  notifiedUserId?: string,
): void {
  if (isOverdue(offer, context.clock.getTime())) {
    expireOverdueOffer(context, offer);
    return;
  }
  changeOfferStatus(context, offer, { status: 'expired', expiryReason: reason });
  if (notifiedUserId) {
    notifyOfExpiry(context, notifiedUserId, offer, reason);
  }
}

/**
 * Expires the pending offers that contain any of `itemIds`, and notifies the member who does not
 * own the pair. `requestedOnly` skips the offers that the pair's owner sent.
 */
export function expireOffersForItems(
  context: AppContext,
  itemIds: string[],
  reason: OfferExpiryReason,
  { requestedOnly = false }: { requestedOnly?: boolean } = {},
): void {
  for (const itemId of itemIds) {
    for (const { offer, side } of listPendingRowsByItem(context.db, itemId)) {
      if (side === 'to') {
        expireOffer(context, offer, reason, offer.fromUserId);
      } else if (!requestedOnly) {
        expireOffer(context, offer, reason, offer.toUserId);
      }
    }
  }
}

/** Notifies nobody, so that a block is not announced to the blocked member. */
export function expireOffersBetween(context: AppContext, userIdA: string, userIdB: string): void {
  listPendingRowsByMember(context.db, userIdA)
    .filter(offer => getCounterpartyId(offer, userIdA) === userIdB)
    .forEach(offer => expireOffer(context, offer, 'member_unavailable'));
}

export function expireOffersOfMember(context: AppContext, userId: string): void {
  for (const offer of listPendingRowsByMember(context.db, userId)) {
    expireOffer(context, offer, 'member_unavailable', getCounterpartyId(offer, userId));
  }
}

/** The offers that can still be accepted. One requests the pair if `toUserId` is the pair's owner. */
export function listPendingOffersForItem(context: AppContext, itemId: string): OfferRow[] {
  const now = context.clock.getTime();
  return listPendingRowsByItem(context.db, itemId)
    .map(row => row.offer)
    .filter(offer => !isOverdue(offer, now));
}

export function expireOverdueOffersOfMember(context: AppContext, userId: string): void {
  const now = context.clock.getTime();
  context.transactions.runAtomically(() =>
    listPendingRowsByMember(context.db, userId)
      .filter(offer => isOverdue(offer, now))
      .forEach(offer => expireOverdueOffer(context, offer)),
  );
}

/** Works in batches and yields between them, so that a backlog does not block requests. */
export async function expireOverdueOffers(context: AppContext): Promise<void> {
  const expireBatch = (): number => {
    const overdueOffers = listOverdueRows(context.db, context.clock.getTime(), EXPIRY_BATCH_SIZE);
    overdueOffers.forEach(offer => expireOverdueOffer(context, offer));
    return overdueOffers.length;
  };
  while (context.transactions.runAtomically(expireBatch) === EXPIRY_BATCH_SIZE) {
    await setImmediate();
  }
}
