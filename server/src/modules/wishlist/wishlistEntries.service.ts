import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { WishlistItemRow } from '../../db/schema/wishlist.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { SIZES_BY_CATEGORY } from '../catalogue/sizes.rules.js';
import {
  deleteWishlistItem,
  findWishlistItem,
  insertWishlistItem,
  listWishlistRowsOfShoe,
  listWishlistSizes,
  replaceWishlistSizes,
} from './wishlist.repository.js';
import { MAX_WISHLIST_SIZES } from './wishlist.rules.js';

/** Creates the entry or replaces its sizes. `sizes` must be distinct and not empty. */
export function saveWishlistEntry(
  context: AppContext,
  ownerId: string,
  shoeId: string,
  sizes: number[],
): WishlistItemRow {
  const { db, clock } = context;
  let row = findWishlistItem(db, ownerId, shoeId);
  if (!row) {
    row = { id: createId(), ownerId, shoeId, createdAt: clock.getTime() };
    insertWishlistItem(db, row);
  }
  replaceWishlistSizes(db, ownerId, shoeId, sizes);
  return row;
}

/** Removes one size, and the entry with its last size. A size that is absent changes nothing. */
export function removeWishlistSize(
  context: AppContext,
  ownerId: string,
  shoeId: string,
  sizeUS: number,
): void {
  const { db } = context;
  const remainingSizes = listWishlistSizes(db, ownerId, shoeId).filter(size => size !== sizeUS);
  if (remainingSizes.length === 0) {
    deleteWishlistItem(db, ownerId, shoeId);
  } else {
    replaceWishlistSizes(db, ownerId, shoeId, remainingSizes);
  }
}

/** Moves every entry of `fromShoeId` to `toShoeId`, dropping sizes that the latter is not made in. */
export function mergeWishlistShoe(context: AppContext, fromShoeId: string, toShoeId: string): void {
  const { db } = context;
  const validSizes = SIZES_BY_CATEGORY[getShoe(context, toShoeId).sizeCategory];
  for (const { ownerId } of listWishlistRowsOfShoe(db, fromShoeId)) {
    const combinedSizes = new Set([
      ...listWishlistSizes(db, ownerId, toShoeId),
      ...listWishlistSizes(db, ownerId, fromShoeId).filter(size => validSizes.includes(size)),
    ]);
    deleteWishlistItem(db, ownerId, fromShoeId);
    if (combinedSizes.size > 0) {
      saveWishlistEntry(
        context,
        ownerId,
        toShoeId,
        [...combinedSizes].slice(0, MAX_WISHLIST_SIZES),
      );
    }
  }
}
