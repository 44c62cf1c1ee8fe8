import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { tradeSchema } from '../trades/trades.schemas.js';
import { counterOffer, createOffer } from './offerCreation.service.js';
import { getOfferQuote } from './offerQuote.service.js';
import { acceptOffer, closeOffer } from './offerResponses.service.js';
import {
  actionCountsSchema,
  newOfferSchema,
  offerDetailSchema,
  offerListQuerySchema,
  offerQuoteQuerySchema,
  offerQuoteSchema,
  offerSchema,
  offerTermsSchema,
} from './offers.schemas.js';
import { getActionCounts, getOfferDetail, listOffers } from './offers.service.js';

const NOT_PENDING = 'The offer is no longer pending';
const UNKNOWN_RECIPIENT = '`toUserId` is not a trader';

export const offerRoutes = [
  defineRoute({
    method: 'post',
    path: '/offers',
    operationId: 'createOffer',
    summary: 'Send an offer',
    access: 'trader',
    body: newOfferSchema,
    response: offerSchema,
    status: 201,
    errors: {
      404: UNKNOWN_RECIPIENT,
      409: 'A pair or the recipient is unavailable, or an identical offer is pending',
    },
    handler: ({ context, user, body }) => createOffer(context, user, body),
  }),
  defineRoute({
    method: 'get',
    path: '/offers',
    operationId: 'listOffers',
    summary: 'List my pending offers, or those that ended without a trade, newest first',
    access: 'trader',
    query: offerListQuerySchema,
    response: createPageSchema(offerSchema),
    handler: ({ context, user, query }) => listOffers(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/offers/action-counts',
    operationId: 'getActionCounts',
    summary: 'Count the offers and trades that are waiting for me',
    access: 'trader',
    response: actionCountsSchema,
    handler: ({ context, user }) => getActionCounts(context, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/offers/quote',
    operationId: 'getOfferQuote',
    summary: 'Price a draft offer or counter, leaving out the pairs that it cannot hold',
    access: 'trader',
    query: offerQuoteQuerySchema,
    response: offerQuoteSchema,
    errors: {
      404: UNKNOWN_RECIPIENT,
      409: 'The recipient is unavailable, or the parent offer is no longer pending',
    },
    handler: ({ context, user, query }) => getOfferQuote(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/offers/:id',
    operationId: 'getOffer',
    summary: 'Read an offer with every version of its negotiation',
    access: 'trader',
    params: idParamsSchema,
    response: offerDetailSchema,
    handler: ({ context, user, params }) => getOfferDetail(context, user.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/offers/:id/counter',
    operationId: 'counterOffer',
    summary: 'Replace an offer that I received with my own; `from` is the caller',
    access: 'trader',
    params: idParamsSchema,
    body: offerTermsSchema,
    response: offerSchema,
    status: 201,
    errors: { 409: `${NOT_PENDING}, a pair is unavailable, or an identical offer is pending` },
    handler: ({ context, user, params, body }) => counterOffer(context, user, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/offers/:id/accept',
    operationId: 'acceptOffer',
    summary: 'Accept an offer that I received, which locks its pairs and starts a trade',
    access: 'trader',
    params: idParamsSchema,
    response: tradeSchema,
    errors: { 409: `${NOT_PENDING}, or a pair has changed or is unavailable` },
    handler: ({ context, user, params }) => acceptOffer(context, user, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/offers/:id/decline',
    operationId: 'declineOffer',
    summary: 'Decline an offer that I received',
    access: 'trader',
    params: idParamsSchema,
    response: offerSchema,
    errors: { 409: NOT_PENDING },
    handler: ({ context, user, params }) => closeOffer(context, user, params.id, 'decline'),
  }),
  defineRoute({
    method: 'post',
    path: '/offers/:id/cancel',
    operationId: 'cancelOffer',
    summary: 'Cancel an offer that I sent',
    access: 'trader',
    params: idParamsSchema,
    response: offerSchema,
    errors: { 409: NOT_PENDING },
    handler: ({ context, user, params }) => closeOffer(context, user, params.id, 'cancel'),
  }),
];
