import type { ReviewRow, VerdictRow } from '../../db/schema/inspections.js';
import type { PaymentRow, PayoutRow, RefundRow } from '../../db/schema/payments.js';
import type { ShipmentRow } from '../../db/schema/shipments.js';
import type {
  TradeHeaderRow,
  TradePairRow,
  TradeRow,
  TradeSideRow,
} from '../../db/schema/trades.js';
import type { UserRow } from '../../db/schema/users.js';
import { createNotFoundError } from '../../http/ApiError.js';

export interface SideState extends TradeSideRow {
  user: UserRow;
  pairs: TradePairRow[];
  verdicts: VerdictRow[];
  review: ReviewRow | undefined;
  payments: PaymentRow[];
  refunds: RefundRow[];
  payouts: PayoutRow[];
  /** The shipments that carry this side's pairs. */
  shipments: ShipmentRow[];
}

/** Every row of one trade: the input of the pure rules. */
export interface TradeState {
  trade: TradeRow;
  sides: [SideState, SideState];
}

/** A trade that `userId` is not part of gives 404. */
export function getSide(state: TradeState, userId: string): SideState {
  const side = state.sides.find(candidate => candidate.userId === userId);
  if (!side) {
    throw createNotFoundError('trade');
  }
  return side;
}

export function getOtherSide({ sides }: TradeState, side: SideState): SideState {
  return sides[0].userId === side.userId ? sides[1] : sides[0];
}

export function listItemIds(side: SideState): string[] {
  return side.pairs.map(pair => pair.itemId);
}

/** The trade ended without an exchange. Its parcels and refunds may still be unsettled. */
export function isAborted({ status }: TradeRow): boolean {
  return status === 'failed' || status === 'refunded' || status === 'cancelled';
}

export function isOpen(trade: TradeRow): boolean {
  return trade.status !== 'complete' && !isAborted(trade);
}

export function getCashPayerId(trade: TradeHeaderRow): string | null {
  return trade.cashCents > 0 ? trade.primaryPayerId : null;
}
