import {
  foreignKey,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import { shoes } from './catalogue.js';
import { users } from './users.js';

export const wishlistItems = sqliteTable(
  'wishlist_items',
  {
    id: text().notNull(),
    ownerId: text()
      .notNull()
      .references(() => users.id),
    shoeId: text()
      .notNull()
      .references(() => shoes.id),
    createdAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.shoeId] }),
    index('wishlist_items_owner').on(table.ownerId, table.id, table.shoeId, table.createdAt),
    index('wishlist_items_shoe').on(table.shoeId),
  ],
);

export type WishlistItemRow = typeof wishlistItems.$inferSelect;

export const wishlistSizes = sqliteTable(
  'wishlist_sizes',
  {
    ownerId: text().notNull(),
    shoeId: text().notNull(),
    sizeUS: real('size_us').notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.shoeId, table.sizeUS] }),
    foreignKey({
      columns: [table.ownerId, table.shoeId],
      foreignColumns: [wishlistItems.ownerId, wishlistItems.shoeId],
    }).onDelete('cascade'),
    index('wishlist_sizes_shoe').on(table.shoeId, table.sizeUS, table.ownerId),
  ],
);

/** A shoe and size that `ownerId` has listed, while its match alerts are being sent. */
export const queuedListings = sqliteTable(
  'queued_listings',
  {
    ownerId: text().notNull(),
    shoeId: text().notNull(),
    sizeUS: real('size_us').notNull(),
    /** The fan-out resumes after this member. */
    lastRecipientId: text().notNull().default(''),
  },
  table => [primaryKey({ columns: [table.ownerId, table.shoeId, table.sizeUS] })],
);

/** The listings that a member was recently told about, so that a relisting sends no second alert. */
export const sentMatchAlerts = sqliteTable(
  'sent_match_alerts',
  {
    ownerId: text().notNull(),
    shoeId: text().notNull(),
    sizeUS: real('size_us').notNull(),
    recipientId: text().notNull(),
    sentAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.shoeId, table.sizeUS, table.recipientId] }),
    index('sent_match_alerts_age').on(table.sentAt),
  ],
);

export type SentMatchAlertRow = typeof sentMatchAlerts.$inferSelect;
