import { type ReactElement } from 'react';
import { PagedList } from '../../../ui/components/PagedList';
import type { TradeSegment } from '../tradeList.service';
import { useTradeList } from '../useTradeList';
import { SummaryCardsSkeleton } from './SummaryCardsSkeleton';
import { TradeCard } from './TradeCard';

interface TradeListProps {
  segment: TradeSegment;
  emptyState: ReactElement;
  onOpenTrade(tradeId: string): void;
}

export function TradeList({ segment, emptyState, onOpenTrade }: TradeListProps): ReactElement {
  const query = useTradeList(segment);
  return (
    <PagedList
      query={query}
      getKey={trade => trade.id}
      renderItem={trade => <TradeCard trade={trade} onOpenTrade={onOpenTrade} />}
      skeleton={<SummaryCardsSkeleton />}
      emptyState={emptyState}
    />
  );
}
