import { expect, test } from 'vitest';
import { createTestServer } from '../../../../test/testServer.js';
import { createTradeParty, startTrade } from '../../../../test/trades.js';
import { countTradesNeedingAction, listUnsettledTrades } from '../trades.service.js';

const readPage = async (member, query) =>
  (await member.api.get('/trades').query(query).expect(200)).body;

test('a summary says what each side gives and what the member must do', async () => {
  const trade = await startTrade(createTestServer(), { cashCents: 4000 });

  expect((await readPage(trade.sender, { segment: 'active' })).items).toMatchObject([
    {
      id: trade.id,
      code: expect.stringMatching(/^\w{4}-\w{4}$/),
      headline: 'Pay $75 to secure this trade',
      needsAction: true,
      otherMember: { id: trade.accepter.id },
      give: { shoeId: trade.sender.pairs[0].shoeId },
      get: { shoeId: trade.accepter.pairs[0].shoeId },
      cashPayerId: trade.sender.id,
    },
  ]);
});

test('only a side that must act is counted', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'awaiting_shipment' });

  await trade.shipParcel(trade.sender);

  expect(trade.traders.map(({ id }) => countTradesNeedingAction(server.context, id))).toEqual([
    0, 1,
  ]);
});

test('a refunded trade stays active until both parcels are back', async () => {
  const server = createTestServer();
  const trade = await startTrade(server, { status: 'received' });
  await trade.failSide(trade.accepter);
  await trade.deliverParcelTo(trade.sender);
  expect(listUnsettledTrades(server.context, trade.sender.id)).toMatchObject([
    { status: 'refunded' },
  ]);

  await trade.deliverParcelTo(trade.accepter);

  expect((await readPage(trade.sender, { segment: 'active' })).items).toEqual([]);
  expect((await readPage(trade.sender, { segment: 'history' })).items).toMatchObject([
    { id: trade.id },
  ]);
});

test('pages run newest first', async () => {
  const server = createTestServer();
  const member = await createTradeParty(server, { pairCount: 3 });
  const tradeIds = [];
  for (const pair of member.pairs) {
    tradeIds.unshift((await startTrade(server, { sender: { ...member, pairs: [pair] } })).id);
  }

  const firstPage = await readPage(member, { limit: 2 });
  const secondPage = await readPage(member, { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(tradeIds);
  expect(secondPage.nextCursor).toBeNull();
});
