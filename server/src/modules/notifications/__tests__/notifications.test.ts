import { beforeEach, describe, expect, it } from 'vitest';
import { createTrader } from '../../../../test/members.js';
import { createTestServer } from '../../../../test/testServer.js';
import { notifyMember } from '../notifications.service.js';

let server, trader;

beforeEach(() => {
  server = createTestServer();
  trader = createTrader(server);
});

async function sendNotification(delivery = 'inbox', title = 'Ship your pair') {
  const subject = { type: 'trade', id: 'trade-1' };
  notifyMember(server.context, trader.id, {
    category: 'tradeUpdates',
    title,
    body: 'By Friday.',
    subject,
    delivery,
  });
  await server.runDueJobs();
}

async function readDeliveryCounts() {
  const { body } = await trader.api.get('/notifications/unread-count');
  return { ...body, mailCount: server.standIns.mailbox.listMessages(trader.email).length };
}

describe('delivery', () => {
  it.each([
    ['inbox', true, { unreadCount: 1, mailCount: 0 }],
    ['email', true, { unreadCount: 1, mailCount: 1 }],
    ['email', false, { unreadCount: 0, mailCount: 0 }],
    ['essential', false, { unreadCount: 0, mailCount: 1 }],
  ])('%s with the category set to %s', async (delivery, tradeUpdates, expected) => {
    await trader.api.patch('/account/notification-settings').send({ tradeUpdates });
    await sendNotification(delivery);
    expect(await readDeliveryCounts()).toEqual(expected);
  });

  it('links the e-mail to its subject', async () => {
    await sendNotification('email');
    expect(server.standIns.mailbox.listMessages()[0].text).toContain('/app/trades/trade-1');
  });
});

describe('inbox', () => {
  it('pages newest first', async () => {
    await sendNotification('inbox', 'First');
    await sendNotification('inbox', 'Second');
    const { body: firstPage } = await trader.api.get('/notifications?limit=1');
    const { body: secondPage } = await trader.api.get(
      `/notifications?limit=1&cursor=${firstPage.nextCursor}`,
    );
    expect([firstPage.items[0].title, secondPage.items[0].title, secondPage.nextCursor]).toEqual([
      'Second',
      'First',
      null,
    ]);
  });

  it('marks only the given notification as read', async () => {
    await sendNotification();
    await sendNotification();
    const { body } = await trader.api.get('/notifications');
    await trader.api.post('/notifications/read').send({ id: body.items[0].id }).expect(204);
    expect((await readDeliveryCounts()).unreadCount).toBe(1);
  });

  it('hides a notification from another member', async () => {
    await sendNotification();
    const { body } = await trader.api.get('/notifications');
    await createTrader(server).api.get(`/notifications/${body.items[0].id}`).expect(404);
  });
});
