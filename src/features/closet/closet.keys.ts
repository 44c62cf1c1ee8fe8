import type { ClosetFilters, MemberClosetFilters } from './closet.service';

export const closetKeys = {
  lists: ['closet', 'list'] as const,
  list: (filters: ClosetFilters) => ['closet', 'list', filters] as const,
  memberList: (userId: string, filters: MemberClosetFilters) =>
    ['closet', 'member', userId, filters] as const,
  summary: ['closet', 'summary'] as const,
  pairs: ['closet', 'pair'] as const,
  pair: (itemId: string) => ['closet', 'pair', itemId] as const,
};
