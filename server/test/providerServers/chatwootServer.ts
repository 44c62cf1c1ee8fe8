import { createHmac } from 'node:crypto';
import { Router } from 'express';
import { startProviderServer } from './providerServer.js';

const SETTINGS = {
  CHATWOOT_INBOX_IDENTIFIER: 'chatwoot-inbox-identifier',
  CHATWOOT_WEBHOOK_SECRET: 'chatwoot-webhook-secret',
  CHATWOOT_ACCOUNT_ID: '7',
  CHATWOOT_ADMIN_TOKEN: 'chatwoot-admin-token',
};
const CONTACTS_PATH = `/public/api/v1/inboxes/${SETTINGS.CHATWOOT_INBOX_IDENTIFIER}/contacts`;
const CONTACT_PATH = `${CONTACTS_PATH}/:sourceId`;
const CONVERSATIONS_PATH = `${CONTACT_PATH}/conversations`;
const ACCOUNT_PATH = `/api/v1/accounts/${SETTINGS.CHATWOOT_ACCOUNT_ID}`;

function addMessage(contact, fields) {
  const [{ messages }] = contact.conversations;
  messages.push({ ...fields, id: messages.length + 1 });
  return messages.at(-1);
}

function createRouter(contacts) {
  const router = Router();
  let nextContactId = 1;
  router.post(CONTACTS_PATH, ({ body: { source_id, name } }, response) => {
    contacts.set(
      source_id,
      contacts.get(source_id) ?? { id: nextContactId++, name, conversations: [] },
    );
    response.json({ source_id, name });
  });
  router.use(CONTACT_PATH, ({ params }, response, next) =>
    contacts.has(params.sourceId) ? next() : response.status(404).json({ error: 'Not found' }),
  );
  router.get(CONTACT_PATH, ({ params }, response) =>
    response.json({ id: contacts.get(params.sourceId).id, source_id: params.sourceId }),
  );
  router.get(CONVERSATIONS_PATH, ({ params }, response) =>
    response.json(contacts.get(params.sourceId).conversations),
  );
  router.post(CONVERSATIONS_PATH, ({ params, body }, response) => {
    const { conversations } = contacts.get(params.sourceId);
    conversations.push({ ...body, id: conversations.length + 1, messages: [] });
    response.json(conversations.at(-1));
  });
  router.post(`${CONVERSATIONS_PATH}/:id/messages`, ({ params, body }, response) =>
    response.json(
      addMessage(contacts.get(params.sourceId), { content: body.content, message_type: 0 }),
    ),
  );
  router.delete(`${ACCOUNT_PATH}/contacts/:id`, (request, response) => {
    if (request.get('Authorization') !== `Bearer ${SETTINGS.CHATWOOT_ADMIN_TOKEN}`) {
      return response.status(401).json({ error: 'Invalid Access Token' });
    }
    const [sourceId] = [...contacts].find(([, { id }]) => id === Number(request.params.id));
    contacts.delete(sourceId);
    response.end();
  });
  return router;
}

export function createReplyWebhook(sourceId) {
  const body = JSON.stringify({
    event: 'message_created',
    message_type: 'outgoing',
    conversation: { contact_inbox: { source_id: sourceId } },
  });
  return { body, headers: signChatwootWebhook(body) };
}

/** Returns the headers that authenticate `body`. */
export function signChatwootWebhook(body) {
  const timestamp = '1799064000';
  const digest = createHmac('sha256', SETTINGS.CHATWOOT_WEBHOOK_SECRET)
    .update(`${timestamp}.`)
    .update(body)
    .digest('hex');
  return { 'X-Chatwoot-Timestamp': timestamp, 'X-Chatwoot-Signature': `sha256=${digest}` };
}

export async function startChatwootServer() {
  const contacts = new Map();
  const server = await startProviderServer(createRouter(contacts));
  return {
    ...server,
    contacts,
    settings: { ...SETTINGS, CHATWOOT_URL: server.url },
    /** Adds an agent's message, and returns the webhook that reports it. */
    addReply(sourceId, content, attachments) {
      addMessage(contacts.get(sourceId), {
        content,
        attachments,
        message_type: 1,
        sender: { available_name: 'Noor' },
      });
      return createReplyWebhook(sourceId);
    },
  };
}
