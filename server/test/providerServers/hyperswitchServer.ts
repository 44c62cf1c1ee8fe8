import { createHmac } from 'node:crypto';
import { Router } from 'express';
import { startProviderServer } from './providerServer.js';

const SETTINGS = {
  HYPERSWITCH_API_KEY: 'hyperswitch-api-key',
  HYPERSWITCH_PUBLISHABLE_KEY: 'hyperswitch-publishable-key',
  HYPERSWITCH_PROFILE_ID: 'profile',
  HYPERSWITCH_WEBHOOK_SECRET: 'hyperswitch-webhook-secret',
  HYPERSWITCH_ID_SECRET: 'hyperswitch-id-secret-of-32-characters',
};

/** Returns the headers that authenticate `body`. */
export function signHyperswitchWebhook(body) {
  const hmac = createHmac('sha512', SETTINGS.HYPERSWITCH_WEBHOOK_SECRET).update(body);
  return { 'X-Webhook-Signature-512': hmac.digest('hex') };
}

function sendError(response, status, code) {
  response.status(status).json({ error: { type: 'invalid_request', message: code, code } });
}

function toPayment({ payment_id, amount, currency, metadata }) {
  return {
    payment_id,
    amount,
    currency,
    metadata,
    status: 'requires_payment_method',
    client_secret: `${payment_id}_secret`,
    merchant_id: 'merchant',
    processor_merchant_id: 'merchant',
    net_amount: amount,
    amount_capturable: amount,
    payment_method: 'card',
    payment_method_data: { card: { last4: '4242', card_network: 'Visa' } },
    attempt_count: 1,
  };
}

function toPayout({ payout_id, amount, currency, customer_id, profile_id, metadata }, origin) {
  return {
    payout_id,
    amount,
    currency,
    customer_id,
    profile_id,
    metadata,
    status: 'requires_payout_method_data',
    created: new Date().toISOString(),
    payout_link: {
      payout_link_id: 'link',
      link: `${origin}/payout_link/merchant/${payout_id}?locale=en`,
    },
    merchant_id: 'merchant',
    auto_fulfill: true,
    client_secret: `${payout_id}_secret`,
    return_url: origin,
    business_country: 'US',
    entity_type: 'Individual',
    recurring: false,
  };
}

function addResourceRoutes(router, name, createPath, entities, toEntity) {
  router.get(`/${name}s/:id`, ({ params }, response) =>
    entities.has(params.id)
      ? response.json(entities.get(params.id))
      : sendError(response, 404, 'HE_02'),
  );
  router.post(createPath, ({ body, host }, response) => {
    const id = body[`${name}_id`];
    if (entities.has(id)) {
      return sendError(response, 400, 'HE_01');
    }
    entities.set(id, toEntity(body, `http://${host}`));
    response.json(entities.get(id));
  });
}

function createRouter({ customers, payments, refunds, payouts }) {
  const router = Router();
  router.use((request, response, next) =>
    request.get('api-key') === SETTINGS.HYPERSWITCH_API_KEY
      ? next()
      : sendError(response, 401, 'IR_01'),
  );
  router.post('/payments/:id/:action', ({ params: { id, action } }, response) => {
    const payment = payments.get(id);
    const isAllowed =
      action === 'capture'
        ? payment.status === 'requires_capture'
        : payment.status.startsWith('requires_');
    if (!isAllowed) {
      return sendError(response, 400, 'IR_14');
    }
    payment.status = action === 'capture' ? 'succeeded' : 'cancelled';
    response.json(payment);
  });
  router.post('/refunds', ({ body }, response, next) => {
    const payment = payments.get(body.payment_id);
    const isCovered = payment.status === 'succeeded' && body.amount <= payment.amount;
    return isCovered ? next() : sendError(response, 400, 'IR_13');
  });
  router.post('/payouts/create', ({ body }, response, next) =>
    customers.has(body.customer_id) ? next() : sendError(response, 404, 'HE_02'),
  );
  router.post('/payouts/:id/cancel', ({ params }, response) =>
    response.json(Object.assign(payouts.get(params.id), { status: 'cancelled' })),
  );
  addResourceRoutes(router, 'customer', '/customers', customers, body => ({
    ...body,
    created_at: '2027-01-04T12:00:00Z',
  }));
  addResourceRoutes(router, 'payment', '/payments', payments, toPayment);
  addResourceRoutes(router, 'refund', '/refunds', refunds, body => ({
    ...body,
    currency: 'USD',
    connector: 'stripe',
    status: 'succeeded',
  }));
  addResourceRoutes(router, 'payout', '/payouts/create', payouts, toPayout);
  return router;
}

export async function startHyperswitchServer() {
  const state = {
    customers: new Map(),
    payments: new Map(),
    refunds: new Map(),
    payouts: new Map(),
  };
  const server = await startProviderServer(createRouter(state));
  return {
    ...server,
    ...state,
    settings: { ...SETTINGS, HYPERSWITCH_URL: server.url },
    /** Has the effect of the app's card adapter on the payment that `clientParameters` names. */
    confirmPayment({ paymentUrl }, status = 'requires_capture') {
      state.payments.get(paymentUrl.split('/').at(-1)).status = status;
    },
    createWebhook(eventType, object) {
      const body = JSON.stringify({
        merchant_id: 'merchant',
        event_id: 'event',
        event_type: eventType,
        content: { type: `${eventType.split('_')[0]}_details`, object },
      });
      return { body, headers: signHyperswitchWebhook(body) };
    },
  };
}
