import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../core/device/ServicesContext';
import {
  prependSearch,
  readRecentSearches,
  writeRecentSearches,
  type SearchScope,
} from './recentSearches';

interface RecentSearches {
  /** Newest first. */
  queries: string[];
  /** Ignores an empty `query`. */
  recordSearch(query: string): void;
  clearSearches(): void;
}

export function useRecentSearches(scope: SearchScope): RecentSearches {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['catalogue', 'recent-searches', scope] as const;
  const { data: queries = [] } = useQuery({
    queryKey,
    queryFn: () => readRecentSearches(storage, scope),
    networkMode: 'always',
    staleTime: 'static',
    meta: { persistence: 'never' },
  });

  function saveSearches(nextQueries: string[]): void {
    queryClient.setQueryData(queryKey, nextQueries);
    writeRecentSearches(storage, scope, nextQueries);
  }

  return {
    queries,
    recordSearch(query) {
      if (query !== '') {
        saveSearches(prependSearch(queries, query));
      }
    },
    clearSearches: () => saveSearches([]),
  };
}
