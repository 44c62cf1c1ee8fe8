import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

/** The keys that sign Apple's identity tokens, fetched on first use and cached. */
export function createAppleKeys(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN));
}
