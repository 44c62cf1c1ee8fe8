import type { ApiClient } from '../../core/api/client';
import type { OwnerListing, PastTrade, ShoeDetail } from '../../core/api/generated/types';
import type { Page, QueryOf } from '../../core/api/operations';

/** Only two or three owner cards fit on a screen. */
const OWNERS_PAGE_SIZE = 10;

export interface OwnersFilter {
  shoeId: string;
  /** Empty for every size. */
  sizes: number[];
  /** My pair in a size swap. */
  swapItemId?: string;
}

export function fetchShoeDetail(
  api: ApiClient,
  shoeId: string,
  sizeUS?: number,
): Promise<ShoeDetail> {
  return api.get('/shoes/{id}', { path: { id: shoeId }, query: { sizeUS } });
}

export function fetchPastTrades(
  api: ApiClient,
  shoeId: string,
  query: QueryOf<'listShoeTrades'>,
): Promise<Page<PastTrade>> {
  return api.get('/shoes/{id}/trades', { path: { id: shoeId }, query });
}

export function fetchOwners(
  api: ApiClient,
  { shoeId, sizes, swapItemId }: OwnersFilter,
  cursor?: string,
): Promise<Page<OwnerListing>> {
  return api.get('/shoes/{id}/owners', {
    path: { id: shoeId },
    query: { sizes: sizes.join(',') || undefined, swapItemId, cursor, limit: OWNERS_PAGE_SIZE },
  });
}
