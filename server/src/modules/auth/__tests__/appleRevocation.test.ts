import { beforeEach, describe, expect, it } from 'vitest';
import { createApiClient } from '../../../../test/members.js';
import { APPLE_SETTINGS, startAppleServer } from '../../../../test/providerServers/appleServer.js';
import { createTestServer } from '../../../../test/testServer.js';
import { appleRefreshTokens } from '../../../db/schema/auth.js';
import {
  appleSettingsSchema,
  checkAppleSettings,
  createAppleTokens,
} from '../../../providers/apple/appleTokens.js';
import { MINUTE_MS } from '../../../time.js';
import { createAppleSignInBody } from './appleIdentity.js';

let server, apple;

beforeEach(async () => {
  server = createTestServer();
  apple = await startAppleServer();
  const settings = appleSettingsSchema.parse(APPLE_SETTINGS);
  server.context.providers.appleTokens = createAppleTokens(settings, apple.url);
});

/** Resolves to an API client for the new session. */
async function signIn(name, authorizationCode = name) {
  const credentials = await createAppleSignInBody(server, {
    sub: name,
    email: `${name}@example.com`,
  });
  const { body } = await server.api
    .post('/auth/apple')
    .send({ ...credentials, authorizationCode })
    .expect(200);
  return createApiClient(server, body.token);
}

async function deleteAccount(api) {
  await api.delete('/account').expect(204);
  await server.runDueJobs();
}

const listStoredTokens = () => server.context.db.select().from(appleRefreshTokens).all();

describe('account deletion', () => {
  it('revokes that member’s token only', async () => {
    await signIn('theo');
    await deleteAccount(await signIn('maya'));
    expect([...apple.refreshTokens]).toEqual(['token-for-theo']);
  });

  it('keeps no copy of a revoked token', async () => {
    await deleteAccount(await signIn('maya'));
    expect(listStoredTokens()).toEqual([]);
  });

  it('retries a revocation that failed', async () => {
    const api = await signIn('maya');
    apple.failNextWrite();
    await deleteAccount(api);
    expect(apple.refreshTokens.size).toBe(1);

    await server.advanceClock(MINUTE_MS);
    expect(apple.refreshTokens.size).toBe(0);
  });
});

describe('sign-in succeeds without storing a token', () => {
  it('when the app sends no code', async () => {
    await signIn('maya', null);
    expect(listStoredTokens()).toEqual([]);
  });

  it('when Apple refuses the code', async () => {
    apple.failNextWrite(400);
    await signIn('maya');
    expect(listStoredTokens()).toEqual([]);
  });

  it('when no key is set', async () => {
    server.context.providers.appleTokens = createAppleTokens({}, apple.url);
    await signIn('maya');
    expect(listStoredTokens()).toEqual([]);
  });
});

it.each([
  ['APPLE_TEAM_ID', undefined],
  ['APPLE_KEY_ID', undefined],
  ['APPLE_PRIVATE_KEY', undefined],
  ['APPLE_PRIVATE_KEY', 'AuthKey_KEY1234567.p8'],
])('refuses key settings with %s = %s', (name, value) => {
  const { error } = appleSettingsSchema
    .superRefine(checkAppleSettings)
    .safeParse({ ...APPLE_SETTINGS, [name]: value });
  expect(error.issues).toMatchObject([{ path: [name] }]);
});
