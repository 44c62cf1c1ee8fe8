export const wishlistKeys = {
  summary: ['wishlist', 'summary'] as const,
  lists: ['wishlist', 'items'] as const,
  list: (searchText: string) => ['wishlist', 'items', searchText] as const,
  memberItems: (userId: string) => ['wishlist', 'member', userId] as const,
};
