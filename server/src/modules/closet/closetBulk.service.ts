import type { AppContext } from '../../context.js';
import type { ClosetItemRow, Willingness } from '../../db/schema/closet.js';
import { recordWillingnessActivity } from '../feed/activity.service.js';
import { listPendingOffersForItem } from '../offers/offerExpiry.service.js';
import { notifyWishlistMatches } from '../wishlist/matchAlerts.service.js';
import type { BulkResult } from './closet.schemas.js';
import { updateWillingness } from './closet.service.js';
import { getOwnedItem, toClosetItem } from './closetItems.service.js';
import { archiveClosetItems } from './closetRemoval.service.js';

type SkipReason = BulkResult['skippedItems'][number]['reason'];

/** Splits a selection into the rows to change and the result that reports the skipped ones. */
function partitionSelection(
  context: AppContext,
  ownerId: string,
  itemIds: string[],
  findSkipReason: (row: ClosetItemRow) => SkipReason | undefined,
): { rows: ClosetItemRow[]; result: BulkResult } {
  const rows: ClosetItemRow[] = [];
  const skippedItems: BulkResult['skippedItems'] = [];
  for (const itemId of new Set(itemIds)) {
    const row = getOwnedItem(context, ownerId, itemId);
    const reason = findSkipReason(row);
    if (reason) {
      skippedItems.push({ item: toClosetItem(context, row, ownerId), reason });
    } else {
      rows.push(row);
    }
  }
  return { rows, result: { changedItemIds: rows.map(row => row.id), skippedItems } };
}

function findLockReason(row: ClosetItemRow): SkipReason | undefined {
  return row.lockTradeId === null ? undefined : 'locked';
}

export function setWillingnessOfItems(
  context: AppContext,
  ownerId: string,
  itemIds: string[],
  willingness: Willingness,
): BulkResult {
  const { rows, result } = partitionSelection(context, ownerId, itemIds, findLockReason);
  const newlyRequestableRows = rows.flatMap(row => {
    const updatedRow = updateWillingness(context, row.id, willingness);
    return updatedRow.isRequestable && !row.isRequestable ? [updatedRow] : [];
  });
  recordWillingnessActivity(context, ownerId, rows, willingness);
  notifyWishlistMatches(context, ownerId, newlyRequestableRows);
  return result;
}

export function deleteClosetItems(
  context: AppContext,
  ownerId: string,
  itemIds: string[],
): BulkResult {
  const { rows, result } = partitionSelection(context, ownerId, itemIds, row =>
    listPendingOffersForItem(context, row.id).length > 0 ? 'in_offer' : findLockReason(row),
  );
  archiveClosetItems(context, rows);
  return result;
}
