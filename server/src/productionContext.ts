import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { z } from 'zod';
import { createContext, type AppContext } from './context.js';
import { DATABASE_FILE_NAME, openDatabase } from './db/database.js';
import { outboxHandlers } from './modules/registry.js';
import { createAppleKeys } from './providers/apple/appleKeys.js';
import {
  appleSettingsSchema,
  checkAppleSettings,
  createAppleTokens,
} from './providers/apple/appleTokens.js';
import { createSmtpMailer, smtpSettingsSchema } from './providers/mail/smtpMailer.js';
import { createDiskMediaStorage } from './providers/media/diskMediaStorage.js';
import { hyperswitchSettingsSchema } from './providers/payments/hyperswitch.schemas.js';
import { createHyperswitchPayments } from './providers/payments/hyperswitchPayments.js';
import { karrioSettingsSchema } from './providers/shipping/karrio.schemas.js';
import { createKarrioShipping } from './providers/shipping/karrioShipping.js';
import {
  chatwootSettingsSchema,
  createChatwootSupport,
} from './providers/support/chatwootSupport.js';
import { settingsSchema } from './settings.js';
import { systemClock } from './time.js';

export const productionSettingsSchema = settingsSchema
  .extend({
    ...smtpSettingsSchema.shape,
    ...hyperswitchSettingsSchema.shape,
    ...karrioSettingsSchema.shape,
    ...chatwootSettingsSchema.shape,
    ...appleSettingsSchema.shape,
  })
  .superRefine(checkAppleSettings);

/** Opens and migrates the database, with the real adapter of every provider. */
export function createProductionContext(
  settings: z.infer<typeof productionSettingsSchema>,
): AppContext {
  mkdirSync(settings.DATA_DIRECTORY, { recursive: true, mode: 0o700 });
  return createContext(
    {
      db: openDatabase(join(settings.DATA_DIRECTORY, DATABASE_FILE_NAME)),
      clock: systemClock,
      settings,
      providers: {
        appleKeys: createAppleKeys(),
        appleTokens: createAppleTokens(settings),
        mailer: createSmtpMailer(settings),
        mediaStorage: createDiskMediaStorage(settings.DATA_DIRECTORY),
        payments: createHyperswitchPayments(settings),
        shipping: createKarrioShipping(settings),
        support: createChatwootSupport(settings),
      },
    },
    outboxHandlers,
  );
}
