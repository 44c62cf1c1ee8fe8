import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import type { ClosetItem } from '../closet/closet.schemas.js';
import { getOwnedItem, toClosetItem } from '../closet/closetItems.service.js';
import { calculateBalancingCash } from '../offers/offers.rules.js';
import { listMatchingPairs } from '../wishlist/matching.repository.js';
import { listWishlistSizes } from '../wishlist/wishlist.repository.js';
import { getEstimatedValueCents } from './estimates.service.js';
import type { OwnerListing } from './market.schemas.js';
import { listPairValues, type PairValue } from './owners.repository.js';

export type OfferSuggestion = Pick<OwnerListing, 'isMutual' | 'myPair' | 'offer'>;
export type OfferSuggester = (theirPair: ClosetItem) => OfferSuggestion;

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
  const fallbackPairs = listPairValues(db, viewerId, MAX_FALLBACK_PAIR_COUNT);
  const myPairsById = new Map<string, ClosetItem>();

  function getMyPair(itemId: string): ClosetItem {
    const myPair =
      myPairsById.get(itemId) ??
      toClosetItem(context, getOwnedItem(context, viewerId, itemId), viewerId);
    myPairsById.set(itemId, myPair);
    return myPair;
  }

  return theirPair => {
    const matchingPairs = listMatchingPairs(db, viewerId, theirPair.ownerId).map(pair => ({
      ...pair,
      valueCents: getEstimatedValueCents(context, pair.shoeId, pair.sizeUS),
    }));
    const mutualPair = findClosestInValue(matchingPairs, theirPair);
    const chosenPair = mutualPair ?? findClosestInValue(fallbackPairs, theirPair);
    const myPair = chosenPair ? getMyPair(chosenPair.id) : null;
    return createSuggestion(theirPair, myPair, mutualPair !== undefined);
  };
}

/** Suggests `swapRow`, a pair of the viewer's, in every offer. */
export function createSwapSuggester(context: AppContext, swapRow: ClosetItemRow): OfferSuggester {
  const myPair = toClosetItem(context, swapRow, swapRow.ownerId);
  return theirPair => {
    const wishlistSizes = listWishlistSizes(context.db, theirPair.ownerId, myPair.shoeId);
    return createSuggestion(theirPair, myPair, wishlistSizes.includes(myPair.sizeUS));
  };
}
