import { z } from 'zod';
import { addressSchema } from '../../modules/account/address.schemas.js';
import { baseUrlSchema, providerSettingsSchema } from '../providerClient.js';

export const karrioSettingsSchema = providerSettingsSchema.extend({
  KARRIO_URL: baseUrlSchema,
  KARRIO_API_KEY: z.string().min(1),
  KARRIO_WEBHOOK_SECRET: z.string().min(16),
  KARRIO_SERVICE: z.string().startsWith('usps_').default('usps_ground_advantage'),
  PARCEL_WEIGHT_POUNDS: z.coerce.number().positive().default(5),
  CENTRE_NAME: addressSchema.shape.name,
  CENTRE_STREET: addressSchema.shape.line1,
  CENTRE_CITY: addressSchema.shape.city,
  CENTRE_STATE: addressSchema.shape.state,
  CENTRE_POSTAL_CODE: addressSchema.shape.postalCode,
  CENTRE_PHONE: z.string().regex(/^\d{10}$/, 'Expected 10 digits'),
});

export type KarrioSettings = z.infer<typeof karrioSettingsSchema>;

export const errorCodeSchema = z
  .object({ errors: z.array(z.object({ code: z.string() })) })
  .transform(body => body.errors[0]?.code);

export const shipmentSchema = z.object({
  id: z.string(),
  status: z.string(),
  reference: z.string().nullish(),
  tracking_number: z.string().nullish(),
});

export type KarrioShipment = z.infer<typeof shipmentSchema>;

export const shipmentListSchema = z.object({ results: z.array(shipmentSchema) });

export const documentSchema = z.object({ base64: z.string() });

export const trackerSchema = z.object({
  tracking_number: z.string(),
  status: z.string(),
  events: z.array(z.object({ code: z.string().nullish() })).nullish(),
});

export type KarrioTracker = z.infer<typeof trackerSchema>;

export const trackerListSchema = z.object({ results: z.array(trackerSchema) });

export const webhookEventSchema = z.object({
  event: z.enum(['tracker_created', 'tracker_updated']),
  data: trackerSchema,
});
