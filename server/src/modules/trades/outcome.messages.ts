import type { PayoutRow } from '../../db/schema/payments.js';
import { formatMoney, sumCents } from '../../money.js';
import { formatUsername } from '../../text.js';
import { hasFailed, hasPassed, isOverturned, listFails } from '../inspections/verdicts.rules.js';
import {
  getTotalCents,
  hasUnknownCharge,
  hasUnresolvedRefund,
  isPaid,
} from '../payments/payments.rules.js';
import { getKeptFeeCents } from '../payments/transfers.rules.js';
import { findInbound } from '../shipments/shipments.rules.js';
import { getOtherSide, isAborted, type SideState, type TradeState } from './tradeState.rules.js';
import { PAYMENT_WINDOW_HOURS, SHIPPING_WINDOW_DAYS } from './tradeStatus.rules.js';
import type { StatusPill } from './tradeSummary.schemas.js';
import { getPairWords, joinSentences } from './wording.js';

function describeOwnFail(side: SideState, otherSide: SideState): string {
  if (isOverturned(side)) {
    return 'A second authenticator overturned the result, so your record is clear.';
  }
  if (hasFailed(otherSide)) {
    return 'Neither side passed inspection, so this trade won’t go ahead.';
  }
  const failCount = listFails(side).length;
  return failCount < side.pairs.length
    ? `${failCount} of your ${side.pairs.length} pairs didn’t pass inspection, so the whole parcel goes back.`
    : `Your ${getPairWords(side).pair} didn’t pass inspection, so this trade won’t go ahead.`;
}

function describeOtherFail(side: SideState, otherSide: SideState): string {
  const article = otherSide.pairs.length === 1 ? 'The' : 'A';
  const failedPair = `${article} pair from ${formatUsername(otherSide.user.username)}`;
  return hasPassed(side)
    ? `Your ${getPairWords(side).pair} passed. ${failedPair} did not.`
    : `${failedPair} didn’t pass inspection, so this trade won’t go ahead.`;
}

function describeLateness(side: SideState, otherSide: SideState): string {
  const limit = `within ${SHIPPING_WINDOW_DAYS} days`;
  if (!side.isLate) {
    const missedStep = isPaid(otherSide) ? 'ship' : 'pay';
    return `${formatUsername(otherSide.user.username)} didn’t ${missedStep} ${limit}`;
  }
  return isPaid(side) ? `your parcel wasn’t shipped ${limit}` : `your fee wasn’t paid ${limit}`;
}

function describeCancelReason(state: TradeState, side: SideState): string {
  const otherSide = getOtherSide(state, side);
  const otherName = formatUsername(otherSide.user.username);
  switch (state.trade.cancelReason) {
    case 'payment_timeout':
      return side.isLate
        ? `your payment didn’t arrive within ${PAYMENT_WINDOW_HOURS} hours`
        : `${otherName} didn’t pay within ${PAYMENT_WINDOW_HOURS} hours`;
    case 'shipping_timeout':
      return describeLateness(side, otherSide);
    case 'parcel_lost':
      return findInbound(otherSide)?.status === 'lost'
        ? `the carrier lost the parcel from ${otherName}`
        : 'a parcel went missing on its way to us';
    default:
      return 'one of its pairs reached our centre for an earlier trade';
  }
}

/** Why an aborted trade ended. It never gives the reason for the other side's fail. */
export function describeCause(state: TradeState, side: SideState): string {
  if (state.trade.status === 'cancelled') {
    return joinSentences(
      `This trade was cancelled because ${describeCancelReason(state, side)}.`,
      hasFailed(side) && !isOverturned(side) && 'Your parcel also didn’t pass inspection.',
    );
  }
  const otherSide = getOtherSide(state, side);
  return hasFailed(side) ? describeOwnFail(side, otherSide) : describeOtherFail(side, otherSide);
}

export function describePayout({ kind, amountCents, status, claimUrl }: PayoutRow): string {
  const payout = `${formatMoney(amountCents)} ${kind === 'cash' ? 'cash top-up' : 'compensation'}`;
  if (status === 'succeeded') {
    return `We’ve paid you the ${payout}.`;
  }
  return claimUrl ? `Your ${payout} is ready to claim.` : `We’re arranging your ${payout}.`;
}

/** Empty when the side has no money outstanding, kept or paid out. */
export function describeMoney(state: TradeState, side: SideState): string {
  const pendingRefunds = side.refunds.filter(refund => refund.status !== 'succeeded');
  const pendingCents = sumCents(pendingRefunds, getTotalCents);
  const keptFeeCents = getKeptFeeCents(state, side);
  return joinSentences(
    isAborted(state.trade) &&
      hasUnknownCharge(side) &&
      'If your payment went through, we’ll refund it in full.',
    pendingCents > 0 && `Your ${formatMoney(pendingCents)} refund is pending.`,
    keptFeeCents > 0 && `The ${formatMoney(keptFeeCents)} fee isn’t refunded.`,
    ...side.payouts.map(describePayout),
  );
}

export function getOutcomePill(state: TradeState, side: SideState): StatusPill {
  if (hasFailed(side) && !isOverturned(side)) {
    return { label: 'Did not pass inspection', tone: 'danger' };
  }
  if (hasUnresolvedRefund(side)) {
    return { label: 'Refund pending', tone: 'accent' };
  }
  if (side.refunds.length > 0 && getKeptFeeCents(state, side) === 0) {
    return { label: 'Refunded in full', tone: 'success' };
  }
  return { label: 'Cancelled', tone: 'neutral' };
}
