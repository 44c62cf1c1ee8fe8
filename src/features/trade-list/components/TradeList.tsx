import { memo, type ReactElement } from 'react';
import type { PairsPreview, TradeSummary } from '../../../core/api/generated/types';
import { PagedList } from '../../../ui/components/PagedList';
import { SwapCardsSkeleton, SwapPreview, type SwapSide } from '../../../ui/components/SwapPreview';
import { formatCount, joinDetails } from '../../../ui/format/text';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { describeCash } from '../../offers/offers.messages';
import type { TradeSegment } from '../tradeList.service';
import { useTradeList } from '../useTradeList';
import { SummaryCard } from './SummaryCard';

function toSwapSide({
  coverUrl,
  shoeName,
  pairCount,
  sizeUS,
  sizeCategory,
}: PairsPreview): SwapSide {
  return {
    imageUrl: coverUrl,
    title: shoeName,
    detail:
      pairCount === 1 ? formatSizeWithScale(sizeUS, sizeCategory) : formatCount(pairCount, 'pair'),
    extraPairCount: pairCount - 1,
  };
}

interface TradeCardProps {
  trade: TradeSummary;
  onOpenTrade(tradeId: string): void;
}

const TradeCard = memo(function TradeCardContent({
  trade,
  onOpenTrade,
}: TradeCardProps): ReactElement {
  return (
    <SummaryCard
      member={trade.otherMember}
      subtitle={joinDetails(trade.code, trade.isSizeSwap && 'Size swap')}
      pill={trade.statusPill}
      pairsLabel={`You give ${trade.give.shoeName} and get ${trade.get.shoeName}`}
      cashLabel={describeCash(trade.cashCents, trade.cashPayerId !== trade.otherMember.id)}
      note={trade.headline}
      deadline={trade.deadlineAt}
      updatedAt={trade.updatedAt}
      onPress={() => onOpenTrade(trade.id)}
    >
      <SwapPreview give={toSwapSide(trade.give)} get={toSwapSide(trade.get)} />
    </SummaryCard>
  );
});

interface TradeListProps extends Pick<TradeCardProps, 'onOpenTrade'> {
  segment: TradeSegment;
  emptyState: ReactElement;
}

export function TradeList({ segment, emptyState, onOpenTrade }: TradeListProps): ReactElement {
  const query = useTradeList(segment);
  return (
    <PagedList
      query={query}
      getKey={trade => trade.id}
      renderItem={trade => <TradeCard trade={trade} onOpenTrade={onOpenTrade} />}
      skeleton={<SwapCardsSkeleton />}
      emptyState={emptyState}
    />
  );
}
