import { TypedFastBitSet } from 'typedfastbitset';
import type { Database } from '../../db/database.js';
import { getOldestRequestablePair, type PairReference } from '../closet/closet.repository.js';
import { listInterestedMembers, listPairKeys, listWishlistKeys } from './matching.repository.js';
import { filterByFlag, getSizeKey, PAIR_FLAGS } from './pairKeys.js';
import { decodeSizeKey, type SizeKey } from './sizeKeys.js';

/** The keys of the members whose Wishlist holds any of `sizeKeys`. */
export function findInterestedMembers(db: Database, sizeKeys: Iterable<SizeKey>): TypedFastBitSet {
  const memberKeys = new TypedFastBitSet();
  for (const sizeKey of sizeKeys) {
    for (const memberKey of listInterestedMembers(db, sizeKey)) {
      memberKeys.add(memberKey);
    }
  }
  return memberKeys;
}

/** The requestable pairs of `closetOwnerId` on the Wishlist of `wishlistOwnerId`, one per shoe and size. */
export function listMatchingPairs(
  db: Database,
  closetOwnerId: string,
  wishlistOwnerId: string,
): PairReference[] {
  const wishlistKeys = new Set(listWishlistKeys(db, wishlistOwnerId));
  const matchingKeys = filterByFlag(listPairKeys(db, closetOwnerId), PAIR_FLAGS.requestable)
    .map(getSizeKey)
    .filter(key => wishlistKeys.has(key));
  return [...new Set(matchingKeys)].map(key =>
    getOldestRequestablePair(db, closetOwnerId, decodeSizeKey(key)),
  );
}
