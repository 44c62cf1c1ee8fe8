import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { ClosetItem, PairDetail } from '../../core/api/generated/types';
import type { Page } from '../../core/api/operations';
import { closetKeys } from './closet.keys';

type ClosetPages = InfiniteData<Page<ClosetItem>>;

const LIST_FILTER = { queryKey: closetKeys.lists };

export function findCachedItem(queryClient: QueryClient, itemId: string): ClosetItem | undefined {
  return queryClient
    .getQueriesData<ClosetPages>(LIST_FILTER)
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === itemId);
}

function updateCachedPages(
  queryClient: QueryClient,
  updateItems: (items: ClosetItem[]) => ClosetItem[],
): void {
  queryClient.setQueriesData<ClosetPages>(
    LIST_FILTER,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

/** Shows saved `changes` at once, because a long list refetches one page at a time. */
export function updateCachedItems(
  queryClient: QueryClient,
  itemIds: string[],
  changes: Partial<ClosetItem>,
): void {
  updateCachedPages(queryClient, items =>
    items.map(item => (itemIds.includes(item.id) ? { ...item, ...changes } : item)),
  );
  for (const itemId of itemIds) {
    queryClient.setQueryData<PairDetail>(
      closetKeys.pair(itemId),
      pair => pair && { ...pair, ...changes },
    );
  }
}

export function removeCachedItems(queryClient: QueryClient, itemIds: string[]): void {
  updateCachedPages(queryClient, items => items.filter(item => !itemIds.includes(item.id)));
}
