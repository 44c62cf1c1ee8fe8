import { z } from 'zod';
import { SHOE_STATUSES, SIZE_CATEGORIES } from '../../db/schema/catalogue.js';
import { SIZES_US } from './sizes.rules.js';

const SIZE_MESSAGE = 'Pick a US size from 3 to 18, in half steps.';

export const sizeSchema = z
  .number(SIZE_MESSAGE)
  .refine(size => SIZES_US.includes(size), SIZE_MESSAGE);

export const sizeQuerySchema = z.coerce.number(SIZE_MESSAGE).pipe(sizeSchema);

export const brandSchema = z
  .string()
  .trim()
  .min(1, 'Enter the brand.')
  .max(40, 'Use at most 40 characters.');

export const brandListSchema = z.object({ items: z.array(z.string()), nextCursor: z.null() });

export const shoeSchema = z
  .object({
    id: z.string(),
    sku: z.string(),
    name: z.string(),
    brand: z.string(),
    colourway: z.string(),
    releaseDate: z.string().nullable(),
    sizeCategory: z.enum(SIZE_CATEGORIES).meta({ id: 'SizeCategory' }),
    stockImageUrl: z.string(),
    estimatedValueCents: z.int(),
    status: z.enum(SHOE_STATUSES),
  })
  .meta({ id: 'Shoe' });

export type Shoe = z.infer<typeof shoeSchema>;
