import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ShoeDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Chip, ChipScroller } from '../../../ui/components/Chip';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Column, Divider } from '../../../ui/components/Layout';
import { PagedList } from '../../../ui/components/PagedList';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { Text } from '../../../ui/components/Text';
import { formatCount } from '../../../ui/format/text';
import { ShoeRow } from '../../catalogue/components/ShoeRow';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { usePastTrades } from '../useMarket';
import { PastTradeRow } from './PastTradeRow';

export function PastTradesSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 8 }, (_, index) => (
        <SkeletonBlock key={index} height={42} />
      ))}
    </Skeleton>
  );
}

interface PastTradeListProps {
  detail: ShoeDetail;
  onSeeOwners(): void;
}

export function PastTradeList({ detail, onSeeOwners }: PastTradeListProps): ReactElement {
  const [selectedSize, setSelectedSize] = useState<number>();
  const tradesQuery = usePastTrades(detail.id, selectedSize);
  const tradedSizes = detail.sizes.filter(size => size.tradeCount > 0).map(size => size.sizeUS);

  return (
    <PagedList
      query={tradesQuery}
      header={
        <Column style={styles.header}>
          <ShoeRow shoe={detail} detail={`${formatCount(detail.tradeCount, 'pair')} traded`} />
          {tradedSizes.length > 1 && (
            <ChipScroller>
              {[undefined, ...tradedSizes].map(sizeUS => (
                <Chip
                  key={sizeUS ?? 'all'}
                  role="radio"
                  label={sizeUS ? formatSizeWithScale(sizeUS, detail.sizeCategory) : 'All sizes'}
                  isSelected={sizeUS === selectedSize}
                  onPress={() => setSelectedSize(sizeUS)}
                />
              ))}
            </ChipScroller>
          )}
        </Column>
      }
      renderItem={trade => <PastTradeRow trade={trade} sizeCategory={detail.sizeCategory} />}
      getKey={trade => trade.id}
      Separator={Divider}
      footer={
        <Text variant="caption" colour="secondaryText">
          A pair is valued by what it was traded for, cash included.
        </Text>
      }
      skeleton={<PastTradesSkeleton />}
      emptyState={
        <EmptyState
          icon="swap-horizontal"
          title="No trades yet"
          message="Completed trades of this shoe will appear here."
        >
          <Button label="See owners" onPress={onSeeOwners} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
});
