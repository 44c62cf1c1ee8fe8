import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import { getReferencedItem } from '../closet/closet.repository.js';
import type { ClosetItem } from '../closet/closet.schemas.js';
import { toClosetItem } from '../closet/closetItems.service.js';
import { calculateBalancingCash } from '../offers/offers.rules.js';
import {
  createClosetMatcher,
  getRequestablePair,
  listRequestableKeys,
} from '../wishlist/matching.repository.js';
import { decodeSizeKey, type ShoeSize, type SizeKey } from '../wishlist/sizeKeys.js';
import { getEstimatedValueCents } from './estimates.service.js';
import type { OwnerListing } from './market.schemas.js';
import { createSwapMatchPredicate } from './mutualOwners.service.js';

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
  return {
    isMutual,
    myPair,
    offer: {
      toUserId: theirPair.ownerId,
      fromItemIds: myPair ? [myPair.id] : [],
      toItemIds: [theirPair.id],
      ...(myPair
        ? calculateBalancingCash(myPair.estimatedValueCents, theirPair.estimatedValueCents)
        : { cashCents: 0, cashPayer: 'none' }),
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
export function createOfferSuggester(context: AppContext, viewerId: string): OfferSuggester {
  const { db } = context;
  const listMatchingKeys = createClosetMatcher(db, viewerId);
  const fallbackPairs = listRequestableKeys(db, viewerId)
    .slice(0, MAX_FALLBACK_PAIR_COUNT)
    .map(toPairValue);
  const myPairsByKey = new Map<SizeKey, ClosetItem>();

  function toPairValue(key: SizeKey): PairValue {
    const { shoeId, sizeUS } = decodeSizeKey(key);
    return { key, shoeId, sizeUS, valueCents: getEstimatedValueCents(context, shoeId, sizeUS) };
  }

  function getMyPair(pair: PairValue): ClosetItem {
    let myPair = myPairsByKey.get(pair.key);
    if (!myPair) {
      const row = getReferencedItem(db, getRequestablePair(db, viewerId, pair));
      myPair = toClosetItem(context, row, viewerId);
      myPairsByKey.set(pair.key, myPair);
    }
    return myPair;
  }

  return theirPair => {
    const matchingPairs = listMatchingKeys(theirPair.ownerId).map(toPairValue);
    const mutualPair = findClosestInValue(matchingPairs, theirPair);
    const chosenPair = mutualPair ?? findClosestInValue(fallbackPairs, theirPair);
    const myPair = chosenPair ? getMyPair(chosenPair) : null;
    return createSuggestion(theirPair, myPair, mutualPair !== undefined);
  };
}

/** Suggests `swapRow`, a pair of the viewer's, in every offer. */
export function createSwapSuggester(context: AppContext, swapRow: ClosetItemRow): OfferSuggester {
  const myPair = toClosetItem(context, swapRow, swapRow.ownerId);
  const isMutualMatch = createSwapMatchPredicate(context.db, swapRow);
  return theirPair => createSuggestion(theirPair, myPair, isMutualMatch(theirPair.ownerId));
}
