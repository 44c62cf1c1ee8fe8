import { z } from 'zod';

export const memberSummarySchema = z
  .object({
    id: z.string(),
    username: z
      .string()
      .nullable()
      .meta({ description: 'Null once the member has deleted their account.' }),
    avatarUrl: z.string().nullable(),
    trusted: z.boolean(),
    completedTrades: z.int(),
  })
  .meta({ id: 'MemberSummary' });

export type MemberSummary = z.infer<typeof memberSummarySchema>;
