import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import {
  deleteNotificationsMentioning,
  findOlderNotificationId,
} from './notifications.repository.js';

export const MENTION_DELETION_TASK = 'notification.mentionDeletion';
export const MENTION_BATCH_SIZE = 5000;

/**
 * Deletes the notifications before `beforeId` that name a deleted member. No index finds them, so
 * this scans the newest batch and leaves the older ones to the outbox.
 */
export function deleteMentions(context: AppContext, username: string, beforeId = MAX_ID): void {
  const oldestId = findOlderNotificationId(context.db, beforeId, MENTION_BATCH_SIZE);
  deleteNotificationsMentioning(context.db, username, { fromId: oldestId ?? '', beforeId });
  if (oldestId) {
    context.outbox.enqueueTask({
      kind: MENTION_DELETION_TASK,
      subjectId: JSON.stringify([username, oldestId]),
      groupId: `${MENTION_DELETION_TASK}:${oldestId}`,
    });
  }
}

export function deleteOlderMentions(context: AppContext, task: OutboxTaskRow): Promise<void> {
  const [username, beforeId]: [string, string] = JSON.parse(task.subjectId);
  return context.transactions.runInBatch(() => deleteMentions(context, username, beforeId));
}
