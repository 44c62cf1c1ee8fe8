import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { getVisibleShoe } from '../catalogue/catalogue.service.js';
import { SIZES_BY_CATEGORY } from '../catalogue/sizes.rules.js';
import { findClosetItem } from '../closet/closet.repository.js';
import { isOfferable } from '../closet/closet.rules.js';
import { getOwnedItem, toClosetItem } from '../closet/closetItems.service.js';
import { getMemberSummary } from '../members/members.service.js';
import { listBlockedUserIds } from '../social/blocks.repository.js';
import type { OwnerListing, OwnersQuery } from './market.schemas.js';
import {
  findScanFloorId,
  listMutualPairIds,
  listOtherPairIds,
  type PairFilter,
} from './owners.repository.js';
import {
  createOfferSuggester,
  createSwapSuggester,
  type OfferSuggester,
} from './suggestedOffer.service.js';

/** Mutual matches among this many of the newest pairs come first. Older ones stay in date order. */
export const OWNERS_SCAN_LIMIT = 200;

/** `scanFloorId` is fixed by the first page, so that new listings cause no repeat or gap. */
const sortKeySchema = z.object({ scanFloorId: z.string(), isMutual: z.boolean(), id: z.string() });

type SortKey = z.infer<typeof sortKeySchema>;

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

/** Returns up to `query.limit + 1` keys: the remaining mutual matches, then the other pairs. */
function listSortKeys({ db }: AppContext, filter: PairFilter, query: OwnersQuery): SortKey[] {
  const cursor = decodeCursor(query.cursor, sortKeySchema) ?? {
    scanFloorId: findScanFloorId(db, filter, OWNERS_SCAN_LIMIT),
    isMutual: true,
    id: MAX_ID,
  };
  const { scanFloorId } = cursor;
  const range = {
    scanFloorId,
    beforeId: cursor.id,
    swapItemId: query.swapItemId ?? null,
    limit: query.limit + 1,
  };
  const mutualIds = cursor.isMutual ? listMutualPairIds(db, filter, range) : [];
  const otherIds = listOtherPairIds(db, filter, {
    ...range,
    beforeId: cursor.isMutual ? MAX_ID : cursor.id,
    limit: range.limit - mutualIds.length,
  });
  return [
    ...mutualIds.map(id => ({ scanFloorId, isMutual: true, id })),
    ...otherIds.map(id => ({ scanFloorId, isMutual: false, id })),
  ];
}

function getListing(
  context: AppContext,
  viewerId: string,
  itemId: string,
  suggestOffer: OfferSuggester,
): OwnerListing {
  const row = findClosetItem(context.db, itemId);
  if (!row) {
    throw createNotFoundError('pair');
  }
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
    sizes: (query.sizes ?? SIZES_BY_CATEGORY[shoe.sizeCategory]).filter(
      size => size !== swappedSize,
    ),
    blockedUserIds: listBlockedUserIds(context.db, viewer.id),
  };
  const suggestOffer = swapRow
    ? createSwapSuggester(context, swapRow)
    : createOfferSuggester(context, viewer.id);

  return createPage(
    listSortKeys(context, filter, query),
    query.limit,
    sortKey => sortKey,
    sortKey => getListing(context, viewer.id, sortKey.id, suggestOffer),
  );
}
