import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.js';
import { createTraderWithPair, readOffer, sendOnePairOffer } from '../offers.js';
import { startTrade } from '../trades.js';
import { startServerProcess } from './serverProcess.js';

const CONCURRENT_REQUEST_COUNT = 50;

const runConcurrently = sendRequest =>
  Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, sendRequest));

const waitForStatus = (trade, status) =>
  expect.poll(() => trade.readStatus(), { timeout: 30_000 }).toBe(status);

test('a process killed between a charge and its commit records that one charge on restart', async () => {
  const server = await startServerProcess(['after', 'capturePayment']);
  const trade = await startTrade(server, { cashCents: 4000 });
  const paymentId = await trade.authorisePayment(trade.sender);
  await expect(trade.postPayment(trade.sender, paymentId)).rejects.toThrow();
  expect(await server.waitForExit()).toBe('SIGKILL');

  await server.startProcess();

  await waitForStatus(trade, 'awaiting_shipment');
  await trade.postPayment(trade.sender, paymentId).expect(200);
  expect(server.standIns.payments.getLedger().payments).toMatchObject([
    { status: 'succeeded', amountCents: 7500 },
  ]);
});

test.each(['before', 'after'])(
  'a process killed just %s a fail’s refund ends with one refund',
  async timing => {
    const server = await startServerProcess([timing, 'refundPayment']);
    const trade = await startTrade(server, { status: 'received', cashCents: 4000 });
    await expect(trade.failSide(trade.accepter)).rejects.toThrow();
    expect(await server.waitForExit()).toBe('SIGKILL');

    await server.startProcess();

    await waitForStatus(trade, 'refunded');
    expect(server.standIns.payments.getLedger().refunds).toMatchObject([
      { status: 'succeeded', amountCents: 7500 },
    ]);
    expect(await trade.listQueueKinds('toReturn')).toHaveLength(2);
  },
);

test('the offer, payment and shipping deadlines apply after a restart', async () => {
  const server = await startServerProcess();
  const sender = createTraderWithPair(server);
  const offer = await sendOnePairOffer(sender, createTraderWithPair(server));
  const unpaidTrade = await startTrade(server);
  const unshippedTrade = await startTrade(server, { status: 'awaiting_shipment' });

  await server.killProcess();
  server.standIns.clock.advanceTime(5 * DAY_MS);
  await server.startProcess();

  await waitForStatus(unpaidTrade, 'cancelled');
  await waitForStatus(unshippedTrade, 'cancelled');
  expect((await readOffer(sender, offer)).status).toBe('expired');
});

test('50 concurrent accepts for one pair create one trade', async () => {
  const server = await startServerProcess();
  const owner = createTraderWithPair(server);
  const offers = await runConcurrently(() => sendOnePairOffer(createTraderWithPair(server), owner));

  const responses = await Promise.all(
    offers.map(offer => owner.api.post(`/offers/${offer.id}/accept`)),
  );

  expect(responses.map(response => response.status).sort()).toEqual([
    200,
    ...Array(CONCURRENT_REQUEST_COUNT - 1).fill(409),
  ]);
  expect((await owner.api.get('/trades')).body.items).toHaveLength(1);
});

test('50 concurrent payments for one side make one charge', async () => {
  const server = await startServerProcess();
  const trade = await startTrade(server, { cashCents: 4000 });
  const paymentIds = await runConcurrently(() => trade.authorisePayment(trade.sender));

  await Promise.all(
    paymentIds.map(paymentId => trade.postPayment(trade.sender, paymentId).expect(200)),
  );

  expect(server.standIns.payments.getLedger().payments).toMatchObject([
    { status: 'succeeded', amountCents: 7500 },
  ]);
  expect(
    (await trade.readTrade()).events.filter(event => event.type === 'payment_succeeded'),
  ).toHaveLength(1);
});
