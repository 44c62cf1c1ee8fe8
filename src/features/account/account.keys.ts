export const accountKeys = {
  user: ['account', 'user'] as const,
  usernameAvailability: (username: string) => ['account', 'username', username] as const,
};
