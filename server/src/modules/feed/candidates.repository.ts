import { memoisePerDatabase, type Database } from '../../db/database.js';
import type { ShoeSize } from '../matching/sizeKeys.js';
import { SCAN_LIMITS, type CandidatePair } from './feed.rules.js';

// Every scan here has a LIMIT, and CROSS JOIN keeps the limited scan as the outer loop.

type OwnedShoe = Pick<CandidatePair, 'ownerId' | 'shoeId'>;

const selectClosetSizes = memoisePerDatabase(db =>
  db.$client
    .prepare<[string, number], [string, number]>(
      `SELECT shoe_id, size_us FROM closet_items
      WHERE owner_id = ? AND archived_at IS NULL
      ORDER BY created_at DESC LIMIT ?`,
    )
    .raw(),
);

export function listNewestClosetSizes(db: Database, ownerId: string, limit: number): ShoeSize[] {
  return selectClosetSizes(db)
    .all(ownerId, limit)
    .map(([shoeId, sizeUS]) => ({ shoeId, sizeUS }));
}

const selectAvailableShoeIds = memoisePerDatabase(db =>
  db.$client
    .prepare<[number, number, number], string>(
      `SELECT shoe_id FROM shoe_size_stats WHERE size_us = ? AND available_count > 0
      ORDER BY demand DESC, shoe_id DESC LIMIT ? OFFSET ?`,
    )
    .pluck(),
);

/** Shoes with a requestable pair in `sizeUS`, highest demand first. */
export function listAvailableShoeIds(
  db: Database,
  sizeUS: number,
  limit: number,
  offset: number,
): string[] {
  return selectAvailableShoeIds(db).all(sizeUS, limit, offset);
}

const selectRequestedPairs = memoisePerDatabase(db =>
  db.$client.prepare<{ userId: string; now: number }, OwnedShoe>(`
    SELECT pair.owner_id AS ownerId, pair.shoe_id AS shoeId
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
export function listPairsInNegotiation(db: Database, userId: string, now: number): OwnedShoe[] {
  return selectRequestedPairs(db).all({ userId, now });
}
