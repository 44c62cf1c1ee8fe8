import type { AppContext } from '../../context.js';
import type { OfferRow } from '../../db/schema/offers.js';
import { publishEvent } from '../../realtime/events.js';
import { saveOfferStatus } from './offers.repository.js';

type StatusChange = Pick<OfferRow, 'status'> &
  Partial<Pick<OfferRow, 'expiryReason' | 'tradeId' | 'updatedAt'>>;

/** Moves a pending offer to its final status and publishes the change to both members. */
export function changeOfferStatus(
  context: AppContext,
  offer: OfferRow,
  change: StatusChange,
): OfferRow {
  const updatedOffer = { ...offer, updatedAt: context.clock.getTime(), ...change };
  saveOfferStatus(context.db, updatedOffer);
  publishEvent(context, [offer.fromUserId, offer.toUserId], {
    type: 'offer.updated',
    offerId: offer.id,
  });
  return updatedOffer;
}
