import { z } from 'zod';
import { CONDITIONS } from '../../db/schema/closet.js';
import { shoeSchema } from '../catalogue/catalogue.schemas.js';

export const pairSnapshotSchema = z
  .object({
    itemId: z.string(),
    shoe: shoeSchema,
    sizeUS: z.number(),
    condition: z.enum(CONDITIONS),
    hasBox: z.boolean(),
    flawNote: z.string().nullable(),
    photoUrls: z.array(z.string()),
    coverUrl: z.string(),
    estimatedValueCents: z.int(),
  })
  .meta({
    id: 'PairSnapshot',
    description: 'A pair as it was listed when the offer was sent or the trade was agreed.',
  });

export type PairSnapshot = z.infer<typeof pairSnapshotSchema>;
