import { z } from 'zod';
import { MAX_ADDRESS_LINE_LENGTH, POSTAL_CODE_RULE, STATE_CODES } from './address.rules.js';

const addressLineSchema = z
  .string()
  .trim()
  .max(MAX_ADDRESS_LINE_LENGTH, `Use at most ${MAX_ADDRESS_LINE_LENGTH} characters.`)
  .refine(line => !/\p{Cc}/u.test(line), 'Keep this to one line.');

export const addressSchema = z
  .object({
    name: addressLineSchema.min(1, 'Enter the name for the label.'),
    line1: addressLineSchema.min(1, 'Enter your street address.'),
    line2: addressLineSchema.nullish(),
    city: addressLineSchema.min(1, 'Enter your city.'),
    state: z
      .string()
      .trim()
      .toUpperCase()
      .refine(state => STATE_CODES.includes(state), 'Enter a two-letter state, like NY.'),
    postalCode: z
      .string()
      .trim()
      .regex(new RegExp(POSTAL_CODE_RULE.pattern), POSTAL_CODE_RULE.message),
  })
  .meta({ id: 'AddressInput', outputId: 'Address' });

export type Address = z.infer<typeof addressSchema>;

/** Stored addresses are compared field by field, so a missing `line2` is always null. */
export function normaliseAddress(address: Address): Address {
  return { ...address, line2: address.line2 || null };
}
