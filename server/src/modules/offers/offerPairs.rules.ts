import type { ClosetItemRow } from '../../db/schema/closet.js';
import { isOfferable } from '../closet/closet.rules.js';

export type PairRestriction = 'pair_locked' | 'pair_not_tradable' | 'pair_untouchable';

/**
 * Why the pair cannot be in an offer, if there is a reason. Untouchable stops only other members
 * from asking for a pair, so it does not apply once the owner has put the pair forward.
 */
export function findPairRestriction(
  row: ClosetItemRow,
  hasOwnerConsent: boolean,
): PairRestriction | undefined {
  if (row.lockTradeId !== null) {
    return 'pair_locked';
  }
  if (!isOfferable(row)) {
    return 'pair_not_tradable';
  }
  return row.isRequestable || hasOwnerConsent ? undefined : 'pair_untouchable';
}
