import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

/** The keys that sign Apple's identity tokens, fetched on first use and cached. */
export function createAppleKeys(): JWTVerifyGetKey {
  return createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys'));
}
