import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { SupportConversationRow, SupportMessageRow } from '../../db/schema/support.js';
import type { AgentReply } from '../../providers/support/SupportProvider.js';
import { publishEvent } from '../../realtime/events.js';
import { notifyMember } from '../notifications/notifications.service.js';
import { insertMessage, listAllMessages } from './support.repository.js';

function announceTradeReplies(
  context: AppContext,
  { userId, subjectId: tradeId, attributes }: SupportConversationRow,
  messages: SupportMessageRow[],
): void {
  for (const { id: messageId } of messages) {
    publishEvent(context, [userId], { type: 'support.message', tradeId, messageId });
  }
  notifyMember(context, userId, {
    category: 'tradeUpdates',
    title: 'Support replied',
    body: `You have a new message about trade ${attributes.trade_code}.`,
    subject: { type: 'support', id: tradeId },
    delivery: 'email',
  });
}

/** A report has no conversation screen, so the notification and its e-mail carry the text. */
function deliverReportReplies(
  context: AppContext,
  { userId, subjectId: reportedUserId }: SupportConversationRow,
  messages: SupportMessageRow[],
): void {
  notifyMember(context, userId, {
    category: 'tradeUpdates',
    title: 'Support replied to your report',
    body: messages.map(({ text }) => text).join('\n\n'),
    subject: { type: 'member', id: reportedUserId },
    delivery: 'essential',
  });
}

/** Stores those of `replies` that are new, and notifies the member. Call inside a transaction. */
export function saveNewReplies(
  context: AppContext,
  conversation: SupportConversationRow,
  replies: AgentReply[],
): void {
  const { db, clock } = context;
  const savedReplyIds = new Set(listAllMessages(db, conversation.id).map(({ replyId }) => replyId));
  const messages = replies
    .filter(({ replyId }) => !savedReplyIds.has(replyId))
    .map(reply =>
      insertMessage(db, {
        ...reply,
        id: createId(),
        conversationId: conversation.id,
        author: 'agent',
        isSynced: true,
        createdAt: clock.getTime(),
      }),
    );
  if (messages.length === 0) {
    return;
  }
  if (conversation.subjectType === 'trade') {
    announceTradeReplies(context, conversation, messages);
  } else {
    deliverReportReplies(context, conversation, messages);
  }
}
