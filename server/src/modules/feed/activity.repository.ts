import { and, desc, eq, inArray, lt, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { packColumns } from '../../db/packedColumns.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import { closetItems, type ClosetItemRow } from '../../db/schema/closet.js';
import { activities, activityItems, type ActivityRow } from '../../db/schema/feed.js';
import { follows } from '../../db/schema/social.js';
import { packedClosetItem } from '../closet/closet.repository.js';
import { ACTIVITY_PREVIEW_PAIR_COUNT } from './feed.rules.js';

export type FeedActivityRow = Omit<ActivityRow, 'importJobId'>;

const belongsToOwner = eq(activities.ownerId, sql.placeholder('ownerId'));

export const insertActivity = createPreparedInsert(activities);

export const insertActivityItem = createPreparedInsert(activityItems);

const selectActivityItem = memoisePerDatabase(db =>
  db
    .select({ itemId: activityItems.itemId })
    .from(activityItems)
    .where(eq(activityItems.itemId, sql.placeholder('itemId')))
    .prepare(),
);

export function hasActivityItem(db: Database, itemId: string): boolean {
  return selectActivityItem(db).get({ itemId }) !== undefined;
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

const selectWishlistActivity = memoisePerDatabase(db =>
  db
    .select({ id: activities.id })
    .from(activities)
    .where(and(eq(activities.wishlistShoeId, sql.placeholder('shoeId')), belongsToOwner))
    .prepare(),
);

export function hasWishlistActivity(db: Database, ownerId: string, shoeId: string): boolean {
  return selectWishlistActivity(db).get({ ownerId, shoeId }) !== undefined;
}

// With IN, SQLite leaves each followee's index range at the first id too old for the page.
const selectFollowedActivities = memoisePerDatabase(db => {
  const followeeIds = db
    .select({ id: follows.followeeId })
    .from(follows)
    .where(eq(follows.followerId, sql.placeholder('followerId')));
  const { id, ownerId, wishlistShoeId, pairCount, createdAt } = activities;
  return db
    .select({ activity: packColumns({ id, ownerId, wishlistShoeId, pairCount, createdAt }) })
    .from(activities)
    .where(
      and(inArray(activities.ownerId, followeeIds), lt(activities.id, sql.placeholder('beforeId'))),
    )
    .orderBy(desc(activities.id))
    .limit(sql.placeholder('limit'))
    .prepare();
});

/** Newest first. */
export function listFollowedActivities(
  db: Database,
  followerId: string,
  beforeId: string,
  limit: number,
): FeedActivityRow[] {
  return selectFollowedActivities(db)
    .all({ followerId, beforeId, limit })
    .map(row => row.activity);
}

const selectPreviewPairs = memoisePerDatabase(db =>
  db
    .select({ item: packedClosetItem })
    .from(activityItems)
    .innerJoin(closetItems, eq(closetItems.id, activityItems.itemId))
    .where(eq(activityItems.activityId, sql.placeholder('activityId')))
    .orderBy(activityItems.itemId)
    .limit(ACTIVITY_PREVIEW_PAIR_COUNT)
    .prepare(),
);

export function listPreviewPairs(db: Database, activityId: string): ClosetItemRow[] {
  return selectPreviewPairs(db)
    .all({ activityId })
    .map(row => row.item);
}

export function deleteUserActivities(db: Database, ownerId: string): void {
  db.delete(activities).where(eq(activities.ownerId, ownerId)).run();
}
