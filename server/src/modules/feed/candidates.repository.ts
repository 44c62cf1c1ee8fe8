import { memoisePerDatabase, type Database } from '../../db/database.js';
import type { ShoeRow } from '../../db/schema/catalogue.js';
import { buildMatchingPairsSql } from '../wishlist/matching.repository.js';
import { SCAN_LIMITS, type CandidatePair } from './feed.rules.js';

// Every scan here has a LIMIT, and CROSS JOIN keeps the limited scan as the outer loop.
// `LIMIT +?` hides the value from the planner, which otherwise recompiles the statement per call.

export interface ShoeSize {
  shoeId: string;
  sizeUS: number;
}

export type BrandedShoeSize = ShoeSize & Pick<ShoeRow, 'brand' | 'sizeCategory'>;

export type ValuedPair = CandidatePair & BrandedShoeSize & { valueCents: number };

const selectWishlistSizes = memoisePerDatabase(db =>
  db.$client.prepare<[string, number], ShoeSize>(`
    SELECT size.shoe_id AS shoeId, size.size_us AS sizeUS
    FROM wishlist_items AS item
    CROSS JOIN wishlist_sizes AS size USING (owner_id, shoe_id)
    WHERE item.owner_id = ?
    ORDER BY item.id DESC LIMIT +?`),
);

export function listNewestWishlistSizes(db: Database, ownerId: string, limit: number): ShoeSize[] {
  return selectWishlistSizes(db).all(ownerId, limit);
}

const selectClosetSizes = memoisePerDatabase(db =>
  db.$client.prepare<[string, number], ShoeSize>(`
    SELECT shoe_id AS shoeId, size_us AS sizeUS FROM closet_items
    WHERE owner_id = ? AND archived_at IS NULL
    ORDER BY created_at DESC LIMIT +?`),
);

export function listNewestClosetSizes(db: Database, ownerId: string, limit: number): ShoeSize[] {
  return selectClosetSizes(db).all(ownerId, limit);
}

const selectRequestableSizes = memoisePerDatabase(db =>
  db.$client.prepare<[string, number], ShoeSize>(`
    SELECT DISTINCT shoe_id AS shoeId, size_us AS sizeUS FROM closet_items
    WHERE owner_id = ? AND is_requestable = 1
    ORDER BY shoe_id, size_us LIMIT +?`),
);

export function listRequestableSizes(db: Database, ownerId: string, limit: number): ShoeSize[] {
  return selectRequestableSizes(db).all(ownerId, limit);
}

const selectRequestablePairs = memoisePerDatabase(db =>
  db.$client.prepare<[string, number, number], CandidatePair>(`
    SELECT id, owner_id AS ownerId, shoe_id AS shoeId FROM closet_items
    WHERE shoe_id = ? AND size_us = ? AND is_requestable = 1
    ORDER BY id DESC LIMIT +?`),
);

export function listNewestRequestablePairs(
  db: Database,
  { shoeId, sizeUS }: ShoeSize,
  limit: number,
): CandidatePair[] {
  return selectRequestablePairs(db).all(shoeId, sizeUS, limit);
}

const selectWishlistOwners = memoisePerDatabase(db =>
  db.$client
    .prepare<[string, number, number], string>(
      `
      SELECT owner_id FROM wishlist_sizes WHERE shoe_id = ? AND size_us = ?
      ORDER BY owner_id DESC LIMIT +?`,
    )
    .pluck(),
);

export function listWishlistOwnerIds(
  db: Database,
  { shoeId, sizeUS }: ShoeSize,
  limit: number,
): string[] {
  return selectWishlistOwners(db).all(shoeId, sizeUS, limit);
}

const selectMutualMembers = memoisePerDatabase(db =>
  db.$client
    .prepare<{ viewerId: string; memberIdsJson: string }, string>(
      `
    SELECT member.value FROM json_each(:memberIdsJson) AS member
    WHERE (SELECT 1 ${buildMatchingPairsSql(':viewerId', 'member.value')})
      AND (SELECT 1 ${buildMatchingPairsSql('member.value', ':viewerId')})`,
    )
    .pluck(),
);

/** The members of `memberIds` who have a pair on the viewer's Wishlist, and the reverse. */
export function filterMutualMemberIds(
  db: Database,
  viewerId: string,
  memberIds: string[],
): string[] {
  return selectMutualMembers(db).all({ viewerId, memberIdsJson: JSON.stringify(memberIds) });
}

const selectValuedPairs = memoisePerDatabase(db =>
  db.$client.prepare<[string, number], ValuedPair>(`
    SELECT pair.id, pair.owner_id AS ownerId, pair.shoe_id AS shoeId, pair.size_us AS sizeUS,
      shoes.brand, shoes.size_category AS sizeCategory, shoes.estimated_value_cents AS valueCents
    FROM closet_items AS pair
    CROSS JOIN shoes ON shoes.id = pair.shoe_id
    WHERE pair.owner_id = ? AND pair.is_requestable = 1
    ORDER BY pair.shoe_id, pair.size_us LIMIT +?`),
);

/** Requestable pairs with their catalogue values. */
export function listValuedPairs(db: Database, ownerId: string, limit: number): ValuedPair[] {
  return selectValuedPairs(db).all(ownerId, limit);
}

const selectAvailableSizes = memoisePerDatabase(db =>
  db.$client.prepare<[number, number, number], BrandedShoeSize>(`
    SELECT stats.shoe_id AS shoeId, stats.size_us AS sizeUS, shoes.brand, shoes.size_category AS sizeCategory
    FROM (
      SELECT shoe_id, size_us FROM shoe_size_stats WHERE size_us = ? AND available_count > 0
      ORDER BY demand DESC, shoe_id DESC LIMIT +? OFFSET +?
    ) AS stats
    CROSS JOIN shoes ON shoes.id = stats.shoe_id`),
);

/** Shoes with a requestable pair in `sizeUS`, highest demand first. */
export function listAvailableSizes(
  db: Database,
  sizeUS: number,
  limit: number,
  offset: number,
): BrandedShoeSize[] {
  return selectAvailableSizes(db).all(sizeUS, limit, offset);
}

const selectRequestedPairs = memoisePerDatabase(db =>
  db.$client.prepare<{ userId: string; now: number }, CandidatePair>(`
    SELECT pair.id, pair.owner_id AS ownerId, pair.shoe_id AS shoeId
    FROM (
      SELECT id FROM offers WHERE from_user_id = :userId AND status = 'pending' AND expires_at > :now
      UNION ALL
      SELECT id FROM offers WHERE to_user_id = :userId AND status = 'pending' AND expires_at > :now
    ) AS offer
    CROSS JOIN offer_items ON offer_items.offer_id = offer.id
    CROSS JOIN closet_items AS pair ON pair.id = offer_items.item_id
    WHERE pair.owner_id <> :userId
    LIMIT ${SCAN_LIMITS.pairsInNegotiation}`),
);

/** The pairs that `userId` would get from their pending offers, sent or received. */
export function listPairsInNegotiation(db: Database, userId: string, now: number): CandidatePair[] {
  return selectRequestedPairs(db).all({ userId, now });
}
