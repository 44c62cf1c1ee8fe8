import type { ApiClient } from '../../core/api/client';
import type {
  Shoe,
  ShoeApproval,
  ShoeMerge,
  ShoeSubmission,
  UnlistedShoe,
} from '../../core/api/generated/types';
import type { Page, QueryOf } from '../../core/api/operations';

export type ShoeSearch = Pick<QueryOf<'searchShoes'>, 'query' | 'brand' | 'sizeUS'>;

export type ShoeFilters = Omit<ShoeSearch, 'query'>;

export async function fetchBrands(api: ApiClient): Promise<string[]> {
  return (await api.get('/brands')).items;
}

export function searchShoes(
  api: ApiClient,
  search: ShoeSearch,
  cursor: string | undefined,
): Promise<Page<Shoe>> {
  return api.get('/shoes', { query: { ...search, cursor } });
}

export function submitUnlistedShoe(api: ApiClient, shoe: UnlistedShoe): Promise<Shoe> {
  return api.post('/shoes', { body: shoe });
}

export function resubmitUnlistedShoe(
  api: ApiClient,
  id: string,
  shoe: UnlistedShoe,
): Promise<Shoe> {
  return api.post('/shoes/{id}/resubmit', { path: { id }, body: shoe });
}

export function fetchShoeSubmissions(
  api: ApiClient,
  cursor: string | undefined,
): Promise<Page<ShoeSubmission> & { totalCount: number }> {
  return api.get('/shoe-submissions', { query: { cursor } });
}

export function approveShoe(api: ApiClient, id: string, approval: ShoeApproval): Promise<Shoe> {
  return api.post('/shoes/{id}/approve', { path: { id }, body: approval });
}

export function mergeShoe(api: ApiClient, id: string, merge: ShoeMerge): Promise<Shoe> {
  return api.post('/shoes/{id}/merge', { path: { id }, body: merge });
}

export function declineShoe(api: ApiClient, id: string, reason: string): Promise<void> {
  return api.post('/shoes/{id}/decline', { path: { id }, body: { reason } });
}
