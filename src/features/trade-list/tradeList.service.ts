import type { ApiClient } from '../../core/api/client';
import type { ActionCounts, TradeSummary } from '../../core/api/generated/types';
import type { Page, QueryOf } from '../../core/api/operations';

export type TradeSegment = NonNullable<QueryOf<'listTrades'>['segment']>;

export function fetchTradePage(
  api: ApiClient,
  segment: TradeSegment,
  cursor: string | undefined,
): Promise<Page<TradeSummary>> {
  return api.get('/trades', { query: { segment, cursor } });
}

export function fetchActionCounts(api: ApiClient): Promise<ActionCounts> {
  return api.get('/offers/action-counts');
}
