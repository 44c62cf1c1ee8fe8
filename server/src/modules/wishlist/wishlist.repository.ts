import { and, count, desc, eq, lt, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import { wishlistItems, wishlistSizes, type WishlistItemRow } from '../../db/schema/wishlist.js';

const belongsToOwner = eq(wishlistItems.ownerId, sql.placeholder('ownerId'));
const isItem = and(belongsToOwner, eq(wishlistItems.shoeId, sql.placeholder('shoeId')));
const isSizeOfItem = and(
  eq(wishlistSizes.ownerId, sql.placeholder('ownerId')),
  eq(wishlistSizes.shoeId, sql.placeholder('shoeId')),
);

export const insertWishlistItem = createPreparedInsert(wishlistItems);

const selectItem = memoisePerDatabase(db =>
  db.select().from(wishlistItems).where(isItem).prepare(),
);

export function findWishlistItem(
  db: Database,
  ownerId: string,
  shoeId: string,
): WishlistItemRow | undefined {
  return selectItem(db).get({ ownerId, shoeId });
}

const selectPage = memoisePerDatabase(db =>
  db
    .select()
    .from(wishlistItems)
    .where(and(belongsToOwner, lt(wishlistItems.id, sql.placeholder('beforeId'))))
    .orderBy(desc(wishlistItems.id))
    .limit(sql.placeholder('limit'))
    .prepare(),
);

/** Newest first. */
export function listWishlistRows(
  db: Database,
  ownerId: string,
  beforeId: string,
  limit: number,
): WishlistItemRow[] {
  return selectPage(db).all({ ownerId, beforeId, limit });
}

export function listWishlistRowsOfShoe(db: Database, shoeId: string): WishlistItemRow[] {
  return db.select().from(wishlistItems).where(eq(wishlistItems.shoeId, shoeId)).all();
}

const selectItemCount = memoisePerDatabase(db =>
  db.select({ itemCount: count() }).from(wishlistItems).where(belongsToOwner).prepare(),
);

export function countWishlistItems(db: Database, ownerId: string): number {
  return selectItemCount(db).get({ ownerId })?.itemCount ?? 0;
}

const deleteItem = memoisePerDatabase(db => db.delete(wishlistItems).where(isItem).prepare());

/** The delete cascades to the item's sizes. */
export function deleteWishlistItem(db: Database, ownerId: string, shoeId: string): void {
  deleteItem(db).run({ ownerId, shoeId });
}

export function deleteUserWishlist(db: Database, ownerId: string): void {
  db.delete(wishlistItems).where(eq(wishlistItems.ownerId, ownerId)).run();
}

const selectSizes = memoisePerDatabase(db =>
  db
    .select({ sizeUS: wishlistSizes.sizeUS })
    .from(wishlistSizes)
    .where(isSizeOfItem)
    .orderBy(wishlistSizes.sizeUS)
    .prepare(),
);

/** Smallest first. Empty when the shoe is not on the member's Wishlist. */
export function listWishlistSizes(db: Database, ownerId: string, shoeId: string): number[] {
  return selectSizes(db)
    .all({ ownerId, shoeId })
    .map(row => row.sizeUS);
}

const deleteSizes = memoisePerDatabase(db =>
  db.delete(wishlistSizes).where(isSizeOfItem).prepare(),
);
const insertSize = createPreparedInsert(wishlistSizes);

export function replaceWishlistSizes(
  db: Database,
  ownerId: string,
  shoeId: string,
  sizes: number[],
): void {
  deleteSizes(db).run({ ownerId, shoeId });
  sizes.forEach(sizeUS => insertSize(db, { ownerId, shoeId, sizeUS }));
}
