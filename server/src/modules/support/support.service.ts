import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { SupportConversationRow, SupportMessageRow } from '../../db/schema/support.js';
import { formatUsername } from '../../text.js';
import { getUser } from '../members/members.service.js';
import {
  findConversationBySubject,
  insertConversation,
  insertMessage,
} from './support.repository.js';
import type { SupportMessageInput } from './support.schemas.js';
import { enqueueConversationSync } from './supportSync.service.js';

type NewConversation = Pick<
  SupportConversationRow,
  'userId' | 'subjectType' | 'subjectId' | 'attributes'
>;

/** Stores the message, opening its conversation if it is the first. The outbox forwards it. */
export function addMemberMessage(
  context: AppContext,
  newConversation: NewConversation,
  input: SupportMessageInput,
): SupportMessageRow {
  const { db, clock } = context;
  const conversation =
    findConversationBySubject(db, newConversation.userId, newConversation.subjectId) ??
    insertConversation(db, { ...newConversation, id: createId() });
  enqueueConversationSync(context, conversation.id);
  return insertMessage(db, {
    ...input,
    id: createId(),
    conversationId: conversation.id,
    author: 'member',
    isSynced: false,
    createdAt: clock.getTime(),
  });
}

export function sendMemberReport(
  context: AppContext,
  reporterId: string,
  reportedUserId: string,
  reason: string,
  note?: string | null,
): void {
  const summary = `Report about ${formatUsername(getUser(context, reportedUserId).username)}: ${reason}`;
  addMemberMessage(
    context,
    {
      userId: reporterId,
      subjectType: 'member',
      subjectId: reportedUserId,
      attributes: { reported_member_id: reportedUserId },
    },
    { text: note ? `${summary}\n\n${note}` : summary },
  );
}
