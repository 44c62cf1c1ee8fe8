import type { OfferRow } from '../../db/schema/offers.js';

export const MAX_PAIRS_PER_SIDE = 5;
export const MAX_CASH_CENTS = 500_000;
export const OFFER_LIFETIME_HOURS = 72;

const CENTS_PER_DOLLAR = 100;

export type CashTerms = Pick<OfferRow, 'cashCents' | 'cashPayer'>;

/**
 * The cash, in whole dollars up to MAX_CASH_CENTS, that evens an offer whose sender (`from`) gives
 * pairs worth `giveCents` and gets pairs worth `getCents`.
 */
export function calculateBalancingCash(giveCents: number, getCents: number): CashTerms {
  const differenceDollars = Math.round(Math.abs(getCents - giveCents) / CENTS_PER_DOLLAR);
  if (differenceDollars === 0) {
    return { cashCents: 0, cashPayer: 'none' };
  }
  return {
    cashCents: Math.min(differenceDollars * CENTS_PER_DOLLAR, MAX_CASH_CENTS),
    cashPayer: getCents > giveCents ? 'from' : 'to',
  };
}

export function isOverdue(offer: OfferRow, now: number): boolean {
  return offer.status === 'pending' && offer.expiresAt <= now;
}

/** The offer as it stands at `now`, whether or not the expiry job has reached it. */
export function applyDeadline(offer: OfferRow, now: number): OfferRow {
  return isOverdue(offer, now)
    ? { ...offer, status: 'expired', expiryReason: 'timed_out', updatedAt: offer.expiresAt }
    : offer;
}

export function getCounterpartyId(offer: OfferRow, userId: string): string {
  return offer.fromUserId === userId ? offer.toUserId : offer.fromUserId;
}
