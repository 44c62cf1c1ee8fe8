import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type {
  CancelReason,
  SideEventType,
  SideKey,
  TradeEventRow,
  TradeRow,
  TradeStatus,
} from '../../db/schema/trades.js';
import { notifyMember, type NewNotification } from '../notifications/notifications.service.js';
import { insertTradeEvent, updateTradeRow } from './trades.repository.js';
import { getShippingDeadline, TRANSITIONS } from './tradeStatus.rules.js';

export type EventDetails = Partial<Pick<TradeEventRow, 'note' | 'authenticatorId'>>;

export function recordStatusEvent({ db }: AppContext, trade: TradeRow): void {
  insertTradeEvent(db, {
    id: createId(),
    tradeId: trade.id,
    type: trade.status,
    note: null,
    userId: null,
    authenticatorId: null,
    at: trade.updatedAt,
  });
}

/** Records an event that only the member of `side` and authenticators can read. */
export function recordSideEvent(
  { db, clock }: AppContext,
  { tradeId, userId }: SideKey,
  type: SideEventType,
  { note = null, authenticatorId = null }: EventDetails = {},
): void {
  const at = clock.getTime();
  insertTradeEvent(db, { id: createId(), tradeId, type, note, userId, authenticatorId, at });
  updateTradeRow(db, tradeId, { updatedAt: at });
}

/** The only function that changes a trade's status. Returns the updated row. */
export function changeTradeStatus(
  context: AppContext,
  trade: TradeRow,
  status: TradeStatus,
  cancelReason: CancelReason | null = null,
): TradeRow {
  if (!TRANSITIONS[trade.status].includes(status)) {
    throw new Error(`Trade ${trade.id} has no transition from "${trade.status}" to "${status}"`);
  }
  const now = context.clock.getTime();
  const changes = {
    status,
    cancelReason,
    deadlineAt: status === 'awaiting_shipment' ? getShippingDeadline(now) : trade.deadlineAt,
    updatedAt: now,
  };
  updateTradeRow(context.db, trade.id, changes);
  const updatedTrade = { ...trade, ...changes };
  recordStatusEvent(context, updatedTrade);
  return updatedTrade;
}

export function notifySide(
  context: AppContext,
  side: SideKey,
  notification: Pick<NewNotification, 'title' | 'body' | 'delivery'>,
): void {
  notifyMember(context, side.userId, {
    category: 'tradeUpdates',
    subject: { type: 'trade', id: side.tradeId },
    delivery: 'essential',
    ...notification,
  });
}
