import { isDeepStrictEqual } from 'node:util';
import type { ClosetItemRow, Willingness } from '../../db/schema/closet.js';
import { extractKeywords } from '../catalogue/searchTerms.rules.js';

export const MAX_PHOTOS_PER_PAIR = 6;
export const MAX_FLAW_NOTE_LENGTH = 280;
export const MAX_BULK_PAIR_COUNT = 200;
/** Sorting by name or value and the summary read a whole Closet, so its size is bounded. */
export const MAX_CLOSET_PAIR_COUNT = 20_000;
/** The summary stops counting interested collectors here. */
export const MAX_WANTED_BY_COUNT = 500;

export const WILLINGNESS = { open: 1, maybe: 2, untouchable: 3 } as const satisfies Record<
  string,
  Willingness
>;

/** The fields that an offer's snapshot records. Changing one expires the pair's pending offers. */
export const LISTING_FIELDS = ['sizeUS', 'condition', 'hasBox', 'flawNote', 'photoUrls'] as const;

type Listing = Pick<ClosetItemRow, (typeof LISTING_FIELDS)[number]>;

export function hasListingChanged(previous: Listing, next: Listing): boolean {
  return LISTING_FIELDS.some(field => !isDeepStrictEqual(previous[field], next[field]));
}

/** Whether the owner can put the pair in an offer. Unlike `isRequestable`, allows Untouchable. */
export function isOfferable(
  row: Pick<ClosetItemRow, 'isPublic' | 'inspectionHold' | 'lockTradeId'>,
): boolean {
  return row.isPublic && row.inspectionHold === null && row.lockTradeId === null;
}

export function needsPhotos(row: Pick<ClosetItemRow, 'condition' | 'photoUrls'>): boolean {
  return row.condition === 'used' && row.photoUrls.length === 0;
}

export function getCoverUrl(
  row: Pick<ClosetItemRow, 'photoUrls'>,
  shoe: { stockImageUrl: string },
): string {
  return row.photoUrls[0] ?? shoe.stockImageUrl;
}

/**
 * The substrings that a shoe's space-separated search terms must all contain. Words match as
 * prefixes, but a one-digit model number matches whole, so that "aj1" excludes the Jordan 11.
 */
export function buildSearchSubstrings(query: string): string[] {
  return extractKeywords(query).map(word => (/^\D*\d$/.test(word) ? ` ${word} ` : ` ${word}`));
}
