import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import {
  bulkResultSchema,
  bulkSelectionSchema,
  bulkWillingnessSchema,
  closetItemChangesSchema,
  closetItemInputSchema,
  closetItemSchema,
  closetPageSchema,
  closetQuerySchema,
  closetSummarySchema,
  memberClosetPageSchema,
  memberClosetQuerySchema,
  memberParamsSchema,
} from './closet.schemas.js';
import { addClosetItem, confirmListing, updateClosetItem } from './closet.service.js';
import { deleteClosetItems, setWillingnessOfItems } from './closetBulk.service.js';
import { listMemberCloset, listOwnCloset } from './closetList.service.js';
import { getClosetSummary } from './closetSummary.service.js';
import { deleteClosetItem } from './closetRemoval.service.js';
import { pairDetailSchema } from './pairDetail.schemas.js';
import { getPairDetail } from './pairDetail.service.js';

export const closetRoutes = [
  defineRoute({
    method: 'get',
    path: '/closet',
    operationId: 'listCloset',
    summary: 'Search, sort and filter my Closet',
    access: 'trader',
    query: closetQuerySchema,
    response: closetPageSchema,
    handler: ({ context, user, query }) => listOwnCloset(context, user.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/closet',
    operationId: 'addClosetItem',
    summary: 'Add a pair',
    access: 'trader',
    body: closetItemInputSchema,
    response: closetItemSchema,
    status: 201,
    errors: { 422: 'A used pair has no photo, or a photo is not one of my uploads.' },
    handler: ({ context, user, body }) => addClosetItem(context, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/closet/summary',
    operationId: 'getClosetSummary',
    summary: 'Read my Closet’s totals, and the brands and sizes in it',
    access: 'trader',
    response: closetSummarySchema,
    handler: ({ context, user }) => getClosetSummary(context, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/closet/bulk-willingness',
    operationId: 'setWillingnessOfItems',
    summary: 'Set the willingness of several pairs, skipping locked ones',
    access: 'trader',
    body: bulkWillingnessSchema,
    response: bulkResultSchema,
    handler: ({ context, user, body }) =>
      setWillingnessOfItems(context, user.id, body.itemIds, body.willingness),
  }),
  defineRoute({
    method: 'post',
    path: '/closet/bulk-delete',
    operationId: 'deleteClosetItems',
    summary: 'Delete several pairs, skipping those in a trade or a pending offer',
    access: 'trader',
    body: bulkSelectionSchema,
    response: bulkResultSchema,
    handler: ({ context, user, body }) => deleteClosetItems(context, user.id, body.itemIds),
  }),
  defineRoute({
    method: 'get',
    path: '/closet/:id',
    operationId: 'getPairDetail',
    summary: 'Read one of my pairs, or another member’s public pair',
    access: 'trader',
    params: idParamsSchema,
    response: pairDetailSchema,
    handler: ({ context, user, params }) => getPairDetail(context, user.id, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/closet/:id',
    operationId: 'updateClosetItem',
    summary: 'Edit a pair, expiring the pending offers that no longer match it',
    access: 'trader',
    params: idParamsSchema,
    body: closetItemChangesSchema,
    response: closetItemSchema,
    errors: { 409: 'The pair is locked in a trade.' },
    handler: ({ context, user, params, body }) =>
      updateClosetItem(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/closet/:id',
    operationId: 'deleteClosetItem',
    summary: 'Delete a pair',
    access: 'trader',
    params: idParamsSchema,
    response: null,
    errors: { 409: 'The pair is in a pending offer or locked in a trade.' },
    handler: ({ context, user, params }) => deleteClosetItem(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/closet/:id/confirm',
    operationId: 'confirmListing',
    summary: 'Confirm a returned pair’s listing, so that it can be offered again',
    access: 'trader',
    params: idParamsSchema,
    response: closetItemSchema,
    errors: { 409: 'The pair is flagged, or has not been delivered back yet.' },
    handler: ({ context, user, params }) => confirmListing(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/members/:userId/closet',
    operationId: 'listMemberCloset',
    summary: 'Search, sort and filter a member’s public pairs',
    access: 'trader',
    params: memberParamsSchema,
    query: memberClosetQuerySchema,
    response: memberClosetPageSchema,
    handler: ({ context, user, params, query }) =>
      listMemberCloset(context, user.id, params.userId, query),
  }),
];
