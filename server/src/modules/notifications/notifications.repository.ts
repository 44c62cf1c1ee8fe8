import { and, count, desc, eq, gte, isNull, lt, sql } from 'drizzle-orm';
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

/** The id that is `distance` notifications older than `beforeId`, among those of all members. */
export function findOlderNotificationId(
  db: Database,
  beforeId: string,
  distance: number,
): string | undefined {
  return db
    .select({ id: notifications.id })
    .from(notifications)
    .where(lt(notifications.id, beforeId))
    .orderBy(desc(notifications.id))
    .limit(1)
    .offset(distance - 1)
    .get()?.id;
}

/** Deletes the notifications in a range of ids whose text names `@username`. */
export function deleteNotificationsMentioning(
  db: Database,
  username: string,
  { fromId, beforeId }: { fromId: string; beforeId: string },
): void {
  // A username has no GLOB metacharacters. It can contain a dot, so a full stop is removed first.
  const text = sql`replace(${notifications.title} || ' ' || ${notifications.body} || ' ', '. ', ' ')`;
  const hasMention = sql`${text} GLOB ${`*@${username}[^A-Za-z0-9_.]*`}`;
  db.delete(notifications)
    .where(and(gte(notifications.id, fromId), lt(notifications.id, beforeId), hasMention))
    .run();
}
