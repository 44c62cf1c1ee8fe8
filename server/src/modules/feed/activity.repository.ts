import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPackedQuery } from '../../db/packedColumns.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import { closetItems, type ClosetItemRow } from '../../db/schema/closet.js';
import { activities, type ActivityRow } from '../../db/schema/feed.js';
import { ACTIVITY_PREVIEW_PAIR_COUNT } from './feed.rules.js';

export type FeedActivityRow = Omit<ActivityRow, 'importJobId'>;

const belongsToOwner = eq(activities.ownerId, sql.placeholder('ownerId'));

export const insertActivity = createPreparedInsert(activities);

const updateItemActivity = memoisePerDatabase(db =>
  db.$client.prepare<[string, string]>('UPDATE closet_items SET activity_id = ? WHERE id = ?'),
);

export function setItemActivity(db: Database, itemId: string, activityId: string): void {
  updateItemActivity(db).run(activityId, itemId);
}

const selectImportActivity = memoisePerDatabase(db =>
  db
    .select({ id: activities.id })
    .from(activities)
    .where(and(eq(activities.importJobId, sql.placeholder('importJobId')), belongsToOwner))
    .prepare(),
);

export function findImportActivityId(
  db: Database,
  ownerId: string,
  importJobId: string,
): string | undefined {
  return selectImportActivity(db).get({ ownerId, importJobId })?.id;
}

const deleteByWishlistShoe = memoisePerDatabase(db =>
  db
    .delete(activities)
    .where(and(eq(activities.wishlistShoeId, sql.placeholder('shoeId')), belongsToOwner))
    .prepare(),
);

export function deleteWishlistActivity(db: Database, ownerId: string, shoeId: string): void {
  deleteByWishlistShoe(db).run({ ownerId, shoeId });
}

// With IN, SQLite leaves each followee's index range at the first id too old for the page.
const selectFollowedActivities = createPackedQuery(
  {
    id: activities.id,
    ownerId: activities.ownerId,
    wishlistShoeId: activities.wishlistShoeId,
    isUpdate: activities.isUpdate,
    pairCount: activities.pairCount,
    createdAt: activities.createdAt,
  },
  `activities WHERE owner_id IN (SELECT followee_id FROM follows WHERE follower_id = ?) AND id < ?
  ORDER BY id DESC LIMIT ?`,
);

/** Newest first. */
export function listFollowedActivities(
  db: Database,
  followerId: string,
  beforeId: string,
  limit: number,
): FeedActivityRow[] {
  return selectFollowedActivities(db, followerId, beforeId, limit);
}

// The scan starts at the entry's time in its owner's Closet, so the first rows are usually its pairs.
const selectPreviewPairs = createPackedQuery(
  getTableColumns(closetItems),
  `closet_items WHERE owner_id = ? AND created_at <= ? AND archived_at IS NULL AND activity_id = ?
  ORDER BY created_at DESC, id DESC LIMIT ?`,
);

/** The entry's newest pairs. */
export function listPreviewPairs(db: Database, activity: FeedActivityRow): ClosetItemRow[] {
  const limit = Math.min(activity.pairCount, ACTIVITY_PREVIEW_PAIR_COUNT);
  return selectPreviewPairs(db, activity.ownerId, activity.createdAt, activity.id, limit);
}

export function deleteUserActivities(db: Database, ownerId: string): void {
  db.delete(activities).where(eq(activities.ownerId, ownerId)).run();
}
