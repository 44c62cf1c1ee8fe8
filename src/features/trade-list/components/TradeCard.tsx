import { memo, type ReactElement } from 'react';
import type { PairsPreview, TradeStatus, TradeSummary } from '../../../core/api/generated/types';
import { Column, Row } from '../../../ui/components/Layout';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { SwapPreview, type SwapSide } from '../../../ui/components/SwapPreview';
import { Text } from '../../../ui/components/Text';
import { formatCount, joinDetails } from '../../../ui/format/text';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { SwapCash } from '../../offers/components/SwapCash';
import { describeTerms } from '../../offers/offers.messages';
import { SummaryCard } from './SummaryCard';

const ABORTED_STATUSES: TradeStatus[] = ['failed', 'refunded', 'cancelled'];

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

/** An aborted trade swaps nothing, so it shows only the viewer's side. */
function OwnSidePreview({ give, get }: Pick<TradeSummary, 'give' | 'get'>): ReactElement {
  const { imageUrl, title, detail } = toSwapSide(give);
  return (
    <Row gap={14}>
      <ShoeTile url={imageUrl} size={84} />
      <Column flex={1} gap={2}>
        <Text variant="captionStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" colour="secondaryText">
          {detail}
        </Text>
        <Text variant="caption" colour="secondaryText" numberOfLines={2}>
          Was for their {get.shoeName}
        </Text>
      </Column>
    </Row>
  );
}

interface TradeCardProps {
  trade: TradeSummary;
  onOpenTrade(tradeId: string): void;
}

export const TradeCard = memo(function TradeCardContent({
  trade,
  onOpenTrade,
}: TradeCardProps): ReactElement {
  const { give, get, cashCents } = trade;
  const isViewerPayer = trade.cashPayerId !== trade.otherMember.id;
  const isAborted = ABORTED_STATUSES.includes(trade.status);
  const terms = describeTerms(give.shoeName, get.shoeName, cashCents, isViewerPayer);
  return (
    <SummaryCard
      member={trade.otherMember}
      subtitle={joinDetails(trade.code, trade.isSizeSwap && 'Size swap')}
      pill={trade.statusPill}
      termsLabel={isAborted ? `Not traded. The terms were: ${terms}` : terms}
      headline={trade.headline}
      deadline={trade.deadlineAt}
      updatedAt={trade.updatedAt}
      onPress={() => onOpenTrade(trade.id)}
    >
      {isAborted ? (
        <OwnSidePreview give={give} get={get} />
      ) : (
        <Column gap={8}>
          <SwapPreview give={toSwapSide(give)} get={toSwapSide(get)} />
          <SwapCash cashCents={cashCents} isViewerPayer={isViewerPayer} />
        </Column>
      )}
    </SummaryCard>
  );
});
