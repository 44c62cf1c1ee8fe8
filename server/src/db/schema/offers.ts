import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type AnySQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import type { PairSnapshot } from '../../modules/offers/pairSnapshot.schemas.js';
import { closetItems } from './closet.js';
import { users } from './users.js';

export const OFFER_STATUSES = [
  'pending',
  'countered',
  'accepted',
  'declined',
  'cancelled',
  'expired',
] as const;
export const OFFER_EXPIRY_REASONS = [
  'timed_out',
  'pair_traded',
  'pair_changed',
  'pair_unavailable',
  'member_unavailable',
] as const;
export const OFFER_SIDES = ['from', 'to'] as const;
export const CASH_PAYERS = [...OFFER_SIDES, 'none'] as const;

export type OfferStatus = (typeof OFFER_STATUSES)[number];
export type OfferExpiryReason = (typeof OFFER_EXPIRY_REASONS)[number];
export type OfferSide = (typeof OFFER_SIDES)[number];

// SQLite uses a partial index only if the query repeats its predicate with the same literals.
export const isPendingOffer = sql`status = 'pending'`;
/** The last version of a negotiation that ended without a trade. */
export const isClosedOffer = sql`status IN ('declined', 'cancelled', 'expired')`;

export const offers = sqliteTable(
  'offers',
  {
    id: text().primaryKey(),
    /** The id of the first offer in this chain of counters. */
    negotiationId: text().notNull(),
    parentOfferId: text().references((): AnySQLiteColumn => offers.id),
    fromUserId: text()
      .notNull()
      .references(() => users.id),
    toUserId: text()
      .notNull()
      .references(() => users.id),
    cashCents: integer().notNull(),
    cashPayer: text({ enum: CASH_PAYERS }).notNull(),
    /** Equal for offers with the same pairs on each side and the same cash. */
    termsHash: text().notNull(),
    status: text({ enum: OFFER_STATUSES }).notNull(),
    expiryReason: text({ enum: OFFER_EXPIRY_REASONS }),
    tradeId: text(),
    createdAt: integer().notNull(),
    expiresAt: integer().notNull(),
    /** When `status` last changed. */
    updatedAt: integer().notNull(),
  },
  table => [
    index('offers_negotiation').on(table.negotiationId, table.id),
    index('offers_received').on(table.toUserId, table.id, table.expiresAt).where(isPendingOffer),
    index('offers_sent').on(table.fromUserId, table.id, table.expiresAt).where(isPendingOffer),
    index('offers_deadline').on(table.expiresAt).where(isPendingOffer),
    uniqueIndex('offers_pending_terms').on(table.termsHash).where(isPendingOffer),
    index('offers_closed_received')
      .on(table.toUserId, table.updatedAt, table.id)
      .where(isClosedOffer),
    index('offers_closed_sent')
      .on(table.fromUserId, table.updatedAt, table.id)
      .where(isClosedOffer),
    check('offers_members', sql`from_user_id <> to_user_id`),
    check('offers_cash', sql`cash_cents >= 0 AND (cash_cents = 0) = (cash_payer = 'none')`),
    check('offers_expiry_reason', sql`(status = 'expired') = (expiry_reason IS NOT NULL)`),
    check('offers_trade', sql`trade_id IS NULL OR status = 'accepted'`),
  ],
);

export type OfferRow = typeof offers.$inferSelect;

export const offerItems = sqliteTable(
  'offer_items',
  {
    offerId: text()
      .notNull()
      .references(() => offers.id),
    /** Preserves the order in which the sender listed the pairs. */
    sortIndex: integer().notNull(),
    itemId: text()
      .notNull()
      .references(() => closetItems.id),
    /** `from` pairs are the sender's; `to` pairs are requested from the recipient. */
    side: text({ enum: OFFER_SIDES }).notNull(),
    snapshot: text({ mode: 'json' }).$type<PairSnapshot>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.offerId, table.sortIndex] }),
    uniqueIndex('offer_items_item').on(table.itemId, table.offerId),
  ],
);

export type OfferItemRow = typeof offerItems.$inferSelect;
