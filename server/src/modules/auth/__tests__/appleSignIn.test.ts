import { hash } from 'node:crypto';
import { createLocalJWKSet, errors, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { beforeEach, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';

const EMAIL = 'jo@example.com';
const appleKeyPair = await generateKeyPair('RS256');
let server;

beforeEach(async () => {
  server = createTestServer();
  server.context.providers.appleKeys = createLocalJWKSet({
    keys: [await exportJWK(appleKeyPair.publicKey)],
  });
});

async function createSignInBody(claimOverrides = {}, privateKey = appleKeyPair.privateKey) {
  const { nonce } = (await server.api.post('/auth/apple/nonce')).body;
  const claims = {
    iss: 'https://appleid.apple.com',
    aud: 'com.crosslace.app',
    sub: 'apple-user-1',
    exp: server.context.clock.getTime() / 1000 + 600,
    nonce: hash('sha256', nonce),
    email: EMAIL,
    email_verified: 'true',
    ...claimOverrides,
  };
  return {
    nonce,
    identityToken: await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey),
  };
}

function sendSignIn(body) {
  return server.api.post('/auth/apple').send(body);
}

it('creates an account on first use', async () => {
  const { body } = await sendSignIn(await createSignInBody()).expect(200);
  expect(body.user).toMatchObject({ email: EMAIL, username: null });
});

it('links to the account with the same verified address', async () => {
  const trader = createTrader(server, { email: EMAIL });
  expect((await sendSignIn(await createSignInBody())).body.user.id).toBe(trader.id);
});

it('finds a linked account when the token has no address', async () => {
  const { body: firstSession } = await sendSignIn(await createSignInBody());
  const { body: secondSession } = await sendSignIn(await createSignInBody({ email: undefined }));
  expect(secondSession.user.id).toBe(firstSession.user.id);
});

it.each([
  ['an unverified address', { email_verified: 'false' }],
  ['another audience', { aud: 'com.example.app' }],
  ['another issuer', { iss: 'https://example.com' }],
  ['another nonce', { nonce: hash('sha256', 'other') }],
  ['a past expiry', { exp: 1 }],
])('refuses a token with %s', async (_description, claims) => {
  await sendSignIn(await createSignInBody(claims)).expect(401);
});

it('refuses a token signed with another key', async () => {
  await sendSignIn(await createSignInBody({}, (await generateKeyPair('RS256')).privateKey)).expect(
    401,
  );
});

it('refuses a replayed token', async () => {
  const body = await createSignInBody();
  await sendSignIn(body).expect(200);
  await sendSignIn(body).expect(401);
});

it('reports unreachable keys as a temporary failure', async () => {
  server.context.providers.appleKeys = () => Promise.reject(new errors.JWKSTimeout());
  await sendSignIn(await createSignInBody()).expect(503);
});
