import { z } from 'zod';
import { FAIL_REASONS, REVIEW_OUTCOMES } from '../../db/schema/inspections.js';
import { SHIPMENT_KINDS, SHIPMENT_STATUSES } from '../../db/schema/shipments.js';
import { TRADE_EVENT_TYPES } from '../../db/schema/trades.js';
import { timestampSchema } from '../../http/schemas.js';
import { addressSchema } from '../account/address.schemas.js';
import { AUTH_RESULTS } from '../inspections/verdicts.rules.js';
import { memberSummarySchema } from '../members/members.schemas.js';
import { pairSnapshotSchema } from '../offers/pairSnapshot.schemas.js';
import { chargeSchema, payoutSchema, refundSchema } from '../payments/payments.schemas.js';
import { SITUATIONS } from './situation.rules.js';
import { TRADE_ACTIONS } from './tradeActions.rules.js';
import { statusPillSchema, tradeSummarySchema } from './tradeSummary.schemas.js';

const authResultSchema = z.enum(AUTH_RESULTS).meta({ id: 'AuthResult' });

export const failReasonSchema = z.enum(FAIL_REASONS).meta({ id: 'FailReason' });

export const failEvidenceSchema = z
  .object({
    reason: failReasonSchema,
    reasonLabel: z.string(),
    note: z.string(),
    photoUrls: z.array(z.string()).meta({ description: 'Each needs the bearer token.' }),
    at: timestampSchema,
  })
  .meta({ id: 'FailEvidence' });

export type FailEvidence = z.infer<typeof failEvidenceSchema>;

export const tradePairSchema = pairSnapshotSchema
  .extend({
    authResult: authResultSchema,
    evidence: failEvidenceSchema.optional(),
  })
  .meta({ id: 'TradePair', description: 'Only the sender and authenticators get `evidence`.' });

export type TradePair = z.infer<typeof tradePairSchema>;

export const publicSideSchema = z.object({
  userId: z.string(),
  member: memberSummarySchema,
  itemIds: z.array(z.string()),
  authResult: authResultSchema,
  statusPill: statusPillSchema,
});

export type PublicSide = z.infer<typeof publicSideSchema>;

export const privateSideSchema = z.object({
  inboundTracking: z.string().nullable(),
  outboundTracking: z
    .string()
    .nullable()
    .meta({ description: 'Of the onward or return parcel that is addressed to this side.' }),
  labelUrl: z
    .string()
    .nullable()
    .meta({ description: 'The inbound label, a PDF that needs the bearer token.' }),
  failReason: failReasonSchema.nullable(),
  paymentId: z.string().nullable(),
  amountCents: z.int(),
});

export type PrivateSide = z.infer<typeof privateSideSchema>;

const tradeSideSchema = publicSideSchema
  .extend({ isMine: z.boolean(), pairs: z.array(tradePairSchema) })
  .extend(privateSideSchema.partial().shape)
  .meta({ id: 'TradeSide', description: 'The optional fields are on the viewer’s side only.' });

export type TradeSide = z.infer<typeof tradeSideSchema>;

const timelineStepSchema = z
  .object({
    label: z.string(),
    state: z.enum(['done', 'current', 'upcoming', 'failed']),
    at: timestampSchema.nullable(),
  })
  .meta({ id: 'TimelineStep' });

export type TimelineStep = z.infer<typeof timelineStepSchema>;

export const parcelSchema = z
  .object({
    id: z.string(),
    kind: z.enum(SHIPMENT_KINDS),
    status: z.enum(SHIPMENT_STATUSES),
    statusPill: statusPillSchema,
    trackingNumber: z.string().nullable(),
    carrier: z.string().nullable(),
    shippedAt: timestampSchema.nullable(),
    lastEventAt: timestampSchema,
  })
  .meta({ id: 'Parcel' });

export type Parcel = z.infer<typeof parcelSchema>;

export const reviewSchema = z
  .object({
    status: z.enum(['pending', ...REVIEW_OUTCOMES]),
    statusPill: statusPillSchema,
    explanation: z.string().meta({ description: 'Addressed to the sender.' }),
    message: z.string().nullable(),
    decisionNote: z.string().nullable(),
    requestedAt: timestampSchema,
    decidedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Review' });

export type Review = z.infer<typeof reviewSchema>;

export const tradeEventSchema = z
  .object({
    id: z.string(),
    tradeId: z.string(),
    type: z.enum(TRADE_EVENT_TYPES),
    label: z.string(),
    note: z.string().nullable(),
    at: timestampSchema,
  })
  .meta({ id: 'TradeEvent' });

export type TradeEvent = z.infer<typeof tradeEventSchema>;

export const tradeHeaderSchema = tradeSummarySchema.pick({
  id: true,
  code: true,
  status: true,
  isSizeSwap: true,
  cashCents: true,
  cashPayerId: true,
  createdAt: true,
  updatedAt: true,
});

export type TradeHeader = z.infer<typeof tradeHeaderSchema>;

export const tradeSchema = tradeHeaderSchema
  .extend({
    offerId: z.string(),
    isSettled: z.boolean(),
    situation: z.enum(SITUATIONS).meta({ id: 'TradeSituation' }),
    statusPill: statusPillSchema,
    headline: z.string(),
    explanation: z.string(),
    deadline: z
      .object({ label: z.string(), at: timestampSchema, isMine: z.boolean() })
      .nullable()
      .meta({ description: '`label` precedes the time, as in “You must ship by”.' }),
    allowedActions: z
      .array(z.enum(TRADE_ACTIONS).meta({ id: 'TradeAction' }))
      .meta({ description: 'The most important first.' }),
    amountDueCents: z.int(),
    sides: z.array(tradeSideSchema),
    timeline: z.array(timelineStepSchema),
    returnTimeline: z.array(timelineStepSchema).nullable(),
    address: addressSchema.nullable(),
    labelUrl: privateSideSchema.shape.labelUrl,
    qrPayload: z.string().nullable().meta({ description: 'The contents of the label’s QR code.' }),
    inboundParcel: parcelSchema.nullable(),
    outboundParcel: parcelSchema.nullable(),
    charge: chargeSchema,
    refund: refundSchema.nullable(),
    keptFeeCents: z.int(),
    payouts: z.array(payoutSchema),
    review: reviewSchema.nullable(),
    reviewDeadlineAt: timestampSchema.nullable(),
    correctableItemIds: z
      .array(z.string())
      .meta({ description: 'Returned pairs whose listing must be corrected or confirmed.' }),
    events: z.array(tradeEventSchema),
  })
  .meta({ id: 'Trade', description: 'A trade as one of its two members sees it.' });

export type Trade = z.infer<typeof tradeSchema>;
