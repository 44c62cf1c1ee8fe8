import { useApi } from '../../core/api/ApiContext';
import type { Activity, ForYouItem, TrendingShoe } from '../../core/api/generated/types';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { feedKeys } from './feed.keys';
import { fetchFollowingFeed, fetchForYouFeed, fetchTrendingFeed } from './feed.service';

export function useForYouFeed(): PagedQuery<ForYouItem> {
  const api = useApi();
  return usePagedQuery({
    queryKey: feedKeys.forYou,
    fetchPage: cursor => fetchForYouFeed(api, cursor),
    meta: { persistence: 'essential' },
  });
}

export function useFollowingFeed(): PagedQuery<Activity> {
  const api = useApi();
  return usePagedQuery({
    queryKey: feedKeys.following,
    fetchPage: cursor => fetchFollowingFeed(api, cursor),
  });
}

export function useTrendingFeed(): PagedQuery<TrendingShoe> {
  const api = useApi();
  return usePagedQuery({
    queryKey: feedKeys.trending,
    fetchPage: cursor => fetchTrendingFeed(api, cursor),
  });
}
