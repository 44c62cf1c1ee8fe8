import { hash } from 'node:crypto';
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';

const keyPair = await generateKeyPair('RS256');
const keySet = createLocalJWKSet({ keys: [await exportJWK(keyPair.publicKey)] });

/** Makes `server` trust a test key as Apple's, and resolves to a body for `POST /auth/apple`. */
export async function createAppleSignInBody(
  server,
  claimOverrides,
  privateKey = keyPair.privateKey,
) {
  server.context.providers.appleKeys = keySet;
  const { nonce } = (await server.api.post('/auth/apple/nonce')).body;
  const claims = {
    iss: 'https://appleid.apple.com',
    aud: 'com.crosslace.app',
    sub: 'apple-user-1',
    exp: server.context.clock.getTime() / 1000 + 600,
    nonce: hash('sha256', nonce),
    email_verified: 'true',
    ...claimOverrides,
  };
  return {
    nonce,
    identityToken: await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey),
  };
}
