import { setImmediate } from 'node:timers/promises';
import type { AppContext } from '../../context.js';
import { updateTrade } from './settlement.service.js';
import { changeTradeStatus } from './tradeEvents.service.js';
import { listOverdueTradeIds, updateTradeSide } from './trades.repository.js';
import type { TradeState } from './tradeState.rules.js';
import { isPastDeadline, listSidesDue } from './tradeStatus.rules.js';

function cancelIfOverdue(context: AppContext, state: TradeState): void {
  if (!isPastDeadline(state, context.clock.getTime())) {
    return;
  }
  listSidesDue(state).forEach(side => updateTradeSide(context.db, side, { isLate: true }));
  const reason = state.trade.status === 'awaiting_payment' ? 'payment_timeout' : 'shipping_timeout';
  changeTradeStatus(context, state.trade, 'cancelled', reason);
}

/** Yields between trades, so that a backlog does not block requests. */
export async function cancelOverdueTrades(context: AppContext): Promise<void> {
  for (const tradeId of listOverdueTradeIds(context.db, context.clock.getTime())) {
    updateTrade(context, tradeId, state => cancelIfOverdue(context, state));
    await setImmediate();
  }
}
