import { defineRoute } from '../../http/route.js';
import { brandListSchema } from './catalogue.schemas.js';
import { listBrands } from './catalogue.service.js';

export const catalogueRoutes = [
  defineRoute({
    method: 'get',
    path: '/brands',
    operationId: 'listBrands',
    summary: 'List the catalogue’s brands, largest first',
    access: 'session',
    response: brandListSchema,
    handler: ({ context }) => ({ items: listBrands(context), nextCursor: null }),
  }),
];
