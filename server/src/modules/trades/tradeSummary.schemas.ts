import { z } from 'zod';
import { TRADE_STATUSES } from '../../db/schema/trades.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { timestampSchema } from '../../http/schemas.js';
import { shoeSchema } from '../catalogue/catalogue.schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';

const tradeStatusSchema = z.enum(TRADE_STATUSES).meta({ id: 'TradeStatus' });

export const statusPillSchema = z
  .object({ label: z.string(), tone: z.enum(['neutral', 'accent', 'success', 'danger']) })
  .meta({ id: 'StatusPill' });

export type StatusPill = z.infer<typeof statusPillSchema>;

export const pairsPreviewSchema = z
  .object({
    pairCount: z.int(),
    shoeId: z.string(),
    shoeName: z.string(),
    sizeUS: z.number(),
    sizeCategory: shoeSchema.shape.sizeCategory,
    coverUrl: z.string(),
  })
  .meta({ id: 'PairsPreview', description: 'A side’s first pair, and how many it sends.' });

export type PairsPreview = z.infer<typeof pairsPreviewSchema>;

export const tradeSummarySchema = z
  .object({
    id: z.string(),
    code: z.string().meta({ description: 'The short code, such as 7K4M-92QX.' }),
    status: tradeStatusSchema,
    statusPill: statusPillSchema,
    headline: z.string(),
    needsAction: z.boolean(),
    deadlineAt: timestampSchema.nullable(),
    otherMember: memberSummarySchema,
    give: pairsPreviewSchema,
    get: pairsPreviewSchema,
    isSizeSwap: z.boolean(),
    cashCents: z.int(),
    cashPayerId: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .meta({ id: 'TradeSummary' });

export type TradeSummary = z.infer<typeof tradeSummarySchema>;

export const tradePageSchema = createPageSchema(tradeSummarySchema);

export const tradeListQuerySchema = pageQuerySchema.extend({
  segment: z.enum(['active', 'history']).default('active'),
});

export type TradeListQuery = z.infer<typeof tradeListQuerySchema>;
