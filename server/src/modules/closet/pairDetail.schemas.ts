import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';
import { memberClosetItemSchema } from './closet.schemas.js';

const pairOfferSchema = z
  .object({
    id: z.string(),
    counterparty: memberSummarySchema,
    isReceived: z.boolean().meta({ description: 'The offer asks the owner for the pair.' }),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'PairOffer' });

export const pairDetailSchema = memberClosetItemSchema
  .extend({
    owner: memberSummarySchema,
    pendingOffers: z.array(pairOfferSchema).meta({ description: 'Empty for all but the owner.' }),
  })
  .meta({ id: 'PairDetail' });

export type PairDetail = z.infer<typeof pairDetailSchema>;
