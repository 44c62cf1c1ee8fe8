import { useApi } from '../../core/api/ApiContext';
import type { Shoe } from '../../core/api/generated/types';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { catalogueKeys } from './catalogue.keys';
import { searchShoes, type ShoeSearch } from './catalogue.service';

/** An empty `search.query` lists popular shoes. Only those lists are kept for offline use. */
export function useShoeSearch(search: ShoeSearch): PagedQuery<Shoe> {
  const api = useApi();
  return usePagedQuery({
    queryKey: catalogueKeys.search(search),
    fetchPage: cursor => searchShoes(api, search, cursor),
    meta: search.query ? { persistence: 'never' } : undefined,
    keepsPreviousItems: true,
  });
}
