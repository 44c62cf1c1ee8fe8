import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApi } from '../../core/api/ApiContext';
import type {
  MemberWishlistItem,
  WishlistItem,
  WishlistSummary,
} from '../../core/api/generated/types';
import { useOfflineItems } from '../../core/queries/pagedCache';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { matchesSearchText } from '../closet/offlineSearch';
import { wishlistKeys } from './wishlist.keys';
import { fetchMemberWishlist, fetchWishlist, fetchWishlistSummary } from './wishlist.service';

interface WishlistQuery extends PagedQuery<WishlistItem> {
  /** The number of shoes that an offline search covers. Undefined while online. */
  offlineCount: number | undefined;
}

export function useWishlistItems(searchText = ''): WishlistQuery {
  const api = useApi();
  const query = usePagedQuery({
    queryKey: wishlistKeys.list(searchText),
    fetchPage: cursor => fetchWishlist(api, { query: searchText, cursor }),
    keepsPreviousItems: true,
    meta: { persistence: searchText ? 'never' : 'essential' },
  });
  const offlineItems = useOfflineItems<WishlistItem>(wishlistKeys.list(''));
  const offlineResults = useMemo(
    () => offlineItems?.filter(item => matchesSearchText(item.shoe, searchText)),
    [offlineItems, searchText],
  );
  return { ...query, data: offlineResults ?? query.data, offlineCount: offlineItems?.length };
}

export function useWishlistSummary(): UseQueryResult<WishlistSummary> {
  const api = useApi();
  return useQuery({
    queryKey: wishlistKeys.summary,
    queryFn: () => fetchWishlistSummary(api),
    meta: { persistence: 'essential' },
  });
}

export function useWishlistCount(): number | undefined {
  // Loads the first page too, so that a Wishlist whose count was shown also opens offline.
  useWishlistItems();
  return useWishlistSummary().data?.itemCount;
}

export function useMemberWishlist(userId: string): PagedQuery<MemberWishlistItem> {
  const api = useApi();
  return usePagedQuery({
    queryKey: wishlistKeys.memberItems(userId),
    fetchPage: cursor => fetchMemberWishlist(api, userId, cursor),
  });
}
