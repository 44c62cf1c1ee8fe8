import {
  findOutboundFrom,
  hasOnwardDispatch,
  isDispatched,
  isReceived,
} from '../shipments/shipments.rules.js';
import type { SideState, TradeState } from '../trades/tradeState.rules.js';
import { canDecideReview, findVerdict, listFails } from './verdicts.rules.js';

export const INSPECTION_ACTIONS = ['receive', 'pass', 'fail', 'dispatch', 'decide_review'] as const;

type InspectionAction = (typeof INSPECTION_ACTIONS)[number];

/** No label exists while a trade awaits its primary payment. */
export function canReceive({ trade }: TradeState, side: SideState): boolean {
  return !isReceived(side) && trade.status !== 'awaiting_payment';
}

/** The side's pairs are at the centre, and a verdict on them can still take effect. */
export function canInspect(state: TradeState, side: SideState): boolean {
  return (
    isReceived(side) &&
    !side.shipments.some(isDispatched) &&
    !hasOnwardDispatch(state) &&
    side.review === undefined
  );
}

export function listInspectionActions(
  state: TradeState,
  side: SideState,
  authenticatorId: string,
): InspectionAction[] {
  const outbound = findOutboundFrom(side);
  const isAllowed: Record<InspectionAction, boolean> = {
    receive: canReceive(state, side),
    pass: canInspect(state, side) && side.pairs.some(pair => !findVerdict(side, pair.itemId)),
    fail: canInspect(state, side) && listFails(side).length < side.pairs.length,
    dispatch: outbound?.status === 'pending' && outbound.address !== null,
    decide_review: canDecideReview(side, authenticatorId),
  };
  return INSPECTION_ACTIONS.filter(action => isAllowed[action]);
}
