import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import { OFFER_SIDES, type OfferRow } from '../../db/schema/offers.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/ApiError.js';
import { publishEvent } from '../../realtime/events.js';
import { formatUsername } from '../../text.js';
import { HOUR_MS } from '../../time.js';
import { retainMedia } from '../media/media.service.js';
import { notifyMember } from '../notifications/notifications.service.js';
import { getCounterparty, getOfferForAction } from './offerAccess.service.js';
import { expireOverdueOffer } from './offerExpiry.service.js';
import { createPairScope, getAvailablePair } from './offerPairs.service.js';
import {
  findPendingOfferByTerms,
  insertOffer,
  insertOfferItem,
  listNegotiationRows,
} from './offers.repository.js';
import {
  hashTerms,
  isOverdue,
  MAX_NEGOTIATION_VERSIONS,
  OFFER_LIFETIME_HOURS,
  type OfferPairs,
} from './offers.rules.js';
import type { NewOffer, Offer, OfferTerms } from './offers.schemas.js';
import { toOffer } from './offers.service.js';
import { changeOfferStatus } from './offerStatus.service.js';
import { describeTerms } from './offerTerms.messages.js';

/** Refuses a duplicate of a pending offer. An overdue duplicate is expired to free its unique key. */
function reserveTerms(context: AppContext, termsHash: string): void {
  const duplicate = findPendingOfferByTerms(context.db, termsHash);
  if (!duplicate) {
    return;
  }
  if (!isOverdue(duplicate, context.clock.getTime())) {
    throw new ApiError(
      409,
      'duplicate_offer',
      'You’ve already sent this offer. Wait for an answer, or change the pairs or the cash.',
    );
  }
  expireOverdueOffer(context, duplicate);
}

function saveOfferPairs(context: AppContext, offerId: string, pairs: OfferPairs): void {
  const items = OFFER_SIDES.flatMap(side => pairs[side].map(snapshot => ({ side, snapshot })));
  items.forEach(({ side, snapshot }, sortIndex) =>
    insertOfferItem(context.db, { offerId, sortIndex, itemId: snapshot.itemId, side, snapshot }),
  );
  retainMedia(
    context,
    items.flatMap(item => item.snapshot.photoUrls),
  );
}

function announceOffer(context: AppContext, sender: UserRow, offer: Offer): void {
  const offerKind = offer.isSizeSwap ? 'a size swap offer' : 'an offer';
  const action = offer.parentOfferId ? 'countered your offer' : `sent you ${offerKind}`;
  notifyMember(context, offer.toUserId, {
    category: 'offers',
    title: `${formatUsername(sender.username)} ${action}`,
    body: `${describeTerms({ ...offer, viewerSide: 'to' })} Answer within ${OFFER_LIFETIME_HOURS} hours.`,
    subject: { type: 'offer', id: offer.id },
    delivery: 'email',
  });
  publishEvent(context, [offer.toUserId], { type: 'offer.received', offerId: offer.id });
  publishEvent(context, [offer.fromUserId], { type: 'offer.updated', offerId: offer.id });
}

export function createOffer(
  context: AppContext,
  sender: UserRow,
  input: NewOffer,
  parentOffer?: OfferRow,
): Offer {
  const recipient = getCounterparty(context, sender.id, input.toUserId);
  const scope = createPairScope(context, sender.id, recipient.id, parentOffer);
  const pairs: OfferPairs = {
    from: input.fromItemIds.map(itemId => getAvailablePair(context, scope, 'from', itemId)),
    to: input.toItemIds.map(itemId => getAvailablePair(context, scope, 'to', itemId)),
  };
  const termsHash = hashTerms(pairs, input);
  reserveTerms(context, termsHash);

  const id = createId();
  const now = context.clock.getTime();
  const row: OfferRow = {
    id,
    negotiationId: parentOffer?.negotiationId ?? id,
    parentOfferId: parentOffer?.id ?? null,
    fromUserId: sender.id,
    toUserId: recipient.id,
    cashCents: input.cashCents,
    cashPayer: input.cashPayer,
    termsHash,
    status: 'pending',
    expiryReason: null,
    tradeId: null,
    createdAt: now,
    expiresAt: now + OFFER_LIFETIME_HOURS * HOUR_MS,
    updatedAt: now,
  };
  insertOffer(context.db, row);
  saveOfferPairs(context, id, pairs);

  const offer = toOffer(context, row, sender.id, pairs);
  announceOffer(context, sender, offer);
  return offer;
}

/** In `terms`, `from` is the member who counters. */
export function counterOffer(
  context: AppContext,
  user: UserRow,
  offerId: string,
  terms: OfferTerms,
): Offer {
  const parentOffer = getOfferForAction(context, user.id, offerId, 'counter');
  if (
    listNegotiationRows(context.db, parentOffer.negotiationId).length >= MAX_NEGOTIATION_VERSIONS
  ) {
    throw new ApiError(
      409,
      'too_many_counters',
      `This offer has reached ${MAX_NEGOTIATION_VERSIONS} versions. Accept it, or decline it and send a new one.`,
    );
  }
  changeOfferStatus(context, parentOffer, { status: 'countered' });
  return createOffer(context, user, { ...terms, toUserId: parentOffer.fromUserId }, parentOffer);
}
