import { z } from 'zod';
import { PAYOUT_KINDS } from '../../db/schema/payments.js';
import { idSchema } from '../../http/schemas.js';
import { statusPillSchema } from '../trades/tradeSummary.schemas.js';

const amountsSchema = z.object({
  amountCents: z.int().meta({ description: 'The sum of `cashCents` and `feeCents`.' }),
  cashCents: z.int(),
  feeCents: z.int(),
});

const cardSchema = z.object({ brand: z.string(), last4: z.string() }).meta({ id: 'Card' });

export type Card = z.infer<typeof cardSchema>;

/** A transfer that the provider refused is retried, so to its member it is still pending. */
const transferStatusSchema = z.enum(['pending', 'succeeded']);

export const checkoutSchema = amountsSchema
  .extend({
    paymentId: z.string(),
    clientParameters: z
      .record(z.string(), z.string())
      .meta({ description: 'For the card adapter, which authorises the payment at the provider.' }),
  })
  .meta({ id: 'Checkout' });

export type Checkout = z.infer<typeof checkoutSchema>;

export const payBodySchema = z.object({ paymentId: idSchema });

export const chargeSchema = amountsSchema
  .extend({ status: z.enum(['unpaid', 'processing', 'paid']), card: cardSchema.nullable() })
  .meta({ id: 'Charge' });

export type Charge = z.infer<typeof chargeSchema>;

export const refundSchema = z
  .object({
    amountCents: z.int(),
    status: transferStatusSchema,
    lines: z.array(
      z.object({ label: z.string(), amountCents: z.int(), status: transferStatusSchema }),
    ),
    card: cardSchema.nullable(),
  })
  .meta({ id: 'Refund', description: 'Everything refunded to one side of a trade.' });

export type Refund = z.infer<typeof refundSchema>;

export const payoutSchema = z
  .object({
    id: z.string(),
    kind: z.enum(PAYOUT_KINDS),
    label: z.string(),
    amountCents: z.int(),
    status: transferStatusSchema,
    statusPill: statusPillSchema,
    claimUrl: z.string().nullable(),
  })
  .meta({ id: 'Payout' });

export type Payout = z.infer<typeof payoutSchema>;
