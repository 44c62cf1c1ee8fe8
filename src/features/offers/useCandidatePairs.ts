import {
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../core/api/ApiContext';
import type { ClosetItem, OfferSide, PairSnapshot } from '../../core/api/generated/types';
import type { Page } from '../../core/api/operations';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { closetKeys } from '../closet/closet.keys';
import {
  fetchClosetPage,
  fetchMemberClosetPage,
  type MemberClosetFilters,
} from '../closet/closet.service';
import { deduplicatePairs } from './offerTerms';

/** A pair that the builder can add to one side of a draft. */
export type CandidatePair = PairSnapshot & { isOnWishlist?: boolean };

function toCandidatePair(item: ClosetItem): CandidatePair {
  return { ...item, itemId: item.id };
}

function getClosetKey(side: OfferSide, toUserId: string, filters: MemberClosetFilters): QueryKey {
  return side === 'from' ? closetKeys.list(filters) : closetKeys.memberList(toUserId, filters);
}

/** The side's candidates among every cached list of its Closet, for use offline. */
export function readCachedCandidates(
  queryClient: QueryClient,
  side: OfferSide,
  toUserId: string,
): CandidatePair[] {
  const items = queryClient
    .getQueriesData<InfiniteData<Page<ClosetItem>>>({ queryKey: getClosetKey(side, toUserId, {}) })
    .flatMap(([, data]) => data?.pages.flatMap(page => page.items) ?? [])
    .filter(item => (side === 'from' ? item.isOfferable : item.isRequestable));
  return deduplicatePairs(items.map(toCandidatePair));
}

export function useCandidatePairs(
  side: OfferSide,
  toUserId: string,
  searchText: string,
): PagedQuery<CandidatePair> {
  const api = useApi();
  const queryClient = useQueryClient();
  const filters: MemberClosetFilters = {
    state: side === 'from' ? 'offerable' : 'requestable',
    query: searchText || undefined,
  };
  const query = usePagedQuery<ClosetItem>({
    queryKey: getClosetKey(side, toUserId, filters),
    fetchPage: cursor =>
      side === 'from'
        ? fetchClosetPage(api, filters, cursor)
        : fetchMemberClosetPage(api, toUserId, filters, cursor),
    keepsPreviousItems: true,
    meta: searchText ? { persistence: 'never' } : undefined,
  });

  const needsFallback = query.data === undefined && query.isPaused && searchText === '';
  const data = useMemo(() => {
    const cachedPairs = needsFallback ? readCachedCandidates(queryClient, side, toUserId) : [];
    return cachedPairs.length > 0 ? cachedPairs : query.data?.map(toCandidatePair);
  }, [needsFallback, query.data, queryClient, side, toUserId]);
  return { ...query, data };
}
