import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { users } from './users.js';

export const outboxTasks = sqliteTable(
  'outbox_tasks',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    kind: text().notNull(),
    /** The row that the task acts on. Its id is the provider's idempotency key. */
    subjectId: text().notNull(),
    /** Tasks of one group never run concurrently. */
    groupId: text().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: integer().notNull(),
  },
  table => [
    uniqueIndex('outbox_tasks_subject').on(table.kind, table.subjectId),
    index('outbox_tasks_group').on(table.groupId),
    index('outbox_tasks_due').on(table.nextAttemptAt),
  ],
);

export type OutboxTaskRow = typeof outboxTasks.$inferSelect;

export const idempotencyRecords = sqliteTable(
  'idempotency_records',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    key: text().notNull(),
    requestHash: text().notNull(),
    response: text({ mode: 'json' }),
    createdAt: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('idempotency_records_age').on(table.createdAt),
  ],
);

export type IdempotencyRecordRow = typeof idempotencyRecords.$inferSelect;
