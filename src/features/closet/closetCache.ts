import type { QueryClient } from '@tanstack/react-query';
import type { ClosetItem, PairDetail } from '../../core/api/generated/types';
import { updateCachedPages, type CachedPages } from '../../core/queries/pagedCache';
import { closetKeys } from './closet.keys';

export function findCachedItem(queryClient: QueryClient, itemId: string): ClosetItem | undefined {
  return queryClient
    .getQueriesData<CachedPages<ClosetItem>>({ queryKey: closetKeys.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(item => item.id === itemId);
}

/** Shows saved `changes` at once, because a long list refetches one page at a time. */
export function updateCachedItems(
  queryClient: QueryClient,
  itemIds: string[],
  changes: Partial<ClosetItem>,
): void {
  updateCachedPages<ClosetItem>(queryClient, closetKeys.lists, items =>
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
  updateCachedPages<ClosetItem>(queryClient, closetKeys.lists, items =>
    items.filter(item => !itemIds.includes(item.id)),
  );
}
