import * as z from 'zod/mini';
import {
  LISTING_FIELDS,
  MAX_FLAW_NOTE_LENGTH,
  WILLINGNESS,
} from '../../core/api/generated/constants';
import type { Condition, Shoe, User, Willingness } from '../../core/api/generated/types';
import { getMySize } from '../catalogue/sizes';
import { CONDITION_OPTIONS } from './closet.messages';

export interface PairFormValues {
  sizeUS: number | null;
  condition: Condition;
  hasBox: boolean;
  willingness: Willingness;
  flawNote: string;
  photoUrls: string[];
}

export const pairFormSchema = z
  .object({
    sizeUS: z.number('Choose the size on the box.'),
    condition: z.literal(CONDITION_OPTIONS.map(option => option.value)),
    hasBox: z.boolean(),
    willingness: z.literal(Object.values(WILLINGNESS)),
    flawNote: z.string().check(z.trim(), z.maxLength(MAX_FLAW_NOTE_LENGTH)),
    photoUrls: z.array(z.string()),
  })
  .check(
    z.refine(pair => pair.condition === 'deadstock' || pair.photoUrls.length > 0, {
      path: ['photoUrls'],
      error: 'Add at least one photo of a used pair.',
    }),
  );

export type PairFields = z.infer<typeof pairFormSchema>;

/** An Open deadstock pair with its box and the stock image, in the member's size. */
export function createDefaultValues(user: User, shoe: Shoe): PairFormValues {
  return {
    sizeUS: getMySize(user, shoe),
    condition: 'deadstock',
    hasBox: true,
    willingness: WILLINGNESS.open,
    flawNote: '',
    photoUrls: [],
  };
}

export function hasListingChanged(previous: PairFormValues, next: PairFormValues): boolean {
  return LISTING_FIELDS.some(
    field => JSON.stringify(previous[field]) !== JSON.stringify(next[field]),
  );
}
