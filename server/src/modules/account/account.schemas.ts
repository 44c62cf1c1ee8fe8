import { z } from 'zod';
import { ROLES } from '../../db/schema/users.js';
import { timestampSchema } from '../../http/schemas.js';
import { brandSchema, sizeSchema } from '../catalogue/catalogue.schemas.js';
import { mediaUrlSchema } from '../media/media.schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';
import { MAX_FAVOURITE_BRANDS, USERNAME_RULE } from './account.rules.js';
import { addressSchema } from './address.schemas.js';

export const userSchema = z
  .object({
    ...memberSummarySchema.shape,
    username: z.string().nullable().meta({ description: 'Null until profile setup.' }),
    email: z.string().nullable(),
    sizeUS: z.number().nullable(),
    favouriteBrands: z.array(z.string()),
    role: z.enum(ROLES),
    hasStandingFail: z.boolean(),
    address: addressSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

const usernameSchema = z
  .string()
  .trim()
  .regex(new RegExp(USERNAME_RULE.pattern), USERNAME_RULE.message);

export const profileChangesSchema = z
  .object({
    username: usernameSchema,
    sizeUS: sizeSchema,
    favouriteBrands: z
      .array(brandSchema)
      .max(MAX_FAVOURITE_BRANDS, `Pick at most ${MAX_FAVOURITE_BRANDS} brands.`),
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const usernameQuerySchema = z.object({ username: usernameSchema });

export const usernameAvailabilitySchema = z.object({ isAvailable: z.boolean() });

export const avatarSchema = z.object({ avatarUrl: mediaUrlSchema.nullable() });

export const deletionBlockerSchema = z
  .object({ tradeId: z.string(), code: z.string(), statusLabel: z.string() })
  .meta({ id: 'DeletionBlocker' });

export type DeletionBlocker = z.infer<typeof deletionBlockerSchema>;
