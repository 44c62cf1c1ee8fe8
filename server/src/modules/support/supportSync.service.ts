import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import type { SupportConversationRow } from '../../db/schema/support.js';
import type { AgentReply } from '../../providers/support/SupportProvider.js';
import { publishEvent } from '../../realtime/events.js';
import { getUser } from '../members/members.service.js';
import { notifyMember } from '../notifications/notifications.service.js';
import {
  claimDueConversationIds,
  findConversation,
  findConversationByReference,
  insertMessage,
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

function saveNewReplies(
  context: AppContext,
  { id: conversationId, userId, subjectId: tradeId, attributes }: SupportConversationRow,
  replies: AgentReply[],
): void {
  const { db, clock } = context;
  const savedReplyIds = new Set(listAllMessages(db, conversationId).map(({ replyId }) => replyId));
  const newReplies = replies.filter(({ replyId }) => !savedReplyIds.has(replyId));
  for (const reply of newReplies) {
    const message = insertMessage(db, {
      ...reply,
      id: createId(),
      conversationId,
      author: 'agent',
      isSynced: true,
      createdAt: clock.getTime(),
    });
    publishEvent(context, [userId], { type: 'support.message', tradeId, messageId: message.id });
  }
  if (newReplies.length > 0) {
    notifyMember(context, userId, {
      category: 'tradeUpdates',
      title: 'Support replied',
      body: `You have a new message about trade ${attributes.trade_code}.`,
      subject: { type: 'support', id: tradeId },
      delivery: 'email',
    });
  }
}

function scheduleNextPoll({ db, clock }: AppContext, conversationId: string): void {
  const now = clock.getTime();
  const lastMessageAt = listAllMessages(db, conversationId).at(-1)?.createdAt ?? now;
  updateConversation(db, conversationId, { nextPollAt: calculateNextPollTime(lastMessageAt, now) });
}

/** The app has no screen for replies to a member report, so only a trade's are fetched. */
async function fetchReplies(context: AppContext, conversationId: string): Promise<void> {
  const conversation = findConversation(context.db, conversationId);
  if (conversation?.subjectType !== 'trade' || !conversation.providerReference) {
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
