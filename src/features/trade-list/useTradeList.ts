import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { ActionCounts, TradeSummary } from '../../core/api/generated/types';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { tradeListKeys } from './tradeList.keys';
import { fetchActionCounts, fetchTradePage, type TradeSegment } from './tradeList.service';

export function useTradeList(segment: TradeSegment): PagedQuery<TradeSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: tradeListKeys.list(segment),
    fetchPage: cursor => fetchTradePage(api, segment, cursor),
    meta: segment === 'active' ? { persistence: 'essential' } : undefined,
  });
}

/** The offers and trades that are waiting for the member. Both are zero until they load. */
export function useActionCounts(): ActionCounts {
  const api = useApi();
  const { data } = useQuery({
    queryKey: tradeListKeys.actionCounts,
    queryFn: () => fetchActionCounts(api),
  });
  return data ?? { offerCount: 0, tradeCount: 0 };
}
