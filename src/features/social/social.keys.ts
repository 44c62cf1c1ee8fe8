import type { FollowListName } from './social.service';

export const socialKeys = {
  profiles: ['members', 'profile'] as const,
  profile: (userId: string) => ['members', 'profile', userId] as const,
  /** The prefix of every paged list of collectors. */
  collectorLists: ['members', 'collectors'] as const,
  search: (query: string) => ['members', 'collectors', 'search', query] as const,
  suggestions: ['members', 'collectors', 'suggestions'] as const,
  followList: (userId: string, listName: FollowListName) =>
    ['members', 'collectors', 'follows', userId, listName] as const,
  blocked: ['members', 'blocked'] as const,
};
