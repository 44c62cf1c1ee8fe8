import type { OfferExpiryReason, OfferRow } from '../../db/schema/offers.js';
import { OFFER_LIFETIME_HOURS } from './offers.rules.js';

export const EXPIRY_MESSAGES: Record<OfferExpiryReason, string> = {
  timed_out: `It wasn’t answered within ${OFFER_LIFETIME_HOURS} hours.`,
  pair_traded: 'One of its pairs went into another trade.',
  pair_changed: 'One of its pairs was edited after it was sent.',
  pair_unavailable: 'One of its pairs is no longer up for trade.',
  member_unavailable: 'You can no longer trade with this collector.',
};

/** Why an offer that is no longer pending cannot be answered. */
export function describeFinalStatus({ status, expiryReason }: OfferRow): string {
  return expiryReason
    ? `This offer has expired. ${EXPIRY_MESSAGES[expiryReason]}`
    : `This offer has already been ${status}.`;
}
