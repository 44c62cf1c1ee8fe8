import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { referenceTradeSide } from './trades.js';

/** `unknown` lasts from the request to capture until the provider's result is committed. */
const PAYMENT_STATUSES = ['created', 'unknown', 'succeeded', 'declined', 'cancelled'] as const;

const REFUND_STATUSES = ['pending', 'succeeded', 'failed'] as const;

export const PAYOUT_KINDS = ['cash', 'compensation'] as const;
export const PAYOUT_STATUSES = ['awaiting_confirmation', ...REFUND_STATUSES] as const;

export const payments = sqliteTable(
  'payments',
  {
    id: text().primaryKey(),
    tradeId: text().notNull(),
    userId: text().notNull(),
    cashCents: integer().notNull(),
    feeCents: integer().notNull(),
    status: text({ enum: PAYMENT_STATUSES }).notNull(),
    cardBrand: text(),
    cardLast4: text('card_last4'),
    /** The charge was confirmed only after the trade had failed or been cancelled. */
    succeededAfterClose: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer().notNull(),
    succeededAt: integer(),
  },
  table => [
    referenceTradeSide(table),
    index('payments_trade').on(table.tradeId, table.id),
    uniqueIndex('payments_one_per_side')
      .on(table.tradeId, table.userId)
      .where(sql`status IN ('created', 'unknown', 'succeeded')`),
    check('payments_amount', sql`cash_cents >= 0 AND fee_cents > 0`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;

export const refunds = sqliteTable(
  'refunds',
  {
    id: text().primaryKey(),
    tradeId: text().notNull(),
    userId: text().notNull(),
    paymentId: text()
      .notNull()
      .references(() => payments.id),
    cashCents: integer().notNull(),
    feeCents: integer().notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull(),
    /** The provider's idempotency key. It is replaced only after a definite failure. */
    providerReferenceId: text().notNull().unique(),
    failureCount: integer().notNull().default(0),
    createdAt: integer().notNull(),
  },
  table => [
    referenceTradeSide(table),
    index('refunds_trade').on(table.tradeId, table.id),
    uniqueIndex('refunds_cash_once')
      .on(table.paymentId)
      .where(sql`cash_cents > 0`),
    uniqueIndex('refunds_fee_once')
      .on(table.paymentId)
      .where(sql`fee_cents > 0`),
    check('refunds_amount', sql`cash_cents >= 0 AND fee_cents >= 0 AND cash_cents + fee_cents > 0`),
  ],
);

export type RefundRow = typeof refunds.$inferSelect;

export const payouts = sqliteTable(
  'payouts',
  {
    id: text().primaryKey(),
    tradeId: text().notNull(),
    /** The recipient. */
    userId: text().notNull(),
    kind: text({ enum: PAYOUT_KINDS }).notNull(),
    amountCents: integer().notNull(),
    status: text({ enum: PAYOUT_STATUSES }).notNull(),
    /** Where the recipient enters their bank details, when the provider needs them. */
    claimUrl: text(),
    /** The provider's idempotency key. It is replaced only after a definite failure. */
    providerReferenceId: text().notNull().unique(),
    failureCount: integer().notNull().default(0),
    createdAt: integer().notNull(),
  },
  table => [
    referenceTradeSide(table),
    index('payouts_trade').on(table.tradeId, table.id),
    uniqueIndex('payouts_cash_once')
      .on(table.tradeId)
      .where(sql`kind = 'cash'`),
    check('payouts_amount', sql`amount_cents > 0`),
  ],
);

export type PayoutRow = typeof payouts.$inferSelect;
