import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { supportMessageInputSchema, supportMessageSchema } from './support.schemas.js';
import { listSupportMessages, sendSupportMessage } from './tradeSupport.service.js';

export const supportRoutes = [
  defineRoute({
    method: 'get',
    path: '/trades/:id/support/messages',
    operationId: 'listSupportMessages',
    summary: 'List my support conversation about a trade, newest first',
    access: 'trader',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(supportMessageSchema),
    handler: ({ context, user, params, query }) =>
      listSupportMessages(context, { tradeId: params.id, userId: user.id }, query),
  }),
  defineRoute({
    method: 'post',
    path: '/trades/:id/support/messages',
    operationId: 'sendSupportMessage',
    summary: 'Send support a message about a trade',
    access: 'trader',
    params: idParamsSchema,
    body: supportMessageInputSchema,
    response: supportMessageSchema,
    status: 201,
    rateLimit: 'expensive',
    handler: ({ context, user, params, body }) =>
      sendSupportMessage(context, { tradeId: params.id, userId: user.id }, body),
  }),
];
