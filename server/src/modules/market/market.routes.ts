import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { getVisibleShoe } from '../catalogue/catalogue.service.js';
import {
  ownerListingSchema,
  ownersQuerySchema,
  pastTradeSchema,
  pastTradesQuerySchema,
  shoeDetailQuerySchema,
  shoeDetailSchema,
} from './market.schemas.js';
import { listOwners } from './owners.service.js';
import { listPastTrades } from './pastTrades.service.js';
import { getShoeDetail } from './shoeDetail.service.js';

export const marketRoutes = [
  defineRoute({
    method: 'get',
    path: '/shoes/:id',
    operationId: 'getShoeDetail',
    summary: 'Read a shoe with its market data',
    access: 'session',
    params: idParamsSchema,
    query: shoeDetailQuerySchema,
    response: shoeDetailSchema,
    handler: ({ context, user, params, query }) =>
      getShoeDetail(context, user, params.id, query.sizeUS),
  }),
  defineRoute({
    method: 'get',
    path: '/shoes/:id/trades',
    operationId: 'listShoeTrades',
    summary: 'List a shoe’s completed trades, newest first',
    access: 'session',
    params: idParamsSchema,
    query: pastTradesQuerySchema,
    response: createPageSchema(pastTradeSchema),
    handler: ({ context, user, params, query }) =>
      listPastTrades(context, getVisibleShoe(context, user, params.id), query),
  }),
  defineRoute({
    method: 'get',
    path: '/shoes/:id/owners',
    operationId: 'listShoeOwners',
    summary: 'List the pairs of a shoe that I can ask for, mutual matches first',
    access: 'trader',
    params: idParamsSchema,
    query: ownersQuerySchema,
    response: createPageSchema(ownerListingSchema),
    errors: { 409: 'The pair to swap cannot be offered.' },
    handler: ({ context, user, params, query }) => listOwners(context, user, params.id, query),
  }),
];
