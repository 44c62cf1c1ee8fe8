import type { AppContext } from '../../context.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { findTradeState } from './tradeState.repository.js';
import type { TradeState } from './tradeState.rules.js';

export function getTradeState(context: AppContext, tradeId: string): TradeState {
  const state = findTradeState(context.db, tradeId);
  if (!state) {
    throw createNotFoundError('trade');
  }
  return state;
}
