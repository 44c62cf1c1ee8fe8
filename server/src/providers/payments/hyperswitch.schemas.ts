import { z } from 'zod';
import { settingsSchema } from '../../settings.js';
import { baseUrlSchema, providerSettingsSchema } from '../providerClient.js';

export const hyperswitchSettingsSchema = providerSettingsSchema.extend({
  PUBLIC_URL: settingsSchema.shape.PUBLIC_URL,
  HYPERSWITCH_URL: baseUrlSchema,
  HYPERSWITCH_API_KEY: z.string().min(1),
  HYPERSWITCH_PUBLISHABLE_KEY: z.string().min(1),
  HYPERSWITCH_PROFILE_ID: z.string().min(1),
  HYPERSWITCH_WEBHOOK_SECRET: z.string().min(16),
  HYPERSWITCH_ID_SECRET: z.string().min(32),
});

export type HyperswitchSettings = z.infer<typeof hyperswitchSettingsSchema>;

export const errorCodeSchema = z
  .object({ error: z.object({ code: z.string() }) })
  .transform(body => body.error.code);

export const customerSchema = z.object({ customer_id: z.string() });

const cardSchema = z.object({ card_network: z.string().nullish(), last4: z.string().nullish() });

export const paymentSchema = z.object({
  status: z.string(),
  client_secret: z.string().nullish(),
  payment_method_data: z.object({ card: cardSchema.nullish() }).nullish(),
});

export type HyperswitchPayment = z.infer<typeof paymentSchema>;

/** A refund or a payout. */
export const transferSchema = z.object({
  status: z.string(),
  payout_link: z.object({ link: z.string() }).nullish(),
  created: z.string().nullish(),
});

export type HyperswitchTransfer = z.infer<typeof transferSchema>;

export const webhookEventSchema = z.object({
  content: z.object({ object: z.object({ metadata: z.object({ crosslace_id: z.string() }) }) }),
});
