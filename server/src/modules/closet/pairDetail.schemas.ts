import { z } from 'zod';
import { timestampSchema } from '../../http/schemas.js';
import { pastFailSchema } from '../inspections/inspections.schemas.js';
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
    latestFail: pastFailSchema
      .nullable()
      .meta({ description: 'For the owner of a pair with an inspection hold.' }),
  })
  .meta({ id: 'PairDetail' });

export type PairDetail = z.infer<typeof pairDetailSchema>;
