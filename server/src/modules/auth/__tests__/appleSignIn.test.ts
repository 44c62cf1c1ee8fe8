import { hash } from 'node:crypto';
import { errors, generateKeyPair } from 'jose';
import { beforeEach, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { createAppleSignInBody } from './appleIdentity.js';

const EMAIL = 'jo@example.com';
let server;

beforeEach(() => {
  server = createTestServer();
});

function createSignInBody(claimOverrides, privateKey) {
  return createAppleSignInBody(server, { email: EMAIL, ...claimOverrides }, privateKey);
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
  const body = await createSignInBody();
  server.context.providers.appleKeys = () => Promise.reject(new errors.JWKSTimeout());
  await sendSignIn(body).expect(503);
});
