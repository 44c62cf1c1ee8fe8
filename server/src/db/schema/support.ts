import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { users } from './users.js';

export const SUPPORT_AUTHORS = ['member', 'agent'] as const;

export const supportConversations = sqliteTable(
  'support_conversations',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    /** A trade that the member needs help with, or a member whom they reported. */
    subjectType: text({ enum: ['trade', 'member'] }).notNull(),
    subjectId: text().notNull(),
    /** Shown to agents beside the conversation. */
    attributes: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
    /** Null until the conversation is open at the provider. */
    providerReference: text().unique(),
    /** Null while a sync task is queued, and once the conversation is inactive. */
    nextPollAt: integer(),
  },
  table => [
    uniqueIndex('support_conversations_subject').on(table.userId, table.subjectId),
    index('support_conversations_poll')
      .on(table.nextPollAt)
      .where(sql`next_poll_at IS NOT NULL`),
  ],
);

export type SupportConversationRow = typeof supportConversations.$inferSelect;

export const supportMessages = sqliteTable(
  'support_messages',
  {
    id: text().primaryKey(),
    conversationId: text()
      .notNull()
      .references(() => supportConversations.id, { onDelete: 'cascade' }),
    author: text({ enum: SUPPORT_AUTHORS }).notNull(),
    text: text().notNull(),
    agentName: text(),
    /** The provider's id for an agent's message. */
    replyId: text(),
    /** The sending app's id for a member's message. */
    clientId: text(),
    /** Whether the provider has the message. */
    isSynced: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('support_messages_conversation').on(table.conversationId, table.id),
    uniqueIndex('support_messages_reply').on(table.conversationId, table.replyId),
  ],
);

export type SupportMessageRow = typeof supportMessages.$inferSelect;
