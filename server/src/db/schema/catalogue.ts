import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { users } from './users.js';

export const SIZE_CATEGORIES = ['men', 'women', 'youth'] as const;
export const SHOE_STATUSES = ['approved', 'pending'] as const;
export const SILHOUETTES = [
  'air-runner',
  'basketball-mid',
  'canvas-high',
  'court-high',
  'court-low',
  'knit',
  'runner',
  'skate-low',
  'slide',
  'terrace',
] as const;

export type SizeCategory = (typeof SIZE_CATEGORIES)[number];
export type Silhouette = (typeof SILHOUETTES)[number];

export const shoes = sqliteTable(
  'shoes',
  {
    id: text().primaryKey(),
    /** The style code that members see. `shoe_skus` holds every code that finds the shoe. */
    sku: text().notNull(),
    name: text().notNull(),
    brand: text().notNull(),
    colourway: text().notNull(),
    nicknames: text().notNull(),
    releaseDate: text(),
    sizeCategory: text({ enum: SIZE_CATEGORIES }).notNull(),
    /** Null means derived from the name. */
    silhouette: text({ enum: SILHOUETTES }),
    /** Hex colours in `PALETTE_ROLES` order. Null means derived from the colourway. */
    palette: text({ mode: 'json' }).$type<string[]>(),
    /** The operator's photo, which replaces the illustration. */
    photoFileName: text(),
    stockImageUrl: text().notNull(),
    estimatedValueCents: integer().notNull(),
    /** A shoe that a member added is pending until an authenticator approves it. */
    status: text({ enum: SHOE_STATUSES }).notNull().default('approved'),
    submittedById: text().references(() => users.id),
    /** Set while a pending shoe is out of the review queue, until its submitter sends it again. */
    declineReason: text(),
    /** 1 is the most popular shoe. Also the shoe's rowid in `shoe_search`. */
    popularityRank: integer().notNull(),
    /** Triggers copy the three term columns to the FTS5 table `shoe_search`. */
    nameTerms: text().notNull(),
    detailTerms: text().notNull(),
    skuTerms: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    uniqueIndex('shoes_popularity').on(table.popularityRank),
    index('shoes_brand').on(table.brand, table.popularityRank),
    index('shoes_pending')
      .on(table.id, table.submittedById)
      .where(sql`status = 'pending'`),
  ],
);

export type ShoeRow = typeof shoes.$inferSelect;

export const shoeSkus = sqliteTable(
  'shoe_skus',
  {
    /** A style code in upper case without punctuation. */
    code: text().notNull(),
    shoeId: text()
      .notNull()
      .references(() => shoes.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.code, table.shoeId] }),
    index('shoe_skus_shoe').on(table.shoeId),
  ],
);

/** The illustrations that may be rendered. Rows outlive shoe edits, because snapshots link to them. */
export const illustrations = sqliteTable('illustrations', {
  fileName: text().primaryKey(),
  silhouette: text({ enum: SILHOUETTES }).notNull(),
  palette: text({ mode: 'json' }).$type<string[]>().notNull(),
});

export type IllustrationRow = typeof illustrations.$inferSelect;

/** Has exactly one row. */
export const catalogueState = sqliteTable('catalogue_state', {
  /** A random token that triggers replace whenever an approved shoe changes. */
  revision: text().notNull(),
  rankedAt: integer().notNull(),
});
