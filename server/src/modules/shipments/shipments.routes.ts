import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { addressSchema } from '../account/address.schemas.js';
import { tradeSchema } from '../trades/trades.schemas.js';
import { getTrade } from '../trades/trades.service.js';
import { readLabel } from './labels.service.js';
import { changeShippingAddress } from './shippingAddress.service.js';
import { confirmReceipt } from './tracking.service.js';

const PDF_CONTENT_TYPE = 'application/pdf';

export const shipmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/shipments/:id/label',
    operationId: 'getLabel',
    summary: 'Download my inbound label, or any label as an authenticator',
    access: 'session',
    params: idParamsSchema,
    response: { contentTypes: [PDF_CONTENT_TYPE] },
    handler: async ({ context, user, params }) => ({
      body: await readLabel(context, user, params.id),
      contentType: PDF_CONTENT_TYPE,
      fileName: 'crosslace-label.pdf',
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/trades/:id/address',
    operationId: 'changeTradeAddress',
    summary: 'Change or confirm where this trade’s parcel is sent to me',
    access: 'trader',
    params: idParamsSchema,
    body: addressSchema,
    response: tradeSchema,
    errors: { 409: 'The side has not paid, or its parcel has been dispatched.' },
    rateLimit: 'expensive',
    managesTransactions: true,
    async handler({ context, user, params, body }) {
      await changeShippingAddress(context, { tradeId: params.id, userId: user.id }, body);
      return getTrade(context, user.id, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/trades/:id/confirm-receipt',
    operationId: 'confirmReceipt',
    summary: 'Confirm that my onward or return parcel arrived',
    access: 'trader',
    params: idParamsSchema,
    response: tradeSchema,
    errors: { 409: 'No parcel is in transit to the caller.' },
    managesTransactions: true,
    async handler({ context, user, params }) {
      await confirmReceipt(context, { tradeId: params.id, userId: user.id });
      return getTrade(context, user.id, params.id);
    },
  }),
];
