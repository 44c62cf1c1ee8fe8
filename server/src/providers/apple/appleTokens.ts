import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { APPLICATION_ID } from '../../modules/links/links.rules.js';
import { settingsSchema } from '../../settings.js';
import { SECOND_MS } from '../../time.js';
import { createProviderClient } from '../providerClient.js';
import { APPLE_ORIGIN } from './appleKeys.js';
import type { AppleTokenProvider } from './AppleTokenProvider.js';

/** Short, because a sign-in waits for the code exchange. */
const TIMEOUT_MS = 5 * SECOND_MS;

function parsePrivateKey(pem: string, context: z.RefinementCtx): KeyObject {
  try {
    return createPrivateKey(pem);
  } catch {
    context.addIssue('Expected the contents of a .p8 key file');
    return z.NEVER;
  }
}

export const appleSettingsSchema = settingsSchema.pick({ APPLE_TEAM_ID: true }).extend({
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: z.string().transform(parsePrivateKey).optional(),
});

type AppleSettings = z.infer<typeof appleSettingsSchema>;

/** Either key setting makes all three settings required. */
export function checkAppleSettings(settings: AppleSettings, context: z.RefinementCtx): void {
  if (settings.APPLE_KEY_ID || settings.APPLE_PRIVATE_KEY) {
    appleSettingsSchema
      .keyof()
      .options.filter(name => !settings[name])
      .forEach(name => context.addIssue({ code: 'custom', path: [name] }));
  }
}

/** Null unless the operator has set a Sign in with Apple key. */
export function createAppleTokens(
  settings: AppleSettings,
  baseUrl = APPLE_ORIGIN,
): AppleTokenProvider | null {
  const { APPLE_TEAM_ID: teamId, APPLE_KEY_ID: keyId, APPLE_PRIVATE_KEY: privateKey } = settings;
  if (!privateKey) {
    return null;
  }
  const client = createProviderClient({
    providerName: 'Apple',
    baseUrl,
    headers: {},
    timeoutMs: TIMEOUT_MS,
    errorCodeSchema: z.object({ error: z.string() }).transform(body => body.error),
  });

  const createForm = async (fields: Record<string, string>): Promise<URLSearchParams> => {
    const clientSecret = await new SignJWT({ iss: teamId, sub: APPLICATION_ID, aud: APPLE_ORIGIN })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    return new URLSearchParams({
      client_id: APPLICATION_ID,
      client_secret: clientSecret,
      ...fields,
    });
  };

  return {
    async exchangeCode(code) {
      const { refresh_token: refreshToken } = await client.sendRequest({
        operation: 'exchange code',
        method: 'POST',
        path: '/auth/token',
        body: await createForm({ grant_type: 'authorization_code', code }),
        responseSchema: z.object({ refresh_token: z.string() }),
      });
      return refreshToken;
    },
    async revokeToken(token) {
      await client.sendRequest({
        operation: 'revoke token',
        method: 'POST',
        path: '/auth/revoke',
        body: await createForm({ token_type_hint: 'refresh_token', token }),
        responseSchema: z.unknown(),
      });
    },
  };
}
