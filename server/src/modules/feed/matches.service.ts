import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { UserRow } from '../../db/schema/users.js';
import { convertProfileSize, getWomenSizeOffset } from '../catalogue/sizes.rules.js';
import { getEstimatedValueCents } from '../market/estimates.service.js';
import { listBlockedUserIds } from '../social/blocks.repository.js';
import { listMatchingPairs } from '../wishlist/matching.repository.js';
import {
  filterMutualMemberIds,
  listAvailableSizes,
  listNewestClosetSizes,
  listNewestRequestablePairs,
  listNewestWishlistSizes,
  listPairsInNegotiation,
  listRequestableSizes,
  listValuedPairs,
  listWishlistOwnerIds,
  type BrandedShoeSize,
  type ShoeSize,
  type ValuedPair,
} from './candidates.repository.js';
import {
  MATCH_REASONS,
  SCAN_LIMITS,
  type CandidatePair,
  type Match,
  type MatchReason,
} from './feed.rules.js';

/** Members whose Wishlist holds one of the viewer's pairs, each with that pair's shoe and size. */
type InterestedMembers = Map<string, ShoeSize>;

function isViewerSize(viewer: UserRow, shoeSize: BrandedShoeSize): boolean {
  return convertProfileSize(viewer.sizeUS, shoeSize) === shoeSize.sizeUS;
}

/** The newest pair of each size comes before the second newest of any, so that shoes alternate. */
function listWishlistPairs(db: Database, viewerId: string): CandidatePair[] {
  const sizes = listNewestWishlistSizes(db, viewerId, SCAN_LIMITS.viewerSizes);
  const limitPerSize = Math.max(
    SCAN_LIMITS.pairsPerSize,
    Math.floor(SCAN_LIMITS.wishlistPairs / sizes.length),
  );
  const pairsBySize = sizes.map(size => listNewestRequestablePairs(db, size, limitPerSize));
  return pairsBySize
    .flatMap(pairs => [...pairs.entries()])
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([, pair]) => pair);
}

function findInterestedMembers(db: Database, viewerId: string): InterestedMembers {
  const sizes = listRequestableSizes(db, viewerId, SCAN_LIMITS.viewerSizes);
  const limitPerSize = Math.ceil(SCAN_LIMITS.interestedMembers / sizes.length);
  return new Map(
    sizes.flatMap(size =>
      listWishlistOwnerIds(db, size, limitPerSize).map(memberId => [memberId, size] as const),
    ),
  );
}

/** Searches from both sides, so a rare pair finds its match even when the other shoe is common. */
function* findMutualPairs(
  db: Database,
  viewerId: string,
  wishlistPairs: CandidatePair[],
  interestedMembers: InterestedMembers,
): Generator<CandidatePair> {
  const memberIds = new Set([
    ...wishlistPairs.map(pair => pair.ownerId),
    ...interestedMembers.keys(),
  ]);
  // Each owner's first pair comes before the second of any, so that owners alternate.
  const remainingPairs: CandidatePair[] = [];
  for (const ownerId of filterMutualMemberIds(db, viewerId, [...memberIds])) {
    const pairs = listMatchingPairs(db, ownerId, viewerId).map(pair => ({ ...pair, ownerId }));
    yield* pairs.slice(0, 1);
    remainingPairs.push(...pairs.slice(1));
  }
  yield* remainingPairs;
}

/** Each member's best pair in the viewer's size: a favourite brand first, then the closest value. */
function* findInterestedMemberPairs(
  context: AppContext,
  viewer: UserRow,
  interestedMembers: InterestedMembers,
): Generator<CandidatePair> {
  for (const [memberId, { shoeId, sizeUS }] of interestedMembers) {
    const giveCents = getEstimatedValueCents(context, shoeId, sizeUS);
    const getValueDifference = (pair: ValuedPair): number => Math.abs(pair.valueCents - giveCents);
    const pairs = listValuedPairs(context.db, memberId, SCAN_LIMITS.pairsPerMember)
      .filter(pair => pair.shoeId !== shoeId && isViewerSize(viewer, pair))
      .sort((first, second) => getValueDifference(first) - getValueDifference(second));
    const bestPair = pairs.find(pair => viewer.favouriteBrands.includes(pair.brand)) ?? pairs[0];
    if (bestPair) {
      yield bestPair;
    }
  }
}

/** Reads in batches, because the first one usually fills the page. */
function* scanAvailableSizes(
  db: Database,
  { sizeUS, favouriteBrands }: UserRow,
): Generator<BrandedShoeSize> {
  if (sizeUS === null) {
    return;
  }
  const { availableShoes, availableShoeBatch } = SCAN_LIMITS;
  const womenSizes = favouriteBrands.map(brand => sizeUS + getWomenSizeOffset(brand));
  for (const boxSize of new Set([sizeUS, ...womenSizes])) {
    for (let offset = 0; offset < availableShoes; offset += availableShoeBatch) {
      yield* listAvailableSizes(db, boxSize, availableShoeBatch, offset);
    }
  }
}

/** Pairs in the viewer's size, of shoes that the viewer does not own in that size. */
function* findPairsByBrand(
  db: Database,
  viewer: UserRow,
  isBrandIncluded: (brand: string) => boolean,
): Generator<CandidatePair> {
  const ownedSizes = listNewestClosetSizes(db, viewer.id, SCAN_LIMITS.viewerSizes);
  const isOwned = ({ shoeId, sizeUS }: ShoeSize): boolean =>
    ownedSizes.some(owned => owned.shoeId === shoeId && owned.sizeUS === sizeUS);
  for (const size of scanAvailableSizes(db, viewer)) {
    if (isBrandIncluded(size.brand) && isViewerSize(viewer, size) && !isOwned(size)) {
      yield* listNewestRequestablePairs(db, size, SCAN_LIMITS.pairsPerSize);
    }
  }
}

function createEligibilityFilter(
  { db, clock }: AppContext,
  viewerId: string,
): (pair: CandidatePair) => boolean {
  const getListingKey = (pair: CandidatePair): string => `${pair.ownerId}:${pair.shoeId}`;
  const excludedOwnerIds = new Set([viewerId, ...listBlockedUserIds(db, viewerId)]);
  const negotiatedKeys = new Set(
    listPairsInNegotiation(db, viewerId, clock.getTime()).map(getListingKey),
  );
  return pair => !excludedOwnerIds.has(pair.ownerId) && !negotiatedKeys.has(getListingKey(pair));
}

/** Yields the pairs that `viewer` could ask for, best first. A tier is queried only when reached. */
export function* rankMatches(context: AppContext, viewer: UserRow): Generator<Match> {
  const { db } = context;
  const isEligible = createEligibilityFilter(context, viewer.id);
  const wishlistPairs = listWishlistPairs(db, viewer.id);
  const interestedMembers = findInterestedMembers(db, viewer.id);
  const pairsByReason: Record<MatchReason, Iterable<CandidatePair>> = {
    mutual: findMutualPairs(db, viewer.id, wishlistPairs, interestedMembers),
    on_my_wishlist: wishlistPairs,
    on_their_wishlist: findInterestedMemberPairs(context, viewer, interestedMembers),
    favourite_brand: findPairsByBrand(db, viewer, brand => viewer.favouriteBrands.includes(brand)),
    my_size: findPairsByBrand(db, viewer, brand => !viewer.favouriteBrands.includes(brand)),
  };

  for (const reason of MATCH_REASONS) {
    for (const pair of pairsByReason[reason]) {
      if (isEligible(pair)) {
        yield { ...pair, reason };
      }
    }
  }
}
