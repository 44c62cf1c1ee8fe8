export const wishlistKeys = {
  summary: ['wishlist', 'summary'] as const,
  items: (searchText: string) => ['wishlist', 'items', searchText] as const,
  memberItems: (userId: string) => ['wishlist', 'member', userId] as const,
};
