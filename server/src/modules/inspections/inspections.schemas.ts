import { z } from 'zod';
import { PAYOUT_STATUSES } from '../../db/schema/payments.js';
import { timestampSchema } from '../../http/schemas.js';
import { addressSchema } from '../account/address.schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';
import {
  failEvidenceSchema,
  parcelSchema,
  privateSideSchema,
  publicSideSchema,
  reviewSchema,
  tradeEventSchema,
  tradeHeaderSchema,
  tradePairSchema,
} from '../trades/trades.schemas.js';
import { statusPillSchema } from '../trades/tradeSummary.schemas.js';
import { INSPECTION_ACTIONS } from './inspectionActions.rules.js';

export const pastFailSchema = failEvidenceSchema
  .extend({ tradeId: z.string() })
  .meta({ id: 'PastFail' });

export type PastFail = z.infer<typeof pastFailSchema>;

const inspectionPairSchema = tradePairSchema
  .extend({ earlierFail: pastFailSchema.optional() })
  .meta({
    id: 'InspectionPair',
    description: '`earlierFail` is a `not_authentic` verdict on the same sender, shoe and size.',
  });

const inspectionParcelSchema = parcelSchema
  .extend({
    trader: memberSummarySchema,
    address: addressSchema.nullable(),
    labelUrl: z.string().nullable(),
    isStalled: z.boolean(),
    canResolve: z.boolean().meta({ description: 'It can be marked delivered or lost.' }),
    canSetAddress: z.boolean().meta({ description: 'It is held until an address is confirmed.' }),
  })
  .meta({
    id: 'InspectionParcel',
    description: '`trader` is the sender of an inbound parcel, or the recipient of any other.',
  });

export type InspectionParcel = z.infer<typeof inspectionParcelSchema>;

const inspectionTransferSchema = z
  .object({
    id: z.string(),
    label: z.string(),
    amountCents: z.int(),
    status: z.enum(PAYOUT_STATUSES),
    statusPill: statusPillSchema,
    allowedAction: z.enum(['retry_refund', 'confirm_payout']).nullable(),
  })
  .meta({ id: 'InspectionTransfer', description: 'A refund or payout.' });

export type InspectionTransfer = z.infer<typeof inspectionTransferSchema>;

const inspectionSideSchema = publicSideSchema
  .extend(privateSideSchema.shape)
  .extend({
    pairs: z.array(inspectionPairSchema),
    allowedActions: z.array(z.enum(INSPECTION_ACTIONS).meta({ id: 'InspectionAction' })),
    guidance: z.string().meta({ description: 'What happens next to this side’s pairs.' }),
    failConsequences: z.array(z.string()).meta({ description: 'Sentences, the main one first.' }),
    dueAt: timestampSchema.nullable(),
    inboundParcel: inspectionParcelSchema.nullable(),
    outboundParcel: inspectionParcelSchema
      .nullable()
      .meta({ description: 'Holds this side’s pairs. Dispatch it with `userId` = `trader.id`.' }),
    transfers: z.array(inspectionTransferSchema),
    review: reviewSchema.nullable(),
  })
  .meta({ id: 'InspectionSide' });

export type InspectionSide = z.infer<typeof inspectionSideSchema>;

const inspectionEventSchema = tradeEventSchema
  .extend({ userId: z.string().nullable(), authenticatorName: z.string().nullable() })
  .meta({ id: 'InspectionEvent' });

export type InspectionEvent = z.infer<typeof inspectionEventSchema>;

export const inspectionSchema = tradeHeaderSchema
  .extend({
    statusLabel: z.string(),
    sides: z.array(inspectionSideSchema),
    events: z.array(inspectionEventSchema),
  })
  .meta({ id: 'Inspection', description: 'A trade as the centre sees it.' });

export type Inspection = z.infer<typeof inspectionSchema>;
