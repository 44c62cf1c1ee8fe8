import { inspect } from 'node:util';
import supertest from 'supertest';
import { beforeEach, describe, expect, it } from 'vitest';
import { startHyperswitchServer } from '../../../test/providerServers/hyperswitchServer.js';
import { toWebhook } from '../../../test/providerServers/providerServer.js';
import { createTestServer } from '../../../test/testServer.js';
import { createHttpApp } from '../../http/httpApp.js';
import { hyperswitchSettingsSchema } from '../payments/hyperswitch.schemas.js';
import { createHyperswitchPayments } from '../payments/hyperswitchPayments.js';
import { createPayoutClaimRoute } from '../payments/payoutClaimPage.js';

const PAYMENT = { paymentId: 'payment-1', amountCents: 7500, description: 'Trade 7K2M-9QXD' };
const REFUND = { refundId: 'refund-1', paymentId: 'payment-1', amountCents: 7500 };
const PAYOUT = { payoutId: 'payout-1', amountCents: 4000, recipientId: 'member-1' };
const CAPTURED = { status: 'succeeded', cardBrand: 'Visa', cardLast4: '4242' };

let hyperswitch, settings, payments, shortTimeoutPayments;

beforeEach(async () => {
  hyperswitch = await startHyperswitchServer();
  settings = hyperswitchSettingsSchema.parse({
    ...hyperswitch.settings,
    PUBLIC_URL: 'https://api.crosslace.test',
  });
  payments = createHyperswitchPayments(settings);
  shortTimeoutPayments = createHyperswitchPayments({ ...settings, PROVIDER_TIMEOUT_MS: 300 });
});

async function createConfirmedPayment(status) {
  const { clientParameters } = await payments.createPayment(PAYMENT);
  hyperswitch.confirmPayment(clientParameters, status);
}

describe('payments', () => {
  it('creates a payment for manual capture', async () => {
    await payments.createPayment(PAYMENT);
    expect(hyperswitch.requests.at(-1).body).toMatchObject({
      amount: 7500,
      capture_method: 'manual',
    });
  });

  it('gives the app the publishable key only', async () => {
    const { clientParameters } = await payments.createPayment(PAYMENT);
    expect(clientParameters.publishableKey).toBe(settings.HYPERSWITCH_PUBLISHABLE_KEY);
    expect(inspect(clientParameters)).not.toContain(settings.HYPERSWITCH_API_KEY);
  });

  it('returns the original payment when Hyperswitch reports a duplicate', async () => {
    hyperswitch.duplicateNextWrite();
    expect(await payments.createPayment(PAYMENT)).toEqual(await payments.createPayment(PAYMENT));
  });

  it.each([
    ['requires_capture', CAPTURED],
    ['succeeded', CAPTURED],
    ['failed', { status: 'declined' }],
    ['requires_customer_action', { status: 'not_authorised' }],
    ['expired', { status: 'cancelled' }],
  ])('reports the result of capturing a payment with status %s', async (status, expected) => {
    await createConfirmedPayment(status);
    expect(await payments.capturePayment('payment-1')).toEqual(expected);
  });

  it('rejects while the processor has not answered', async () => {
    await createConfirmedPayment('processing');
    await expect(payments.capturePayment('payment-1')).rejects.toThrow('no final outcome');
  });

  it('captures once when the first response times out', async () => {
    await createConfirmedPayment();
    hyperswitch.timeOutNextWrite();
    await expect(shortTimeoutPayments.capturePayment('payment-1')).rejects.toThrow('TimeoutError');
    expect(await payments.capturePayment('payment-1')).toEqual(CAPTURED);
    expect(hyperswitch.requests.filter(({ path }) => path.endsWith('/capture'))).toHaveLength(1);
  });

  it('rejects on a 5xx without quoting the API key', async () => {
    await createConfirmedPayment();
    hyperswitch.failNextWrite();
    const error = await payments.capturePayment('payment-1').catch(reason => reason);
    expect(error.message).toContain('status=503');
    expect(inspect(error)).not.toContain(settings.HYPERSWITCH_API_KEY);
  });

  it('treats a payment that Hyperswitch never received as not authorised', async () => {
    expect(await payments.getPayment('payment-1')).toEqual({ status: 'not_authorised' });
  });

  it('does not mistake the 404 of a wrong base URL for a missing payment', async () => {
    const misconfigured = createHyperswitchPayments({
      ...settings,
      HYPERSWITCH_URL: `${hyperswitch.url}/wrong`,
    });
    await expect(misconfigured.getPayment('payment-1')).rejects.toThrow('status=404');
  });

  it.each([
    ['requires_capture', 'cancelled', 'cancelled'],
    ['failed', 'cancelled', 'failed'],
    ['succeeded', 'succeeded', 'succeeded'],
  ])(
    'cancelling a payment with status %s gives %s',
    async (status, expected, expectedAtProvider) => {
      await createConfirmedPayment(status);
      expect(await payments.cancelPayment('payment-1')).toMatchObject({ status: expected });
      expect([...hyperswitch.payments.values()]).toMatchObject([{ status: expectedAtProvider }]);
    },
  );
});

describe('refunds', () => {
  beforeEach(() => createConfirmedPayment('succeeded'));

  it('refunds once when the first response times out', async () => {
    hyperswitch.timeOutNextWrite();
    await expect(shortTimeoutPayments.refundPayment(REFUND)).rejects.toThrow('TimeoutError');
    expect(await payments.refundPayment(REFUND)).toEqual({ status: 'succeeded' });
    expect([...hyperswitch.refunds.values()]).toMatchObject([{ amount: 7500 }]);
  });

  it('reports a refused refund as failed', async () => {
    expect(await payments.refundPayment({ ...REFUND, amountCents: 7501 })).toEqual({
      status: 'failed',
    });
  });

  it('does not report a duplicate as failed', async () => {
    hyperswitch.duplicateNextWrite();
    expect(await payments.refundPayment(REFUND)).toEqual({ status: 'succeeded' });
  });

  it('rejects on a 5xx, whose outcome is unknown', async () => {
    hyperswitch.failNextWrite();
    await expect(payments.refundPayment(REFUND)).rejects.toThrow('status=503');
  });
});

describe('payouts', () => {
  function requestClaimPage(query) {
    const httpApp = createHttpApp(createTestServer().context, [createPayoutClaimRoute(settings)]);
    return supertest(httpApp).get(`/payout-claim${query}`);
  }

  it('gives a claim URL whose page frames the payout link', async () => {
    const { claimUrl } = await payments.sendPayout(PAYOUT);
    const [payout] = hyperswitch.payouts.values();
    const response = await requestClaimPage(new URL(claimUrl).search).expect(200);
    expect(response.text).toContain(`src="${payout.payout_link.link}"`);
    expect(response.headers['content-security-policy']).toContain(`frame-src ${hyperswitch.url}`);
  });

  it('cancels an unclaimed payout whose link has expired, and reports it as failed', async () => {
    await payments.sendPayout(PAYOUT);
    const [payout] = hyperswitch.payouts.values();
    payout.created = '2020-01-01T00:00:00.000Z';
    expect(await payments.sendPayout(PAYOUT)).toEqual({ status: 'failed' });
    expect(payout.status).toBe('cancelled');
  });

  it('keeps markup in a link out of the page', async () => {
    const link = `${hyperswitch.url}/payout_link/"><b>?"><b>#"><b>`;
    const response = await requestClaimPage(`?${new URLSearchParams({ link })}`).expect(200);
    expect(response.text).not.toContain('<b>');
  });

  it.each([
    ['success', 'succeeded'],
    ['initiated', 'pending'],
    ['expired', 'failed'],
  ])('reports status %s as %s on a repeated call', async (status, expected) => {
    await payments.sendPayout(PAYOUT);
    const [payout] = hyperswitch.payouts.values();
    payout.status = status;
    expect(await payments.sendPayout(PAYOUT)).toEqual({ status: expected });
  });
});

describe('webhooks', () => {
  it('returns our id for a signed event', async () => {
    await createConfirmedPayment('succeeded');
    const webhook = hyperswitch.createWebhook(
      'payment_succeeded',
      ...hyperswitch.payments.values(),
    );
    expect(payments.readWebhook(toWebhook(webhook))).toBe('payment-1');
  });

  it('ignores an event about a payment that is not ours', () => {
    const webhook = hyperswitch.createWebhook('payment_succeeded', { metadata: null });
    expect(payments.readWebhook(toWebhook(webhook))).toBeUndefined();
  });

  it('refuses a body that differs from the signed one', () => {
    const webhook = hyperswitch.createWebhook('payment_succeeded', {});
    expect(() => payments.readWebhook(toWebhook({ ...webhook, body: '{}' }))).toThrow('signature');
  });
});
