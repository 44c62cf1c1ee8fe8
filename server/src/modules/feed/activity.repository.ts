import { and, eq, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import { activities, activityItems } from '../../db/schema/feed.js';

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
