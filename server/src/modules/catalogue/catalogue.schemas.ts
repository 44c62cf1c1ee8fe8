import { z } from 'zod';
import { SHOE_STATUSES, SIZE_CATEGORIES } from '../../db/schema/catalogue.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { SIZES_US } from './sizes.rules.js';
import { splitSkus } from './sku.rules.js';

export const SHOE_LIMITS = {
  maxBrandLength: 40,
  maxNameLength: 120,
  maxColourwayLength: 120,
  maxSkuLength: 80,
  maxQueryLength: 120,
  maxReasonLength: 200,
  minValueCents: 100,
  maxValueCents: 10_000_000,
};

const SIZE_MESSAGE = 'Pick a US size from 3 to 18, in half steps.';

export const sizeSchema = z
  .number(SIZE_MESSAGE)
  .refine(size => SIZES_US.includes(size), SIZE_MESSAGE);

export const sizeQuerySchema = z.coerce.number(SIZE_MESSAGE).pipe(sizeSchema);

/** One line of text, with runs of white space and control characters reduced to a space. */
function defineTextLine(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(/[\s\p{Cc}]+/gu, ' ').trim())
    .max(maxLength, `Use at most ${maxLength} characters.`);
}

export const brandSchema = defineTextLine(SHOE_LIMITS.maxBrandLength).min(1, 'Enter the brand.');

export const shoeNameSchema = defineTextLine(SHOE_LIMITS.maxNameLength).min(
  1,
  'Enter the shoe’s name.',
);

export const colourwaySchema = defineTextLine(SHOE_LIMITS.maxColourwayLength);

export const skuSchema = defineTextLine(SHOE_LIMITS.maxSkuLength).refine(
  sku => splitSkus(sku).length > 0,
  'Enter the SKU from the box or size tag, such as DD1391-100.',
);

export const sizeCategorySchema = z
  .enum(SIZE_CATEGORIES, 'Use men, women or youth.')
  .meta({ id: 'SizeCategory' });

export const releaseDateSchema = z.iso.date('Use a date such as 2024-05-04.');

const VALUE_MESSAGE = 'Enter a value from $1 to $100,000.';

export const shoeValueSchema = z
  .int(VALUE_MESSAGE)
  .min(SHOE_LIMITS.minValueCents, VALUE_MESSAGE)
  .max(SHOE_LIMITS.maxValueCents, VALUE_MESSAGE);

export const brandListSchema = z.object({ items: z.array(z.string()), nextCursor: z.null() });

export const shoeSchema = z
  .object({
    id: z.string(),
    sku: z.string(),
    name: z.string(),
    brand: z.string(),
    colourway: z.string(),
    releaseDate: z.string().nullable(),
    sizeCategory: sizeCategorySchema,
    stockImageUrl: z.string(),
    isIllustration: z.boolean().meta({ description: 'False when the stock image is a photo.' }),
    estimatedValueCents: z.int(),
    status: z.enum(SHOE_STATUSES),
    declineReason: z
      .string()
      .optional()
      .meta({ description: 'Present on a declined pending shoe, until it is resubmitted.' }),
  })
  .meta({ id: 'Shoe' });

export type Shoe = z.infer<typeof shoeSchema>;

export const shoePageSchema = createPageSchema(shoeSchema);

export const shoeSearchQuerySchema = pageQuerySchema.extend({
  query: z.string().max(SHOE_LIMITS.maxQueryLength).optional(),
  brand: z.string().trim().max(SHOE_LIMITS.maxBrandLength).optional(),
  sizeUS: z
    .preprocess(size => (size === '' ? undefined : size), sizeQuerySchema.optional())
    .meta({ description: 'Only shoes with a requestable pair in this size.' }),
});

export type ShoeSearchQuery = z.infer<typeof shoeSearchQuerySchema>;

export const unlistedShoeSchema = z
  .object({
    brand: brandSchema,
    name: shoeNameSchema,
    colourway: colourwaySchema.min(1, 'Enter the colourway.'),
    sku: skuSchema,
    sizeCategory: sizeCategorySchema.optional(),
  })
  .meta({ id: 'UnlistedShoe' });

export type UnlistedShoe = z.infer<typeof unlistedShoeSchema>;
