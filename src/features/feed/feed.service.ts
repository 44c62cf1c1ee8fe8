import type { ApiClient } from '../../core/api/client';
import type { Activity, ForYouItem, TrendingShoe } from '../../core/api/generated/types';
import type { Page } from '../../core/api/operations';

export function fetchForYouFeed(api: ApiClient, cursor?: string): Promise<Page<ForYouItem>> {
  return api.get('/feed/for-you', { query: { cursor } });
}

export function fetchFollowingFeed(api: ApiClient, cursor?: string): Promise<Page<Activity>> {
  return api.get('/feed/following', { query: { cursor } });
}

export function fetchTrendingFeed(api: ApiClient, cursor?: string): Promise<Page<TrendingShoe>> {
  return api.get('/feed/trending', { query: { cursor } });
}
