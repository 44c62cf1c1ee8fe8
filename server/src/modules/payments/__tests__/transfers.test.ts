import { describe, expect, test, vi } from 'vitest';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { DAY_MS, HOUR_MS } from '../../../time.js';

async function startCashTrade(status = 'received') {
  const server = createTestServer();
  return { server, trade: await startTrade(server, { status, cashCents: 4000 }) };
}

function listPaidAmounts(server, transferType) {
  const transfers = server.standIns.payments.getLedger()[transferType];
  return transfers
    .filter(({ status }) => status === 'succeeded')
    .map(({ amountCents }) => amountCents);
}

async function exhaustRetries(server) {
  await server.advanceClock(HOUR_MS);
  await server.advanceClock(HOUR_MS);
}

describe('refunds', () => {
  test('the side that did not fail gets its cash and fee back, itemised', async () => {
    const { server, trade } = await startCashTrade();

    await trade.failSide(trade.accepter);

    expect((await trade.readTrade()).refund).toEqual({
      amountCents: 7500,
      status: 'succeeded',
      card: { brand: 'Visa', last4: '4242' },
      lines: [
        { label: 'Cash top-up', amountCents: 4000, status: 'succeeded' },
        { label: 'Authentication and shipping', amountCents: 3500, status: 'succeeded' },
      ],
    });
    expect(listPaidAmounts(server, 'refunds')).toEqual([7500]);
  });

  test('a cash payer who fails gets the cash back but not the fee', async () => {
    const { trade } = await startCashTrade();

    await trade.failSide(trade.sender);

    expect(await trade.readTrade()).toMatchObject({
      refund: { amountCents: 4000 },
      keptFeeCents: 3500,
    });
  });

  test('a second fail after refunded adds a refund for the first', async () => {
    const { server, trade } = await startCashTrade();
    await trade.failSide(trade.sender);

    await trade.failSide(trade.accepter);

    expect(await trade.readTrade()).toMatchObject({
      status: 'refunded',
      refund: { amountCents: 7500 },
      keptFeeCents: 0,
    });
    expect(listPaidAmounts(server, 'refunds')).toEqual([4000, 3500, 3500]);
  });

  test('a pending refund keeps the trade failed, and the return does not wait', async () => {
    const { server, trade } = await startCashTrade();
    server.standIns.faults.injectFault('refundPayment', 'pending');
    await trade.failSide(trade.accepter);

    await trade.dispatchParcelTo(trade.sender);

    expect(await trade.readTrade()).toMatchObject({
      status: 'failed',
      situation: 'return_in_transit',
      statusPill: { label: 'Refund pending' },
      explanation: expect.stringContaining('Your $75 refund is pending'),
    });
    server.standIns.payments.settlePendingTransfers('succeeded');
    await server.advanceClock(HOUR_MS);
    expect(await trade.readStatus()).toBe('refunded');
  });

  test.each(['failed', 'fail_before', 'timeout_after'])(
    'a refund is paid once after %s',
    async fault => {
      const { server, trade } = await startCashTrade();
      server.standIns.faults.injectFault('refundPayment', fault);
      await trade.failSide(trade.accepter);

      await server.advanceClock(HOUR_MS);

      expect(await trade.readStatus()).toBe('refunded');
      expect(listPaidAmounts(server, 'refunds')).toEqual([7500]);
    },
  );

  test('a refund that keeps failing is listed for an authenticator to retry', async () => {
    const { server, trade } = await startCashTrade();
    server.standIns.faults.injectFault('refundPayment', 'failed', 3);
    await trade.failSide(trade.accepter);
    await exhaustRetries(server);
    expect(await trade.listQueueKinds('exceptions')).toEqual(['failed_refund']);
    const [refund] = (await trade.readInspectionSide(trade.sender)).transfers;

    const response = await trade.postConsoleAction(`refunds/${refund.id}/retry`).expect(200);

    expect(response.body.status).toBe('refunded');
    expect(await trade.listQueueKinds('exceptions')).toEqual([]);
  });

  test('a refund that gets no answer for a day is listed too', async () => {
    const { server, trade } = await startCashTrade();
    server.standIns.faults.injectFault('refundPayment', 'fail_before', 10);
    await trade.failSide(trade.accepter);

    await server.advanceClock(DAY_MS);

    expect(await trade.listQueueKinds('exceptions')).toEqual(['failed_refund']);
  });
});

describe('the cash payout', () => {
  async function deliverBothParcels(trade) {
    await trade.deliverParcelTo(trade.sender);
    await trade.deliverParcelTo(trade.accepter);
  }

  test('is held until the trade completes, then paid once', async () => {
    const { server, trade } = await startCashTrade('passed');
    await trade.deliverParcelTo(trade.sender);
    expect(listPaidAmounts(server, 'payouts')).toEqual([]);

    await trade.deliverParcelTo(trade.accepter);
    await trade.accepter.api.post(`/trades/${trade.id}/confirm-receipt`).expect(200);

    expect(listPaidAmounts(server, 'payouts')).toEqual([4000]);
    expect((await trade.readTrade(trade.accepter)).payouts).toMatchObject([
      { kind: 'cash', amountCents: 4000, status: 'succeeded' },
    ]);
    expect((await trade.readTrade(trade.sender)).payouts).toEqual([]);
  });

  test('shows its claim link to the recipient, and keeps the trade active', async () => {
    const { server, trade } = await startCashTrade('passed');
    const claimUrl = 'https://payouts.example.com/claim/1';
    vi.spyOn(server.standIns.payments, 'sendPayout').mockResolvedValue({
      status: 'pending',
      claimUrl,
    });

    await deliverBothParcels(trade);

    expect(await trade.readTrade(trade.accepter)).toMatchObject({
      allowedActions: ['claim_payout'],
      payouts: [{ claimUrl }],
      isSettled: false,
    });
    expect(JSON.stringify(await trade.readTrade(trade.sender))).not.toContain(claimUrl);
  });

  test('stops asking for a claim once the recipient has made one', async () => {
    const { server, trade } = await startCashTrade('passed');
    server.standIns.faults.injectFault('sendPayout', 'unclaimed');
    await deliverBothParcels(trade);

    vi.spyOn(server.standIns.payments, 'sendPayout').mockResolvedValue({ status: 'pending' });
    await server.advanceClock(HOUR_MS);

    expect(await trade.readTrade(trade.accepter)).toMatchObject({
      allowedActions: [],
      payouts: [{ claimUrl: null, statusPill: { label: 'On its way' } }],
    });
  });

  test('is listed for an authenticator when it keeps failing', async () => {
    const { server, trade } = await startCashTrade('passed');
    server.standIns.faults.injectFault('sendPayout', 'failed', 3);
    await deliverBothParcels(trade);
    await exhaustRetries(server);
    expect(await trade.listQueueKinds('exceptions')).toEqual(['failed_payout']);
    const [payout] = (await trade.readInspectionSide(trade.accepter)).transfers;

    await trade.postConsoleAction(`payouts/${payout.id}/confirm`).expect(200);

    expect(listPaidAmounts(server, 'payouts')).toEqual([4000]);
  });
});
