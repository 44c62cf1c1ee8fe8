import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TRENDING_WINDOW_DAYS } from '../../../core/api/generated/constants';
import type { TrendingShoe } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { PagedList } from '../../../ui/components/PagedList';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { GridSkeleton } from '../../../ui/components/Skeleton';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { formatEstimate } from '../../../ui/format/money';
import { joinDetails } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { ShoeListTitle } from '../../catalogue/components/ShoeListTitle';
import { describeTrend } from '../feed.messages';
import type { FeedActions } from '../FeedActions';
import { useTrendingFeed } from '../useFeeds';

interface TrendingTileProps {
  shoe: TrendingShoe;
  rank: number;
  onOpenShoe(shoeId: string): void;
}

function TrendingTile({ shoe, rank, onOpenShoe }: TrendingTileProps): ReactElement {
  const styles = useStyles();
  const detail = joinDetails(formatEstimate(shoe.estimatedValueCents), describeTrend(shoe));
  return (
    <Touchable
      aria-label={joinDetails(`Number ${rank}`, shoe.name, detail)}
      onPress={() => onOpenShoe(shoe.id)}
      style={styles.cell}
    >
      <ShoeTile url={shoe.stockImageUrl} style={styles.tile}>
        <View style={styles.rank}>
          <Text variant="badge" colour="onTile" align="center" maxFontSizeMultiplier={1}>
            {rank}
          </Text>
        </View>
      </ShoeTile>
      <Text variant="captionStrong" numberOfLines={3}>
        {shoe.name}
      </Text>
      <Text variant="caption" colour="secondaryText">
        {detail}
      </Text>
    </Touchable>
  );
}

export function TrendingFeed({ actions }: { actions: FeedActions }): ReactElement {
  const styles = useStyles();
  const feed = useTrendingFeed();
  const shoes = feed.data ?? [];
  const title = shoes.some(shoe => shoe.recentTradeCount > 0)
    ? `Most traded · ${TRENDING_WINDOW_DAYS} days`
    : 'Most popular';
  return (
    <PagedList
      query={feed}
      columnCount={2}
      getKey={shoe => shoe.id}
      renderItem={shoe => (
        <TrendingTile shoe={shoe} rank={shoes.indexOf(shoe) + 1} onOpenShoe={actions.openShoe} />
      )}
      header={
        shoes.length > 0 ? (
          <View style={styles.title}>
            <ShoeListTitle title={title} />
          </View>
        ) : undefined
      }
      skeleton={<GridSkeleton />}
      emptyState={
        <EmptyState
          title="Nothing trending yet"
          message="Shoes appear here as collectors list and trade them."
        >
          <Button label="Add a pair to trade" onPress={actions.openAddToCloset} />
        </EmptyState>
      }
    />
  );
}

const useStyles = createThemedStyles(colours => ({
  title: { paddingTop: 4, paddingBottom: 10 },
  cell: { gap: 2, paddingBottom: 16 },
  tile: { marginBottom: 6 },
  rank: {
    position: 'absolute',
    top: 8,
    left: 8,
    minWidth: 26,
    padding: 5,
    borderRadius: radii.round,
    backgroundColor: colours.tileBadge,
  },
}));
