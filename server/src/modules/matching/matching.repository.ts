import { desc, sql } from 'drizzle-orm';
import { MAX_CACHED_MEMBERS, MAX_CACHED_NUMBERS, MAX_CACHED_SHOES } from '../../db/cacheLimits.js';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { NumberListStore } from '../../db/NumberListStore.js';
import { createCachedQuery } from '../../db/queryCache.js';
import { closetItems } from '../../db/schema/closet.js';
import { isInCloset } from '../closet/closet.repository.js';
import { STATE_PREDICATES } from '../closet/closetList.repository.js';
import {
  compareNewestFirst,
  decodeMemberKey,
  encodeListingKey,
  encodeMemberKey,
  type MemberKey,
} from './listingKeys.js';
import { encodePairKey, filterByFlag, getSizeKey, PAIR_FLAGS, type PairKey } from './pairKeys.js';
import {
  decodeSizeKey,
  encodeSizeKey,
  KEYS_PER_SHOE,
  type ShoeSize,
  type SizeKey,
} from './sizeKeys.js';

// Who has and who wants each shoe size, cached by member and by size. A request compares hundreds
// of members, which would otherwise cost a page read each.

const CACHE_BY_MEMBER = {
  keyColumns: ['owner_id'],
  createKey: encodeMemberKey,
  createStore: () => new NumberListStore(MAX_CACHED_MEMBERS, MAX_CACHED_NUMBERS),
};

const CACHE_BY_SIZE = {
  keyColumns: ['shoe_id', 'size_us'],
  createKey: encodeSizeKey,
  createStore: () => new NumberListStore(MAX_CACHED_SHOES * KEYS_PER_SHOE, MAX_CACHED_NUMBERS),
};

const selectWishlistSizes = memoisePerDatabase(db =>
  db.$client
    .prepare<[string], [string, number]>(
      'SELECT shoe_id, size_us FROM wishlist_sizes WHERE owner_id = ? ORDER BY rowid DESC',
    )
    .raw(),
);

const listCachedWishlistKeys = createCachedQuery({
  ...CACHE_BY_MEMBER,
  table: 'wishlist_sizes',
  load: (db, key: MemberKey) =>
    selectWishlistSizes(db)
      .all(decodeMemberKey(key))
      .map(([shoeId, sizeUS]) => encodeSizeKey(shoeId, sizeUS)),
});

/** The sizes on a member's Wishlist, most recently saved first. */
export function listWishlistKeys(db: Database, ownerId: string): readonly SizeKey[] {
  return listCachedWishlistKeys(db, encodeMemberKey(ownerId));
}

const selectPairs = memoisePerDatabase(db =>
  db
    .select({
      shoeId: closetItems.shoeId,
      sizeUS: closetItems.sizeUS,
      flags: sql<number>`${closetItems.isPublic} * ${PAIR_FLAGS.public}
        + (${STATE_PREDICATES.requestable}) * ${PAIR_FLAGS.requestable}
        + (${STATE_PREDICATES.needs_photos}) * ${PAIR_FLAGS.needsPhotos}
        + (${STATE_PREDICATES.needs_correction}) * ${PAIR_FLAGS.needsCorrection}`,
    })
    .from(closetItems)
    .where(isInCloset)
    .orderBy(desc(closetItems.createdAt), desc(closetItems.id))
    .prepare(),
);

const listCachedPairKeys = createCachedQuery({
  ...CACHE_BY_MEMBER,
  table: 'closet_items',
  load: (db, key: MemberKey) =>
    selectPairs(db)
      .all({ ownerId: decodeMemberKey(key) })
      .map(pair => encodePairKey(encodeSizeKey(pair.shoeId, pair.sizeUS), pair.flags)),
});

/** Every pair in a member's Closet, newest first. */
export function listPairKeys(db: Database, ownerId: string): readonly PairKey[] {
  return listCachedPairKeys(db, encodeMemberKey(ownerId));
}

/** The distinct sizes of a member's requestable pairs, newest first. */
export function getRequestableKeys(db: Database, ownerId: string): Set<SizeKey> {
  return new Set(filterByFlag(listPairKeys(db, ownerId), PAIR_FLAGS.requestable).map(getSizeKey));
}

const selectInterestedMemberIds = memoisePerDatabase(db =>
  db.$client
    .prepare<ShoeSize, string>(
      `SELECT owner_id FROM wishlist_sizes
      WHERE shoe_id = :shoeId AND size_us = :sizeUS ORDER BY owner_id DESC`,
    )
    .pluck(),
);

/** The members whose Wishlist holds a size, newest member first. */
export const listInterestedMembers = createCachedQuery({
  ...CACHE_BY_SIZE,
  table: 'wishlist_sizes',
  load: (db, key: SizeKey) =>
    selectInterestedMemberIds(db).all(decodeSizeKey(key)).map(encodeMemberKey),
});

const selectListings = memoisePerDatabase(db =>
  db.$client
    .prepare<ShoeSize, [number, string]>(
      `SELECT rowid, owner_id FROM closet_items
      WHERE shoe_id = :shoeId AND size_us = :sizeUS AND is_requestable = 1`,
    )
    .raw(),
);

/** The requestable pairs in a size, newest first. */
export const listListings = createCachedQuery({
  ...CACHE_BY_SIZE,
  table: 'closet_items',
  load: (db, key: SizeKey) =>
    selectListings(db)
      .all(decodeSizeKey(key))
      .map(([rowId, ownerId]) => encodeListingKey(rowId, ownerId))
      .sort(compareNewestFirst),
});
