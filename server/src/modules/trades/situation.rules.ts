import type { ShipmentRow } from '../../db/schema/shipments.js';
import { hasPassed, hasPendingReview } from '../inspections/verdicts.rules.js';
import { hasUnknownCharge, hasUnsettledMoney, isPaid } from '../payments/payments.rules.js';
import {
  findLostShipment,
  findOutboundTo,
  hasUnsettledParcel,
  isReceived,
  isShipped,
} from '../shipments/shipments.rules.js';
import { isAborted, isOpen, type SideState, type TradeState } from './tradeState.rules.js';

/** Where a trade stands for one of its members. */
export const SITUATIONS = [
  'payment_due',
  'payment_processing',
  'awaiting_other_payment',
  'shipment_due',
  'inbound_in_transit',
  'in_inspection',
  'awaiting_other_pair',
  'onward_pending',
  'onward_in_transit',
  'onward_delivered',
  'complete',
  'do_not_ship',
  'return_on_arrival',
  'address_needed',
  'return_pending',
  'return_in_transit',
  'return_delivered',
  'undeliverable',
  'lost',
] as const;

export type Situation = (typeof SITUATIONS)[number];

function getOutboundSituation({ kind, status, address }: ShipmentRow): Situation {
  const direction = kind === 'return' ? 'return' : 'onward';
  switch (status) {
    case 'undeliverable':
      return status;
    case 'in_transit':
    case 'delivered':
      return `${direction}_${status}`;
    default:
      return address ? `${direction}_pending` : 'address_needed';
  }
}

function getInboundSituation({ trade }: TradeState, side: SideState): Situation {
  if (!isPaid(side)) {
    return hasUnknownCharge(side) ? 'payment_processing' : 'payment_due';
  }
  // A passed trade lacks its onward shipments only while a fee is unpaid.
  if (trade.status === 'awaiting_payment' || trade.status === 'passed') {
    return 'awaiting_other_payment';
  }
  if (!isReceived(side)) {
    return isShipped(side) ? 'inbound_in_transit' : 'shipment_due';
  }
  return hasPassed(side) ? 'awaiting_other_pair' : 'in_inspection';
}

export function getSituation(state: TradeState, side: SideState): Situation {
  if (findLostShipment(state, side)) {
    return 'lost';
  }
  if (state.trade.status === 'complete') {
    return 'complete';
  }
  const outbound = findOutboundTo(state, side);
  if (outbound) {
    return getOutboundSituation(outbound);
  }
  if (isAborted(state.trade)) {
    return isShipped(side) ? 'return_on_arrival' : 'do_not_ship';
  }
  return getInboundSituation(state, side);
}

/** A pending review keeps the trade active only for its requester, to whom it is private. */
export function isSettledForSide({ trade, sides }: TradeState, side: SideState): boolean {
  return (
    !isOpen(trade) &&
    !sides.some(hasUnsettledParcel) &&
    !sides.some(hasUnsettledMoney) &&
    !hasPendingReview(side)
  );
}
