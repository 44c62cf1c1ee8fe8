import { memoisePerDatabase, type Database } from '../../db/database.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';

export type MatchingPair = Pick<ClosetItemRow, 'id' | 'shoeId' | 'sizeUS'>;

/**
 * The FROM and WHERE clauses that select, as `matching_pair`, the requestable pairs of one member
 * that are on another's Wishlist in the right size. Both arguments are SQL expressions, never user
 * input. CROSS JOIN makes the Wishlist the outer loop, so its limits bound the work however large
 * the Closet is.
 */
export function buildMatchingPairsSql(closetOwnerSql: string, wishlistOwnerSql: string): string {
  return `
    FROM wishlist_sizes AS wishlist_size
    CROSS JOIN closet_items AS matching_pair
    WHERE wishlist_size.owner_id = ${wishlistOwnerSql}
      AND matching_pair.owner_id = ${closetOwnerSql}
      AND matching_pair.shoe_id = wishlist_size.shoe_id
      AND matching_pair.size_us = wishlist_size.size_us
      AND matching_pair.is_requestable = 1`;
}

const selectMatchingPairs = memoisePerDatabase(db =>
  db.$client.prepare<{ closetOwnerId: string; wishlistOwnerId: string }, MatchingPair>(`
    SELECT min(matching_pair.id) AS id, wishlist_size.shoe_id AS shoeId, wishlist_size.size_us AS sizeUS
    ${buildMatchingPairsSql(':closetOwnerId', ':wishlistOwnerId')}
    GROUP BY wishlist_size.shoe_id, wishlist_size.size_us`),
);

/** The requestable pairs of `closetOwnerId` on the Wishlist of `wishlistOwnerId`, one per shoe and size. */
export function listMatchingPairs(
  db: Database,
  closetOwnerId: string,
  wishlistOwnerId: string,
): MatchingPair[] {
  return selectMatchingPairs(db).all({ closetOwnerId, wishlistOwnerId });
}
