import { z } from 'zod';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  brandListSchema,
  shoePageSchema,
  shoeSchema,
  shoeSearchQuerySchema,
  unlistedShoeSchema,
} from './catalogue.schemas.js';
import { listBrands } from './catalogue.service.js';
import { searchShoes } from './shoeSearch.service.js';
import { readStockImage, STOCK_IMAGE_SIZES } from './stockImages.service.js';
import { resubmitUnlistedShoe, submitUnlistedShoe } from './unlistedShoes.service.js';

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
  defineRoute({
    method: 'get',
    path: '/shoes',
    operationId: 'searchShoes',
    summary: 'Search shoes by name, nickname or SKU, most popular first',
    access: 'session',
    query: shoeSearchQuerySchema,
    response: shoePageSchema,
    handler: ({ context, user, query }) => searchShoes(context, user.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/shoes',
    operationId: 'submitUnlistedShoe',
    summary: 'Add an unlisted shoe for review, or get the shoe that already has its SKU',
    access: 'trader',
    body: unlistedShoeSchema,
    response: shoeSchema,
    status: 201,
    // Each new colourway allows one more illustration to be rendered and stored.
    rateLimit: 'expensive',
    errors: { 409: 'The member has too many shoes waiting for review.' },
    handler: ({ context, user, body }) => submitUnlistedShoe(context, user.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/shoes/:id/resubmit',
    operationId: 'resubmitUnlistedShoe',
    summary: 'Correct my unlisted shoe and send it for another review',
    access: 'trader',
    params: idParamsSchema,
    body: unlistedShoeSchema,
    response: shoeSchema,
    rateLimit: 'expensive',
    errors: { 409: 'The shoe is approved, or the member has too many shoes waiting for review.' },
    handler: ({ context, user, params, body }) =>
      resubmitUnlistedShoe(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/stock-images/:fileName',
    operationId: 'getStockImage',
    summary: 'Download a shoe’s stock image',
    access: 'public',
    params: z.object({ fileName: z.string().regex(/^[\w.-]{1,64}$/) }),
    query: z.object({ size: z.enum(STOCK_IMAGE_SIZES).default('full') }),
    response: { contentTypes: ['image/webp'] },
    handler: async ({ context, params, query }) => ({
      body: await readStockImage(context, params.fileName, query.size),
      contentType: 'image/webp',
      cacheControl: 'public, max-age=31536000, immutable',
    }),
  }),
];
