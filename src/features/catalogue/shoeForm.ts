import * as z from 'zod/mini';
import { SHOE_LIMITS } from '../../core/api/generated/constants';
import type { SizeCategory, UnlistedShoe } from '../../core/api/generated/types';
import { formatEstimate } from '../../ui/format/money';

export type ShoeFormValues = Required<UnlistedShoe>;

/** A word with three digits in a row and an optional colour suffix: "DD1391-100", "m990gl6". */
const SKU_PATTERN = /^(?=\w*\d{3})\w{6,}(-\w{2,4}| \d{2,3})?$/;

function defineRequiredText(message: string): z.ZodMiniString<string> {
  return z.string().check(z.trim(), z.minLength(1, message));
}

export const shoeFormSchema = z.object({
  brand: defineRequiredText('Enter the brand.'),
  name: defineRequiredText('Enter the shoe’s name.'),
  colourway: defineRequiredText('Enter the colourway.'),
  sku: defineRequiredText('Enter the SKU from the box or size tag.'),
  sizeCategory: z.custom<SizeCategory>(),
});

const { minValueCents, maxValueCents } = SHOE_LIMITS;
const VALUE_MESSAGE = `Enter whole dollars from ${formatEstimate(minValueCents)} to ${formatEstimate(maxValueCents)}.`;

export const approvalFormSchema = z.extend(shoeFormSchema, {
  valueDollars: z.pipe(
    z.string().check(z.trim(), z.regex(/^\d+$/, VALUE_MESSAGE)),
    z.coerce
      .number<string>()
      .check(z.gte(minValueCents / 100, VALUE_MESSAGE), z.lte(maxValueCents / 100, VALUE_MESSAGE)),
  ),
  releaseDate: z.string().check(z.trim()),
});

export function createShoeFormValues({
  brand = '',
  name = '',
  colourway = '',
  sku = '',
  sizeCategory = 'men',
}: Partial<ShoeFormValues>): ShoeFormValues {
  return { brand, name, colourway, sku, sizeCategory };
}

/** Turns a search that found nothing into the form's SKU or name. */
export function parseSearchQuery(query: string): ShoeFormValues {
  return createShoeFormValues(
    SKU_PATTERN.test(query)
      ? { sku: query.toUpperCase().replace(' ', '-') }
      : { name: query.slice(0, SHOE_LIMITS.maxNameLength) },
  );
}
