import type { ApiClient } from '../../core/api/client';
import type {
  MemberWishlistItem,
  WishlistItem,
  WishlistSummary,
} from '../../core/api/generated/types';
import type { Page, QueryOf } from '../../core/api/operations';

export type WishlistEntry = Pick<WishlistItem, 'shoeId' | 'sizes'>;

export function fetchWishlist(
  api: ApiClient,
  query: QueryOf<'listWishlist'>,
): Promise<Page<WishlistItem>> {
  return api.get('/wishlist', { query });
}

export function fetchWishlistSummary(api: ApiClient): Promise<WishlistSummary> {
  return api.get('/wishlist/summary');
}

export function fetchMemberWishlist(
  api: ApiClient,
  userId: string,
  cursor?: string,
): Promise<Page<MemberWishlistItem>> {
  return api.get('/members/{userId}/wishlist', { path: { userId }, query: { cursor } });
}

export function saveWishlistItem(
  api: ApiClient,
  { shoeId, sizes }: WishlistEntry,
): Promise<WishlistItem> {
  return api.put('/wishlist/{shoeId}', { path: { shoeId }, body: { sizes } });
}

export function removeWishlistItem(api: ApiClient, shoeId: string): Promise<void> {
  return api.delete('/wishlist/{shoeId}', { path: { shoeId } });
}
