import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import type { OfferRow, OfferSide } from '../../db/schema/offers.js';
import { ApiError } from '../../http/ApiError.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { findClosetItem } from '../closet/closet.repository.js';
import { getCoverUrl } from '../closet/closet.rules.js';
import { getEstimatedValueCents } from '../market/estimates.service.js';
import { findPairRestriction, type PairRestriction } from './offerPairs.rules.js';
import { listOfferItems } from './offers.repository.js';
import { getItemIds, type OfferPairs } from './offers.rules.js';
import { describePair } from './offerTerms.messages.js';
import type { PairSnapshot } from './pairSnapshot.schemas.js';

const RESTRICTION_MESSAGES: Record<PairRestriction, string> = {
  pair_locked: 'is already in a trade.',
  pair_not_tradable: 'can’t be traded right now.',
  pair_untouchable: 'is marked Untouchable, so you can’t ask for it.',
};

/** Determines which pairs an offer can hold. */
export interface PairScope extends Pick<OfferRow, 'fromUserId' | 'toUserId'> {
  /** Pairs that the recipient has agreed to trade, which are allowed even if Untouchable. */
  consentedItemIds: string[];
}

export function loadOfferPairs(context: AppContext, offerId: string): OfferPairs {
  const pairs: OfferPairs = { from: [], to: [] };
  for (const { side, snapshot } of listOfferItems(context.db, offerId)) {
    pairs[side].push(snapshot);
  }
  return pairs;
}

/** A counter may keep any pair that the other member offered in `parentOffer`. */
export function createPairScope(
  context: AppContext,
  fromUserId: string,
  toUserId: string,
  parentOffer?: OfferRow,
): PairScope {
  const consentedItemIds = parentOffer
    ? getItemIds(loadOfferPairs(context, parentOffer.id).from)
    : [];
  return { fromUserId, toUserId, consentedItemIds };
}

function toPairSnapshot(context: AppContext, row: ClosetItemRow): PairSnapshot {
  const shoe = getShoe(context, row.shoeId);
  return {
    itemId: row.id,
    shoe,
    sizeUS: row.sizeUS,
    condition: row.condition,
    hasBox: row.hasBox,
    flawNote: row.flawNote,
    photoUrls: row.photoUrls,
    coverUrl: getCoverUrl(row, shoe),
    estimatedValueCents: getEstimatedValueCents(context, row.shoeId, row.sizeUS),
  };
}

/** Undefined unless the pair is in that side's Closet and the sender can see it. */
function findPair(
  context: AppContext,
  scope: PairScope,
  side: OfferSide,
  itemId: string,
): { snapshot: PairSnapshot; restriction?: PairRestriction } | undefined {
  const row = findClosetItem(context.db, itemId);
  const isSenderPair = side === 'from';
  const isVisible = isSenderPair
    ? row?.ownerId === scope.fromUserId && row.archivedAt === null
    : row?.ownerId === scope.toUserId && row.isPublic;
  if (!row || !isVisible) {
    return undefined;
  }
  return {
    snapshot: toPairSnapshot(context, row),
    restriction: findPairRestriction(row, isSenderPair || scope.consentedItemIds.includes(itemId)),
  };
}

/** The pair's current snapshot. Throws if the pair cannot be on `side` of the offer. */
export function getAvailablePair(
  context: AppContext,
  scope: PairScope,
  side: OfferSide,
  itemId: string,
): PairSnapshot {
  const pair = findPair(context, scope, side, itemId);
  const field = `${side}ItemIds`;
  if (!pair) {
    throw new ApiError(
      409,
      'pair_unavailable',
      'One of these pairs isn’t in its trader’s Closet any more.',
      field,
    );
  }
  const { snapshot, restriction } = pair;
  if (restriction) {
    throw new ApiError(
      409,
      restriction,
      `${describePair(snapshot)} ${RESTRICTION_MESSAGES[restriction]}`,
      field,
    );
  }
  return snapshot;
}

/** Current snapshots of `itemIds`, without the pairs that cannot be on `side` of the offer. */
export function filterAvailablePairs(
  context: AppContext,
  scope: PairScope,
  side: OfferSide,
  itemIds: string[],
): PairSnapshot[] {
  return itemIds.flatMap(itemId => {
    const pair = findPair(context, scope, side, itemId);
    return pair && !pair.restriction ? [pair.snapshot] : [];
  });
}
