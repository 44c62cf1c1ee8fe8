import { z } from 'zod';
import { CONDITIONS, INSPECTION_HOLDS } from '../../db/schema/closet.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import {
  brandSchema,
  shoeSchema,
  sizeQuerySchema,
  sizeSchema,
} from '../catalogue/catalogue.schemas.js';
import { mediaUrlSchema } from '../media/media.schemas.js';
import {
  MAX_BULK_PAIR_COUNT,
  MAX_FLAW_NOTE_LENGTH,
  MAX_PHOTOS_PER_PAIR,
  WILLINGNESS,
} from './closet.rules.js';

export const conditionSchema = z
  .enum(CONDITIONS, 'Choose deadstock or lightly used.')
  .meta({ id: 'Condition' });

export const willingnessSchema = z
  .literal(Object.values(WILLINGNESS), 'Choose Open, Maybe or Untouchable.')
  .meta({ id: 'Willingness', description: '1 is Open, 2 is Maybe, 3 is Untouchable.' });

export const flawNoteSchema = z
  .string()
  .trim()
  .max(MAX_FLAW_NOTE_LENGTH, `Keep the note to ${MAX_FLAW_NOTE_LENGTH} characters.`);

export const closetItemSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    shoeId: z.string(),
    shoe: shoeSchema,
    sizeUS: z.number(),
    condition: conditionSchema,
    hasBox: z.boolean(),
    willingness: willingnessSchema,
    photoUrls: z.array(z.string()),
    coverUrl: z.string().meta({ description: 'The first photo, or else the stock image.' }),
    flawNote: z.string().nullable(),
    estimatedValueCents: z.int(),
    locked: z.boolean(),
    isRequestable: z.boolean().meta({ description: 'Another member can ask for the pair.' }),
    isOfferable: z.boolean().meta({ description: 'The owner can offer the pair.' }),
    needsPhotos: z.boolean(),
    awaitsApproval: z.boolean(),
    lockTradeId: z.string().nullable().meta({ description: 'Null for all but the owner.' }),
    inspectionHold: z
      .enum(INSPECTION_HOLDS)
      .nullable()
      .meta({ description: 'Null for all but the owner.' }),
    verifiedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'ClosetItem' });

export type ClosetItem = z.infer<typeof closetItemSchema>;

export const closetPageSchema = createPageSchema(closetItemSchema);

export const memberClosetItemSchema = closetItemSchema
  .extend({ isOnWishlist: z.boolean().meta({ description: 'The viewer wants it in this size.' }) })
  .meta({ id: 'MemberClosetItem' });

export type MemberClosetItem = z.infer<typeof memberClosetItemSchema>;

export const memberClosetPageSchema = createPageSchema(memberClosetItemSchema);

const listingSchema = z.object({
  shoeId: idSchema,
  sizeUS: sizeSchema,
  condition: conditionSchema,
  hasBox: z.boolean(),
  willingness: willingnessSchema,
  photoUrls: z
    .array(mediaUrlSchema)
    .max(MAX_PHOTOS_PER_PAIR, `A pair can have up to ${MAX_PHOTOS_PER_PAIR} photos.`)
    .refine(urls => new Set(urls).size === urls.length, 'Use each photo once.'),
  flawNote: flawNoteSchema.nullish(),
});

export const closetItemInputSchema = listingSchema
  .extend({ photoUrls: listingSchema.shape.photoUrls.default([]) })
  .meta({ id: 'ClosetItemInput' });

export type ClosetItemInput = z.infer<typeof closetItemInputSchema>;

export const closetItemChangesSchema = listingSchema.partial().meta({ id: 'ClosetItemChanges' });

export type ClosetItemChanges = z.infer<typeof closetItemChangesSchema>;

export const bulkSelectionSchema = z.object({
  itemIds: z
    .array(idSchema)
    .min(1, 'Select at least one pair.')
    .max(MAX_BULK_PAIR_COUNT, `Select up to ${MAX_BULK_PAIR_COUNT} pairs at a time.`),
});

export const bulkWillingnessSchema = bulkSelectionSchema.extend({ willingness: willingnessSchema });

export const bulkResultSchema = z
  .object({
    changedItemIds: z.array(z.string()),
    skippedItems: z.array(
      z.object({ item: closetItemSchema, reason: z.enum(['locked', 'in_offer']) }),
    ),
  })
  .meta({ id: 'ClosetBulkResult' });

export type BulkResult = z.infer<typeof bulkResultSchema>;

export const closetQuerySchema = pageQuerySchema.extend({
  query: z.string().max(100).optional(),
  sort: z.enum(['newest', 'value', 'name']).default('newest'),
  brand: brandSchema.optional(),
  shoeId: idSchema.optional(),
  sizeUS: sizeQuerySchema.optional(),
  sizeCategory: shoeSchema.shape.sizeCategory.optional(),
  condition: conditionSchema.optional(),
  willingness: z.coerce.number().pipe(willingnessSchema).optional(),
  state: z.enum(['offerable', 'requestable', 'needs_photos', 'needs_correction']).optional(),
});

export type ClosetQuery = z.infer<typeof closetQuerySchema>;

/** Whether a pair came back from an inspection is private to its owner. */
export const memberClosetQuerySchema = closetQuerySchema.extend({
  state: z.enum(['offerable', 'requestable']).optional(),
});

export const memberParamsSchema = z.object({ userId: idSchema });

export const closetSummarySchema = z
  .object({
    pairCount: z.int(),
    estimatedValueCents: z.int(),
    openToTradeCount: z.int(),
    wantedByCount: z.int().meta({
      description: 'Collectors who want a public pair in its size, up to MAX_WANTED_BY_COUNT.',
    }),
    needsPhotosCount: z.int(),
    needsCorrectionCount: z.int(),
    brands: z.array(z.string()),
    sizes: z.array(z.object({ sizeUS: z.number(), sizeCategory: shoeSchema.shape.sizeCategory })),
  })
  .meta({ id: 'ClosetSummary' });

export type ClosetSummary = z.infer<typeof closetSummarySchema>;
