import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { shoes } from './catalogue.js';
import { users } from './users.js';

/** An entry of the Following feed. Triggers delete it once its pairs or Wishlist item are gone. */
export const activities = sqliteTable(
  'activities',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id),
    /** Null for a Closet entry, whose pairs have its id as `activityId`. */
    wishlistShoeId: text().references(() => shoes.id, { onDelete: 'cascade' }),
    importJobId: text(),
    /** False for an addition. True when pairs were opened to trade, or a Wishlist shoe gained a size. */
    isUpdate: integer({ mode: 'boolean' }).notNull().default(false),
    /** The number of those pairs; maintained by a trigger. */
    pairCount: integer().notNull().default(0),
    /** No earlier than the `createdAt` of any of its pairs. */
    createdAt: integer().notNull(),
  },
  table => [
    index('activities_owner').on(
      table.ownerId,
      table.id,
      table.wishlistShoeId,
      table.isUpdate,
      table.pairCount,
      table.createdAt,
    ),
    uniqueIndex('activities_wishlist_shoe')
      .on(table.wishlistShoeId, table.ownerId)
      .where(sql`wishlist_shoe_id IS NOT NULL`),
    uniqueIndex('activities_import_job')
      .on(table.importJobId, table.ownerId)
      .where(sql`import_job_id IS NOT NULL`),
  ],
);

export type ActivityRow = typeof activities.$inferSelect;

/** The trades inside the Trending window. A trigger on `price_history` inserts; a job deletes. */
export const trendingTrades = sqliteTable(
  'trending_trades',
  {
    shoeId: text().notNull(),
    tradeId: text().notNull(),
    at: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.shoeId, table.tradeId] }),
    index('trending_trades_time').on(table.at),
  ],
);

/** Each shoe's number of rows in `trending_trades`; maintained by triggers. */
export const trendingShoes = sqliteTable(
  'trending_shoes',
  {
    shoeId: text()
      .primaryKey()
      .references(() => shoes.id),
    tradeCount: integer().notNull(),
  },
  table => [index('trending_shoes_rank').on(table.tradeCount, table.shoeId)],
);
