import { MAX_CACHED_MEMBERS } from '../../db/cacheLimits.js';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createCachedQuery } from '../../db/readSnapshot.js';
import type { PairReference } from '../closet/closet.repository.js';
import { decodeSizeKey, encodeSizeKey, type ShoeSize, type SizeKey } from './sizeKeys.js';

/** Lists the shoe sizes that another member has in common with the matcher's member. */
export type SizeMatcher = (otherMemberId: string) => SizeKey[];

/** A request compares about a hundred members, so each one's keys are cached. */
function createSizeKeyQuery(
  table: string,
  predicate: string,
): (db: Database, ownerId: string) => readonly SizeKey[] {
  const selectSizes = memoisePerDatabase(db =>
    db.$client
      .prepare<[string], [string, number]>(
        `SELECT DISTINCT shoe_id, size_us FROM ${table}
        WHERE owner_id = ? AND ${predicate} ORDER BY shoe_id, size_us`,
      )
      .raw(),
  );
  return createCachedQuery({
    table,
    keyColumn: 'owner_id',
    maxEntryCount: MAX_CACHED_MEMBERS,
    load: (db, ownerId) =>
      selectSizes(db)
        .all(ownerId)
        .map(([shoeId, sizeUS]) => encodeSizeKey(shoeId, sizeUS)),
  });
}

export const listWishlistKeys = createSizeKeyQuery('wishlist_sizes', 'TRUE');

export const listRequestableKeys = createSizeKeyQuery('closet_items', 'is_requestable = 1');

/** Matches the requestable pairs of `closetOwnerId` against other members' Wishlists. */
export function createClosetMatcher(db: Database, closetOwnerId: string): SizeMatcher {
  const requestableKeys = new Set(listRequestableKeys(db, closetOwnerId));
  return memberId => listWishlistKeys(db, memberId).filter(key => requestableKeys.has(key));
}

/** Matches the Wishlist of `wishlistOwnerId` against other members' requestable pairs. */
export function createWishlistMatcher(db: Database, wishlistOwnerId: string): SizeMatcher {
  const wishlistKeys = new Set(listWishlistKeys(db, wishlistOwnerId));
  return memberId => listRequestableKeys(db, memberId).filter(key => wishlistKeys.has(key));
}

const selectOldestPair = memoisePerDatabase(db =>
  db.$client
    .prepare<[string, string, number], [string, number]>(
      `SELECT min(id), rowid FROM closet_items INDEXED BY closet_items_owner_requestable
      WHERE owner_id = ? AND shoe_id = ? AND size_us = ? AND is_requestable = 1`,
    )
    .raw(),
);

/** The oldest requestable pair of `ownerId` in a size that `listRequestableKeys` returned. */
export function getRequestablePair(
  db: Database,
  ownerId: string,
  { shoeId, sizeUS }: ShoeSize,
): PairReference {
  const [id, rowId] = selectOldestPair(db).get(ownerId, shoeId, sizeUS) as [string, number];
  return { id, rowId, ownerId, shoeId, sizeUS };
}

/** The requestable pairs of `closetOwnerId` on the Wishlist of `wishlistOwnerId`, one per shoe and size. */
export function listMatchingPairs(
  db: Database,
  closetOwnerId: string,
  wishlistOwnerId: string,
): PairReference[] {
  return createWishlistMatcher(
    db,
    wishlistOwnerId,
  )(closetOwnerId)
    .map(decodeSizeKey)
    .map(size => getRequestablePair(db, closetOwnerId, size));
}
