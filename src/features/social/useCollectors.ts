import { useApi } from '../../core/api/ApiContext';
import type { Collector } from '../../core/api/generated/types';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { socialKeys } from './social.keys';
import {
  fetchFollowList,
  fetchSuggestedCollectors,
  searchCollectors,
  type FollowListName,
} from './social.service';

export function useCollectorSearch(query: string): PagedQuery<Collector> {
  const api = useApi();
  return usePagedQuery({
    queryKey: socialKeys.search(query),
    fetchPage: cursor => searchCollectors(api, query, cursor),
    keepsPreviousItems: true,
    meta: { persistence: 'never' },
  });
}

export function useSuggestedCollectors(): PagedQuery<Collector> {
  const api = useApi();
  return usePagedQuery({
    queryKey: socialKeys.suggestions,
    fetchPage: () => fetchSuggestedCollectors(api),
  });
}

export function useFollowList(userId: string, listName: FollowListName): PagedQuery<Collector> {
  const api = useApi();
  return usePagedQuery({
    queryKey: socialKeys.followList(userId, listName),
    fetchPage: cursor => fetchFollowList(api, userId, listName, cursor),
  });
}
