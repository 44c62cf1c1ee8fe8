import type { ApiClient } from '../../core/api/client';
import type { Shoe, UnlistedShoe } from '../../core/api/generated/types';
import type { Page, QueryOf } from '../../core/api/operations';

export type ShoeSearch = Pick<QueryOf<'searchShoes'>, 'query' | 'brand' | 'sizeUS'>;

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
