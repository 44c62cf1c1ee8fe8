import { z } from 'zod';
import { pageQuerySchema } from '../../http/pagination.js';
import { timestampSchema } from '../../http/schemas.js';
import { shoeSchema } from '../catalogue/catalogue.schemas.js';
import { closetItemSchema } from '../closet/closet.schemas.js';
import { suggestedOfferSchema } from '../market/market.schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';
import { ACTIVITY_PREVIEW_PAIR_COUNT, MATCH_REASONS } from './feed.rules.js';

const FOR_YOU_PAGE_SIZE = 10;

export const forYouQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(FOR_YOU_PAGE_SIZE),
});

const feedMatchSchema = z
  .object({
    type: z.literal('match'),
    id: z.string(),
    reason: z.enum(MATCH_REASONS),
    member: memberSummarySchema,
    theirPair: closetItemSchema,
    myPair: closetItemSchema
      .nullable()
      .meta({ description: 'Null when the viewer has no pair to trade for it.' }),
    offer: suggestedOfferSchema
      .nullable()
      .meta({ description: 'A body for POST /offers. Null when `myPair` is.' }),
  })
  .meta({ id: 'FeedMatch' });

const feedShoeSchema = z
  .object({ type: z.literal('shoe'), id: z.string(), shoe: shoeSchema })
  .meta({ id: 'FeedShoe', description: 'A catalogue shoe of a favourite brand.' });

export const forYouItemSchema = z
  .discriminatedUnion('type', [feedMatchSchema, feedShoeSchema])
  .meta({ id: 'ForYouItem' });

export type ForYouItem = z.infer<typeof forYouItemSchema>;

const activityFields = {
  id: z.string(),
  member: memberSummarySchema,
  isUpdate: z.boolean().meta({
    description:
      'False for an addition. True when pairs were opened to trade, or a Wishlist shoe gained a size.',
  }),
  createdAt: timestampSchema,
};

const closetActivitySchema = z
  .object({
    type: z.literal('closet'),
    ...activityFields,
    pairCount: z.int(),
    pairs: z.array(closetItemSchema).max(ACTIVITY_PREVIEW_PAIR_COUNT),
  })
  .meta({ id: 'ClosetActivity' });

const wishlistActivitySchema = z
  .object({
    type: z.literal('wishlist'),
    ...activityFields,
    shoe: shoeSchema,
    sizes: z.array(z.number()),
  })
  .meta({ id: 'WishlistActivity' });

export const activitySchema = z
  .discriminatedUnion('type', [closetActivitySchema, wishlistActivitySchema])
  .meta({ id: 'Activity' });

export type Activity = z.infer<typeof activitySchema>;

export const trendingShoeSchema = z
  .object({
    ...shoeSchema.shape,
    recentTradeCount: z
      .int()
      .meta({ description: 'Trades completed in the last TRENDING_WINDOW_DAYS.' }),
    supply: z.int(),
    demand: z.int(),
  })
  .meta({ id: 'TrendingShoe' });

export type TrendingShoe = z.infer<typeof trendingShoeSchema>;
