import { beforeEach, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { MENTION_BATCH_SIZE } from '../mentionDeletion.service.js';
import { notifyMember } from '../notifications.service.js';

let server, reader;

function sendNotification(member, title) {
  const subject = { type: 'member', id: member.id };
  notifyMember(server.context, member.id, { category: 'followers', title, body: '', subject });
}

async function readTitles() {
  await server.context.outbox.drainDueGroups();
  return (await reader.api.get('/notifications')).body.items.map(item => item.title);
}

beforeEach(async () => {
  server = createTestServer();
  reader = createTrader(server);
  const otherMember = createTrader(server);
  sendNotification(reader, '@leaver followed you');
  Array.from({ length: MENTION_BATCH_SIZE }, () => sendNotification(otherMember, 'Newer'));
  await createTrader(server, { username: 'leaver' }).api.delete('/account').expect(204);
});

it('deletes a mention that is older than the first batch', async () => {
  expect(await readTitles()).toEqual([]);
});

it('keeps a mention of the username’s next owner', async () => {
  sendNotification(reader, '@leaver sent you an offer');
  expect(await readTitles()).toEqual(['@leaver sent you an offer']);
});
