import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { ClosetItemRow, Willingness } from '../../db/schema/closet.js';
import type { ActivityRow } from '../../db/schema/feed.js';
import { findShoeById } from '../catalogue/catalogue.repository.js';
import { WILLINGNESS } from '../closet/closet.rules.js';
import {
  deleteWishlistActivity,
  findImportActivityId,
  insertActivity,
  setItemActivity,
} from './activity.repository.js';

type ActivitySource = Partial<Pick<ActivityRow, 'wishlistShoeId' | 'importJobId' | 'isUpdate'>>;

function createActivity(
  { db, clock }: AppContext,
  ownerId: string,
  { wishlistShoeId = null, importJobId = null, isUpdate = false }: ActivitySource,
): string {
  const id = createId();
  insertActivity(db, {
    id,
    ownerId,
    wishlistShoeId,
    importJobId,
    isUpdate,
    pairCount: 0,
    createdAt: clock.getTime(),
  });
  return id;
}

/**
 * Adds one Following entry for the public pairs in `itemRows`. Calls with the same `importJobId`
 * extend one entry.
 */
export function recordClosetActivity(
  context: AppContext,
  ownerId: string,
  itemRows: Pick<ClosetItemRow, 'id' | 'isPublic' | 'importJobId'>[],
): void {
  const { db } = context;
  const publicRows = itemRows.filter(row => row.isPublic);
  const [firstRow] = publicRows;
  if (!firstRow) {
    return;
  }
  const { importJobId } = firstRow;
  const existingId =
    importJobId === null ? undefined : findImportActivityId(db, ownerId, importJobId);
  const activityId = existingId ?? createActivity(context, ownerId, { importJobId });
  for (const row of publicRows) {
    setItemActivity(db, row.id, activityId);
  }
}

/** Moves the pairs that `willingness` opens to trade to one new entry. Pass their earlier rows. */
export function recordWillingnessActivity(
  context: AppContext,
  ownerId: string,
  previousRows: ClosetItemRow[],
  willingness: Willingness,
): void {
  const openedRows = previousRows.filter(
    row =>
      row.isPublic && row.inspectionHold === null && row.willingness === WILLINGNESS.untouchable,
  );
  if (willingness !== WILLINGNESS.untouchable && openedRows.length > 0) {
    const activityId = createActivity(context, ownerId, { isUpdate: true });
    openedRows.forEach(row => setItemActivity(context.db, row.id, activityId));
  }
}

/** Replaces the shoe's earlier entry. A pending shoe is private to its submitter, so it gets none. */
export function recordWishlistActivity(
  context: AppContext,
  ownerId: string,
  shoeId: string,
  { isUpdate }: Pick<ActivityRow, 'isUpdate'>,
): void {
  const { db } = context;
  if (findShoeById(db, shoeId)?.status === 'approved') {
    deleteWishlistActivity(db, ownerId, shoeId);
    createActivity(context, ownerId, { wishlistShoeId: shoeId, isUpdate });
  }
}
