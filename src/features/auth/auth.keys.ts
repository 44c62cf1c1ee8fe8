export const authKeys = {
  passkeys: ['account', 'passkeys'] as const,
};
