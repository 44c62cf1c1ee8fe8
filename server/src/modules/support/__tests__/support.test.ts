import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { supportMessages } from '../../../db/schema/support.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../time.js';
import { calculateNextPollTime } from '../support.rules.js';
import { sendMemberReport } from '../support.service.js';
import { deleteSupportData } from '../supportDeletion.service.js';

let server, support, trade, member, messagesPath;

beforeEach(async () => {
  server = createTestServer();
  support = server.standIns.support;
  trade = await startTrade(server);
  member = trade.sender;
  messagesPath = `/trades/${trade.id}/support/messages`;
});

function postMessage(text, author = member) {
  return author.api.post(messagesPath).send({ text });
}

async function listTexts(reader = member) {
  return (await reader.api.get(messagesPath).expect(200)).body.items.map(({ text }) => text);
}

function listForwardedTexts() {
  return support.listConversations().flatMap(({ messages }) => messages.map(({ text }) => text));
}

async function openConversation() {
  await postMessage('Question').expect(201);
  return (await server.api.get('/dev/support')).body.items[0];
}

describe('a member’s message', () => {
  it('reaches the agents with the trade’s id and code', async () => {
    expect(await openConversation()).toMatchObject({
      memberName: member.username,
      attributes: { trade_id: trade.id, trade_code: (await trade.readTrade()).code },
      messages: [{ text: 'Question' }],
    });
  });

  it('is stored while the provider is down', async () => {
    server.standIns.faults.injectFault('openConversation', 'fail_before');
    expect(await openConversation()).toBeUndefined();
    expect(await listTexts()).toEqual(['Question']);
  });

  it.each(['fail_before', 'timeout_after'])(
    'is forwarded once and in order after %s',
    async fault => {
      server.standIns.faults.injectFault('sendMessage', fault);
      await postMessage('First');
      await postMessage('Second');
      await server.runDueJobs();
      await server.advanceClock(MINUTE_MS);
      expect(listForwardedTexts()).toEqual(['First', 'Second']);
    },
  );

  it.each([
    ['blank', '  '],
    ['too long', 'x'.repeat(2001)],
  ])('is refused when %s', async (_description, text) => {
    expect((await postMessage(text).expect(422)).body.field).toBe('text');
  });

  it('is listed with the client id that it was sent with', async () => {
    await member.api.post(messagesPath).send({ text: 'Question', clientId: 'draft-1' });
    expect((await member.api.get(messagesPath)).body.items).toMatchObject([
      { clientId: 'draft-1' },
    ]);
  });

  it('is listed newest first, in pages', async () => {
    await postMessage('First');
    await postMessage('Second');
    const { nextCursor } = (await member.api.get(messagesPath).query({ limit: 1 })).body;
    const { body } = await member.api.get(messagesPath).query({ cursor: nextCursor });
    expect(body).toMatchObject({ items: [{ text: 'First' }], nextCursor: null });
  });
});

describe('access', () => {
  it('hides a conversation from the other trader', async () => {
    await openConversation();
    expect(await listTexts(trade.accepter)).toEqual([]);
  });

  it('gives 404 to a member outside the trade', async () => {
    const outsider = createTrader(server);
    expect((await outsider.api.get(messagesPath)).status).toBe(404);
    expect((await postMessage('Question', outsider)).status).toBe(404);
  });
});

describe('an agent’s reply', () => {
  it('arrives once by polling', async () => {
    support.addAgentReply((await openConversation()).conversationId, 'Answer');
    await server.advanceClock(MINUTE_MS);
    await server.advanceClock(MINUTE_MS);
    expect(await listTexts()).toEqual(['Answer', 'Question']);
  });

  it('is published and notified to that member only', async () => {
    const { conversationId } = await openConversation();
    const events = [];
    server.context.events.on('memberEvent', (userIds, { type }) => events.push([userIds, type]));
    await server.api
      .post(`/dev/support/${conversationId}/reply`)
      .send({ text: 'Answer' })
      .expect(204);
    expect(events).toEqual([
      [[member.id], 'support.message'],
      [[member.id], 'notification.created'],
    ]);
  });

  it('is polled for less often as the conversation ages, then not at all', () => {
    const intervals = [0, HOUR_MS, DAY_MS, 30 * DAY_MS].map(idleMs =>
      calculateNextPollTime(-idleMs, 0),
    );
    expect(intervals).toEqual([MINUTE_MS / 2, 6 * MINUTE_MS, HOUR_MS, null]);
  });
});

describe('a member report', () => {
  beforeEach(async () => {
    sendMemberReport(server.context, member.id, trade.accepter.id, 'Spam', 'Ten offers today');
    await server.runDueJobs();
  });

  async function pollReply(text) {
    support.addAgentReply(support.listConversations()[0].conversationId, text);
    await server.advanceClock(MINUTE_MS);
    await server.advanceClock(MINUTE_MS);
  }

  it('is forwarded with its reason and note', () => {
    expect(listForwardedTexts()).toEqual([
      `Report about @${trade.accepter.username}: Spam\n\nTen offers today`,
    ]);
  });

  it('has its reply shown in the reporter’s notifications', async () => {
    await pollReply('We have warned them.');
    const { body } = await member.api.get('/notifications');
    expect(body.items[0]).toMatchObject({
      title: 'Support replied to your report',
      body: 'We have warned them.',
    });
  });

  it('has its reply e-mailed once, to the reporter only', async () => {
    await pollReply('We have warned them.');
    const mail = server.standIns.mailbox
      .listMessages()
      .filter(({ text }) => text.includes('We have warned them.'));
    expect(mail).toMatchObject([{ to: member.email }]);
  });
});

describe('deleting a member’s data', () => {
  it('deletes their unforwarded messages and keeps the other trader’s', async () => {
    await postMessage('Deleted');
    await postMessage('Kept', trade.accepter);
    deleteSupportData(server.context, member.id);
    await server.runDueJobs();
    expect(server.context.db.select().from(supportMessages).all()).toMatchObject([
      { text: 'Kept' },
    ]);
    expect(listForwardedTexts()).toEqual(['Kept']);
  });

  it('deletes their conversation at the provider, even after an outage', async () => {
    await openConversation();
    server.standIns.faults.injectFault('deleteConversation', 'fail_before');
    deleteSupportData(server.context, member.id);
    await server.runDueJobs();
    await server.advanceClock(MINUTE_MS);
    expect(support.listConversations()).toEqual([]);
  });
});
