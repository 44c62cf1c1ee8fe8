import { and, desc, eq, lt, lte } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  supportConversations,
  supportMessages,
  type SupportConversationRow,
  type SupportMessageRow,
} from '../../db/schema/support.js';

export function findConversation(db: Database, id: string): SupportConversationRow | undefined {
  return db.select().from(supportConversations).where(eq(supportConversations.id, id)).get();
}

export function findConversationBySubject(
  db: Database,
  userId: string,
  subjectId: string,
): SupportConversationRow | undefined {
  return db
    .select()
    .from(supportConversations)
    .where(
      and(eq(supportConversations.userId, userId), eq(supportConversations.subjectId, subjectId)),
    )
    .get();
}

export function findConversationByReference(
  db: Database,
  providerReference: string,
): SupportConversationRow | undefined {
  return db
    .select()
    .from(supportConversations)
    .where(eq(supportConversations.providerReference, providerReference))
    .get();
}

export function insertConversation(
  db: Database,
  conversation: typeof supportConversations.$inferInsert,
): SupportConversationRow {
  return db.insert(supportConversations).values(conversation).returning().get();
}

export function updateConversation(
  db: Database,
  id: string,
  changes: Partial<SupportConversationRow>,
): void {
  db.update(supportConversations).set(changes).where(eq(supportConversations.id, id)).run();
}

/** Clears the poll time of the conversations that are due, and returns their ids. */
export function claimDueConversationIds(db: Database, now: number): string[] {
  return db
    .update(supportConversations)
    .set({ nextPollAt: null })
    .where(lte(supportConversations.nextPollAt, now))
    .returning({ id: supportConversations.id })
    .all()
    .map(row => row.id);
}

/** Returns the ids of the deleted conversations. */
export function deleteUserConversations(db: Database, userId: string): string[] {
  return db
    .delete(supportConversations)
    .where(eq(supportConversations.userId, userId))
    .returning({ id: supportConversations.id })
    .all()
    .map(row => row.id);
}

export function insertMessage(
  db: Database,
  message: typeof supportMessages.$inferInsert,
): SupportMessageRow {
  return db.insert(supportMessages).values(message).returning().get();
}

export function markMessageSynced(db: Database, id: string): void {
  db.update(supportMessages).set({ isSynced: true }).where(eq(supportMessages.id, id)).run();
}

/** Oldest first. */
export function listAllMessages(db: Database, conversationId: string): SupportMessageRow[] {
  return db
    .select()
    .from(supportMessages)
    .where(eq(supportMessages.conversationId, conversationId))
    .orderBy(supportMessages.id)
    .all();
}

/** Newest first. */
export function listMessagesBefore(
  db: Database,
  conversationId: string,
  beforeId: string,
  limit: number,
): SupportMessageRow[] {
  return db
    .select()
    .from(supportMessages)
    .where(
      and(eq(supportMessages.conversationId, conversationId), lt(supportMessages.id, beforeId)),
    )
    .orderBy(desc(supportMessages.id))
    .limit(limit)
    .all();
}
