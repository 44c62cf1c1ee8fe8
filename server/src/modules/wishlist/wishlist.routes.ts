import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { memberParamsSchema } from '../closet/closet.schemas.js';
import {
  memberWishlistItemSchema,
  wishlistItemSchema,
  wishlistParamsSchema,
  wishlistQuerySchema,
  wishlistSizesSchema,
  wishlistSummarySchema,
} from './wishlist.schemas.js';
import {
  getWishlistSummary,
  listMemberWishlist,
  listWishlist,
  removeWishlistItem,
  saveWishlistItem,
} from './wishlist.service.js';

export const wishlistRoutes = [
  defineRoute({
    method: 'get',
    path: '/wishlist',
    operationId: 'listWishlist',
    summary: 'List or search my Wishlist, newest first',
    access: 'trader',
    query: wishlistQuerySchema,
    response: createPageSchema(wishlistItemSchema),
    handler: ({ context, user, query }) => listWishlist(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/wishlist/summary',
    operationId: 'getWishlistSummary',
    summary: 'Read the count of my Wishlist and the sizes of each shoe on it',
    access: 'trader',
    response: wishlistSummarySchema,
    handler: ({ context, user }) => getWishlistSummary(context, user.id),
  }),
  defineRoute({
    method: 'put',
    path: '/wishlist/:shoeId',
    operationId: 'saveWishlistItem',
    summary: 'Add a shoe to my Wishlist, or replace its sizes',
    access: 'trader',
    params: wishlistParamsSchema,
    body: wishlistSizesSchema,
    response: wishlistItemSchema,
    errors: { 409: 'The Wishlist is full.' },
    handler: ({ context, user, params, body }) =>
      saveWishlistItem(context, user, params.shoeId, body.sizes),
  }),
  defineRoute({
    method: 'delete',
    path: '/wishlist/:shoeId',
    operationId: 'removeWishlistItem',
    summary: 'Remove a shoe from my Wishlist',
    access: 'trader',
    params: wishlistParamsSchema,
    response: null,
    handler: ({ context, user, params }) => removeWishlistItem(context, user.id, params.shoeId),
  }),
  defineRoute({
    method: 'get',
    path: '/members/:userId/wishlist',
    operationId: 'listMemberWishlist',
    summary: 'List a member’s Wishlist, marking the shoes of mine that they want',
    access: 'trader',
    params: memberParamsSchema,
    query: wishlistQuerySchema,
    response: createPageSchema(memberWishlistItemSchema),
    handler: ({ context, user, params, query }) =>
      listMemberWishlist(context, user.id, params.userId, query),
  }),
];
