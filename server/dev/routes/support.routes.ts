import { z } from 'zod';
import { createNotFoundError } from '../../src/http/ApiError.js';
import { defineRoute, type RouteDefinition } from '../../src/http/route.js';
import { idSchema } from '../../src/http/schemas.js';
import { supportMessageInputSchema } from '../../src/modules/support/support.schemas.js';
import { enqueueReplyFetch } from '../../src/modules/support/supportSync.service.js';
import type { StandIns } from '../standIns/standIns.js';

const conversationSchema = z.object({
  conversationId: z.string(),
  memberName: z.string(),
  attributes: z.record(z.string(), z.string()),
  messages: z.array(z.object({ id: z.string(), author: z.string(), text: z.string() })),
});

export function createSupportRoutes({ support }: StandIns): RouteDefinition[] {
  return [
    defineRoute({
      method: 'get',
      path: '/dev/support',
      operationId: 'listSupportConversations',
      summary: 'List the conversations that an agent would see, newest first',
      access: 'public',
      response: z.object({ items: z.array(conversationSchema) }),
      async handler({ context }) {
        await context.outbox.drainDueGroups();
        return { items: support.listConversations().reverse() };
      },
    }),
    defineRoute({
      method: 'post',
      path: '/dev/support/:conversationId/reply',
      operationId: 'replyAsAgent',
      summary: 'Reply to a conversation as a support agent',
      access: 'public',
      params: z.object({ conversationId: idSchema }),
      body: supportMessageInputSchema.pick({ text: true }),
      response: null,
      managesTransactions: true,
      async handler({ context, params: { conversationId }, body }) {
        if (!support.listConversations().some(item => item.conversationId === conversationId)) {
          throw createNotFoundError('conversation');
        }
        support.addAgentReply(conversationId, body.text);
        enqueueReplyFetch(context, conversationId);
        await context.outbox.drainGroup(conversationId);
      },
    }),
  ];
}
