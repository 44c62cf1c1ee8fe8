import { createHmac } from 'node:crypto';
import { z } from 'zod';
import {
  baseUrlSchema,
  createProviderClient,
  hasResponseStatus,
  ProviderError,
  providerSettingsSchema,
} from '../providerClient.js';
import { assertSignature, parseWebhookEvent } from '../webhook.js';
import type { AgentReply, SupportProvider } from './SupportProvider.js';

const INCOMING_MESSAGE_TYPE = 0;
const OUTGOING_MESSAGE_TYPE = 1;

export const chatwootSettingsSchema = providerSettingsSchema.extend({
  CHATWOOT_URL: baseUrlSchema,
  CHATWOOT_INBOX_IDENTIFIER: z.string().min(1),
  CHATWOOT_WEBHOOK_SECRET: z.string().min(16),
  CHATWOOT_ACCOUNT_ID: z.coerce.number().int().positive().default(1),
  CHATWOOT_ADMIN_TOKEN: z.string().optional(),
});

const messageSchema = z.object({
  id: z.number(),
  message_type: z.number(),
  content: z.string().nullish(),
  sender: z.object({ available_name: z.string().nullish() }).nullish(),
  attachments: z.array(z.object({ data_url: z.string().nullish() })).default([]),
});

const conversationSchema = z.object({ id: z.number(), messages: z.array(messageSchema) });

const replyEventSchema = z.object({
  event: z.literal('message_created'),
  message_type: z.literal('outgoing'),
  conversation: z.object({ contact_inbox: z.object({ source_id: z.string() }) }),
});

type Message = z.infer<typeof messageSchema>;
type Conversation = z.infer<typeof conversationSchema>;

function selectMessages(conversations: Conversation[], messageType: number): Message[] {
  return conversations
    .flatMap(conversation => conversation.messages)
    .filter(message => message.message_type === messageType)
    .sort((first, second) => first.id - second.id);
}

function toAgentReply({ id, sender, content, attachments }: Message): AgentReply {
  return {
    replyId: String(id),
    agentName: sender?.available_name ?? null,
    text: [content, ...attachments.map(({ data_url }) => data_url)].filter(Boolean).join('\n'),
  };
}

function ignoreNotFound(error: unknown): undefined {
  if (!hasResponseStatus(error, 404)) {
    throw error;
  }
}

/** Each of our conversations is one Chatwoot contact, whose `source_id` is the reference. */
export function createChatwootSupport(
  settings: z.infer<typeof chatwootSettingsSchema>,
): SupportProvider {
  const inboxClient = createProviderClient({
    providerName: 'Chatwoot',
    baseUrl: `${settings.CHATWOOT_URL}/public/api/v1/inboxes/${settings.CHATWOOT_INBOX_IDENTIFIER}`,
    headers: {},
    timeoutMs: settings.PROVIDER_TIMEOUT_MS,
  });
  const adminClient = createProviderClient({
    providerName: 'Chatwoot',
    baseUrl: `${settings.CHATWOOT_URL}/api/v1/accounts/${settings.CHATWOOT_ACCOUNT_ID}`,
    headers: { Authorization: `Bearer ${settings.CHATWOOT_ADMIN_TOKEN}` },
    timeoutMs: settings.PROVIDER_TIMEOUT_MS,
  });

  function listConversations(sourceId: string): Promise<Conversation[]> {
    return inboxClient.sendRequest({
      operation: 'list conversations',
      method: 'GET',
      path: `/contacts/${sourceId}/conversations`,
      responseSchema: z.array(conversationSchema),
    });
  }

  return {
    async openConversation({ conversationId, memberName, attributes }) {
      // Chatwoot returns the existing contact for a `source_id` that it has seen.
      const { source_id: sourceId } = await inboxClient.sendRequest({
        operation: 'create contact',
        method: 'POST',
        path: '/contacts',
        body: { source_id: conversationId, name: memberName, custom_attributes: attributes },
        responseSchema: z.object({ source_id: z.string() }),
      });
      if ((await listConversations(sourceId)).length === 0) {
        await inboxClient.sendRequest({
          operation: 'create conversation',
          method: 'POST',
          path: `/contacts/${sourceId}/conversations`,
          body: { custom_attributes: attributes },
          responseSchema: conversationSchema,
        });
      }
      return sourceId;
    },
    async sendMessage(sourceId, { index, text }) {
      // Chatwoot does not store a client's message id, so a repeat is recognised by position and text.
      const conversations = await listConversations(sourceId);
      const laterMessages = selectMessages(conversations, INCOMING_MESSAGE_TYPE).slice(index);
      if (laterMessages.some(({ content }) => content === text)) {
        return;
      }
      const [conversation] = conversations;
      if (!conversation) {
        throw new ProviderError('Chatwoot contact has no conversation');
      }
      await inboxClient.sendRequest({
        operation: 'create message',
        method: 'POST',
        path: `/contacts/${sourceId}/conversations/${conversation.id}/messages`,
        body: { content: text },
        responseSchema: messageSchema,
      });
    },
    async listReplies(sourceId) {
      // An agent may have deleted the contact.
      const conversations = await listConversations(sourceId).catch(ignoreNotFound);
      return selectMessages(conversations ?? [], OUTGOING_MESSAGE_TYPE).map(toAgentReply);
    },
    async deleteConversation(conversationId) {
      if (!settings.CHATWOOT_ADMIN_TOKEN) {
        return;
      }
      const contact = await inboxClient
        .sendRequest({
          operation: 'retrieve contact',
          method: 'GET',
          path: `/contacts/${conversationId}`,
          responseSchema: z.object({ id: z.number() }),
        })
        .catch(ignoreNotFound);
      if (contact) {
        await adminClient.sendRequest({
          operation: 'delete contact',
          method: 'DELETE',
          path: `/contacts/${contact.id}`,
          responseSchema: z.unknown(),
        });
      }
    },
    readWebhook(webhook) {
      const hmac = createHmac('sha256', settings.CHATWOOT_WEBHOOK_SECRET)
        .update(`${webhook.getHeader('X-Chatwoot-Timestamp')}.`)
        .update(webhook.body);
      assertSignature(webhook.getHeader('X-Chatwoot-Signature'), `sha256=${hmac.digest('hex')}`);
      return parseWebhookEvent(webhook, replyEventSchema)?.conversation.contact_inbox.source_id;
    },
  };
}
