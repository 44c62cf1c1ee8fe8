import { z } from 'zod';

function definePositiveInteger(defaultValue: number): z.ZodDefault<z.ZodCoercedNumber> {
  return z.coerce.number().int().positive().default(defaultValue);
}

/** A comma-separated list, empty by default. */
function defineList(itemSchema: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .default('')
    .transform(list =>
      list
        .split(',')
        .map(item => item.trim())
        .filter(Boolean),
    )
    .pipe(z.array(itemSchema));
}

const fingerprintSchema = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Expected a SHA-256 fingerprint such as AA:BB:…');

/** Environment variables that the modules read. Each provider adapter declares its own. */
export const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATA_DIRECTORY: z.string().min(1),
  PUBLIC_URL: z.url(),
  SECRET_KEY: z.string().min(32),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  BASE_FEE_CENTS: definePositiveInteger(3500),
  EXTRA_PAIR_FEE_CENTS: z.coerce.number().int().min(0).default(1000),
  REQUESTS_PER_MINUTE: definePositiveInteger(1200),
  SIGN_IN_REQUESTS_PER_MINUTE: definePositiveInteger(20),
  EXPENSIVE_REQUESTS_PER_MINUTE: definePositiveInteger(90),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: defineList(fingerprintSchema),
  EXTRA_PASSKEY_ORIGINS: defineList(z.string()),
});

export type Settings = z.infer<typeof settingsSchema>;
