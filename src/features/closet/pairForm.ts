import * as z from 'zod/mini';
import {
  LISTING_FIELDS,
  MAX_FLAW_NOTE_LENGTH,
  WILLINGNESS,
} from '../../core/api/generated/constants';
import type {
  ClosetItemChanges,
  PairDetail,
  PairOffer,
  Shoe,
  User,
} from '../../core/api/generated/types';
import { getMySize } from '../catalogue/sizes';
import { CONDITION_OPTIONS, MISSING_SIZE_MESSAGE } from './closet.messages';

export const pairFormSchema = z.object({
  sizeUS: z.number(MISSING_SIZE_MESSAGE),
  condition: z.literal(CONDITION_OPTIONS.map(option => option.value)),
  hasBox: z.boolean(),
  willingness: z.literal(Object.values(WILLINGNESS)),
  flawNote: z.string().check(z.trim(), z.maxLength(MAX_FLAW_NOTE_LENGTH)),
});

/** What a valid form submits. */
export type PairFields = z.infer<typeof pairFormSchema> & { photoUrls: string[] };

/** What the form holds while it is being filled in. */
export type PairDraft = Omit<PairFields, 'sizeUS'> & { sizeUS: number | null };

/** Photos have their own state, in `usePhotoUploads`. */
export type PairFormValues = Omit<PairDraft, 'photoUrls'>;

/** An Open deadstock pair with its box, in the member's size, unless `overrides` say otherwise. */
export function createDefaultValues(
  user: User,
  shoe: Shoe,
  overrides: Partial<Pick<PairFields, 'sizeUS' | 'willingness'>>,
): PairFormValues {
  return {
    sizeUS: overrides.sizeUS ?? getMySize(user, shoe),
    condition: 'deadstock',
    hasBox: true,
    willingness: overrides.willingness ?? WILLINGNESS.open,
    flawNote: '',
  };
}

export function toPairFields(pair: PairDetail): PairFields {
  const { sizeUS, condition, hasBox, willingness, flawNote, photoUrls } = pair;
  return { sizeUS, condition, hasBox, willingness, flawNote: flawNote ?? '', photoUrls };
}

export function pickChangedFields<Fields extends PairDraft>(
  previous: Fields,
  next: Fields,
): Partial<Fields> {
  const changes: Partial<Fields> = {};
  for (const name in next) {
    if (JSON.stringify(next[name]) !== JSON.stringify(previous[name])) {
      changes[name] = next[name];
    }
  }
  return changes;
}

export function hasChangedFields(previous: PairDraft, next: PairDraft): boolean {
  return Object.keys(pickChangedFields(previous, next)).length > 0;
}

/** The pending offers that saving `changes` would expire. */
export function listExpiringOffers(pair: PairDetail, changes: ClosetItemChanges): PairOffer[] {
  if (LISTING_FIELDS.some(field => field in changes)) {
    return pair.pendingOffers;
  }
  return changes.willingness === WILLINGNESS.untouchable
    ? pair.pendingOffers.filter(offer => offer.isReceived)
    : [];
}
