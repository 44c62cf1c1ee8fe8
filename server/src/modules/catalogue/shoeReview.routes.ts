import { pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { shoeSchema } from './catalogue.schemas.js';
import {
  shoeApprovalSchema,
  shoeDeclineSchema,
  shoeMergeSchema,
  shoeSubmissionPageSchema,
} from './shoeReview.schemas.js';
import { approveShoe, declineShoe, listShoeSubmissions, mergeShoe } from './shoeReview.service.js';

const CONFLICT_ERRORS = { 409: 'The shoe was already reviewed, or another shoe has its SKU.' };

export const shoeReviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/shoe-submissions',
    operationId: 'listShoeSubmissions',
    summary: 'List the unlisted shoes that wait for review, oldest first',
    access: 'authenticator',
    query: pageQuerySchema,
    response: shoeSubmissionPageSchema,
    handler: ({ context, query }) => listShoeSubmissions(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/shoes/:id/approve',
    operationId: 'approveShoe',
    summary: 'Approve an unlisted shoe, with a value and optional corrections',
    access: 'authenticator',
    params: idParamsSchema,
    body: shoeApprovalSchema,
    response: shoeSchema,
    errors: CONFLICT_ERRORS,
    handler: ({ context, params, body }) => approveShoe(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/shoes/:id/merge',
    operationId: 'mergeShoe',
    summary: 'Merge an unlisted shoe into an approved one',
    access: 'authenticator',
    params: idParamsSchema,
    body: shoeMergeSchema,
    response: shoeSchema,
    errors: CONFLICT_ERRORS,
    handler: ({ context, params, body }) => mergeShoe(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/shoes/:id/decline',
    operationId: 'declineShoe',
    summary: 'Decline an unlisted shoe, which stays private to its submitter',
    access: 'authenticator',
    params: idParamsSchema,
    body: shoeDeclineSchema,
    response: null,
    errors: { 409: 'The shoe was already reviewed.' },
    handler: ({ context, params, body }) => declineShoe(context, params.id, body.reason),
  }),
];
