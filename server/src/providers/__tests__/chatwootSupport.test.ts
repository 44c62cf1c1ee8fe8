import { inspect } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import { startChatwootServer } from '../../../test/providerServers/chatwootServer.js';
import { toWebhook } from '../../../test/providerServers/providerServer.js';
import { chatwootSettingsSchema, createChatwootSupport } from '../support/chatwootSupport.js';

const CONVERSATION = {
  conversationId: 'conversation-1',
  memberName: 'jo',
  attributes: { trade_id: 'trade-1' },
};
const MESSAGE = { index: 0, text: 'Where is my parcel?' };

let chatwoot, settings, support, reference;

beforeEach(async () => {
  chatwoot = await startChatwootServer();
  settings = chatwootSettingsSchema.parse(chatwoot.settings);
  support = createChatwootSupport(settings);
  reference = await support.openConversation(CONVERSATION);
});

function listMessageTexts() {
  return chatwoot.contacts.get(reference).conversations[0].messages.map(({ content }) => content);
}

it('opens one conversation with the trade id, even when called again', async () => {
  expect(await support.openConversation(CONVERSATION)).toBe(reference);
  expect([...chatwoot.contacts.values()]).toMatchObject([
    { name: 'jo', conversations: [{ custom_attributes: { trade_id: 'trade-1' } }] },
  ]);
});

it('sends a message once when the first response times out', async () => {
  chatwoot.timeOutNextWrite();
  const shortTimeoutSupport = createChatwootSupport({ ...settings, PROVIDER_TIMEOUT_MS: 300 });
  await expect(shortTimeoutSupport.sendMessage(reference, MESSAGE)).rejects.toThrow('TimeoutError');
  await support.sendMessage(reference, MESSAGE);
  expect(listMessageTexts()).toEqual([MESSAGE.text]);
});

it('sends a second message that has the same text', async () => {
  await support.sendMessage(reference, MESSAGE);
  await support.sendMessage(reference, { ...MESSAGE, index: 1 });
  expect(listMessageTexts()).toEqual([MESSAGE.text, MESSAGE.text]);
});

it.each([422, 503])('rejects on status %i without quoting the inbox or the text', async status => {
  chatwoot.failNextWrite(status);
  const error = await support.sendMessage(reference, MESSAGE).catch(reason => reason);
  expect(error.message).toContain(`status=${status}`);
  expect(inspect(error)).not.toContain(settings.CHATWOOT_INBOX_IDENTIFIER);
  expect(inspect(error)).not.toContain(MESSAGE.text);
});

it('lists only the agents’ messages, with attachments as links', async () => {
  await support.sendMessage(reference, MESSAGE);
  chatwoot.addReply(reference, 'It arrives today.');
  chatwoot.addReply(reference, null, [{ data_url: 'https://support.test/scan.png' }]);
  expect(await support.listReplies(reference)).toEqual([
    { replyId: '2', agentName: 'Noor', text: 'It arrives today.' },
    { replyId: '3', agentName: 'Noor', text: 'https://support.test/scan.png' },
  ]);
});

it('lists no replies for a deleted contact', async () => {
  chatwoot.contacts.clear();
  expect(await support.listReplies(reference)).toEqual([]);
});

it('refuses a webhook whose timestamp differs from the signed one', () => {
  const webhook = chatwoot.addReply(reference, 'Hello');
  expect(support.readWebhook(toWebhook(webhook))).toBe(reference);
  webhook.headers['X-Chatwoot-Timestamp'] = '1';
  expect(() => support.readWebhook(toWebhook(webhook))).toThrow('signature');
});

describe('deleting a conversation', () => {
  it('deletes its contact and no other', async () => {
    await support.openConversation({ ...CONVERSATION, conversationId: 'conversation-2' });
    await support.deleteConversation('conversation-2');
    expect([...chatwoot.contacts.keys()]).toEqual([reference]);
  });

  it('resolves when the contact is already gone', async () => {
    chatwoot.contacts.clear();
    await expect(support.deleteConversation(CONVERSATION.conversationId)).resolves.toBeUndefined();
  });

  it('rejects when the account id is wrong', async () => {
    const misconfigured = createChatwootSupport({ ...settings, CHATWOOT_ACCOUNT_ID: 1 });
    await expect(misconfigured.deleteConversation(CONVERSATION.conversationId)).rejects.toThrow(
      'delete contact failed',
    );
  });

  it('keeps the contact when no administrator token is set', async () => {
    const tokenless = createChatwootSupport({ ...settings, CHATWOOT_ADMIN_TOKEN: undefined });
    await tokenless.deleteConversation(CONVERSATION.conversationId);
    expect(chatwoot.contacts.size).toBe(1);
  });
});
