import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { shoeSchema } from '../catalogue/catalogue.schemas.js';
import { getShoe } from '../catalogue/catalogue.service.js';

export const marketRoutes = [
  defineRoute({
    method: 'get',
    path: '/shoes/:id',
    operationId: 'getShoeDetail',
    summary: 'Read a shoe',
    access: 'session',
    params: idParamsSchema,
    response: shoeSchema,
    handler: ({ context, params }) => getShoe(context, params.id),
  }),
];
