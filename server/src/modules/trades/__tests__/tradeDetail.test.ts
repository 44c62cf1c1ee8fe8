import { describe, expect, test } from 'vitest';
import { createTestServer } from '../../../../test/testServer.js';
import { createTradeParty, FAIL_NOTE, startTrade } from '../../../../test/trades.js';

const listStepStates = timeline => timeline.map(step => [step.label, step.state]);

describe('after a fail', () => {
  async function startReturns() {
    const trade = await startTrade(createTestServer(), { status: 'received', cashCents: 4000 });
    await trade.passSide(trade.sender);
    await trade.failSide(trade.accepter);
    await trade.dispatchParcelTo(trade.sender);
    await trade.dispatchParcelTo(trade.accepter);
    return trade;
  }

  test('the sender of the failed pair reads the reason and the return’s progress', async () => {
    const trade = await startReturns();

    const view = await trade.readTrade(trade.accepter);

    expect(view).toMatchObject({
      statusPill: { label: 'Did not pass inspection', tone: 'danger' },
      headline: 'Your pair is on its way back to you',
      allowedActions: ['confirm_receipt', 'request_review'],
    });
    expect(view.sides[1].pairs[0].evidence).toMatchObject({
      reasonLabel: 'Condition differs from the listing',
      note: FAIL_NOTE,
    });
    expect(listStepStates(view.returnTimeline)).toEqual([
      ['Did not pass inspection', 'failed'],
      ['Shipped back to you', 'current'],
      ['Back in your Closet', 'upcoming'],
    ]);
  });

  test('the other trader reads that their pair and money are coming back', async () => {
    const trade = await startReturns();

    expect(await trade.readTrade(trade.sender)).toMatchObject({
      statusPill: { label: 'Refunded in full', tone: 'success' },
      headline: 'Your pair and your $75 are coming back',
      explanation: `Your pair passed. The pair from @${trade.accepter.username} did not.`,
      allowedActions: ['confirm_receipt', 'find_another_owner'],
    });
  });

  test('both traders read that neither side passed when both fail', async () => {
    const trade = await startTrade(createTestServer(), { status: 'received' });

    await trade.failSide(trade.sender);
    await trade.failSide(trade.accepter);

    for (const trader of trade.traders) {
      expect((await trade.readTrade(trader)).explanation).toContain('Neither side passed');
    }
  });

  test('one failed pair of five sends the whole parcel back and holds only that pair', async () => {
    const server = createTestServer();
    const sender = await createTradeParty(server, { pairCount: 5 });
    const trade = await startTrade(server, { sender, status: 'received' });

    await trade.failSide(sender);

    expect(await trade.readTrade(sender)).toMatchObject({
      headline: 'We’re sending your pairs back to you',
      explanation: expect.stringContaining('1 of your 5 pairs didn’t pass inspection'),
    });
    expect(
      sender.pairs.map((_pair, index) => trade.readPairRow(sender, index).inspectionHold),
    ).toEqual(['needs_correction', null, null, null, null]);
  });
});

test('the timeline marks the last step reached as current', async () => {
  const trade = await startTrade(createTestServer(), { status: 'in_transit' });

  expect(listStepStates((await trade.readTrade()).timeline).slice(1, 4)).toEqual([
    ['Paid', 'done'],
    ['Shipped to our centre', 'current'],
    ['Arrived at our centre', 'upcoming'],
  ]);
});

test('one shoe in two sizes is labelled a size swap', async () => {
  const server = createTestServer();
  const sender = await createTradeParty(server);
  const accepter = await createTradeParty(server, { shoeId: sender.pairs[0].shoeId, sizeUS: 11 });

  const trade = await startTrade(server, { sender, accepter });

  expect((await trade.readTrade()).isSizeSwap).toBe(true);
});

describe('notifications', () => {
  test('deadlines, money and returns are e-mailed, each once', async () => {
    const server = createTestServer();
    const trade = await startTrade(server, { status: 'received', cashCents: 4000 });
    await trade.failSide(trade.accepter);
    await trade.deliverParcelTo(trade.sender);

    await server.runDueJobs();

    const { items } = (await server.api.get('/dev/mailbox').query({ to: trade.sender.email })).body;
    expect(items.map(mail => mail.subject).sort()).toEqual([
      'Pay $75 to secure this trade',
      'Ship your pair to our centre',
      'We’ve refunded $75',
      'Your pair and your $75 are coming back',
      'Your pair is back with you',
      'Your return has shipped',
    ]);
  });

  test('trade.updated goes to the two traders', async () => {
    const server = createTestServer();
    const trade = await startTrade(server, { status: 'in_transit' });
    const published = [];
    server.context.events.on('memberEvent', (userIds, event) =>
      published.push({ userIds, ...event }),
    );

    await trade.receiveParcel(trade.sender);

    expect(published.filter(event => event.type === 'trade.updated')).toEqual([
      { type: 'trade.updated', tradeId: trade.id, userIds: [trade.sender.id, trade.accepter.id] },
    ]);
  });
});
