import type { Webhook } from '../webhook.js';

export interface NewSupportConversation {
  /** Our id for the conversation. */
  conversationId: string;
  memberName: string;
  /** Shown to agents beside the conversation, such as the trade's id and code. */
  attributes: Record<string, string>;
}

export interface MemberMessage {
  /** Zero-based, among the member's messages in the conversation. */
  index: number;
  text: string;
}

export interface AgentReply {
  /** The provider's id for the message. */
  replyId: string;
  agentName: string | null;
  text: string;
}

/** The console in which agents answer. A method rejects when the caller should retry. */
export interface SupportProvider {
  /** Idempotent by `conversationId`. Resolves to the provider's reference for the conversation. */
  openConversation(conversation: NewSupportConversation): Promise<string>;
  /** Idempotent by `index` and `text`. */
  sendMessage(conversationReference: string, message: MemberMessage): Promise<void>;
  /** Oldest first, without the agents' private notes. */
  listReplies(conversationReference: string): Promise<AgentReply[]>;
  /** Erases the conversation and its member's details. Does nothing for an unknown `conversationId`. */
  deleteConversation(conversationId: string): Promise<void>;
  /** Authenticates `webhook`, and returns the reference of a conversation that has a new reply. */
  readWebhook(webhook: Webhook): string | undefined;
}
