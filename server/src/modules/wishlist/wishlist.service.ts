import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import type { UserRow } from '../../db/schema/users.js';
import type { WishlistItemRow } from '../../db/schema/wishlist.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { formatTimestamp } from '../../time.js';
import { assertSizeExists, getShoe, getVisibleShoe } from '../catalogue/catalogue.service.js';
import { extractKeywords } from '../catalogue/searchTerms.rules.js';
import { convertProfileSize } from '../catalogue/sizes.rules.js';
import { recordWishlistActivity } from '../feed/activity.service.js';
import { getEstimatedValueCents } from '../market/estimates.service.js';
import { countOwners } from '../matching/listingKeys.js';
import { ListingMatcher } from '../matching/ListingMatcher.js';
import { listMatchingPairs } from '../matching/matching.service.js';
import { encodeSizeKey } from '../matching/sizeKeys.js';
import { getActiveTrader } from '../members/members.service.js';
import { isBlockedBetween } from '../social/blocks.repository.js';
import {
  countWishlistItems,
  deleteWishlistItem,
  listAllWishlistSizes,
  listWishlistRows,
  listWishlistSizes,
} from './wishlist.repository.js';
import { MAX_WISHLIST_ITEMS, WISHLIST_SCAN_LIMIT } from './wishlist.rules.js';
import type {
  MemberWishlistItem,
  WishlistEntry,
  WishlistItem,
  WishlistQuery,
  WishlistSummary,
} from './wishlist.schemas.js';
import { saveWishlistEntry } from './wishlistEntries.service.js';

function toWishlistEntry(context: AppContext, owner: UserRow, row: WishlistItemRow): WishlistEntry {
  const shoe = getShoe(context, row.shoeId);
  const sizes = listWishlistSizes(context.db, owner.id, shoe.id);
  const ownerSizeUS = convertProfileSize(owner.sizeUS, shoe);
  const estimateSizeUS = sizes.find(size => size === ownerSizeUS) ?? Math.min(...sizes);
  return {
    id: row.id,
    ownerId: owner.id,
    shoeId: shoe.id,
    shoe,
    sizes,
    estimatedValueCents: getEstimatedValueCents(context, shoe.id, estimateSizeUS),
    createdAt: formatTimestamp(row.createdAt),
  };
}

/** Reads once what every row of the member's own Wishlist needs. */
function createItemMapper(
  context: AppContext,
  owner: UserRow,
): (row: WishlistItemRow) => WishlistItem {
  const matcher = new ListingMatcher(context.db, owner.id);
  return row => {
    const entry = toWishlistEntry(context, owner, row);
    const sizes = entry.sizes.map(sizeUS => {
      const sizeKey = encodeSizeKey(entry.shoeId, sizeUS);
      return { sizeKey, listings: matcher.findListings(sizeKey) };
    });
    const mutualListings = sizes.flatMap(({ sizeKey, listings }) =>
      listings.slice(0, WISHLIST_SCAN_LIMIT).filter(matcher.createMutualPredicate(sizeKey)),
    );
    const hasUncheckedListings = sizes.some(size => size.listings.length > WISHLIST_SCAN_LIMIT);
    return {
      ...entry,
      availableCount: sizes.reduce((total, size) => total + size.listings.length, 0),
      mutualOwnerCount: countOwners(mutualListings),
      isMutualOwnerCountCapped: hasUncheckedListings && matcher.offeredKeys.size > 0,
    };
  };
}

function listPageRows(
  context: AppContext,
  ownerId: string,
  viewerId: string,
  { query, cursor, limit }: WishlistQuery,
): WishlistItemRow[] {
  return listWishlistRows(context.db, {
    ownerId,
    viewerId,
    keywords: extractKeywords(query),
    beforeId: decodeCursor(cursor, idSchema) ?? MAX_ID,
    limit: limit + 1,
  });
}

export function listWishlist(
  context: AppContext,
  owner: UserRow,
  query: WishlistQuery,
): Page<WishlistItem> {
  const rows = listPageRows(context, owner.id, owner.id, query);
  return createPage(rows, query.limit, row => row.id, createItemMapper(context, owner));
}

/** Empty when either member has blocked the other. */
export function listMemberWishlist(
  context: AppContext,
  viewerId: string,
  ownerId: string,
  query: WishlistQuery,
): Page<MemberWishlistItem> {
  const owner = getActiveTrader(context, ownerId);
  if (isBlockedBetween(context.db, viewerId, ownerId)) {
    return { items: [], nextCursor: null };
  }
  const myPairs = viewerId === ownerId ? [] : listMatchingPairs(context.db, viewerId, ownerId);
  return createPage(
    listPageRows(context, ownerId, viewerId, query),
    query.limit,
    row => row.id,
    row => ({
      ...toWishlistEntry(context, owner, row),
      myItemId: myPairs.find(pair => pair.shoeId === row.shoeId)?.id ?? null,
    }),
  );
}

export function getWishlistSummary(context: AppContext, ownerId: string): WishlistSummary {
  const sizesByShoeId: WishlistSummary['sizesByShoeId'] = {};
  for (const { shoeId, sizeUS } of listAllWishlistSizes(context.db, ownerId)) {
    (sizesByShoeId[shoeId] ??= []).push(sizeUS);
  }
  return { itemCount: Object.keys(sizesByShoeId).length, sizesByShoeId };
}

export function saveWishlistItem(
  context: AppContext,
  owner: UserRow,
  shoeId: string,
  sizes: number[],
): WishlistItem {
  const { db } = context;
  const shoe = getVisibleShoe(context, owner, shoeId);
  sizes.forEach(sizeUS => assertSizeExists(shoe, sizeUS));
  const previousSizes = listWishlistSizes(db, owner.id, shoe.id);
  const isNew = previousSizes.length === 0;
  if (isNew && countWishlistItems(db, owner.id) >= MAX_WISHLIST_ITEMS) {
    throw new ApiError(
      409,
      'wishlist_full',
      `Your Wishlist holds up to ${MAX_WISHLIST_ITEMS} shoes. Remove one to add this.`,
    );
  }

  const row = saveWishlistEntry(context, owner.id, shoeId, [...new Set(sizes)]);
  if (sizes.some(sizeUS => !previousSizes.includes(sizeUS))) {
    recordWishlistActivity(context, owner.id, shoeId, { isUpdate: !isNew });
  }
  return createItemMapper(context, owner)(row);
}

export function removeWishlistItem(context: AppContext, ownerId: string, shoeId: string): void {
  deleteWishlistItem(context.db, ownerId, shoeId);
}
