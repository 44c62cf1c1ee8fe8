import { useMemo, useState } from 'react';
import type { ClosetItem, ClosetSummary } from '../../core/api/generated/types';
import { useOfflineItems } from '../../core/queries/pagedCache';
import type { PagedQuery } from '../../ui/components/PagedList';
import { useDebouncedValue } from '../../ui/hooks/useDebouncedValue';
import { closetKeys } from './closet.keys';
import type { ClosetFilters } from './closet.service';
import { searchOfflineItems } from './offlineSearch';
import { useClosetItems, useClosetSummary } from './useCloset';

export interface ClosetView {
  /** Refetching it also refetches the summary. */
  itemsQuery: PagedQuery<ClosetItem>;
  summary: ClosetSummary | undefined;
  /** The number of pairs that an offline search covers. Undefined while online. */
  offlineCount: number | undefined;
  filters: ClosetFilters;
  /** Null while the search field is closed. */
  searchText: string | null;
  /** The trimmed and debounced `searchText`. */
  searchQuery: string;
  isFiltered: boolean;
  setFilters(filters: ClosetFilters): void;
  setSearchText(text: string | null): void;
  /** Closes the search and removes every filter. It keeps the sort order. */
  clearFilters(): void;
}

/** My Closet under the current search, sort order and filters. */
export function useClosetView(): ClosetView {
  const [filters, setFilters] = useState<ClosetFilters>({});
  const [searchText, setSearchText] = useState<string | null>(null);
  const searchQuery = useDebouncedValue(searchText?.trim() ?? '');
  const { sort, ...criteria } = { ...filters, query: searchQuery || undefined };
  const itemsQuery = useClosetItems({ sort, ...criteria });
  const summaryQuery = useClosetSummary();
  const offlineItems = useOfflineItems<ClosetItem>(closetKeys.list({}));
  const offlineResults = useMemo(
    () => offlineItems && searchOfflineItems(offlineItems, { ...filters, query: searchQuery }),
    [offlineItems, filters, searchQuery],
  );

  return {
    itemsQuery: {
      ...itemsQuery,
      data: offlineResults ?? itemsQuery.data,
      refetch: () => Promise.all([itemsQuery.refetch(), summaryQuery.refetch()]),
    },
    summary: summaryQuery.data,
    offlineCount: offlineItems?.length,
    filters,
    searchText,
    searchQuery,
    isFiltered: Object.values(criteria).some(Boolean),
    setFilters,
    setSearchText,
    clearFilters() {
      setFilters({ sort });
      setSearchText(null);
    },
  };
}
