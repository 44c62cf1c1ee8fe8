import {
  useQuery,
  useQueryClient,
  type QueryMeta,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type {
  ClosetItem,
  ClosetSummary,
  MemberClosetItem,
  PairDetail,
} from '../../core/api/generated/types';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { useCurrentUser } from '../account/useAccount';
import { closetKeys } from './closet.keys';
import {
  fetchClosetPage,
  fetchClosetSummary,
  fetchMemberClosetPage,
  fetchPair,
  type ClosetFilters,
  type MemberClosetFilters,
} from './closet.service';
import { findCachedItem } from './closetCache';

/** The default view is the last to leave the persisted cache. A search never enters it. */
function getListMeta(filters: ClosetFilters): QueryMeta {
  if (filters.query) {
    return { persistence: 'never' };
  }
  return Object.values(filters).some(Boolean) ? {} : { persistence: 'essential' };
}

export function useClosetItems(filters: ClosetFilters = {}): PagedQuery<ClosetItem> {
  const api = useApi();
  return usePagedQuery({
    queryKey: closetKeys.list(filters),
    fetchPage: cursor => fetchClosetPage(api, filters, cursor),
    keepsPreviousItems: true,
    meta: getListMeta(filters),
  });
}

export function useMemberCloset(
  userId: string,
  filters: MemberClosetFilters = {},
): PagedQuery<MemberClosetItem> {
  const api = useApi();
  return usePagedQuery({
    queryKey: closetKeys.memberList(userId, filters),
    fetchPage: cursor => fetchMemberClosetPage(api, userId, filters, cursor),
    keepsPreviousItems: Boolean(filters.query),
  });
}

export function useClosetSummary(): UseQueryResult<ClosetSummary> {
  const api = useApi();
  return useQuery({
    queryKey: closetKeys.summary,
    queryFn: () => fetchClosetSummary(api),
    meta: { persistence: 'essential' },
  });
}

/** Until it loads, one of my pairs comes from the cached Closet as placeholder data, without offers. */
export function usePairDetail(itemId: string): UseQueryResult<PairDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  return useQuery<PairDetail>({
    queryKey: closetKeys.pair(itemId),
    queryFn: () => fetchPair(api, itemId),
    placeholderData() {
      const item = findCachedItem(queryClient, itemId);
      return (
        item && { ...item, owner: user, isOnWishlist: false, pendingOffers: [], latestFail: null }
      );
    },
  });
}
