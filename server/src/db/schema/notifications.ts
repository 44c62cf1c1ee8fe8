import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.js';

export const NOTIFICATION_CATEGORIES = [
  'offers',
  'tradeUpdates',
  'wishlistMatches',
  'followers',
] as const;
export const NOTIFICATION_SUBJECT_TYPES = [
  'offer',
  'trade',
  'support',
  'shoe',
  'pair',
  'member',
] as const;

export const notifications = sqliteTable(
  'notifications',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    category: text({ enum: NOTIFICATION_CATEGORIES }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    subjectType: text({ enum: NOTIFICATION_SUBJECT_TYPES }).notNull(),
    subjectId: text().notNull(),
    createdAt: integer().notNull(),
    readAt: integer(),
  },
  table => [
    index('notifications_user').on(table.userId, table.id),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`read_at IS NULL`),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;

/** A member without a row has every category on. */
export const notificationSettings = sqliteTable('notification_settings', {
  userId: text()
    .primaryKey()
    .references(() => users.id),
  offers: integer({ mode: 'boolean' }).notNull(),
  tradeUpdates: integer({ mode: 'boolean' }).notNull(),
  wishlistMatches: integer({ mode: 'boolean' }).notNull(),
  followers: integer({ mode: 'boolean' }).notNull(),
});
