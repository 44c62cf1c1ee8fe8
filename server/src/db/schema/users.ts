import { sql } from 'drizzle-orm';
import { integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const ROLES = ['trader', 'authenticator'] as const;

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    /** Lower case. Null after account deletion. */
    email: text().unique(),
    /** Null before profile setup and after account deletion. */
    username: text(),
    sizeUS: real('size_us'),
    favouriteBrands: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    avatarUrl: text(),
    role: text({ enum: ROLES }).notNull().default('trader'),
    pushToken: text(),
    completedTrades: integer().notNull().default(0),
    /** Failed trade sides that no review has overturned. */
    standingFailCount: integer().notNull().default(0),
    followerCount: integer().notNull().default(0),
    followingCount: integer().notNull().default(0),
    createdAt: integer().notNull(),
    deletedAt: integer(),
  },
  table => [uniqueIndex('users_username_unique').on(sql`lower(${table.username})`)],
);

export type UserRow = typeof users.$inferSelect;

export type MemberSummaryRow = Pick<
  UserRow,
  'id' | 'username' | 'avatarUrl' | 'completedTrades' | 'standingFailCount'
>;

export const addresses = sqliteTable('addresses', {
  userId: text()
    .primaryKey()
    .references(() => users.id),
  name: text().notNull(),
  line1: text().notNull(),
  line2: text(),
  city: text().notNull(),
  state: text().notNull(),
  postalCode: text().notNull(),
});
