import type { TradeStatus } from '../../db/schema/trades.js';
import { DAY_MS, HOUR_MS } from '../../time.js';
import { hasFailed, hasPassed } from '../inspections/verdicts.rules.js';
import {
  getTotalCents,
  hasUnknownCharge,
  hasUnresolvedRefund,
  isPaid,
} from '../payments/payments.rules.js';
import { calculateRefundDue } from '../payments/transfers.rules.js';
import { isOutboundSettled, isReceived, isShipped } from '../shipments/shipments.rules.js';
import { getSide, type SideState, type TradeState } from './tradeState.rules.js';

export const PAYMENT_WINDOW_HOURS = 24;
export const SHIPPING_WINDOW_DAYS = 5;

/** Each row is in order of progress. */
export const TRANSITIONS: Record<TradeStatus, TradeStatus[]> = {
  awaiting_payment: ['awaiting_shipment', 'cancelled'],
  awaiting_shipment: ['in_transit', 'received', 'authenticating', 'failed', 'cancelled'],
  in_transit: ['received', 'authenticating', 'failed', 'cancelled'],
  received: ['authenticating', 'failed', 'cancelled'],
  authenticating: ['passed', 'failed', 'cancelled'],
  passed: ['complete', 'failed', 'cancelled'],
  failed: ['refunded'],
  complete: [],
  refunded: [],
  cancelled: [],
};

function isRefundResolved(state: TradeState, side: SideState): boolean {
  return (
    !hasUnknownCharge(side) &&
    !hasUnresolvedRefund(side) &&
    getTotalCents(calculateRefundDue(state, side)) === 0
  );
}

/** What the rows must show for a trade to enter each status. Cancelling is an explicit act. */
const ENTRY_CONDITIONS: Partial<Record<TradeStatus, (state: TradeState) => boolean>> = {
  awaiting_shipment: state => isPaid(getSide(state, state.trade.primaryPayerId)),
  in_transit: ({ sides }) => sides.every(isShipped),
  received: ({ sides }) => sides.every(isReceived),
  authenticating: ({ sides }) => sides.every(isReceived) && sides.some(hasPassed),
  passed: ({ sides }) => sides.every(hasPassed),
  complete: ({ sides }) => sides.every(isOutboundSettled),
  failed: ({ sides }) => sides.some(hasFailed),
  refunded: state => state.sides.every(side => isRefundResolved(state, side)),
};

/** The furthest status that is one transition away and whose condition holds. */
export function findNextStatus(state: TradeState): TradeStatus | undefined {
  return TRANSITIONS[state.trade.status].findLast(status => ENTRY_CONDITIONS[status]?.(state));
}

export function getPaymentDeadline(acceptedAt: number): number {
  return acceptedAt + PAYMENT_WINDOW_HOURS * HOUR_MS;
}

export function getShippingDeadline(paidAt: number): number {
  return paidAt + SHIPPING_WINDOW_DAYS * DAY_MS;
}

export function isPastDeadline({ trade }: TradeState, now: number): boolean {
  return trade.deadlineAt !== null && trade.deadlineAt <= now;
}

/** The sides of an open trade that are late if its deadline passes now. */
export function listSidesDue(state: TradeState): SideState[] {
  return state.trade.status === 'awaiting_payment'
    ? [getSide(state, state.trade.primaryPayerId)]
    : state.sides.filter(side => !isPaid(side) || !isShipped(side));
}
