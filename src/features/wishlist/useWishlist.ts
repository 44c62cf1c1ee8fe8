import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type {
  MemberWishlistItem,
  WishlistItem,
  WishlistSummary,
} from '../../core/api/generated/types';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { wishlistKeys } from './wishlist.keys';
import { fetchMemberWishlist, fetchWishlist, fetchWishlistSummary } from './wishlist.service';

export function useWishlistItems(searchText = ''): PagedQuery<WishlistItem> {
  const api = useApi();
  return usePagedQuery({
    queryKey: wishlistKeys.items(searchText),
    fetchPage: cursor => fetchWishlist(api, { query: searchText, cursor }),
    keepsPreviousItems: true,
    meta: { persistence: searchText ? 'never' : 'essential' },
  });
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
