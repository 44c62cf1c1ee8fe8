import { z } from 'zod';
import { CASH_PAYERS } from '../../db/schema/offers.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { shoeSchema, sizeQuerySchema, sizeSchema } from '../catalogue/catalogue.schemas.js';
import { closetItemSchema } from '../closet/closet.schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';

export const pastTradeSchema = z
  .object({
    id: z.string(),
    at: timestampSchema,
    sizeUS: z.number(),
    cashCents: z.int(),
    valueCents: z.int().meta({ description: 'The pair’s cash-adjusted value.' }),
  })
  .meta({ id: 'PastTrade' });

export type PastTrade = z.infer<typeof pastTradeSchema>;

export const pastTradesQuerySchema = pageQuerySchema.extend({ sizeUS: sizeQuerySchema.optional() });

export type PastTradesQuery = z.infer<typeof pastTradesQuerySchema>;

const sizeMarketSchema = z
  .object({
    sizeUS: z.number(),
    estimatedValueCents: z.int(),
    estimateSource: z.enum(['trades', 'catalogue']),
    tradeCount: z.int(),
    availableCount: z.int().meta({ description: 'Requestable pairs in this size.' }),
    demand: z.int().meta({ description: 'Collectors who want this size.' }),
  })
  .meta({ id: 'SizeMarket' });

export type SizeMarket = z.infer<typeof sizeMarketSchema>;

const valuePointSchema = z
  .object({ at: timestampSchema, valueCents: z.int() })
  .meta({ id: 'ValuePoint' });

export const shoeDetailQuerySchema = z.object({
  sizeUS: sizeQuerySchema.optional().meta({ description: 'Defaults to my size.' }),
});

export const shoeDetailSchema = shoeSchema
  .extend({
    supply: z.int().meta({ description: 'Public pairs marked Open or Maybe.' }),
    demand: z.int().meta({ description: 'Wishlists that hold the shoe.' }),
    tradeCount: z.int(),
    mySizeUS: z.number().nullable(),
    myWishlistSizes: z.array(z.number()).meta({ description: 'Empty when not on my Wishlist.' }),
    selectedSize: sizeMarketSchema,
    ownerCount: z.int().meta({ description: 'Collectors whom I can ask for the selected size.' }),
    valuePoints: z
      .array(valuePointSchema)
      .meta({ description: 'The selected size’s latest trades, oldest first.' }),
    sizes: z
      .array(sizeMarketSchema)
      .meta({ description: 'Sizes with an available pair, a Wishlist entry or a trade.' }),
    recentTrades: z.array(pastTradeSchema),
    ownerPhotoUrls: z.array(z.string()),
  })
  .meta({ id: 'ShoeDetail' });

export type ShoeDetail = z.infer<typeof shoeDetailSchema>;

export const suggestedOfferSchema = z
  .object({
    toUserId: z.string(),
    fromItemIds: z.array(z.string()).meta({ description: 'Empty when I have no pair to suggest.' }),
    toItemIds: z.array(z.string()),
    cashCents: z.int(),
    cashPayer: z.enum(CASH_PAYERS),
  })
  .meta({ id: 'SuggestedOffer' });

export const ownerListingSchema = z
  .object({
    owner: memberSummarySchema,
    pair: closetItemSchema,
    isMutual: z.boolean().meta({ description: '`myPair` is on the owner’s Wishlist.' }),
    myPair: closetItemSchema.nullable(),
    offer: suggestedOfferSchema,
  })
  .meta({ id: 'OwnerListing' });

export type OwnerListing = z.infer<typeof ownerListingSchema>;

export const ownersQuerySchema = pageQuerySchema.extend({
  sizes: z
    .string()
    .max(200)
    .transform(sizeList => sizeList.split(',').map(Number))
    .pipe(z.array(sizeSchema))
    .optional()
    .meta({ description: 'Comma-separated US sizes. Defaults to every size.' }),
  swapItemId: idSchema.optional().meta({ description: 'The pair of mine that each offer gives.' }),
});

export type OwnersQuery = z.infer<typeof ownersQuerySchema>;
