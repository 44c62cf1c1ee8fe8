import type { AppContext } from '../../context.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import { deleteUserConversations } from './support.repository.js';

export const SUPPORT_DELETION_TASK = 'support.delete';

/** For account deletion. The provider's copies follow through the outbox. */
export function deleteSupportData(context: AppContext, userId: string): void {
  for (const conversationId of deleteUserConversations(context.db, userId)) {
    // In the conversation's group, so that a running sync cannot reopen it after its deletion.
    context.outbox.enqueueTask({
      kind: SUPPORT_DELETION_TASK,
      subjectId: conversationId,
      groupId: conversationId,
    });
  }
}

export function deleteProviderConversation(
  context: AppContext,
  task: OutboxTaskRow,
): Promise<void> {
  return context.providers.support.deleteConversation(task.subjectId);
}
