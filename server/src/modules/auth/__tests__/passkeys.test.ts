import { generateKeyPairSync } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { MINUTE_MS } from '../../../time.js';
import { MAX_PASSKEY_COUNT } from '../passkeys.rules.js';
import { createVirtualAuthenticator } from './virtualAuthenticator.js';

const ORIGIN = 'https://api.example.com';
let server, trader, authenticator;

beforeEach(() => {
  server = createTestServer({
    PUBLIC_URL: ORIGIN,
    ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('FB').join(':'),
  });
  trader = createTrader(server);
  authenticator = createVirtualAuthenticator(ORIGIN);
});

async function registerPasskey(member, challengeOwner = member) {
  const { body: options } = await challengeOwner.api.post('/account/passkeys/options');
  return member.api
    .post('/account/passkeys')
    .send({ name: 'iPhone', credential: authenticator.createCredential(options) });
}

async function createAssertion(overrides = {}) {
  const { body: options } = await server.api.post('/auth/passkey/options');
  return authenticator.createAssertion({ ...options, ...overrides });
}

function sendAssertion(credential) {
  return server.api.post('/auth/passkey').send({ credential });
}

describe('registration', () => {
  it('lists the new passkey', async () => {
    await registerPasskey(trader);
    expect((await trader.api.get('/account/passkeys')).body.items).toMatchObject([
      { name: 'iPhone', lastUsedAt: null },
    ]);
  });

  it('gives the authenticator the user id as its handle', async () => {
    const { body } = await trader.api.post('/account/passkeys/options');
    expect(Buffer.from(body.user.id, 'base64url').toString()).toBe(trader.id);
  });

  it('refuses a challenge issued to another member', async () => {
    expect((await registerPasskey(trader, createTrader(server))).status).toBe(422);
  });

  it('refuses a credential that another member has registered', async () => {
    await registerPasskey(trader);
    expect((await registerPasskey(createTrader(server))).status).toBe(409);
  });

  it('holds the limit when every challenge was issued below it', async () => {
    const optionResponses = await Promise.all(
      Array.from({ length: MAX_PASSKEY_COUNT + 1 }, () =>
        trader.api.post('/account/passkeys/options'),
      ),
    );
    for (const { body: options } of optionResponses) {
      const credential = createVirtualAuthenticator(ORIGIN).createCredential(options);
      await trader.api.post('/account/passkeys').send({ credential });
    }
    expect((await trader.api.get('/account/passkeys')).body.items).toHaveLength(MAX_PASSKEY_COUNT);
  });

  it('lets only the owner remove a passkey', async () => {
    const { body: passkey } = await registerPasskey(trader);
    await createTrader(server).api.delete(`/account/passkeys/${passkey.id}`).expect(404);
  });
});

describe('sign-in', () => {
  let passkey;

  beforeEach(async () => {
    passkey = (await registerPasskey(trader)).body;
  });

  it.each([ORIGIN, `android:apk-key-hash:${Buffer.alloc(32, 0xfb).toString('base64url')}`])(
    'signs the owner in from %s',
    async origin => {
      const { body } = await sendAssertion(await createAssertion({ origin })).expect(200);
      expect(body.user.id).toBe(trader.id);
    },
  );

  it.each([
    ['another origin', { origin: 'https://example.org' }],
    ['another relying party', { rpId: 'example.org' }],
    ['a challenge that the server did not issue', { challenge: 'AAAA' }],
    ['no user verification', { isUserVerified: false }],
    ['another key', { signingKey: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey }],
  ])('refuses an assertion with %s', async (_description, overrides) => {
    await sendAssertion(await createAssertion(overrides)).expect(401);
  });

  it('refuses a replayed assertion', async () => {
    const assertion = await createAssertion();
    await sendAssertion(assertion).expect(200);
    await sendAssertion(assertion).expect(401);
  });

  it('refuses a challenge after 5 minutes', async () => {
    const assertion = await createAssertion();
    server.standIns.clock.advanceTime(5 * MINUTE_MS);
    await sendAssertion(assertion).expect(401);
  });

  it('refuses a removed passkey', async () => {
    await trader.api.delete(`/account/passkeys/${passkey.id}`).expect(204);
    await sendAssertion(await createAssertion()).expect(401);
  });
});
