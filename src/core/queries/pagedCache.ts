import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsOnline } from '../../ui/hooks/useIsOnline';
import type { Page } from '../api/operations';

export type CachedPages<Item> = InfiniteData<Page<Item>>;

/** Replaces the items of each page of every cached list whose key starts with `queryKey`. */
export function updateCachedPages<Item>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueriesData<CachedPages<Item>>(
    { queryKey },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({ ...page, items: updateItems(page.items) })),
      },
  );
}

/** The cached items of the list at `queryKey` while offline, when they cannot change. */
export function useOfflineItems<Item>(queryKey: QueryKey): Item[] | undefined {
  const queryClient = useQueryClient();
  const data = useIsOnline() ? undefined : queryClient.getQueryData<CachedPages<Item>>(queryKey);
  return useMemo(() => data?.pages.flatMap(page => page.items), [data]);
}
