import { z } from 'zod';
import { SUPPORT_AUTHORS } from '../../db/schema/support.js';
import { idSchema, timestampSchema } from '../../http/schemas.js';
import { MAX_SUPPORT_MESSAGE_LENGTH } from './support.rules.js';

export const supportMessageInputSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Write a message first.')
    .max(MAX_SUPPORT_MESSAGE_LENGTH, `Use at most ${MAX_SUPPORT_MESSAGE_LENGTH} characters.`),
  clientId: idSchema.nullish().meta({
    description: 'Returned with the message, so that the sender can match its unsent copy.',
  }),
});

export type SupportMessageInput = z.infer<typeof supportMessageInputSchema>;

export const supportMessageSchema = z
  .object({
    id: z.string(),
    clientId: z.string().nullable(),
    author: z.enum(SUPPORT_AUTHORS),
    agentName: z.string().nullable(),
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'SupportMessage' });

export type SupportMessage = z.infer<typeof supportMessageSchema>;
