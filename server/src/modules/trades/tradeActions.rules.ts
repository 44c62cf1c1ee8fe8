import { canRequestReview, hasFailed } from '../inspections/verdicts.rules.js';
import { isPaid } from '../payments/payments.rules.js';
import {
  findInbound,
  findOutboundTo,
  getLabelUrl,
  hasUnsettledParcel,
} from '../shipments/shipments.rules.js';
import { getSituation } from './situation.rules.js';
import { isAborted, isOpen, type SideState, type TradeState } from './tradeState.rules.js';
import { isPastDeadline } from './tradeStatus.rules.js';

/** In order of importance: the first allowed action is the screen's main one. */
export const TRADE_ACTIONS = [
  'pay',
  'view_label',
  'confirm_address',
  'claim_payout',
  'confirm_receipt',
  'correct_listing',
  'find_another_owner',
  'request_review',
  'change_address',
] as const;

type TradeAction = (typeof TRADE_ACTIONS)[number];

export function canPay(state: TradeState, side: SideState, now: number): boolean {
  return getSituation(state, side) === 'payment_due' && !isPastDeadline(state, now);
}

/** The parcel addressed to `side` waits at the centre for an address. */
export function isParcelHeld(state: TradeState, side: SideState): boolean {
  const situation = getSituation(state, side);
  return situation === 'address_needed' || situation === 'undeliverable';
}

export function canChangeAddress(state: TradeState, side: SideState): boolean {
  const outbound = findOutboundTo(state, side);
  if (outbound) {
    return outbound.status === 'pending' || outbound.status === 'undeliverable';
  }
  return isOpen(state.trade) ? isPaid(side) : hasUnsettledParcel(side);
}

function canClaimPayout(side: SideState): boolean {
  return side.payouts.some(payout => payout.claimUrl !== null);
}

/** The trade cannot progress until the member acts. */
export function needsAction(state: TradeState, side: SideState): boolean {
  const situation = getSituation(state, side);
  return (
    situation === 'payment_due' ||
    situation === 'shipment_due' ||
    isParcelHeld(state, side) ||
    canClaimPayout(side)
  );
}

export function listAllowedActions(
  state: TradeState,
  side: SideState,
  { now, correctableItemIds }: { now: number; correctableItemIds: string[] },
): TradeAction[] {
  const situation = getSituation(state, side);
  const isAllowed: Record<TradeAction, boolean> = {
    pay: canPay(state, side, now),
    view_label: situation === 'shipment_due' && getLabelUrl(findInbound(side)) !== null,
    confirm_address: isParcelHeld(state, side),
    claim_payout: canClaimPayout(side),
    confirm_receipt: findOutboundTo(state, side)?.status === 'in_transit',
    correct_listing: correctableItemIds.length > 0,
    find_another_owner: (isAborted(state.trade) || situation === 'lost') && !hasFailed(side),
    request_review: canRequestReview(side, now),
    change_address: canChangeAddress(state, side) && !isParcelHeld(state, side),
  };
  return TRADE_ACTIONS.filter(action => isAllowed[action]);
}
