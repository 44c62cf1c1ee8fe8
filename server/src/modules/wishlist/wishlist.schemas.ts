import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { shoeSchema, sizeSchema } from '../catalogue/catalogue.schemas.js';
import { MAX_WISHLIST_SIZES } from './wishlist.rules.js';

const wishlistEntrySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  shoeId: z.string(),
  shoe: shoeSchema,
  sizes: z.array(z.number()),
  estimatedValueCents: z
    .int()
    .meta({ description: 'For the owner’s own size if it is listed, otherwise for the smallest.' }),
  createdAt: timestampSchema,
});

export type WishlistEntry = z.infer<typeof wishlistEntrySchema>;

export const wishlistItemSchema = wishlistEntrySchema
  .extend({
    availableCount: z.int().meta({ description: 'Pairs in these sizes that I can ask for.' }),
    mutualOwnerCount: z.int().meta({ description: 'Their owners who want a pair of mine.' }),
    isMutualOwnerCountCapped: z.boolean().meta({
      description: 'Only the newest pairs were checked, so `mutualOwnerCount` is a lower bound.',
    }),
  })
  .meta({ id: 'WishlistItem' });

export type WishlistItem = z.infer<typeof wishlistItemSchema>;

export const memberWishlistItemSchema = wishlistEntrySchema
  .extend({
    myItemId: z
      .string()
      .nullable()
      .meta({ description: 'A requestable pair of mine in one of these sizes.' }),
  })
  .meta({ id: 'MemberWishlistItem' });

export type MemberWishlistItem = z.infer<typeof memberWishlistItemSchema>;

export const wishlistSummarySchema = z
  .object({ itemCount: z.int(), sizesByShoeId: z.record(z.string(), z.array(z.number())) })
  .meta({ id: 'WishlistSummary' });

export type WishlistSummary = z.infer<typeof wishlistSummarySchema>;

export const wishlistQuerySchema = pageQuerySchema.extend({
  query: z.string().max(100).default(''),
});

export type WishlistQuery = z.infer<typeof wishlistQuerySchema>;

export const wishlistParamsSchema = z.object({ shoeId: idSchema });

export const wishlistSizesSchema = z.object({
  sizes: z
    .array(sizeSchema)
    .min(1, 'Pick at least one size.')
    .max(MAX_WISHLIST_SIZES, `Pick up to ${MAX_WISHLIST_SIZES} sizes.`),
});
