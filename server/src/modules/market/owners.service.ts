import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { getVisibleShoe } from '../catalogue/catalogue.service.js';
import { SIZES_BY_CATEGORY } from '../catalogue/sizes.rules.js';
import { getReferencedItem, type PairReference } from '../closet/closet.repository.js';
import { isOfferable } from '../closet/closet.rules.js';
import { getOwnedItem, toClosetItem } from '../closet/closetItems.service.js';
import { getMemberSummary } from '../members/members.service.js';
import { listBlockedUserIds } from '../social/blocks.repository.js';
import type { OwnerListing, OwnersQuery } from './market.schemas.js';
import {
  createMutualMatchPredicate,
  createSwapMatchPredicate,
  type MutualMatchPredicate,
} from './mutualOwners.service.js';
import { listPairs, type PairFilter } from './owners.repository.js';
import {
  createOfferSuggester,
  createSwapSuggester,
  type OfferSuggester,
} from './suggestedOffer.service.js';

/** Mutual matches among this many of the newest pairs come first. Older ones stay in date order. */
export const OWNERS_SCAN_LIMIT = 200;

/** `scanFloorId` is fixed by the first page, so that new listings cause no repeat or gap. */
const sortKeySchema = z.object({ scanFloorId: z.string(), isMutual: z.boolean(), id: z.string() });

interface RankedPair {
  pair: PairReference;
  sortKey: z.infer<typeof sortKeySchema>;
}

function getSwapRow(context: AppContext, viewerId: string, itemId: string): ClosetItemRow {
  const row = getOwnedItem(context, viewerId, itemId);
  if (!isOfferable(row)) {
    throw new ApiError(
      409,
      'pair_unavailable',
      'Your pair can’t be offered right now. Open it in your Closet to see why.',
      'swapItemId',
    );
  }
  return row;
}

/** The remaining mutual matches, then the other pairs: more than `query.limit` if that many remain. */
function rankPairs(
  { db }: AppContext,
  filter: PairFilter,
  query: OwnersQuery,
  isMutualMatch: MutualMatchPredicate,
): RankedPair[] {
  const readBatch = (beforeId: string): PairReference[] =>
    listPairs(db, filter, beforeId, OWNERS_SCAN_LIMIT);
  const newestPairs = readBatch(MAX_ID);
  const cursor = decodeCursor(query.cursor, sortKeySchema) ?? {
    scanFloorId: newestPairs[OWNERS_SCAN_LIMIT - 1]?.id ?? '',
    isMutual: true,
    id: MAX_ID,
  };
  const { scanFloorId } = cursor;
  const toRankedPair = (pair: PairReference): RankedPair => {
    const isMutual =
      pair.id >= scanFloorId && isMutualMatch(pair.ownerId, pair.shoeId, pair.sizeUS);
    return { pair, sortKey: { scanFloorId, isMutual, id: pair.id } };
  };
  const newestBatch = newestPairs.map(toRankedPair);
  const rankBatch = (beforeId: string): RankedPair[] =>
    beforeId === MAX_ID ? newestBatch : readBatch(beforeId).map(toRankedPair);

  const rankedPairs = cursor.isMutual
    ? rankBatch(cursor.id).filter(({ sortKey }) => sortKey.isMutual)
    : [];
  let beforeId: string | undefined = cursor.isMutual ? MAX_ID : cursor.id;
  while (beforeId !== undefined && rankedPairs.length <= query.limit) {
    const batch = rankBatch(beforeId);
    rankedPairs.push(...batch.filter(({ sortKey }) => !sortKey.isMutual));
    beforeId = batch[OWNERS_SCAN_LIMIT - 1]?.pair.id;
  }
  return rankedPairs;
}

function getListing(
  context: AppContext,
  viewerId: string,
  reference: PairReference,
  suggestOffer: OfferSuggester,
): OwnerListing {
  const row = getReferencedItem(context.db, reference);
  const pair = toClosetItem(context, row, viewerId);
  return { owner: getMemberSummary(context, row.ownerId), pair, ...suggestOffer(pair) };
}

export function listOwners(
  context: AppContext,
  viewer: UserRow,
  shoeId: string,
  query: OwnersQuery,
): Page<OwnerListing> {
  const shoe = getVisibleShoe(context, viewer, shoeId);
  const swapRow = query.swapItemId ? getSwapRow(context, viewer.id, query.swapItemId) : undefined;
  const swappedSize = swapRow?.shoeId === shoeId ? swapRow.sizeUS : undefined;
  const filter = {
    viewerId: viewer.id,
    shoeId,
    sizes: [...new Set(query.sizes ?? SIZES_BY_CATEGORY[shoe.sizeCategory])].filter(
      size => size !== swappedSize,
    ),
    blockedUserIds: listBlockedUserIds(context.db, viewer.id),
  };
  const isMutualMatch = swapRow
    ? createSwapMatchPredicate(context.db, swapRow)
    : createMutualMatchPredicate(context.db, viewer.id);
  const suggestOffer = swapRow
    ? createSwapSuggester(context, swapRow)
    : createOfferSuggester(context, viewer.id);

  return createPage(
    rankPairs(context, filter, query, isMutualMatch),
    query.limit,
    ({ sortKey }) => sortKey,
    ({ pair }) => getListing(context, viewer.id, pair, suggestOffer),
  );
}
