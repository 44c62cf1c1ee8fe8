import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';

export const collectorSchema = z
  .object({
    ...memberSummarySchema.shape,
    sizeUS: z.number().nullable(),
    followerCount: z.int(),
    isFollowing: z.boolean(),
  })
  .meta({ id: 'Collector' });

export type Collector = z.infer<typeof collectorSchema>;

export const collectorPageSchema = createPageSchema(collectorSchema);

export const memberSearchSchema = pageQuerySchema.extend({
  query: z
    .string()
    .trim()
    .max(200, 'Use at most 200 characters.')
    .default('')
    .meta({ description: 'The start of a username, with or without @.' }),
});

export type MemberSearch = z.infer<typeof memberSearchSchema>;

export type FollowListName = 'followers' | 'following';

export const followCursorSchema = z.tuple([z.int(), idSchema]);

/** The time of the follow and the listed member's id. */
export type FollowCursor = z.infer<typeof followCursorSchema>;
