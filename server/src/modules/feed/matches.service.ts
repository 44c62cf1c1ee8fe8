import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { UserRow } from '../../db/schema/users.js';
import type { Shoe } from '../catalogue/catalogue.schemas.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { convertProfileSize, getWomenSizeOffset, listBoxSizes } from '../catalogue/sizes.rules.js';
import { getOldestRequestablePair } from '../closet/closet.repository.js';
import { getEstimatedValueCents } from '../market/estimates.service.js';
import {
  decodeMemberKey,
  getOwnerKey,
  getRowId,
  type ListingKey,
} from '../matching/listingKeys.js';
import type { ListingMatcher } from '../matching/ListingMatcher.js';
import {
  listInterestedMembers,
  getRequestableKeys,
  listWishlistKeys,
} from '../matching/matching.repository.js';
import { decodeSizeKey, encodeSizeKey, type ShoeSize, type SizeKey } from '../matching/sizeKeys.js';
import {
  listAvailableShoeIds,
  listNewestClosetSizes,
  listPairsInNegotiation,
} from './candidates.repository.js';
import {
  interleaveLists,
  MATCH_REASONS,
  SCAN_LIMITS,
  type CandidatePair,
  type Match,
  type MatchReason,
} from './feed.rules.js';

type SizedShoe = ShoeSize & { shoe: Shoe };

function toSizedShoe(context: AppContext, { shoeId, sizeUS }: ShoeSize): SizedShoe {
  return { shoeId, sizeUS, shoe: getShoe(context, shoeId) };
}

function isViewerSize(viewer: UserRow, { shoe, sizeUS }: SizedShoe): boolean {
  return convertProfileSize(viewer.sizeUS, shoe) === sizeUS;
}

function toCandidatePairs(sizeKey: SizeKey, listings: ListingKey[]): CandidatePair[] {
  const { shoeId, sizeUS } = decodeSizeKey(sizeKey);
  return listings.map(listing => ({
    rowId: getRowId(listing),
    ownerId: decodeMemberKey(getOwnerKey(listing)),
    shoeId,
    sizeUS,
  }));
}

/** Orders `theirPairs` by how close each one's estimate is to that of any of `myKeys`. */
function sortByValueGap(
  context: AppContext,
  theirPairs: CandidatePair[],
  myKeys: SizeKey[],
): CandidatePair[] {
  const getValueCents = ({ shoeId, sizeUS }: ShoeSize): number =>
    getEstimatedValueCents(context, shoeId, sizeUS);
  const mySizes = myKeys.slice(0, SCAN_LIMITS.pairsPerMember).map(decodeSizeKey);
  const getGapCents = (pair: CandidatePair): number =>
    Math.min(...mySizes.map(size => Math.abs(getValueCents(size) - getValueCents(pair))));
  return theirPairs.toSorted((first, second) => getGapCents(first) - getGapCents(second));
}

/** Each owner's first pair comes before the second of any, so that owners alternate. */
function listMutualPairs(context: AppContext, matcher: ListingMatcher): CandidatePair[] {
  const pairsBySize = listWishlistKeys(context.db, matcher.viewerId).map(sizeKey => {
    const isMutual = matcher.createMutualPredicate(sizeKey);
    const listings = matcher.findListings(sizeKey, SCAN_LIMITS.mutualPairsPerSize, isMutual);
    return toCandidatePairs(sizeKey, listings);
  });
  const pairsByOwner = new Map<string, CandidatePair[]>();
  for (const pair of interleaveLists(pairsBySize).slice(0, SCAN_LIMITS.mutualPairs)) {
    pairsByOwner.set(pair.ownerId, [...(pairsByOwner.get(pair.ownerId) ?? []), pair]);
  }
  return interleaveLists(
    [...pairsByOwner].map(([ownerId, pairs]) =>
      sortByValueGap(context, pairs, matcher.listMatchingKeys(ownerId)),
    ),
  );
}

/** The newest pair of each size comes before the second newest of any, so that shoes alternate. */
function listWishlistPairs(db: Database, matcher: ListingMatcher): CandidatePair[] {
  const sizeKeys = listWishlistKeys(db, matcher.viewerId).slice(0, SCAN_LIMITS.viewerSizes);
  const limitPerSize = Math.max(
    SCAN_LIMITS.pairsPerSize,
    Math.floor(SCAN_LIMITS.wishlistPairs / sizeKeys.length),
  );
  return interleaveLists(
    sizeKeys.map(sizeKey => toCandidatePairs(sizeKey, matcher.findListings(sizeKey, limitPerSize))),
  );
}

/** Maps some of the members whose Wishlist holds a pair of the viewer's to that pair's size. */
function sampleInterestedMembers(db: Database, matcher: ListingMatcher): Map<string, ShoeSize> {
  const sizeKeys = [...matcher.offeredKeys].slice(0, SCAN_LIMITS.viewerSizes);
  const limitPerSize = Math.ceil(SCAN_LIMITS.interestedMembers / sizeKeys.length);
  const sizesByMemberId = new Map<string, ShoeSize>();
  for (const sizeKey of sizeKeys) {
    for (const memberKey of listInterestedMembers(db, sizeKey).slice(0, limitPerSize)) {
      if (!matcher.isHidden(memberKey)) {
        sizesByMemberId.set(decodeMemberKey(memberKey), decodeSizeKey(sizeKey));
      }
    }
  }
  return sizesByMemberId;
}

/** Each member's best pair in the viewer's size: a favourite brand first, then the closest value. */
function* findInterestedMemberPairs(
  context: AppContext,
  viewer: UserRow,
  matcher: ListingMatcher,
): Generator<CandidatePair> {
  const boxSizes = listBoxSizes(viewer.sizeUS);
  for (const [memberId, { shoeId, sizeUS }] of sampleInterestedMembers(context.db, matcher)) {
    const giveCents = getEstimatedValueCents(context, shoeId, sizeUS);
    const getValueDifference = ({ shoe }: SizedShoe): number =>
      Math.abs(shoe.estimatedValueCents - giveCents);
    const sizes = [...getRequestableKeys(context.db, memberId)]
      .slice(0, SCAN_LIMITS.pairsPerMember)
      .map(decodeSizeKey)
      .filter(size => boxSizes.includes(size.sizeUS))
      .map(size => toSizedShoe(context, size))
      .filter(size => size.shoeId !== shoeId && isViewerSize(viewer, size))
      .sort((first, second) => getValueDifference(first) - getValueDifference(second));
    const bestSize =
      sizes.find(({ shoe }) => viewer.favouriteBrands.includes(shoe.brand)) ?? sizes[0];
    if (bestSize) {
      yield getOldestRequestablePair(context.db, memberId, bestSize);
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
  matcher: ListingMatcher,
  isBrandIncluded: (brand: string) => boolean,
): Generator<CandidatePair> {
  const { db } = context;
  const ownedSizes = listNewestClosetSizes(db, viewer.id, SCAN_LIMITS.viewerSizes);
  const isOwned = ({ shoeId, sizeUS }: ShoeSize): boolean =>
    ownedSizes.some(owned => owned.shoeId === shoeId && owned.sizeUS === sizeUS);
  for (const size of scanAvailableSizes(context, viewer)) {
    if (isBrandIncluded(size.shoe.brand) && isViewerSize(viewer, size) && !isOwned(size)) {
      const sizeKey = encodeSizeKey(size.shoeId, size.sizeUS);
      yield* toCandidatePairs(sizeKey, matcher.findListings(sizeKey, SCAN_LIMITS.pairsPerSize));
    }
  }
}

/** Yields the pairs that `viewer` could ask for, best first. A tier is queried only when reached. */
export function* rankMatches(
  context: AppContext,
  viewer: UserRow,
  matcher: ListingMatcher,
): Generator<Match> {
  const { db, clock } = context;
  const negotiatedPairs = listPairsInNegotiation(db, viewer.id, clock.getTime());
  const isInNegotiation = ({ ownerId, shoeId }: CandidatePair): boolean =>
    negotiatedPairs.some(pair => pair.ownerId === ownerId && pair.shoeId === shoeId);
  const isFavourite = (brand: string): boolean => viewer.favouriteBrands.includes(brand);
  const findersByReason: Record<MatchReason, () => Iterable<CandidatePair>> = {
    mutual: () => listMutualPairs(context, matcher),
    on_my_wishlist: () => listWishlistPairs(db, matcher),
    on_their_wishlist: () => findInterestedMemberPairs(context, viewer, matcher),
    favourite_brand: () => findPairsByBrand(context, viewer, matcher, isFavourite),
    my_size: () => findPairsByBrand(context, viewer, matcher, brand => !isFavourite(brand)),
  };

  for (const reason of MATCH_REASONS) {
    for (const pair of findersByReason[reason]()) {
      if (!isInNegotiation(pair)) {
        yield { reason, ...pair };
      }
    }
  }
}
