import { createHmac } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '../../time.js';
import { ProviderError } from '../providerClient.js';
import { assertSignature, parseWebhookEvent } from '../webhook.js';
import {
  webhookEventSchema,
  type HyperswitchPayment,
  type HyperswitchSettings,
  type HyperswitchTransfer,
} from './hyperswitch.schemas.js';
import { CUSTOMER, HyperswitchClient, PAYMENT, PAYOUT, REFUND } from './HyperswitchClient.js';
import type { PaymentProvider, PaymentState, TransferResult } from './PaymentProvider.js';
import { createClaimUrl } from './payoutClaimPage.js';

/** Longer than a trade can wait for a payment, so a checkout's client secret stays valid. */
const CLIENT_SECRET_LIFETIME_MS = 7 * DAY_MS;
const CLAIM_LINK_LIFETIME_MS = 90 * DAY_MS;

const UNCLAIMED_PAYOUT_STATUS = 'requires_payout_method_data';
const FAILED_TRANSFER_STATUSES = [
  'failed',
  'cancelled',
  'expired',
  'reversed',
  'ineligible',
  'not_permitted',
];

function createUnsettledError(status: string): ProviderError {
  return new ProviderError(`Hyperswitch payment has no final outcome: status=${status}`);
}

function toPaymentState({ status, payment_method_data }: HyperswitchPayment): PaymentState {
  switch (status) {
    case 'succeeded':
      return {
        status,
        cardBrand: payment_method_data?.card?.card_network ?? null,
        cardLast4: payment_method_data?.card?.last4 ?? null,
      };
    case 'requires_capture':
      return { status: 'authorised' };
    case 'failed':
      return { status: 'declined' };
    case 'cancelled':
    case 'expired':
      return { status: 'cancelled' };
    case 'requires_payment_method':
    case 'requires_confirmation':
    case 'requires_customer_action':
      return { status: 'not_authorised' };
    default:
      throw createUnsettledError(status);
  }
}

function isCancellable({ status }: PaymentState): boolean {
  return status === 'authorised' || status === 'not_authorised';
}

function hasClaimLinkExpired({ status, created }: HyperswitchTransfer): boolean {
  return (
    status === UNCLAIMED_PAYOUT_STATUS &&
    Date.parse(created ?? '') + CLAIM_LINK_LIFETIME_MS < Date.now()
  );
}

function toTransferResult(
  transfer: HyperswitchTransfer | undefined,
  settings: HyperswitchSettings,
): TransferResult {
  if (!transfer || FAILED_TRANSFER_STATUSES.includes(transfer.status)) {
    return { status: 'failed' };
  }
  // A refund reports `succeeded`, and a payout `success`.
  if (transfer.status === 'succeeded' || transfer.status === 'success') {
    return { status: 'succeeded' };
  }
  return transfer.status === UNCLAIMED_PAYOUT_STATUS && transfer.payout_link
    ? { status: 'pending', claimUrl: createClaimUrl(settings, transfer.payout_link.link) }
    : { status: 'pending' };
}

export function createHyperswitchPayments(settings: HyperswitchSettings): PaymentProvider {
  const client = new HyperswitchClient(settings);

  async function findPaymentState(paymentId: string): Promise<PaymentState | undefined> {
    const payment = await client.findEntity(PAYMENT, paymentId);
    return payment && toPaymentState(payment);
  }

  async function getPayment(paymentId: string): Promise<PaymentState> {
    return (await findPaymentState(paymentId)) ?? { status: 'not_authorised' };
  }

  return {
    getPayment,
    async createPayment({ paymentId, amountCents, description }) {
      const payment = await client.findOrCreateEntity(PAYMENT, paymentId, {
        amount: amountCents,
        currency: 'USD',
        description,
        profile_id: settings.HYPERSWITCH_PROFILE_ID,
        capture_method: 'manual',
        authentication_type: 'three_ds',
        session_expiry: CLIENT_SECRET_LIFETIME_MS / SECOND_MS,
      });
      if (!payment?.client_secret) {
        throw new ProviderError(`Hyperswitch refused to create paymentId=${paymentId}`);
      }
      return {
        clientParameters: {
          paymentUrl: `${settings.HYPERSWITCH_URL}/payments/${client.toProviderId(paymentId)}`,
          publishableKey: settings.HYPERSWITCH_PUBLISHABLE_KEY,
          clientSecret: payment.client_secret,
        },
      };
    },
    async capturePayment(paymentId) {
      let state = await getPayment(paymentId);
      if (state.status === 'authorised') {
        state = toPaymentState(await client.sendPaymentAction(paymentId, 'capture'));
      }
      if (state.status === 'authorised') {
        throw createUnsettledError(state.status);
      }
      return state;
    },
    async cancelPayment(paymentId) {
      let state = await findPaymentState(paymentId);
      if (state && isCancellable(state)) {
        state = toPaymentState(await client.sendPaymentAction(paymentId, 'cancel'));
      }
      if (state && isCancellable(state)) {
        throw createUnsettledError(state.status);
      }
      return state?.status === 'succeeded' ? state : { status: 'cancelled' };
    },
    async refundPayment({ refundId, paymentId, amountCents }) {
      const refund = await client.findOrCreateEntity(REFUND, refundId, {
        payment_id: client.toProviderId(paymentId),
        amount: amountCents,
      });
      return toTransferResult(refund, settings);
    },
    async sendPayout({ payoutId, amountCents, recipientId }) {
      await client.findOrCreateEntity(CUSTOMER, recipientId, {});
      const payout = await client.findOrCreateEntity(PAYOUT, payoutId, {
        amount: amountCents,
        currency: 'USD',
        profile_id: settings.HYPERSWITCH_PROFILE_ID,
        customer_id: client.toProviderId(recipientId),
        payout_link: true,
        auto_fulfill: true,
        session_expiry: CLAIM_LINK_LIFETIME_MS / SECOND_MS,
      });
      // Hyperswitch expires the link but leaves its payout waiting. Cancelling allows a new one.
      if (payout && hasClaimLinkExpired(payout)) {
        return toTransferResult(await client.cancelPayout(payoutId), settings);
      }
      return toTransferResult(payout, settings);
    },
    readWebhook(webhook) {
      const hmac = createHmac('sha512', settings.HYPERSWITCH_WEBHOOK_SECRET).update(webhook.body);
      assertSignature(webhook.getHeader('X-Webhook-Signature-512'), hmac.digest('hex'));
      return parseWebhookEvent(webhook, webhookEventSchema)?.content.object.metadata.crosslace_id;
    },
  };
}
