import { hash } from 'node:crypto';
import type { OfferRow, OfferSide } from '../../db/schema/offers.js';
import type { PairSnapshot } from './pairSnapshot.schemas.js';

export const MAX_PAIRS_PER_SIDE = 5;
export const MAX_CASH_CENTS = 500_000;
export const OFFER_LIFETIME_HOURS = 72;
/** Bounds the offer detail, which lists every version. */
export const MAX_NEGOTIATION_VERSIONS = 50;
export const OFFER_ACTIONS = ['accept', 'counter', 'decline', 'cancel'] as const;

const CENTS_PER_DOLLAR = 100;

export type OfferAction = (typeof OFFER_ACTIONS)[number];
export type OfferPairs = Record<OfferSide, PairSnapshot[]>;
export type CashTerms = Pick<OfferRow, 'cashCents' | 'cashPayer'>;

/** What each side may do while the offer is pending. */
export const ACTIONS_BY_SIDE: Record<OfferSide, OfferAction[]> = {
  from: ['cancel'],
  to: ['accept', 'counter', 'decline'],
};

/**
 * The cash, in whole dollars up to MAX_CASH_CENTS, that evens an offer whose sender (`from`) gives
 * pairs worth `giveCents` and gets pairs worth `getCents`.
 */
export function calculateBalancingCash(giveCents: number, getCents: number): CashTerms {
  // The app shows each side in whole dollars, and the cash must equal the difference that it shows.
  const differenceDollars = Math.abs(
    Math.round(getCents / CENTS_PER_DOLLAR) - Math.round(giveCents / CENTS_PER_DOLLAR),
  );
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

export function getMemberSide(offer: OfferRow, userId: string): OfferSide {
  return offer.fromUserId === userId ? 'from' : 'to';
}

export function getItemIds(pairs: PairSnapshot[]): string[] {
  return pairs.map(pair => pair.itemId);
}

export function sumEstimates(pairs: PairSnapshot[]): number {
  return pairs.reduce((totalCents, pair) => totalCents + pair.estimatedValueCents, 0);
}

/** One shoe in two sizes. */
export function isSizeSwap(firstPairs: PairSnapshot[], secondPairs: PairSnapshot[]): boolean {
  const [first, second, ...otherPairs] = [...firstPairs, ...secondPairs];
  return (
    otherPairs.length === 0 &&
    first?.shoe.id === second?.shoe.id &&
    first?.sizeUS !== second?.sizeUS
  );
}

/** Independent of the order of the pairs on each side. */
export function hashTerms(pairs: OfferPairs, { cashCents, cashPayer }: CashTerms): string {
  const terms = [getItemIds(pairs.from).sort(), getItemIds(pairs.to).sort(), cashCents, cashPayer];
  return hash('sha256', JSON.stringify(terms), 'base64url');
}
