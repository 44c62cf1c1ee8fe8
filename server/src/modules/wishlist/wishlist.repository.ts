import { and, count, eq, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import { wishlistItems, wishlistSizes, type WishlistItemRow } from '../../db/schema/wishlist.js';
import { listWishlistKeys } from '../matching/matching.repository.js';
import { filterSizesOfShoe } from '../matching/sizeKeys.js';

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

export interface WishlistFilter {
  ownerId: string;
  /** A shoe that awaits catalogue approval is listed for the Wishlist's owner only. */
  viewerId: string;
  /** Each must be a prefix of one of the shoe's search terms. */
  keywords: string[];
  beforeId: string;
  limit: number;
}

const selectPage = memoisePerDatabase(db =>
  db.$client.prepare<Omit<WishlistFilter, 'keywords'> & { keywordsJson: string }, WishlistItemRow>(`
    SELECT item.id, item.owner_id AS ownerId, item.shoe_id AS shoeId, item.created_at AS createdAt
    FROM wishlist_items AS item
    WHERE item.owner_id = :ownerId AND item.id < :beforeId
      AND (:viewerId = :ownerId OR (SELECT status FROM shoes WHERE id = item.shoe_id) = 'approved')
      AND NOT EXISTS (
        SELECT 1 FROM json_each(:keywordsJson) AS keyword CROSS JOIN shoes ON shoes.id = item.shoe_id
        WHERE NOT instr(' ' || name_terms || ' ' || detail_terms || ' ' || sku_terms, ' ' || keyword.value))
    ORDER BY item.id DESC LIMIT :limit`),
);

/** Newest first. */
export function listWishlistRows(
  db: Database,
  { keywords, ...filter }: WishlistFilter,
): WishlistItemRow[] {
  return selectPage(db).all({ ...filter, keywordsJson: JSON.stringify(keywords) });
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

/** Smallest first. Empty when the shoe is not on the member's Wishlist. */
export function listWishlistSizes(db: Database, ownerId: string, shoeId: string): number[] {
  return filterSizesOfShoe(listWishlistKeys(db, ownerId), shoeId);
}

const selectAllSizes = memoisePerDatabase(db =>
  db
    .select({ shoeId: wishlistSizes.shoeId, sizeUS: wishlistSizes.sizeUS })
    .from(wishlistSizes)
    .where(eq(wishlistSizes.ownerId, sql.placeholder('ownerId')))
    .orderBy(wishlistSizes.shoeId, wishlistSizes.sizeUS)
    .prepare(),
);

export function listAllWishlistSizes(
  db: Database,
  ownerId: string,
): { shoeId: string; sizeUS: number }[] {
  return selectAllSizes(db).all({ ownerId });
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
