import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { lookUpParcel } from './lookup.service.js';
import {
  lookupQuerySchema,
  lookupResultSchema,
  queueCountsSchema,
  queuePageSchema,
  queueParamsSchema,
} from './queues.schemas.js';
import { getQueueCounts, listQueue } from './queues.service.js';

export const queueRoutes = [
  defineRoute({
    method: 'get',
    path: '/inspection-queues',
    operationId: 'getQueueCounts',
    summary: 'Count the entries of each console queue',
    access: 'authenticator',
    response: queueCountsSchema,
    handler: ({ context }) => getQueueCounts(context),
  }),
  defineRoute({
    method: 'get',
    path: '/inspection-queues/:queue',
    operationId: 'listQueue',
    summary: 'List a console queue, oldest first',
    access: 'authenticator',
    params: queueParamsSchema,
    query: pageQuerySchema,
    response: queuePageSchema,
    handler: ({ context, params, query }) => listQueue(context, params.queue, query),
  }),
  defineRoute({
    method: 'get',
    path: '/parcel-lookup',
    operationId: 'lookUpParcel',
    summary: 'Find a trade by QR payload, code or tracking number',
    access: 'authenticator',
    query: lookupQuerySchema,
    response: lookupResultSchema,
    errors: { 404: 'Nothing matches the code.' },
    handler: ({ context, query }) => lookUpParcel(context, query.code),
  }),
];
