import { z } from 'zod';
import {
  CASH_PAYERS,
  OFFER_EXPIRY_REASONS,
  OFFER_SIDES,
  OFFER_STATUSES,
} from '../../db/schema/offers.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { formatMoney } from '../../money.js';
import { memberSummarySchema } from '../members/members.schemas.js';
import { MAX_CASH_CENTS, MAX_PAIRS_PER_SIDE, OFFER_ACTIONS } from './offers.rules.js';
import { pairSnapshotSchema } from './pairSnapshot.schemas.js';

const cashPayerSchema = z.enum(CASH_PAYERS).meta({ id: 'CashPayer' });
const offerStatusSchema = z.enum(OFFER_STATUSES).meta({ id: 'OfferStatus' });
const offerSideSchema = z.enum(OFFER_SIDES).meta({ id: 'OfferSide' });

const itemIdsSchema = z
  .array(idSchema)
  .max(MAX_PAIRS_PER_SIDE, `Pick at most ${MAX_PAIRS_PER_SIDE} pairs on each side.`)
  .refine(
    itemIds => new Set(itemIds).size === itemIds.length,
    'A pair can be in an offer only once.',
  );

export const offerTermsSchema = z
  .object({
    fromItemIds: itemIdsSchema.min(1, 'Pick at least one of your pairs.'),
    toItemIds: itemIdsSchema.min(1, 'Pick at least one of their pairs.'),
    cashCents: z
      .int('Enter the cash as a whole number of cents.')
      .min(0, 'Cash can’t be negative.')
      .max(MAX_CASH_CENTS, `Cash can be at most ${formatMoney(MAX_CASH_CENTS)}.`)
      .default(0),
    cashPayer: cashPayerSchema.default('none'),
  })
  .refine(terms => terms.cashCents === 0 || terms.cashPayer !== 'none', {
    path: ['cashPayer'],
    message: 'Choose who adds the cash.',
  })
  .overwrite(terms => ({ ...terms, cashPayer: terms.cashCents === 0 ? 'none' : terms.cashPayer }));

export type OfferTerms = z.infer<typeof offerTermsSchema>;

export const newOfferSchema = offerTermsSchema.safeExtend({ toUserId: idSchema });

export type NewOffer = z.infer<typeof newOfferSchema>;

export const offerSchema = z
  .object({
    id: z.string(),
    fromUserId: z.string(),
    toUserId: z.string(),
    fromItemIds: z.array(z.string()),
    toItemIds: z.array(z.string()),
    fromItems: z.array(pairSnapshotSchema),
    toItems: z.array(pairSnapshotSchema),
    cashCents: z.int(),
    cashPayer: cashPayerSchema,
    status: offerStatusSchema,
    parentOfferId: z.string().nullable(),
    tradeId: z.string().nullable(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
    updatedAt: timestampSchema,
    expiryReason: z.enum(OFFER_EXPIRY_REASONS).nullable(),
    expiryMessage: z.string().nullable(),
    isSizeSwap: z.boolean(),
    viewerSide: offerSideSchema,
    counterparty: memberSummarySchema,
    viewerCost: z
      .object({ cashCents: z.int(), feeCents: z.int(), totalCents: z.int() })
      .meta({
        id: 'OfferCost',
        description: 'What the caller pays if the pending offer is accepted.',
      })
      .nullable(),
    allowedActions: z.array(z.enum(OFFER_ACTIONS)),
  })
  .meta({ id: 'Offer' });

export type Offer = z.infer<typeof offerSchema>;

const offerChangeSchema = z
  .object({ type: z.enum(['pair_added', 'pair_removed', 'cash_changed']), description: z.string() })
  .meta({ id: 'OfferChange' });

export type OfferChange = z.infer<typeof offerChangeSchema>;

const offerVersionSchema = z
  .object({
    id: z.string(),
    status: offerStatusSchema,
    viewerSide: offerSideSchema,
    createdAt: timestampSchema,
    summary: z.string(),
    changes: z
      .array(offerChangeSchema)
      .meta({ description: 'Differences from the previous version.' }),
  })
  .meta({ id: 'OfferVersion' });

export const offerDetailSchema = offerSchema
  .extend({
    versions: z
      .array(offerVersionSchema)
      .meta({ description: 'The whole negotiation, oldest first.' }),
  })
  .meta({ id: 'OfferDetail' });

export type OfferDetail = z.infer<typeof offerDetailSchema>;

export const offerListQuerySchema = pageQuerySchema.extend({
  segment: z.enum(['received', 'sent', 'closed']).default('received'),
});

export type OfferListQuery = z.infer<typeof offerListQuerySchema>;

export const actionCountsSchema = z
  .object({ offerCount: z.int(), tradeCount: z.int() })
  .meta({ id: 'ActionCounts' });

export type ActionCounts = z.infer<typeof actionCountsSchema>;

const itemIdsQuerySchema = z
  .string()
  .max(1000)
  .meta({ description: 'Comma-separated pair ids.' })
  .default('')
  .transform(itemIds => itemIds.split(',').filter(Boolean))
  .pipe(itemIdsSchema);

export const offerQuoteQuerySchema = z.object({
  toUserId: idSchema,
  fromItemIds: itemIdsQuerySchema,
  toItemIds: itemIdsQuerySchema,
  parentOfferId: idSchema.optional(),
});

export type OfferQuoteQuery = z.infer<typeof offerQuoteQuerySchema>;

export const offerQuoteSchema = z
  .object({
    toUser: memberSummarySchema,
    fromItems: z.array(pairSnapshotSchema),
    toItems: z.array(pairSnapshotSchema),
    balancingCash: z
      .object({ cashCents: z.int(), cashPayer: cashPayerSchema })
      .meta({ id: 'CashTerms' }),
    fees: z
      .array(z.object({ pairCount: z.int(), feeCents: z.int() }))
      .meta({ description: 'The caller’s fee for each number of pairs that they can send.' }),
  })
  .meta({ id: 'OfferQuote' });

export type OfferQuote = z.infer<typeof offerQuoteSchema>;
