import type { ApiClient } from '../../core/api/client';
import type {
  Collector,
  MemberProfile,
  MemberReport,
  MemberSummary,
} from '../../core/api/generated/types';
import type { Page } from '../../core/api/operations';

export type FollowListName = 'followers' | 'following';

export function fetchMemberProfile(api: ApiClient, userId: string): Promise<MemberProfile> {
  return api.get('/members/{userId}', { path: { userId } });
}

export function searchCollectors(
  api: ApiClient,
  query: string,
  cursor?: string,
): Promise<Page<Collector>> {
  return api.get('/members', { query: { query, cursor } });
}

export function fetchSuggestedCollectors(api: ApiClient): Promise<Page<Collector>> {
  return api.get('/follows/suggestions');
}

export function fetchFollowList(
  api: ApiClient,
  userId: string,
  listName: FollowListName,
  cursor?: string,
): Promise<Page<Collector>> {
  return api.get(`/members/{userId}/${listName}`, { path: { userId }, query: { cursor } });
}

export function setFollowing(api: ApiClient, userId: string, isFollowing: boolean): Promise<void> {
  const options = { path: { userId } };
  return isFollowing
    ? api.put('/follows/{userId}', options)
    : api.delete('/follows/{userId}', options);
}

export function fetchBlockedMembers(api: ApiClient, cursor?: string): Promise<Page<MemberSummary>> {
  return api.get('/blocks', { query: { cursor } });
}

export function blockMember(api: ApiClient, userId: string): Promise<void> {
  return api.put('/blocks/{userId}', { path: { userId } });
}

export function unblockMember(api: ApiClient, userId: string): Promise<void> {
  return api.delete('/blocks/{userId}', { path: { userId } });
}

export function reportMember(api: ApiClient, userId: string, report: MemberReport): Promise<void> {
  return api.post('/members/{userId}/reports', { path: { userId }, body: report });
}
