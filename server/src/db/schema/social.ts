import { sql } from 'drizzle-orm';
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.js';

export const follows = sqliteTable(
  'follows',
  {
    followerId: text()
      .notNull()
      .references(() => users.id),
    followeeId: text()
      .notNull()
      .references(() => users.id),
    createdAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follows_followers').on(table.followeeId, table.createdAt, table.followerId),
    index('follows_following').on(table.followerId, table.createdAt, table.followeeId),
    check('follows_distinct_members', sql`follower_id <> followee_id`),
  ],
);

export type FollowRow = typeof follows.$inferSelect;

/** Outlives its follow, so that following again sends no second notification. */
export const followNotifications = sqliteTable(
  'follow_notifications',
  {
    followerId: text()
      .notNull()
      .references(() => users.id),
    followeeId: text()
      .notNull()
      .references(() => users.id),
  },
  table => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follow_notifications_followee').on(table.followeeId),
  ],
);

export const blocks = sqliteTable(
  'blocks',
  {
    blockerId: text()
      .notNull()
      .references(() => users.id),
    blockedId: text()
      .notNull()
      .references(() => users.id),
    createdAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId, table.blockerId),
  ],
);

export type BlockRow = typeof blocks.$inferSelect;
