import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, type ComponentType, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useColours } from '../theme';
import { GUTTER } from '../tokens';
import { Button } from './Button';
import { QueryView, type QueryState } from './QueryView';

const COLUMN_GAP = 12;

export interface PagedQuery<Item> extends QueryState<Item[]> {
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage(): void;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem(item: Item): ReactElement;
  getKey(item: Item): string;
  skeleton: ReactElement;
  emptyState: ReactElement;
  /** Scrolls with the list, and stays above the loading, empty and error states. */
  header?: ReactElement;
  footer?: ReactElement;
  columnCount?: number;
  Separator?: ComponentType;
}

/** A recycled list or grid inside the gutter, with paging, pull to refresh and every state. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  skeleton,
  emptyState,
  header,
  footer,
  columnCount = 1,
  Separator,
}: PagedListProps<Item>): ReactElement {
  const colours = useColours();
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => (
      <View style={styles.cell}>
        {Separator && index >= columnCount && <Separator />}
        {renderItem(item)}
      </View>
    ),
    [renderItem, Separator, columnCount],
  );

  if (!query.data?.length) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.stateContent}
      >
        {header && <View style={styles.stateHeader}>{header}</View>}
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      </ScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={query.data}
      renderItem={renderCell}
      keyExtractor={getKey}
      numColumns={columnCount}
      onEndReached={query.fetchNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default keeps the first visible row in place, which hides a row inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.listContent}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading more" color={colours.accent} />
          )}
          {query.isFetchNextPageError && (
            <Button
              label="Couldn’t load more. Try again"
              variant="secondary"
              onPress={query.fetchNextPage}
            />
          )}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: GUTTER - COLUMN_GAP / 2 },
  cell: { paddingHorizontal: COLUMN_GAP / 2 },
  footer: { gap: 12, paddingHorizontal: COLUMN_GAP / 2, paddingVertical: 12 },
  stateContent: { flexGrow: 1 },
  stateHeader: { paddingHorizontal: GUTTER },
});
