import { z } from 'zod';
import { QUEUE_ENTRY_KINDS, QUEUE_NAMES } from '../../db/schema/inspections.js';
import { createPageSchema } from '../../http/pagination.js';
import { timestampSchema } from '../../http/schemas.js';
import { pairsPreviewSchema } from '../trades/tradeSummary.schemas.js';

const queueNameSchema = z.enum(QUEUE_NAMES).meta({ id: 'QueueName' });

export const queueParamsSchema = z.object({ queue: queueNameSchema });

export const queueCountsSchema = z
  .object({
    expected: z.int(),
    toInspect: z.int(),
    toShipOnward: z.int(),
    toReturn: z.int(),
    reviews: z.int(),
    exceptions: z.int(),
  })
  .meta({ id: 'QueueCounts' });

export type QueueCounts = z.infer<typeof queueCountsSchema>;

const queueEntrySchema = z
  .object({
    id: z.string(),
    kind: z.enum(QUEUE_ENTRY_KINDS),
    label: z.string(),
    tradeId: z.string(),
    code: z.string(),
    userId: z.string().meta({ description: 'The sender of the pairs, or who is owed the money.' }),
    username: z.string().nullable(),
    pairsPreview: pairsPreviewSchema,
    listedAt: timestampSchema,
    dueAt: timestampSchema.nullable(),
  })
  .meta({ id: 'QueueEntry' });

export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const queuePageSchema = createPageSchema(queueEntrySchema);

export const lookupQuerySchema = z.object({
  code: z
    .string()
    .trim()
    .min(1, 'Enter a trade code or tracking number.')
    .max(200, 'That’s too long for a trade code or tracking number.')
    .meta({ description: 'A QR payload, trade code, trade id or tracking number.' }),
});

export const lookupResultSchema = z
  .object({
    tradeId: z.string(),
    userId: z
      .string()
      .nullable()
      .meta({ description: 'The sender, when the code identifies one.' }),
  })
  .meta({ id: 'ParcelLookup' });

export type LookupResult = z.infer<typeof lookupResultSchema>;
