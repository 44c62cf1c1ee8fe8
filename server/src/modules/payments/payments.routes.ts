import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { tradeSchema } from '../trades/trades.schemas.js';
import { getTrade } from '../trades/trades.service.js';
import { capturePayment, startCheckout } from './checkout.service.js';
import { checkoutSchema, payBodySchema } from './payments.schemas.js';

export const paymentRoutes = [
  defineRoute({
    method: 'post',
    path: '/trades/:id/checkout',
    operationId: 'startCheckout',
    summary: 'Create the payment that my card then authorises',
    access: 'trader',
    params: idParamsSchema,
    response: checkoutSchema,
    errors: {
      409: 'The side has paid, a charge is unresolved, or the trade has ended.',
      503: 'The payment provider is unreachable.',
    },
    managesTransactions: true,
    handler: ({ context, user, params }) =>
      startCheckout(context, { tradeId: params.id, userId: user.id }),
  }),
  defineRoute({
    method: 'post',
    path: '/trades/:id/pay',
    operationId: 'payTrade',
    summary: 'Capture my authorised payment',
    access: 'trader',
    params: idParamsSchema,
    body: payBodySchema,
    response: tradeSchema,
    errors: {
      402: 'The card was declined or never authorised.',
      409: 'The result is not known yet, or the trade has ended.',
    },
    managesTransactions: true,
    async handler({ context, user, params, body }) {
      await capturePayment(context, { tradeId: params.id, userId: user.id }, body.paymentId);
      return getTrade(context, user.id, params.id);
    },
  }),
];
