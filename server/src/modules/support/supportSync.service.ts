import type { AppContext } from '../../context.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import type { SupportConversationRow } from '../../db/schema/support.js';
import { getUser } from '../members/members.service.js';
import { saveNewReplies } from './agentReplies.service.js';
import {
  claimDueConversationIds,
  findConversation,
  findConversationByReference,
  listAllMessages,
  markMessageSynced,
  updateConversation,
} from './support.repository.js';
import { calculateNextPollTime } from './support.rules.js';

export const SUPPORT_SYNC_TASK = 'support.sync';

export function enqueueConversationSync(context: AppContext, conversationId: string): void {
  context.outbox.enqueueTask({
    kind: SUPPORT_SYNC_TASK,
    subjectId: conversationId,
    groupId: conversationId,
  });
}

/** Ignores a `providerReference` that belongs to none of our conversations. */
export function enqueueReplyFetch(context: AppContext, providerReference: string): void {
  const conversation = findConversationByReference(context.db, providerReference);
  if (conversation) {
    enqueueConversationSync(context, conversation.id);
  }
}

/** The provider does not retry a webhook, so active conversations are also polled. */
export function pollSupportConversations(context: AppContext): void {
  context.transactions.runAtomically(() => {
    for (const conversationId of claimDueConversationIds(context.db, context.clock.getTime())) {
      enqueueConversationSync(context, conversationId);
    }
  });
}

async function openAtProvider(
  context: AppContext,
  { id, userId, attributes }: SupportConversationRow,
): Promise<string> {
  const providerReference = await context.providers.support.openConversation({
    conversationId: id,
    memberName: getUser(context, userId).username ?? userId,
    attributes: { ...attributes, member_id: userId },
  });
  updateConversation(context.db, id, { providerReference });
  return providerReference;
}

async function forwardMessages(
  context: AppContext,
  conversation: SupportConversationRow,
): Promise<void> {
  const { db, providers } = context;
  const messages = listAllMessages(db, conversation.id).filter(({ author }) => author === 'member');
  if (messages.every(({ isSynced }) => isSynced)) {
    return;
  }
  // Opening again restores a conversation that an agent has deleted.
  const providerReference = await openAtProvider(context, conversation);
  for (const [index, { id, text, isSynced }] of messages.entries()) {
    if (!isSynced) {
      await providers.support.sendMessage(providerReference, { index, text });
      markMessageSynced(db, id);
    }
  }
}

function scheduleNextPoll({ db, clock }: AppContext, conversationId: string): void {
  const now = clock.getTime();
  const lastMessageAt = listAllMessages(db, conversationId).at(-1)?.createdAt ?? now;
  updateConversation(db, conversationId, { nextPollAt: calculateNextPollTime(lastMessageAt, now) });
}

async function fetchReplies(context: AppContext, conversationId: string): Promise<void> {
  const conversation = findConversation(context.db, conversationId);
  if (!conversation?.providerReference) {
    return;
  }
  const replies = await context.providers.support.listReplies(conversation.providerReference);
  context.transactions.runAtomically(() => {
    if (findConversation(context.db, conversationId)) {
      saveNewReplies(context, conversation, replies);
      scheduleNextPoll(context, conversationId);
    }
  });
}

/** Account deletion can remove the conversation before this task or during its provider calls. */
export async function syncConversation(context: AppContext, task: OutboxTaskRow): Promise<void> {
  const conversation = findConversation(context.db, task.subjectId);
  if (conversation) {
    await forwardMessages(context, conversation);
    await fetchReplies(context, conversation.id);
  }
}
