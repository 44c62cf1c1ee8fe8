import { randomUUID } from 'node:crypto';
import type {
  NewSupportConversation,
  SupportProvider,
} from '../../src/providers/support/SupportProvider.js';
import { rejectWebhook } from '../../src/providers/webhook.js';
import type { FaultInjector } from './FaultInjector.js';
import type { StandInStore } from './StandInStore.js';

const AGENT_NAME = 'Sam';

interface MessageRecord {
  id: string;
  author: 'member' | 'agent';
  text: string;
}

interface ConversationRecord extends NewSupportConversation {
  messages: MessageRecord[];
}

/** Uses our conversation id as its own reference. */
export interface SupportStandIn extends SupportProvider {
  listConversations(): ConversationRecord[];
  addAgentReply(conversationId: string, text: string): void;
}

export function createSupportStandIn(store: StandInStore, faults: FaultInjector): SupportStandIn {
  const conversations = store.openCollection<ConversationRecord>('supportConversations');

  function getConversation(conversationId: string): ConversationRecord {
    const conversation = conversations.getValue(conversationId);
    if (!conversation) {
      throw new Error(`No support conversation has conversationId=${conversationId}`);
    }
    return conversation;
  }

  function addMessageOnce(conversationId: string, message: MessageRecord): void {
    const conversation = getConversation(conversationId);
    if (!conversation.messages.some(({ id }) => id === message.id)) {
      conversation.messages.push(message);
      conversations.setValue(conversationId, conversation);
    }
  }

  return {
    openConversation: conversation =>
      faults.runOperation('openConversation', () => {
        const { conversationId } = conversation;
        if (!conversations.getValue(conversationId)) {
          conversations.setValue(conversationId, { ...conversation, messages: [] });
        }
        return conversationId;
      }),
    sendMessage: (conversationId, { index, text }) =>
      faults.runOperation('sendMessage', () =>
        addMessageOnce(conversationId, { id: String(index), author: 'member', text }),
      ),
    listReplies: conversationId =>
      faults.runOperation('listReplies', () =>
        getConversation(conversationId)
          .messages.filter(({ author }) => author === 'agent')
          .map(({ id, text }) => ({ replyId: id, agentName: AGENT_NAME, text })),
      ),
    deleteConversation: conversationId =>
      faults.runOperation('deleteConversation', () => conversations.deleteValue(conversationId)),
    readWebhook: rejectWebhook,
    listConversations: () => conversations.listValues(),
    addAgentReply: (conversationId, text) =>
      addMessageOnce(conversationId, { id: randomUUID(), author: 'agent', text }),
  };
}
