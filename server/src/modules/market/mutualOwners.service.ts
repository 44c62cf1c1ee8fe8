import type { Database } from '../../db/database.js';
import { createClosetMatcher, listWishlistKeys } from '../wishlist/matching.repository.js';
import { encodeSizeKey, type ShoeSize } from '../wishlist/sizeKeys.js';
import { listOwnerIds, type PairFilter } from './owners.repository.js';

/** Whether the owner of a pair in `shoeId` and `sizeUS` wants a pair of the viewer's for it. */
export type MutualMatchPredicate = (ownerId: string, shoeId: string, sizeUS: number) => boolean;

export function createMutualMatchPredicate(db: Database, viewerId: string): MutualMatchPredicate {
  const listMatchingKeys = createClosetMatcher(db, viewerId);
  // The viewer's copy of the same shoe and size is no match, since that trade changes nothing.
  return (ownerId, shoeId, sizeUS) =>
    listMatchingKeys(ownerId).some(key => key !== encodeSizeKey(shoeId, sizeUS));
}

/** Considers only `swapPair` among the viewer's pairs. */
export function createSwapMatchPredicate(
  db: Database,
  swapPair: ShoeSize,
): (ownerId: string) => boolean {
  const swapKey = encodeSizeKey(swapPair.shoeId, swapPair.sizeUS);
  return ownerId => listWishlistKeys(db, ownerId).includes(swapKey);
}

/** Checks the owners of up to `scanLimit` pairs, the newest of each size first. */
export function scanOwners(
  db: Database,
  filter: PairFilter,
  isMutualMatch: MutualMatchPredicate,
  scanLimit: number,
): { scannedPairCount: number; mutualOwnerCount: number } {
  const mutualOwnerIds = new Set<string>();
  let scannedPairCount = 0;
  for (const sizeUS of filter.sizes) {
    for (const ownerId of listOwnerIds(db, filter, sizeUS, scanLimit - scannedPairCount)) {
      scannedPairCount += 1;
      if (isMutualMatch(ownerId, filter.shoeId, sizeUS)) {
        mutualOwnerIds.add(ownerId);
      }
    }
  }
  return { scannedPairCount, mutualOwnerCount: mutualOwnerIds.size };
}
