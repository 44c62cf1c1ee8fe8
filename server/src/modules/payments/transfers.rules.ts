import { sumCents } from '../../money.js';
import { findVerdict, hasFailed, isOverturned } from '../inspections/verdicts.rules.js';
import { findLostShipment } from '../shipments/shipments.rules.js';
import {
  getOtherSide,
  getSide,
  isAborted,
  type SideState,
  type TradeState,
} from '../trades/tradeState.rules.js';
import { findPayment, type Amounts } from './payments.rules.js';

function isFeeForfeited(state: TradeState, side: SideState, failingSide?: SideState): boolean {
  const isAtFault = (candidate: SideState): boolean =>
    !isOverturned(candidate) &&
    (candidate === failingSide || candidate.isLate || hasFailed(candidate));
  return isAtFault(side) && !isAtFault(getOtherSide(state, side));
}

/**
 * What `side` is owed beyond its existing refunds. A refund is never taken back. `failingSide`
 * previews the effect of a fail that is not yet recorded.
 */
export function calculateRefundDue(
  state: TradeState,
  side: SideState,
  failingSide?: SideState,
): Amounts {
  const payment = findPayment(side, 'succeeded');
  if (!payment) {
    return { cashCents: 0, feeCents: 0 };
  }
  const isCashOwed = isAborted(state.trade) || failingSide !== undefined;
  const isFeeOwed =
    payment.succeededAfterClose ||
    findLostShipment(state, side) !== undefined ||
    (isCashOwed && !isFeeForfeited(state, side, failingSide));
  const getUnrefundedCents = (part: keyof Amounts): number =>
    payment[part] - sumCents(side.refunds, refund => refund[part]);
  return {
    cashCents: isCashOwed ? getUnrefundedCents('cashCents') : 0,
    feeCents: isFeeOwed ? getUnrefundedCents('feeCents') : 0,
  };
}

/** The part of an aborted trade's charge that is not refunded. */
export function getKeptFeeCents(state: TradeState, side: SideState): number {
  const payment = findPayment(side, 'succeeded');
  return payment && isAborted(state.trade)
    ? payment.feeCents - sumCents(side.refunds, refund => refund.feeCents)
    : 0;
}

export function calculateCashPayoutDue({ trade }: TradeState, side: SideState): number {
  const isOwed =
    trade.status === 'complete' &&
    side.userId !== trade.primaryPayerId &&
    !side.payouts.some(payout => payout.kind === 'cash');
  return isOwed ? trade.cashCents : 0;
}

/** The pairs' value at acceptance. A pair with a standing `not_authentic` verdict has none. */
function calculateParcelValueCents(sender: SideState): number {
  return sumCents(sender.pairs, ({ itemId, snapshot }) =>
    findVerdict(sender, itemId)?.reason === 'not_authentic' && !isOverturned(sender)
      ? 0
      : snapshot.estimatedValueCents,
  );
}

function getCompensationCents(side: SideState): number {
  return sumCents(side.payouts, payout =>
    payout.kind === 'compensation' ? payout.amountCents : 0,
  );
}

/** What `side` is owed for a lost parcel beyond its existing compensation payouts. */
export function calculateCompensationDue(state: TradeState, side: SideState): number {
  const lostShipment = findLostShipment(state, side);
  if (!lostShipment) {
    return 0;
  }
  const valueCents = calculateParcelValueCents(getSide(state, lostShipment.userId));
  return Math.max(valueCents - getCompensationCents(side), 0);
}
