import type { ShipmentRow } from '../../db/schema/shipments.js';
import { formatMoney } from '../../money.js';
import { formatUsername } from '../../text.js';
import { getTotalCents } from '../payments/payments.rules.js';
import { calculateRefundDue } from '../payments/transfers.rules.js';
import {
  findInbound,
  findOutboundFrom,
  getShipmentTrader,
  isReceived,
  isShipped,
} from '../shipments/shipments.rules.js';
import {
  getOtherSide,
  isOpen,
  type SideState,
  type TradeState,
} from '../trades/tradeState.rules.js';
import { joinSentences } from '../trades/wording.js';
import { canDecideReview, hasPassed, hasPendingReview } from './verdicts.rules.js';

function describeReturns(state: TradeState, side: SideState): string {
  const otherSide = getOtherSide(state, side);
  if (!isOpen(state.trade)) {
    return 'This parcel is already going back.';
  }
  return isShipped(otherSide)
    ? 'Both boxes go back.'
    : `This box goes back, and ${formatUsername(otherSide.user.username)} is told not to ship.`;
}

export function listFailConsequences(state: TradeState, failingSide: SideState): string[] {
  const refunds = state.sides.flatMap(side => {
    const refundCents = getTotalCents(calculateRefundDue(state, side, failingSide));
    return refundCents > 0
      ? `${formatUsername(side.user.username)} is refunded ${formatMoney(refundCents)}.`
      : [];
  });
  return [describeReturns(state, failingSide), ...refunds];
}

function describeOutbound(state: TradeState, outbound: ShipmentRow): string {
  const recipient = formatUsername(getShipmentTrader(state, outbound).user.username);
  switch (outbound.status) {
    case 'in_transit':
      return `On its way to ${recipient}.`;
    case 'delivered':
      return `Delivered to ${recipient}.`;
    case 'lost':
      return `Lost on its way to ${recipient}.`;
    default:
      return outbound.status === 'pending' && outbound.address
        ? `Ship this parcel ${outbound.kind === 'return' ? 'back' : 'onward'} to ${recipient}.`
        : `Hold this parcel until ${recipient} confirms an address.`;
  }
}

function describeUnreceived({ trade }: TradeState, side: SideState): string {
  if (trade.status === 'awaiting_payment') {
    return 'No label is issued until the trade is paid. Scan an early parcel once it’s paid or cancelled.';
  }
  if (isOpen(trade)) {
    return 'Mark this parcel received when it arrives.';
  }
  return findInbound(side)?.status === 'lost'
    ? 'This parcel was lost. If it turns up, mark it received and it goes back.'
    : 'This trade has ended. If the parcel arrives, mark it received and it goes back.';
}

export function getGuidance(state: TradeState, side: SideState, authenticatorId: string): string {
  const outbound = findOutboundFrom(side);
  if (hasPendingReview(side)) {
    return joinSentences(
      canDecideReview(side, authenticatorId)
        ? 'Uphold or overturn the result.'
        : 'Your verdict is in review, and a different authenticator decides it.',
      outbound?.status === 'pending' && 'The return can ship before that.',
    );
  }
  if (outbound) {
    return describeOutbound(state, outbound);
  }
  if (!isReceived(side)) {
    return describeUnreceived(state, side);
  }
  return hasPassed(side)
    ? 'Hold this parcel. It ships onward once both sides have passed and paid.'
    : 'Check each pair against its listing.';
}
