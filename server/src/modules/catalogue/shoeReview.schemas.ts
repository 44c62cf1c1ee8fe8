import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';
import {
  releaseDateSchema,
  SHOE_LIMITS,
  shoeSchema,
  shoeValueSchema,
  unlistedShoeSchema,
} from './catalogue.schemas.js';

const shoeSubmissionSchema = z
  .object({
    shoe: shoeSchema,
    submittedBy: memberSummarySchema.nullable(),
    submittedAt: timestampSchema,
    sizes: z.array(z.number()).meta({ description: 'The distinct sizes of the member’s pairs.' }),
    photoUrls: z.array(z.string()),
    similarShoes: z.array(shoeSchema).meta({ description: 'Merge candidates, likeliest first.' }),
  })
  .meta({ id: 'ShoeSubmission' });

export type ShoeSubmission = z.infer<typeof shoeSubmissionSchema>;

export const shoeSubmissionPageSchema = createPageSchema(shoeSubmissionSchema).extend({
  totalCount: z.int().meta({ description: 'Shoes in the whole queue.' }),
});

export type ShoeSubmissionPage = z.infer<typeof shoeSubmissionPageSchema>;

export const shoeApprovalSchema = unlistedShoeSchema
  .partial()
  .extend({ releaseDate: releaseDateSchema.optional(), estimatedValueCents: shoeValueSchema })
  .meta({ id: 'ShoeApproval' });

export type ShoeApproval = z.infer<typeof shoeApprovalSchema>;

export const shoeMergeSchema = z
  .object({
    targetShoeId: idSchema,
    keepsSku: z
      .boolean()
      .optional()
      .meta({ description: 'Adds the submitted SKU to the target’s style codes.' }),
  })
  .meta({ id: 'ShoeMerge' });

export type ShoeMerge = z.infer<typeof shoeMergeSchema>;

export const shoeDeclineSchema = z.object({
  reason: z.string().trim().min(1, 'Tell the member what to fix.').max(SHOE_LIMITS.maxReasonLength),
});
