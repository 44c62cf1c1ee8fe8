import { and, count, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import {
  notifications,
  notificationSettings,
  type NotificationRow,
} from '../../db/schema/notifications.js';
import type { NotificationSettings } from './notifications.schemas.js';

const belongsToUser = eq(notifications.userId, sql.placeholder('userId'));

export const insertNotification = createPreparedInsert(notifications);

export function findNotification(db: Database, id: string): NotificationRow | undefined {
  return db.select().from(notifications).where(eq(notifications.id, id)).get();
}

const selectPage = memoisePerDatabase(db =>
  db
    .select()
    .from(notifications)
    .where(and(belongsToUser, lt(notifications.id, sql.placeholder('beforeId'))))
    .orderBy(desc(notifications.id))
    .limit(sql.placeholder('limit'))
    .prepare(),
);

export function listNotificationRows(
  db: Database,
  userId: string,
  beforeId: string,
  limit: number,
): NotificationRow[] {
  return selectPage(db).all({ userId, beforeId, limit });
}

const selectUnreadCount = memoisePerDatabase(db =>
  db
    .select({ unreadCount: count() })
    .from(notifications)
    .where(and(belongsToUser, isNull(notifications.readAt)))
    .prepare(),
);

export function countUnread(db: Database, userId: string): number {
  return selectUnreadCount(db).get({ userId })?.unreadCount ?? 0;
}

/** Without `id`, updates all of the user's unread notifications. */
export function setReadTime(db: Database, userId: string, readAt: number, id?: string): void {
  db.update(notifications)
    .set({ readAt })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        id === undefined ? undefined : eq(notifications.id, id),
      ),
    )
    .run();
}

const selectSettings = memoisePerDatabase(db => {
  const { userId, offers, tradeUpdates, wishlistMatches, followers } = notificationSettings;
  return db
    .select({ offers, tradeUpdates, wishlistMatches, followers })
    .from(notificationSettings)
    .where(eq(userId, sql.placeholder('userId')))
    .prepare();
});

export function findSettings(db: Database, userId: string): NotificationSettings | undefined {
  return selectSettings(db).get({ userId });
}

export function upsertSettings(db: Database, userId: string, settings: NotificationSettings): void {
  db.insert(notificationSettings)
    .values({ userId, ...settings })
    .onConflictDoUpdate({ target: notificationSettings.userId, set: settings })
    .run();
}

export function deleteUserNotifications(db: Database, userId: string): void {
  db.delete(notifications).where(eq(notifications.userId, userId)).run();
  db.delete(notificationSettings).where(eq(notificationSettings.userId, userId)).run();
}

/** Deletes other members' notifications whose text names `@username`. It scans the table. */
export function deleteNotificationsMentioning(db: Database, username: string): void {
  // A username has no GLOB metacharacters. It can contain a dot, so a full stop is removed first.
  const text = sql`replace(${notifications.title} || ' ' || ${notifications.body} || ' ', '. ', ' ')`;
  db.delete(notifications)
    .where(sql`${text} GLOB ${`*@${username}[^A-Za-z0-9_.]*`}`)
    .run();
}
