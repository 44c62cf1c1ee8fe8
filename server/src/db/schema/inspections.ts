import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { referenceTradeSide, tradePairs } from './trades.js';
import { users } from './users.js';

export const VERDICT_RESULTS = ['pass', 'fail'] as const;

export const FAIL_REASONS = [
  'not_authentic',
  'condition_mismatch',
  'defect',
  'wrong_size',
  'wrong_shoe',
  'box_mismatch',
  'missing',
  'other',
] as const;

export const REVIEW_OUTCOMES = ['upheld', 'overturned'] as const;

export const QUEUE_NAMES = [
  'expected',
  'toInspect',
  'toShipOnward',
  'toReturn',
  'reviews',
  'exceptions',
] as const;

export const QUEUE_ENTRY_KINDS = [
  'label_issued',
  'inbound_parcel',
  'inspection',
  'onward_parcel',
  'return_parcel',
  'review',
  'stalled_parcel',
  'undeliverable_parcel',
  'missing_address',
  'missing_label',
  'failed_refund',
  'failed_payout',
  'compensation',
] as const;

export type FailReason = (typeof FAIL_REASONS)[number];
export type QueueName = (typeof QUEUE_NAMES)[number];
export type QueueEntryKind = (typeof QUEUE_ENTRY_KINDS)[number];

/** Verdicts are never updated. A fail supersedes an earlier pass of the same pair. */
export const verdicts = sqliteTable(
  'verdicts',
  {
    id: text().primaryKey(),
    tradeId: text().notNull(),
    /** The sender. */
    userId: text().notNull(),
    itemId: text().notNull(),
    result: text({ enum: VERDICT_RESULTS }).notNull(),
    reason: text({ enum: FAIL_REASONS }),
    note: text(),
    photoUrls: text({ mode: 'json' }).$type<string[]>().notNull(),
    authenticatorId: text()
      .notNull()
      .references(() => users.id),
    createdAt: integer().notNull(),
  },
  table => [
    referenceTradeSide(table),
    foreignKey({
      columns: [table.tradeId, table.itemId],
      foreignColumns: [tradePairs.tradeId, tradePairs.itemId],
    }),
    uniqueIndex('verdicts_once').on(table.tradeId, table.itemId, table.result),
    index('verdicts_item_fails')
      .on(table.itemId, table.id)
      .where(sql`result = 'fail'`),
    index('verdicts_sender_not_authentic')
      .on(table.userId, table.id)
      .where(sql`reason = 'not_authentic'`),
    check('verdicts_reason', sql`(result = 'fail') = (reason IS NOT NULL)`),
    check('verdicts_evidence', sql`result = 'pass' OR note IS NOT NULL`),
  ],
);

export type VerdictRow = typeof verdicts.$inferSelect;

export const reviews = sqliteTable(
  'reviews',
  {
    tradeId: text().notNull(),
    userId: text().notNull(),
    message: text(),
    requestedAt: integer().notNull(),
    outcome: text({ enum: REVIEW_OUTCOMES }),
    decisionNote: text(),
    authenticatorId: text().references(() => users.id),
    decidedAt: integer(),
  },
  table => [
    primaryKey({ columns: [table.tradeId, table.userId] }),
    referenceTradeSide(table),
    check('reviews_decision', sql`(outcome IS NULL) = (authenticator_id IS NULL)`),
  ],
);

export type ReviewRow = typeof reviews.$inferSelect;

/** Open console work only, derived by settlement, so that queues ignore historical trades. */
export const queueEntries = sqliteTable(
  'queue_entries',
  {
    id: text().primaryKey(),
    tradeId: text().notNull(),
    userId: text().notNull(),
    queue: text({ enum: QUEUE_NAMES }).notNull(),
    kind: text({ enum: QUEUE_ENTRY_KINDS }).notNull(),
    /** The entry is hidden until this time, which is in the future for a timeout. */
    listedAt: integer().notNull(),
  },
  table => [
    referenceTradeSide(table),
    index('queue_entries_trade').on(table.tradeId),
    index('queue_entries_queue').on(table.queue, table.listedAt, table.id),
  ],
);

export type QueueEntryRow = typeof queueEntries.$inferSelect;
