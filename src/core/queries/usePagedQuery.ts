import {
  keepPreviousData,
  useInfiniteQuery,
  type QueryKey,
  type QueryMeta,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { PagedQuery } from '../../ui/components/PagedList';
import type { Page } from '../api/operations';

export interface PollingOptions {
  subscribed: boolean;
  staleTime: number;
  refetchInterval: number;
}

interface PagedQueryOptions<Item> extends Partial<PollingOptions> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<Page<Item>>;
  enabled?: boolean;
  meta?: QueryMeta;
  /** Shows the previous key's items while the new key loads, for search as you type. */
  keepsPreviousItems?: boolean;
}

export function usePagedQuery<Item>({
  fetchPage,
  keepsPreviousItems,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });
  // Offline, the new key never loads, so the previous key's items would pass for its results.
  const pages = query.isPlaceholderData && query.isPaused ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items), [pages]);

  return {
    data: items,
    error: query.error,
    isPaused: query.isPaused,
    isFetchingNextPage: query.isFetchingNextPage,
    isFetchNextPageError: query.isFetchNextPageError,
    refetch: query.refetch,
    fetchNextPage() {
      if (query.hasNextPage && !query.isFetchingNextPage) {
        query.fetchNextPage();
      }
    },
  };
}
