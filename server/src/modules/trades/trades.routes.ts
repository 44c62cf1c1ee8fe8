import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { tradeSchema } from './trades.schemas.js';
import { getTrade, listTrades } from './trades.service.js';
import { tradeListQuerySchema, tradePageSchema } from './tradeSummary.schemas.js';

export const tradeRoutes = [
  defineRoute({
    method: 'get',
    path: '/trades',
    operationId: 'listTrades',
    summary: 'List my active or settled trades, newest first',
    access: 'trader',
    query: tradeListQuerySchema,
    response: tradePageSchema,
    handler: ({ context, user, query }) => listTrades(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/trades/:id',
    operationId: 'getTrade',
    summary: 'Read one of my trades',
    access: 'trader',
    params: idParamsSchema,
    response: tradeSchema,
    handler: ({ context, user, params }) => getTrade(context, user.id, params.id),
  }),
];
