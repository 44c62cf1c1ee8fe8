import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import type { OfferSide, PairSnapshot } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Icon, type IconName } from '../../../ui/components/Icon';
import { Card, Column } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { useColours } from '../../../ui/theme';
import { DRAFT_SIDE_LABELS } from '../offers.messages';
import { deduplicatePairs, getItemIds } from '../offerTerms';
import { useCandidatePairs } from '../useCandidatePairs';
import type { PairSelection } from '../usePairSelection';
import { CandidateCell } from './CandidateCell';
import { CandidateSkeletonBlocks } from './OfferBuilderSkeleton';

function ColumnMessage({
  icon,
  message,
  children,
}: PropsWithChildren<{ icon: IconName; message: string }>): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Card gap={10} align="center" style={styles.message}>
        <Icon name={icon} size={36} colour="secondaryText" />
        <Text variant="caption" colour="secondaryText" align="center">
          {message}
        </Text>
        {children}
      </Card>
    </ScrollView>
  );
}

interface CandidateColumnProps {
  side: OfferSide;
  toUserId: string;
  searchText: string;
  selection: PairSelection;
  onOpenPair(pair: PairSnapshot): void;
  onAddPair(): void;
}

/** One Closet of the builder. Pairs selected before it mounts come first; later ones stay in position. */
export function CandidateColumn({
  side,
  toUserId,
  searchText,
  selection,
  onOpenPair,
  onAddPair,
}: CandidateColumnProps): ReactElement {
  const colours = useColours();
  const query = useCandidatePairs(side, toUserId, searchText);
  const [pairsSelectedOnMount] = useState(() =>
    selection.pairs.filter(pair => !selection.initialPairs.includes(pair)).reverse(),
  );
  const pairs = useMemo(() => {
    const loadedPairs = query.data ?? [];
    if (searchText) {
      return loadedPairs;
    }
    // A selected pair that has left the Closet stays listed, so that it can be deselected.
    const loadedItemIds = new Set(getItemIds(loadedPairs));
    const unlistedPairs = selection.pairs.filter(pair => !loadedItemIds.has(pair.itemId));
    return deduplicatePairs([
      ...pairsSelectedOnMount,
      ...selection.initialPairs,
      ...unlistedPairs,
      ...loadedPairs,
    ]);
  }, [searchText, selection, pairsSelectedOnMount, query.data]);
  const selectedItemIds = getItemIds(selection.pairs);
  const isLoading = query.data === undefined && !query.isPaused && !query.error;
  const retryButton = query.error && (
    <Button
      label="Try again"
      variant="secondary"
      isCompact
      onPress={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
    />
  );

  if (pairs.length > 0) {
    return (
      <FlashList
        data={pairs}
        keyExtractor={pair => pair.itemId}
        renderItem={({ item }) => {
          const isSelected = selectedItemIds.includes(item.itemId);
          return (
            <CandidateCell
              pair={item}
              isSelected={isSelected}
              disabled={selection.isFull && !isSelected}
              onSelectedChange={selection.setPairSelected}
              onOpenPair={onOpenPair}
            />
          );
        }}
        onEndReached={query.fetchNextPage}
        onEndReachedThreshold={2}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={
          isLoading || query.isFetchingNextPage ? (
            <ActivityIndicator aria-label="Loading more" color={colours.accent} />
          ) : (
            retryButton
          )
        }
        ListFooterComponentStyle={styles.listFooter}
      />
    );
  }
  if (isLoading) {
    return (
      <Column accessible role="progressbar" aria-label="Loading" gap={10}>
        <CandidateSkeletonBlocks />
      </Column>
    );
  }
  if (query.data === undefined) {
    return query.isPaused ? (
      <ColumnMessage icon="wifi-off" message="These pairs will load when you’re back online." />
    ) : (
      <ColumnMessage
        icon="alert-circle-outline"
        message={`We couldn’t load ${DRAFT_SIDE_LABELS[side].closet}.`}
      >
        {retryButton}
      </ColumnMessage>
    );
  }
  if (searchText) {
    return <ColumnMessage icon="magnify" message="No tradable pair matches. Try fewer words." />;
  }
  return side === 'from' ? (
    <ColumnMessage icon="shoe-sneaker" message="You have no pairs to offer right now.">
      <Button label="Add a pair" isCompact onPress={onAddPair} />
    </ColumnMessage>
  ) : (
    <ColumnMessage
      icon="lock-outline"
      message="None of their pairs are up for trade right now. Check back later."
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 10, paddingVertical: 20 },
  listFooter: { paddingBottom: 12 },
});
