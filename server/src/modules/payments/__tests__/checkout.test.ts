import { describe, expect, test } from 'vitest';
import { DECLINED_CARD_NUMBER } from '../../../../dev/standIns/paymentStandIn.js';
import { createTestServer } from '../../../../test/testServer.js';
import { createTradeParty, startTrade } from '../../../../test/trades.js';
import { DAY_MS, MINUTE_MS } from '../../../time.js';
import { enqueueReconciliation } from '../reconciliation.service.js';

const listProviderStatuses = server =>
  server.standIns.payments.getLedger().payments.map(payment => payment.status);

describe('fees', () => {
  test('each side pays $35 plus $10 for each extra pair that it sends', async () => {
    const server = createTestServer();
    const sender = await createTradeParty(server, { pairCount: 3 });
    const trade = await startTrade(server, { sender, cashCents: 4000 });

    expect((await trade.postCheckout(sender)).body).toMatchObject({
      amountCents: 9500,
      cashCents: 4000,
      feeCents: 5500,
    });
    expect((await trade.readTrade(trade.accepter)).amountDueCents).toBe(3500);
  });

  test('the fee is frozen at acceptance', async () => {
    const server = createTestServer({ BASE_FEE_CENTS: 2000 });
    const trade = await startTrade(server);
    server.context.settings.BASE_FEE_CENTS = 9000;

    expect((await trade.postCheckout(trade.accepter)).body.amountCents).toBe(2000);
  });
});

describe('the primary payer', () => {
  test.each([
    { cashCents: 0, primary: 'accepter', secondary: 'sender' },
    { cashCents: 4000, primary: 'sender', secondary: 'accepter' },
  ])(
    'is the $primary when the sender adds $cashCents cents',
    async ({ cashCents, primary, secondary }) => {
      const trade = await startTrade(createTestServer(), { cashCents });

      expect(await trade.payCharge(trade[secondary])).toMatchObject({
        status: 'awaiting_payment',
        situation: 'awaiting_other_payment',
        labelUrl: null,
      });
      expect((await trade.payCharge(trade[primary])).status).toBe('awaiting_shipment');
      expect((await trade.readTrade(trade[secondary])).allowedActions[0]).toBe('view_label');
    },
  );

  test('does not earn the unpaid side a label', async () => {
    const trade = await startTrade(createTestServer());

    expect((await trade.payCharge(trade.accepter)).labelUrl).not.toBeNull();
    expect(await trade.readTrade(trade.sender)).toMatchObject({
      labelUrl: null,
      allowedActions: ['pay'],
    });
  });
});

describe('checkout', () => {
  test('needs a shipping address', async () => {
    const server = createTestServer();
    const accepter = await createTradeParty(server, { hasAddress: false });
    const trade = await startTrade(server, { accepter });

    expect((await trade.postCheckout(accepter).expect(422)).body.code).toBe('address_required');
  });

  test('returns the same payment when repeated', async () => {
    const trade = await startTrade(createTestServer());

    expect(await trade.authorisePayment(trade.accepter)).toBe(
      await trade.authorisePayment(trade.accepter),
    );
  });

  test('replaces a payment that was declined before any pay request', async () => {
    const trade = await startTrade(createTestServer());
    await trade.authorisePayment(trade.accepter, DECLINED_CARD_NUMBER);

    expect((await trade.payCharge(trade.accepter)).status).toBe('awaiting_shipment');
  });

  test('can be retried after the provider was unreachable', async () => {
    const server = createTestServer();
    const trade = await startTrade(server);
    server.standIns.faults.injectFault('createPayment', 'timeout_after');

    await trade.postCheckout(trade.accepter).expect(503);
    await trade.payCharge(trade.accepter);

    expect(listProviderStatuses(server)).toEqual(['succeeded']);
  });

  test('is refused once the deadline has passed, before the job cancels the trade', async () => {
    const server = createTestServer();
    const trade = await startTrade(server);
    const paymentId = await trade.authorisePayment(trade.accepter);
    server.standIns.clock.advanceTime(DAY_MS);

    await trade.postCheckout(trade.accepter).expect(409);
    await trade.postPayment(trade.accepter, paymentId).expect(409);
  });

  test('releases its authorisation when the trade is cancelled', async () => {
    const server = createTestServer();
    const trade = await startTrade(server);
    await trade.authorisePayment(trade.accepter);

    await server.advanceClock(DAY_MS);

    expect(listProviderStatuses(server)).toEqual(['cancelled']);
  });
});

describe('pay', () => {
  test('gives 402 for a declined card', async () => {
    const trade = await startTrade(createTestServer());
    const paymentId = await trade.authorisePayment(trade.accepter, DECLINED_CARD_NUMBER);

    const response = await trade.postPayment(trade.accepter, paymentId).expect(402);

    expect(response.body.code).toBe('card_declined');
    expect(await trade.readStatus()).toBe('awaiting_payment');
  });

  test('accepts another card after a decline', async () => {
    const trade = await startTrade(createTestServer());
    const paymentId = await trade.authorisePayment(trade.accepter, DECLINED_CARD_NUMBER);
    await trade.postPayment(trade.accepter, paymentId);

    expect((await trade.payCharge(trade.accepter)).charge).toMatchObject({
      status: 'paid',
      card: { brand: 'Visa', last4: '4242' },
    });
  });

  test('gives 402 when no card was entered', async () => {
    const trade = await startTrade(createTestServer());
    const { paymentId } = (await trade.postCheckout(trade.accepter)).body;

    expect((await trade.postPayment(trade.accepter, paymentId).expect(402)).body.code).toBe(
      'card_required',
    );
  });

  test('refuses the other side’s payment', async () => {
    const trade = await startTrade(createTestServer());

    await trade.postPayment(trade.accepter, await trade.authorisePayment(trade.sender)).expect(404);
  });

  test('changes nothing when replayed', async () => {
    const trade = await startTrade(createTestServer());
    const paymentId = await trade.authorisePayment(trade.accepter);
    const { body } = await trade.postPayment(trade.accepter, paymentId);

    await trade.postPayment(trade.accepter, paymentId).expect(200, body);
    await trade.postCheckout(trade.accepter).expect(409);
  });
});

describe('a charge with an unknown result', () => {
  async function startUnknownCharge(fault) {
    const server = createTestServer();
    const trade = await startTrade(server, { cashCents: 4000 });
    const paymentId = await trade.authorisePayment(trade.sender);
    server.standIns.faults.injectFault('capturePayment', fault);
    await trade.postPayment(trade.sender, paymentId).expect(409);
    return { server, trade, paymentId };
  }

  test('blocks a new attempt', async () => {
    const { trade } = await startUnknownCharge('timeout_after');

    expect((await trade.postCheckout(trade.sender).expect(409)).body.code).toBe(
      'payment_processing',
    );
    expect(await trade.readTrade()).toMatchObject({
      situation: 'payment_processing',
      explanation: expect.not.stringContaining('refund'),
      allowedActions: [],
      amountDueCents: 0,
    });
  });

  test.each(['fail_before', 'timeout_after'])(
    'is reconciled to one charge after %s',
    async fault => {
      const { server, trade } = await startUnknownCharge(fault);

      await server.advanceClock(MINUTE_MS);

      expect(await trade.readStatus()).toBe('awaiting_shipment');
      expect(listProviderStatuses(server)).toEqual(['succeeded']);
    },
  );

  test('is reconciled at once when a webhook names it', async () => {
    const { server, trade, paymentId } = await startUnknownCharge('timeout_after');

    await server.context.outbox.drainGroup(enqueueReconciliation(server.context, paymentId));

    expect(await trade.readStatus()).toBe('awaiting_shipment');
  });

  test('is refunded in full if it turns out to have succeeded after cancellation', async () => {
    const { server, trade } = await startUnknownCharge('timeout_after');

    await server.advanceClock(DAY_MS);

    expect(await trade.readTrade()).toMatchObject({
      status: 'cancelled',
      refund: { amountCents: 7500, status: 'succeeded' },
      isSettled: true,
    });
  });

  test('is not captured after cancellation', async () => {
    const { server, trade } = await startUnknownCharge('fail_before');

    await server.advanceClock(DAY_MS);

    expect(listProviderStatuses(server)).toEqual(['cancelled']);
    expect(await trade.readTrade()).toMatchObject({ refund: null, isSettled: true });
  });
});
