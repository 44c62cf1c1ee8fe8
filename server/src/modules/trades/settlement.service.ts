import type { AppContext } from '../../context.js';
import { publishEvent } from '../../realtime/events.js';
import { replaceQueueEntries } from '../inspections/queues.repository.js';
import { listQueueEntries } from '../inspections/queues.rules.js';
import { settleMoney } from '../payments/moneySettlement.service.js';
import { settleParcels } from '../shipments/parcelSettlement.service.js';
import { hasUnsettledParcel } from '../shipments/shipments.rules.js';
import { completeTrade } from './completion.service.js';
import { deleteItemLock, listLockedItemIds } from './itemLocks.repository.js';
import { reportSituation } from './situation.service.js';
import { changeTradeStatus } from './tradeEvents.service.js';
import { updateTradeRow } from './trades.repository.js';
import { isOpen, type SideState, type TradeState } from './tradeState.rules.js';
import { getTradeState } from './tradeState.service.js';
import { findNextStatus, listSidesDue } from './tradeStatus.rules.js';

function advanceStatus(context: AppContext, state: TradeState): TradeState {
  const status = findNextStatus(state);
  if (!status) {
    return state;
  }
  const trade = changeTradeStatus(context, state.trade, status);
  if (status === 'complete') {
    completeTrade(context, state);
  }
  return advanceStatus(context, { ...state, trade });
}

function settleDeadline({ db }: AppContext, state: TradeState): void {
  const { trade } = state;
  if (trade.deadlineAt !== null && (!isOpen(trade) || listSidesDue(state).length === 0)) {
    updateTradeRow(db, trade.id, { deadlineAt: null });
  }
}

function settleLocks({ db }: AppContext, { trade }: TradeState, side: SideState): void {
  if (!isOpen(trade) && !hasUnsettledParcel(side)) {
    listLockedItemIds(db, side).forEach(itemId => deleteItemLock(db, trade.id, itemId));
  }
}

/**
 * Derives what follows from a trade's rows: its status, shipments, refunds, payouts, locks, console
 * work and notifications. Every step is idempotent. Call inside a transaction.
 */
export function settleTrade(context: AppContext, tradeId: string): void {
  const state = advanceStatus(context, getTradeState(context, tradeId));
  settleDeadline(context, state);
  // These steps do not depend on each other's writes, so they share one read.
  for (const side of state.sides) {
    settleParcels(context, state, side);
    settleMoney(context, state, side);
    settleLocks(context, state, side);
  }

  const settledState = getTradeState(context, tradeId);
  replaceQueueEntries(context.db, tradeId, listQueueEntries(settledState));
  settledState.sides.forEach(side => reportSituation(context, settledState, side));
  const userIds = settledState.sides.map(side => side.userId);
  publishEvent(context, userIds, { type: 'trade.updated', tradeId });
}

/** Every change to a trade goes through here: `recordFacts` and settlement commit together. */
export function updateTrade(
  context: AppContext,
  tradeId: string,
  recordFacts: (state: TradeState) => void,
): void {
  context.transactions.runAtomically(() => {
    recordFacts(getTradeState(context, tradeId));
    settleTrade(context, tradeId);
  });
}

/** For a request whose response should show the results of the provider calls that it causes. */
export async function updateTradeAndDrain(
  context: AppContext,
  tradeId: string,
  recordFacts: (state: TradeState) => void,
): Promise<void> {
  updateTrade(context, tradeId, recordFacts);
  await context.outbox.drainGroup(tradeId);
}
