import type { ApiClient } from '../../core/api/client';

export async function fetchBrands(api: ApiClient): Promise<string[]> {
  return (await api.get('/brands')).items;
}
