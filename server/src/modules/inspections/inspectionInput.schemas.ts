import { z } from 'zod';
import { REVIEW_OUTCOMES, VERDICT_RESULTS } from '../../db/schema/inspections.js';
import { idSchema } from '../../http/schemas.js';
import { mediaUrlSchema } from '../media/media.schemas.js';
import { MAX_PAIRS_PER_SIDE } from '../offers/offers.rules.js';
import { normaliseTrackingNumber, TRACKING_NUMBER_RULE } from '../shipments/shipments.rules.js';
import { failReasonSchema } from '../trades/trades.schemas.js';
import { MAX_EVIDENCE_PHOTO_COUNT, MAX_INSPECTION_NOTE_LENGTH } from './verdicts.rules.js';

export const tradeParamsSchema = z.object({ tradeId: idSchema });
export const sideParamsSchema = tradeParamsSchema.extend({ userId: idSchema });
export const shipmentParamsSchema = tradeParamsSchema.extend({ shipmentId: idSchema });
export const refundParamsSchema = tradeParamsSchema.extend({ refundId: idSchema });
export const payoutParamsSchema = tradeParamsSchema.extend({ payoutId: idSchema });

const noteSchema = z
  .string()
  .trim()
  .max(MAX_INSPECTION_NOTE_LENGTH, `Use at most ${MAX_INSPECTION_NOTE_LENGTH} characters.`);

const pairVerdictSchema = z
  .object({
    itemId: idSchema,
    result: z.enum(VERDICT_RESULTS),
    reason: failReasonSchema.nullish(),
    note: noteSchema.nullish(),
    photoUrls: z
      .array(mediaUrlSchema)
      .max(MAX_EVIDENCE_PHOTO_COUNT, `Add at most ${MAX_EVIDENCE_PHOTO_COUNT} photos.`)
      .nullish(),
  })
  .refine(({ result, reason }) => result === 'pass' || reason, {
    path: ['reason'],
    message: 'Choose why this pair didn’t pass.',
  })
  .refine(({ result, note }) => result === 'pass' || note, {
    path: ['note'],
    message: 'Tell the sender what you found.',
  })
  .refine(({ result, photoUrls }) => result === 'pass' || photoUrls?.length, {
    path: ['photoUrls'],
    message: 'Add a photo for the sender.',
  })
  .meta({ id: 'PairVerdict', description: 'A fail needs `reason`, `note` and `photoUrls`.' });

export type PairVerdict = z.infer<typeof pairVerdictSchema>;

export const verdictBodySchema = z.object({
  items: z
    .array(pairVerdictSchema)
    .min(1, 'Pass or fail at least one pair.')
    .max(MAX_PAIRS_PER_SIDE)
    .refine(
      items => new Set(items.map(item => item.itemId)).size === items.length,
      'Give each pair one verdict.',
    ),
});

export const dispatchBodySchema = z.object({
  trackingNumber: z
    .string(TRACKING_NUMBER_RULE.message)
    .overwrite(normaliseTrackingNumber)
    .regex(new RegExp(TRACKING_NUMBER_RULE.pattern), TRACKING_NUMBER_RULE.message),
});

export const shipmentResolutionSchema = z.object({ outcome: z.enum(['delivered', 'lost']) });

export type ShipmentResolution = z.infer<typeof shipmentResolutionSchema>;

export const reviewRequestSchema = z.object({ message: noteSchema.nullish() });

export const reviewDecisionSchema = z.object({
  outcome: z.enum(REVIEW_OUTCOMES),
  note: noteSchema.min(1, 'Tell the sender how you decided.'),
});

export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;
