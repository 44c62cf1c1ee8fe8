import type { AppContext } from '../../context.js';
import { findClosetItem } from '../closet/closet.repository.js';
import { listUnusedShoeIds, markShoeWithdrawn } from './shoeWithdrawal.repository.js';
import { deleteShoeCodes } from './unlistedShoes.repository.js';

/** Takes a pending shoe out of the review queue. Its SKU can then be submitted as a new shoe. */
export function withdrawShoe({ db }: AppContext, shoeId: string): void {
  markShoeWithdrawn(db, shoeId);
  deleteShoeCodes(db, shoeId);
}

/** Withdraws the pending shoes of `removedItemIds`, unless the member still owns or wants one. */
export function withdrawShoesOfItems(
  context: AppContext,
  memberId: string,
  removedItemIds: string[],
): void {
  const { db } = context;
  const removedShoeIds = new Set(removedItemIds.map(itemId => findClosetItem(db, itemId)?.shoeId));
  listUnusedShoeIds(db, memberId)
    .filter(shoeId => removedShoeIds.has(shoeId))
    .forEach(shoeId => withdrawShoe(context, shoeId));
}

/** For account deletion, once the member's Closet and Wishlist are empty. */
export function withdrawMemberShoes(context: AppContext, memberId: string): void {
  listUnusedShoeIds(context.db, memberId).forEach(shoeId => withdrawShoe(context, shoeId));
}
