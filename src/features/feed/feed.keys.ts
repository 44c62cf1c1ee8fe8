export const feedKeys = {
  forYou: ['feed', 'for-you'] as const,
  following: ['feed', 'following'] as const,
  trending: ['feed', 'trending'] as const,
};
