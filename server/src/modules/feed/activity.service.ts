import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import type { ActivityRow } from '../../db/schema/feed.js';
import { findShoeById } from '../catalogue/catalogue.repository.js';
import {
  findImportActivityId,
  hasWishlistActivity,
  insertActivity,
  setItemActivity,
} from './activity.repository.js';

type ActivitySource = Partial<Pick<ActivityRow, 'wishlistShoeId' | 'importJobId'>>;

function createActivity(
  { db, clock }: AppContext,
  ownerId: string,
  { wishlistShoeId = null, importJobId = null }: ActivitySource,
): string {
  const id = createId();
  insertActivity(db, {
    id,
    ownerId,
    wishlistShoeId,
    importJobId,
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

/** Idempotent. A pending shoe is private to its submitter, so it gets no entry. */
export function recordWishlistActivity(context: AppContext, ownerId: string, shoeId: string): void {
  const { db } = context;
  if (
    findShoeById(db, shoeId)?.status === 'approved' &&
    !hasWishlistActivity(db, ownerId, shoeId)
  ) {
    createActivity(context, ownerId, { wishlistShoeId: shoeId });
  }
}
