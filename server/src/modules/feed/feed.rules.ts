import type { PairReference } from '../closet/closet.repository.js';

export const ACTIVITY_PREVIEW_PAIR_COUNT = 3;

export const TRENDING_WINDOW_DAYS = 30;

/** The number of catalogue shoes that follow the matches in For you. */
export const BRAND_SHOE_COUNT = 6;

/** The most candidates that each step of For you takes, whatever the size of a Closet or of the database. */
export const SCAN_LIMITS = {
  /** Shoe sizes from the viewer's Wishlist, and as many from their Closet. */
  viewerSizes: 60,
  /** Shared among the viewer's Wishlist sizes, each of which gets at least `pairsPerSize`. */
  wishlistPairs: 60,
  pairsPerSize: 4,
  /** Mutual matches in each Wishlist size. Every listing is checked until this many are found. */
  mutualPairsPerSize: 10,
  mutualPairs: 200,
  /** Shared among the viewer's Closet sizes. */
  interestedMembers: 40,
  pairsPerMember: 30,
  /** For each box size that fits the viewer. */
  availableShoes: 400,
  availableShoeBatch: 50,
  pairsInNegotiation: 1000,
};

/** In rank order. */
export const MATCH_REASONS = [
  'mutual',
  'on_my_wishlist',
  'on_their_wishlist',
  'favourite_brand',
  'my_size',
] as const;

export type MatchReason = (typeof MATCH_REASONS)[number];

/** Another member's requestable pair. */
export type CandidatePair = Omit<PairReference, 'id'>;

export interface Match extends CandidatePair {
  reason: MatchReason;
}

/** A second owner of a shoe is worth a card only if the shoe is on the viewer's Wishlist. */
const MAX_CARDS_PER_SHOE: Record<MatchReason, number> = {
  mutual: 3,
  on_my_wishlist: 2,
  on_their_wishlist: 1,
  favourite_brand: 1,
  my_size: 1,
};

const MAX_CARDS_PER_OWNER = 3;

/** The first item of every list, then the second of every list, and so on. */
export function interleaveLists<Item>(lists: Item[][]): Item[] {
  const rounds: Item[][] = [];
  for (const list of lists) {
    list.forEach((item, index) => (rounds[index] ??= []).push(item));
  }
  return rounds.flat();
}

/** Yields `matches` in order, within the limits per owner and per shoe, and each owner's shoe once. */
export function* diversifyMatches(matches: Iterable<Match>): Generator<Match> {
  const acceptedMatches: Match[] = [];
  for (const match of matches) {
    const ownerMatches = acceptedMatches.filter(({ ownerId }) => ownerId === match.ownerId);
    const shoeMatches = acceptedMatches.filter(({ shoeId }) => shoeId === match.shoeId);
    if (
      ownerMatches.length < MAX_CARDS_PER_OWNER &&
      shoeMatches.length < MAX_CARDS_PER_SHOE[match.reason] &&
      ownerMatches.every(({ shoeId }) => shoeId !== match.shoeId)
    ) {
      acceptedMatches.push(match);
      yield match;
    }
  }
}
