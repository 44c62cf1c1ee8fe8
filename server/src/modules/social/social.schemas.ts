import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { memberSummarySchema } from '../members/members.schemas.js';
import { MAX_REPORT_NOTE_LENGTH, REPORT_REASONS } from './social.rules.js';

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

export const memberProfileSchema = z
  .object({
    ...collectorSchema.shape,
    favouriteBrands: z.array(z.string()),
    followingCount: z.int(),
    createdAt: timestampSchema,
    isBlocked: z.boolean().meta({ description: 'The viewer has blocked this member.' }),
    canInteract: z
      .boolean()
      .meta({ description: 'The viewer can follow this member and send them offers.' }),
    theirMatchingItemIds: z.array(z.string()).meta({
      description: 'Their requestable pairs on the viewer’s Wishlist, one per shoe and size.',
    }),
    myMatchingItemIds: z.array(z.string()).meta({
      description: 'The viewer’s requestable pairs on their Wishlist, one per shoe and size.',
    }),
  })
  .meta({ id: 'MemberProfile' });

export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const memberReportSchema = z
  .object({
    reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
    note: z
      .string()
      .trim()
      .max(MAX_REPORT_NOTE_LENGTH, `Keep the note to ${MAX_REPORT_NOTE_LENGTH} characters.`)
      .optional(),
  })
  .meta({ id: 'MemberReport' });

export type MemberReport = z.infer<typeof memberReportSchema>;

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
