import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import { getClosetItemByRowId, getOldestRequestablePair } from '../closet/closet.repository.js';
import type { ClosetItem } from '../closet/closet.schemas.js';
import { toClosetItem } from '../closet/closetItems.service.js';
import type { ListingMatcher } from '../matching/ListingMatcher.js';
import { decodeSizeKey, type ShoeSize, type SizeKey } from '../matching/sizeKeys.js';
import { calculateBalancingCash } from '../offers/offers.rules.js';
import { getEstimatedValueCents } from './estimates.service.js';
import type { OwnerListing } from './market.schemas.js';

export type OfferSuggestion = Pick<OwnerListing, 'isMutual' | 'myPair' | 'offer'>;
export type OfferSuggester = (theirPair: ClosetItem) => OfferSuggestion;

interface PairValue extends ShoeSize {
  key: SizeKey;
  valueCents: number;
}

/** How many of the viewer's pairs are compared by value when none is on the owner's Wishlist. */
const MAX_FALLBACK_PAIR_COUNT = 100;

function createSuggestion(
  theirPair: ClosetItem,
  myPair: ClosetItem | null,
  isMutual: boolean,
): OfferSuggestion {
  // Without a pair to give there is no difference to balance.
  const giveCents = (myPair ?? theirPair).estimatedValueCents;
  const { cashCents, cashPayer } = calculateBalancingCash(giveCents, theirPair.estimatedValueCents);
  return {
    isMutual,
    myPair,
    offer: {
      toUserId: theirPair.ownerId,
      fromItemIds: myPair ? [myPair.id] : [],
      toItemIds: [theirPair.id],
      cashCents,
      cashPayer,
    },
  };
}

/** Skips a candidate of the same shoe and size as `theirPair`, since that trade changes nothing. */
function findClosestInValue(candidates: PairValue[], theirPair: ClosetItem): PairValue | undefined {
  const getDifference = (pair: PairValue): number =>
    Math.abs(pair.valueCents - theirPair.estimatedValueCents);
  let closest: PairValue | undefined;
  for (const candidate of candidates) {
    const isIdentical =
      candidate.shoeId === theirPair.shoeId && candidate.sizeUS === theirPair.sizeUS;
    if (!isIdentical && (!closest || getDifference(candidate) < getDifference(closest))) {
      closest = candidate;
    }
  }
  return closest;
}

/**
 * Suggests a pair of the viewer's from the owner's Wishlist, or else the closest in value, with
 * balancing cash. It never suggests an Untouchable pair. It caches, so create one per request.
 */
export function createOfferSuggester(context: AppContext, matcher: ListingMatcher): OfferSuggester {
  const { db } = context;
  const { viewerId } = matcher;
  const fallbackPairs = [...matcher.offeredKeys].slice(0, MAX_FALLBACK_PAIR_COUNT).map(toPairValue);
  const myPairsByKey = new Map<SizeKey, ClosetItem>();

  function toPairValue(key: SizeKey): PairValue {
    const { shoeId, sizeUS } = decodeSizeKey(key);
    return { key, shoeId, sizeUS, valueCents: getEstimatedValueCents(context, shoeId, sizeUS) };
  }

  function getMyPair(pair: PairValue): ClosetItem {
    let myPair = myPairsByKey.get(pair.key);
    if (!myPair) {
      const row = getClosetItemByRowId(db, getOldestRequestablePair(db, viewerId, pair).rowId);
      myPair = toClosetItem(context, row, viewerId);
      myPairsByKey.set(pair.key, myPair);
    }
    return myPair;
  }

  return theirPair => {
    const matchingPairs = matcher.listMatchingKeys(theirPair.ownerId).map(toPairValue);
    const mutualPair = findClosestInValue(matchingPairs, theirPair);
    const chosenPair = mutualPair ?? findClosestInValue(fallbackPairs, theirPair);
    const myPair = chosenPair ? getMyPair(chosenPair) : null;
    return createSuggestion(theirPair, myPair, mutualPair !== undefined);
  };
}

/** Suggests `swapRow` in every offer. `matcher` must offer only the size of that pair. */
export function createSwapSuggester(
  context: AppContext,
  matcher: ListingMatcher,
  swapRow: ClosetItemRow,
): OfferSuggester {
  const myPair = toClosetItem(context, swapRow, swapRow.ownerId);
  return theirPair =>
    createSuggestion(theirPair, myPair, matcher.listMatchingKeys(theirPair.ownerId).length > 0);
}
