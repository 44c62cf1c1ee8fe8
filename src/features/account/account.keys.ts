export const accountKeys = {
  user: ['account', 'user'] as const,
  usernameAvailability: (username: string) => ['account', 'username', username] as const,
  deletionBlockers: ['trades', 'deletion-blockers'] as const,
};
