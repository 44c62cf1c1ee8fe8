import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import {
  activitySchema,
  forYouItemSchema,
  forYouQuerySchema,
  trendingShoeSchema,
} from './feed.schemas.js';
import { listFollowingFeed } from './following.service.js';
import { listForYouFeed } from './forYou.service.js';
import { listTrendingFeed } from './trending.service.js';

export const feedRoutes = [
  defineRoute({
    method: 'get',
    path: '/feed/for-you',
    operationId: 'listForYouFeed',
    summary: 'List ready-made offers, best match first',
    access: 'trader',
    query: forYouQuerySchema,
    response: createPageSchema(forYouItemSchema),
    handler: ({ context, user, query }) => listForYouFeed(context, user, query),
  }),
  defineRoute({
    method: 'get',
    path: '/feed/following',
    operationId: 'listFollowingFeed',
    summary: 'List the Closet and Wishlist additions of collectors I follow, newest first',
    access: 'trader',
    query: pageQuerySchema,
    response: createPageSchema(activitySchema),
    handler: ({ context, user, query }) => listFollowingFeed(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/feed/trending',
    operationId: 'listTrendingFeed',
    summary: 'List shoes by recent trade count, then by demand',
    access: 'trader',
    query: pageQuerySchema,
    response: createPageSchema(trendingShoeSchema),
    handler: ({ context, user, query }) => listTrendingFeed(context, user.id, query),
  }),
];
