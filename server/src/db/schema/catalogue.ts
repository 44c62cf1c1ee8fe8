import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.js';

export const SIZE_CATEGORIES = ['men', 'women', 'youth'] as const;
export const SHOE_STATUSES = ['approved', 'pending'] as const;

export type SizeCategory = (typeof SIZE_CATEGORIES)[number];

export const shoes = sqliteTable('shoes', {
  id: text().primaryKey(),
  sku: text().notNull(),
  name: text().notNull(),
  brand: text().notNull(),
  colourway: text().notNull(),
  releaseDate: text(),
  sizeCategory: text({ enum: SIZE_CATEGORIES }).notNull(),
  stockImageUrl: text().notNull(),
  estimatedValueCents: integer().notNull(),
  /** A shoe that a member added is pending until an authenticator approves it. */
  status: text({ enum: SHOE_STATUSES }).notNull().default('approved'),
  submittedById: text().references(() => users.id),
  createdAt: integer().notNull(),
});

export type ShoeRow = typeof shoes.$inferSelect;
