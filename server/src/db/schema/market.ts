import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { shoes } from './catalogue.js';

/** One row for each pair of a completed trade. */
export const priceHistory = sqliteTable(
  'price_history',
  {
    id: integer().primaryKey(),
    shoeId: text()
      .notNull()
      .references(() => shoes.id),
    sizeUS: real('size_us').notNull(),
    tradeId: text().notNull(),
    cashCents: integer().notNull(),
    /** The pair's cash-adjusted value. */
    valueCents: integer().notNull(),
    at: integer().notNull(),
  },
  table => [
    index('price_history_shoe').on(
      table.shoeId,
      table.at,
      table.id,
      table.sizeUS,
      table.cashCents,
      table.valueCents,
    ),
    index('price_history_size').on(
      table.shoeId,
      table.sizeUS,
      table.at,
      table.id,
      table.valueCents,
    ),
    index('price_history_time').on(table.at, table.shoeId, table.tradeId),
  ],
);

export type PriceHistoryRow = typeof priceHistory.$inferSelect;

/** Maintained by triggers. A shoe without a row has zero for each counter. */
export const shoeStats = sqliteTable(
  'shoe_stats',
  {
    shoeId: text()
      .primaryKey()
      .references(() => shoes.id, { onDelete: 'cascade' }),
    /** Public pairs with willingness 1 or 2. */
    supply: integer().notNull().default(0),
    /** Wishlists that hold the shoe. */
    demand: integer().notNull().default(0),
  },
  table => [index('shoe_stats_demand').on(table.demand, table.supply, table.shoeId)],
);

export type ShoeStatsRow = typeof shoeStats.$inferSelect;

/**
 * The counters are maintained by triggers. A size without a row has zero for each. A hand-written
 * migration makes the table WITHOUT ROWID, which Drizzle cannot declare.
 */
export const shoeSizeStats = sqliteTable(
  'shoe_size_stats',
  {
    shoeId: text()
      .notNull()
      .references(() => shoes.id, { onDelete: 'cascade' }),
    sizeUS: real('size_us').notNull(),
    /** Requestable pairs. */
    availableCount: integer().notNull().default(0),
    /** Wishlists that hold the shoe in this size. */
    demand: integer().notNull().default(0),
    /** Rows in `price_history`. */
    tradeCount: integer().notNull().default(0),
    /** Written with the history. Null while the catalogue value applies. */
    medianValueCents: integer(),
  },
  table => [
    primaryKey({ columns: [table.shoeId, table.sizeUS] }),
    index('shoe_size_stats_available')
      .on(table.sizeUS, table.demand, table.shoeId)
      .where(sql`available_count > 0`),
    index('shoe_size_stats_median')
      .on(table.shoeId, table.sizeUS, table.medianValueCents)
      .where(sql`median_value_cents IS NOT NULL`),
  ],
);

export type ShoeSizeStatsRow = typeof shoeSizeStats.$inferSelect;
