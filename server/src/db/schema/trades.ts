import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
  type ForeignKeyBuilder,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import type { Address } from '../../modules/account/address.schemas.js';
import type { PairSnapshot } from '../../modules/offers/pairSnapshot.schemas.js';
import type { PairsPreview, StatusPill } from '../../modules/trades/tradeSummary.schemas.js';
import { shoes } from './catalogue.js';
import { closetItems } from './closet.js';
import { users } from './users.js';

export const TRADE_STATUSES = [
  'awaiting_payment',
  'awaiting_shipment',
  'in_transit',
  'received',
  'authenticating',
  'passed',
  'failed',
  'complete',
  'refunded',
  'cancelled',
] as const;

export const CANCEL_REASONS = [
  'payment_timeout',
  'shipping_timeout',
  'parcel_lost',
  'pair_unavailable',
] as const;

/** Events that concern one side. A status change is an event whose type is the new status. */
export const SIDE_EVENT_TYPES = [
  'payment_succeeded',
  'payment_declined',
  'address_changed',
  'parcel_shipped',
  'parcel_received',
  'verdict_recorded',
  'parcel_dispatched',
  'parcel_delivered',
  'parcel_undeliverable',
  'parcel_lost',
  'review_requested',
  'review_decided',
  'refund_retried',
  'refund_succeeded',
  'payout_confirmed',
  'payout_succeeded',
] as const;

export const TRADE_EVENT_TYPES = [...TRADE_STATUSES, ...SIDE_EVENT_TYPES] as const;

export type TradeStatus = (typeof TRADE_STATUSES)[number];
export type CancelReason = (typeof CANCEL_REASONS)[number];
export type SideEventType = (typeof SIDE_EVENT_TYPES)[number];

export const trades = sqliteTable(
  'trades',
  {
    id: text().primaryKey(),
    /** The short code, without its dash. */
    code: text().notNull().unique(),
    offerId: text().notNull().unique(),
    status: text({ enum: TRADE_STATUSES }).notNull(),
    cancelReason: text({ enum: CANCEL_REASONS }),
    isSizeSwap: integer({ mode: 'boolean' }).notNull().default(false),
    /** Paid by the primary payer. */
    cashCents: integer().notNull(),
    /** The cash payer, or the accepter when there is no cash. */
    primaryPayerId: text()
      .notNull()
      .references(() => users.id),
    /** The payment deadline, then the shipping deadline. Null once neither applies. */
    deadlineAt: integer(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
  },
  table => [
    index('trades_deadline')
      .on(table.deadlineAt)
      .where(sql`deadline_at IS NOT NULL`),
    check('trades_cash', sql`cash_cents >= 0`),
    check('trades_cancel_reason', sql`(status = 'cancelled') = (cancel_reason IS NOT NULL)`),
  ],
);

export type TradeRow = typeof trades.$inferSelect;

export type TradeHeaderRow = Omit<TradeRow, 'offerId' | 'cancelReason' | 'deadlineAt'>;

export const tradeSides = sqliteTable(
  'trade_sides',
  {
    tradeId: text()
      .notNull()
      .references(() => trades.id),
    userId: text()
      .notNull()
      .references(() => users.id),
    sideIndex: integer().notNull(),
    feeCents: integer().notNull(),
    /** Copied from the account at checkout. */
    address: text({ mode: 'json' }).$type<Address>(),
    /** The side was unpaid or unshipped when its deadline cancelled the trade. */
    isLate: integer({ mode: 'boolean' }).notNull().default(false),
    pairsPreview: text({ mode: 'json' }).$type<PairsPreview>().notNull(),
    // Settlement derives the remaining columns, so that a list of trades needs no other rows.
    statusPill: text({ mode: 'json' }).$type<StatusPill>().notNull(),
    headline: text().notNull().default(''),
    needsAction: integer({ mode: 'boolean' }).notNull().default(false),
    isSettled: integer({ mode: 'boolean' }).notNull().default(false),
    /** Identifies the last situation that the member was notified of. */
    notificationKey: text(),
  },
  table => [
    primaryKey({ columns: [table.tradeId, table.userId] }),
    uniqueIndex('trade_sides_index').on(table.tradeId, table.sideIndex),
    index('trade_sides_user').on(table.userId, table.isSettled, table.tradeId),
    check('trade_sides_two', sql`side_index IN (0, 1)`),
  ],
);

export type TradeSideRow = typeof tradeSides.$inferSelect;

/** Identifies one side of one trade. */
export type SideKey = Pick<TradeSideRow, 'tradeId' | 'userId'>;

export function referenceTradeSide(table: Record<keyof SideKey, SQLiteColumn>): ForeignKeyBuilder {
  return foreignKey({
    columns: [table.tradeId, table.userId],
    foreignColumns: [tradeSides.tradeId, tradeSides.userId],
  });
}

export const tradePairs = sqliteTable(
  'trade_pairs',
  {
    tradeId: text().notNull(),
    /** The sender. */
    userId: text().notNull(),
    itemId: text()
      .notNull()
      .references(() => closetItems.id),
    pairIndex: integer().notNull(),
    shoeId: text()
      .notNull()
      .references(() => shoes.id),
    sizeUS: real('size_us').notNull(),
    /** The listing and its estimated value at acceptance. */
    snapshot: text({ mode: 'json' }).$type<PairSnapshot>().notNull(),
  },
  table => [primaryKey({ columns: [table.tradeId, table.itemId] }), referenceTradeSide(table)],
);

export type TradePairRow = typeof tradePairs.$inferSelect;

/**
 * A pair has two locks only when a late parcel names it while another closed trade's parcel is
 * still unsettled. Triggers refuse to share an open trade's lock.
 */
export const itemLocks = sqliteTable(
  'item_locks',
  {
    itemId: text().notNull(),
    tradeId: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.itemId, table.tradeId] }),
    index('item_locks_trade').on(table.tradeId),
    foreignKey({
      columns: [table.tradeId, table.itemId],
      foreignColumns: [tradePairs.tradeId, tradePairs.itemId],
    }),
  ],
);

export const tradeEvents = sqliteTable(
  'trade_events',
  {
    id: text().primaryKey(),
    tradeId: text()
      .notNull()
      .references(() => trades.id),
    type: text({ enum: TRADE_EVENT_TYPES }).notNull(),
    note: text(),
    /** The only trader who may read the event. Null for a status change, which both may read. */
    userId: text().references(() => users.id),
    /** The authenticator, for a console action. */
    authenticatorId: text().references(() => users.id),
    at: integer().notNull(),
  },
  table => [index('trade_events_trade').on(table.tradeId, table.id)],
);

export type TradeEventRow = typeof tradeEvents.$inferSelect;
