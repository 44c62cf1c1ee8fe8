import { fileURLToPath } from 'node:url';
import { settingsSchema, type Settings } from '../src/settings.js';

/** Every development client shares the loopback address, so the rate limits are raised. */
const DEV_DEFAULTS = {
  DATA_DIRECTORY: fileURLToPath(new URL('../.data', import.meta.url)),
  PUBLIC_URL: 'http://localhost:4000',
  SECRET_KEY: 'development-secret-key-not-for-production',
  EXTRA_PASSKEY_ORIGINS: `http://localhost:${process.env.PREVIEW_PORT ?? 8082}`,
  LOG_LEVEL: 'warn',
  REQUESTS_PER_MINUTE: 1_000_000,
  SIGN_IN_REQUESTS_PER_MINUTE: 10_000,
  EXPENSIVE_REQUESTS_PER_MINUTE: 10_000,
};

export function createDevSettings(overrides: Record<string, unknown>): Settings {
  return settingsSchema.parse({ ...DEV_DEFAULTS, ...overrides });
}
