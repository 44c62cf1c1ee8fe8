import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Shoe } from '../catalogue/catalogue.schemas.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { convertProfileSize, getWomenSizeOffset } from '../catalogue/sizes.rules.js';
import { getEstimatedValueCents } from '../market/estimates.service.js';
import { listBlockedUserIds } from '../social/blocks.repository.js';
import {
  createClosetMatcher,
  createWishlistMatcher,
  getRequestablePair,
  listRequestableKeys,
} from '../wishlist/matching.repository.js';
import { decodeSizeKey, type ShoeSize, type SizeKey } from '../wishlist/sizeKeys.js';
import {
  listAvailableShoeIds,
  listNewestClosetSizes,
  listNewestRequestablePairs,
  listNewestWishlistSizes,
  listPairsInNegotiation,
  listWishlistOwnerIds,
} from './candidates.repository.js';
import {
  interleaveLists,
  MATCH_REASONS,
  SCAN_LIMITS,
  type CandidatePair,
  type Match,
  type MatchReason,
} from './feed.rules.js';

/** Members whose Wishlist holds one of the viewer's pairs, each with that pair's shoe and size. */
type InterestedMembers = Map<string, ShoeSize>;

type SizedShoe = ShoeSize & { shoe: Shoe };

function toSizedShoe(context: AppContext, { shoeId, sizeUS }: ShoeSize): SizedShoe {
  return { shoeId, sizeUS, shoe: getShoe(context, shoeId) };
}

function isViewerSize(viewer: UserRow, { shoe, sizeUS }: SizedShoe): boolean {
  return convertProfileSize(viewer.sizeUS, shoe) === sizeUS;
}

/** The newest pair of each size comes before the second newest of any, so that shoes alternate. */
function listWishlistPairs(db: Database, viewerId: string): CandidatePair[] {
  const sizes = listNewestWishlistSizes(db, viewerId, SCAN_LIMITS.viewerSizes);
  const limitPerSize = Math.max(
    SCAN_LIMITS.pairsPerSize,
    Math.floor(SCAN_LIMITS.wishlistPairs / sizes.length),
  );
  const pairsBySize = sizes.map(size => listNewestRequestablePairs(db, size, limitPerSize));
  return interleaveLists(pairsBySize);
}

function findInterestedMembers(db: Database, viewerId: string): InterestedMembers {
  const sizes = listRequestableKeys(db, viewerId)
    .slice(0, SCAN_LIMITS.viewerSizes)
    .map(decodeSizeKey);
  const limitPerSize = Math.ceil(SCAN_LIMITS.interestedMembers / sizes.length);
  const interestedMembers: InterestedMembers = new Map();
  for (const size of sizes) {
    for (const memberId of listWishlistOwnerIds(db, size, limitPerSize)) {
      interestedMembers.set(memberId, size);
    }
  }
  return interestedMembers;
}

/** Orders `theirKeys` by how close each one's estimate is to that of any of `myKeys`. */
function sortByValueGap(context: AppContext, theirKeys: SizeKey[], myKeys: SizeKey[]): SizeKey[] {
  const getValueCents = (key: SizeKey): number => {
    const { shoeId, sizeUS } = decodeSizeKey(key);
    return getEstimatedValueCents(context, shoeId, sizeUS);
  };
  const myValuesCents = myKeys.slice(0, SCAN_LIMITS.pairsPerMember).map(getValueCents);
  return theirKeys
    .map(key => {
      const valueCents = getValueCents(key);
      return {
        key,
        gapCents: Math.min(...myValuesCents.map(cents => Math.abs(cents - valueCents))),
      };
    })
    .sort((first, second) => first.gapCents - second.gapCents)
    .map(({ key }) => key);
}

/** Searches from both sides, so a rare pair finds its match even when the other shoe is common. */
function* findMutualPairs(
  context: AppContext,
  viewerId: string,
  wishlistPairs: CandidatePair[],
  interestedMembers: InterestedMembers,
): Generator<CandidatePair> {
  const { db } = context;
  const memberIds = new Set([
    ...wishlistPairs.map(pair => pair.ownerId),
    ...interestedMembers.keys(),
  ]);
  const matchViewerCloset = createClosetMatcher(db, viewerId);
  const matchViewerWishlist = createWishlistMatcher(db, viewerId);
  // Each owner's first pair comes before the second of any, so that owners alternate.
  const remainingPairs: CandidatePair[] = [];
  for (const memberId of memberIds) {
    const isInterested = interestedMembers.has(memberId) || matchViewerCloset(memberId).length > 0;
    const keys = isInterested ? matchViewerWishlist(memberId) : [];
    if (keys.length > 0) {
      const pairs = sortByValueGap(context, keys, matchViewerCloset(memberId)).map(key =>
        getRequestablePair(db, memberId, decodeSizeKey(key)),
      );
      yield* pairs.slice(0, 1);
      remainingPairs.push(...pairs.slice(1));
    }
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
    const getValueDifference = ({ shoe }: SizedShoe): number =>
      Math.abs(shoe.estimatedValueCents - giveCents);
    const sizes = listRequestableKeys(context.db, memberId)
      .slice(0, SCAN_LIMITS.pairsPerMember)
      .map(key => toSizedShoe(context, decodeSizeKey(key)))
      .filter(size => size.shoeId !== shoeId && isViewerSize(viewer, size))
      .sort((first, second) => getValueDifference(first) - getValueDifference(second));
    const bestSize =
      sizes.find(({ shoe }) => viewer.favouriteBrands.includes(shoe.brand)) ?? sizes[0];
    if (bestSize) {
      yield getRequestablePair(context.db, memberId, bestSize);
    }
  }
}

/** Reads in batches, because the first one usually fills the page. */
function* scanAvailableSizes(
  context: AppContext,
  { sizeUS, favouriteBrands }: UserRow,
): Generator<SizedShoe> {
  if (sizeUS === null) {
    return;
  }
  const { availableShoes, availableShoeBatch } = SCAN_LIMITS;
  const womenSizes = favouriteBrands.map(brand => sizeUS + getWomenSizeOffset(brand));
  for (const boxSize of new Set([sizeUS, ...womenSizes])) {
    for (let offset = 0; offset < availableShoes; offset += availableShoeBatch) {
      for (const shoeId of listAvailableShoeIds(context.db, boxSize, availableShoeBatch, offset)) {
        yield toSizedShoe(context, { shoeId, sizeUS: boxSize });
      }
    }
  }
}

/** Pairs in the viewer's size, of shoes that the viewer does not own in that size. */
function* findPairsByBrand(
  context: AppContext,
  viewer: UserRow,
  isBrandIncluded: (brand: string) => boolean,
): Generator<CandidatePair> {
  const { db } = context;
  const ownedSizes = listNewestClosetSizes(db, viewer.id, SCAN_LIMITS.viewerSizes);
  const isOwned = ({ shoeId, sizeUS }: ShoeSize): boolean =>
    ownedSizes.some(owned => owned.shoeId === shoeId && owned.sizeUS === sizeUS);
  for (const size of scanAvailableSizes(context, viewer)) {
    if (isBrandIncluded(size.shoe.brand) && isViewerSize(viewer, size) && !isOwned(size)) {
      yield* listNewestRequestablePairs(db, size, SCAN_LIMITS.pairsPerSize);
    }
  }
}

function createEligibilityFilter(
  { db, clock }: AppContext,
  viewerId: string,
): (pair: CandidatePair) => boolean {
  const excludedOwnerIds = new Set([viewerId, ...listBlockedUserIds(db, viewerId)]);
  const negotiatedPairs = listPairsInNegotiation(db, viewerId, clock.getTime());
  return ({ ownerId, shoeId }) =>
    !excludedOwnerIds.has(ownerId) &&
    !negotiatedPairs.some(pair => pair.ownerId === ownerId && pair.shoeId === shoeId);
}

/** Yields the pairs that `viewer` could ask for, best first. A tier is queried only when reached. */
export function* rankMatches(context: AppContext, viewer: UserRow): Generator<Match> {
  const { db } = context;
  const isEligible = createEligibilityFilter(context, viewer.id);
  const wishlistPairs = listWishlistPairs(db, viewer.id);
  const interestedMembers = findInterestedMembers(db, viewer.id);
  const pairsByReason: Record<MatchReason, Iterable<CandidatePair>> = {
    mutual: findMutualPairs(context, viewer.id, wishlistPairs, interestedMembers),
    on_my_wishlist: wishlistPairs,
    on_their_wishlist: findInterestedMemberPairs(context, viewer, interestedMembers),
    favourite_brand: findPairsByBrand(context, viewer, brand =>
      viewer.favouriteBrands.includes(brand),
    ),
    my_size: findPairsByBrand(context, viewer, brand => !viewer.favouriteBrands.includes(brand)),
  };

  for (const reason of MATCH_REASONS) {
    for (const pair of pairsByReason[reason]) {
      if (isEligible(pair)) {
        yield { reason, ...pair };
      }
    }
  }
}
