import { generateKeyPairSync } from 'node:crypto';
import { Router, urlencoded } from 'express';
import { jwtVerify } from 'jose';
import { startProviderServer } from './providerServer.js';

const CLIENT_ID = 'com.crosslace.app';
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const APPLE_SETTINGS = {
  APPLE_TEAM_ID: 'ABCDE12345',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
};

async function isValidClient({ client_id, client_secret }) {
  const result = await jwtVerify(client_secret, publicKey, {
    algorithms: ['ES256'],
    issuer: APPLE_SETTINGS.APPLE_TEAM_ID,
    subject: CLIENT_ID,
    audience: 'https://appleid.apple.com',
    requiredClaims: ['iat', 'exp'],
  }).catch(() => undefined);
  return client_id === CLIENT_ID && result?.protectedHeader.kid === APPLE_SETTINGS.APPLE_KEY_ID;
}

/** `refreshTokens` holds the tokens that are issued and not revoked. */
export async function startAppleServer() {
  const refreshTokens = new Set();
  const router = Router().use(urlencoded(), async ({ body }, response, next) =>
    (await isValidClient(body)) ? next() : response.status(400).json({ error: 'invalid_client' }),
  );
  router.post('/auth/token', ({ body }, response) => {
    if (body.grant_type !== 'authorization_code') {
      return response.status(400).json({ error: 'unsupported_grant_type' });
    }
    const refreshToken = `token-for-${body.code}`;
    refreshTokens.add(refreshToken);
    response.json({ refresh_token: refreshToken });
  });
  router.post('/auth/revoke', ({ body }, response) => {
    refreshTokens.delete(body.token);
    response.end();
  });
  return { ...(await startProviderServer(router)), refreshTokens };
}
