import { z } from 'zod';
import { defineRoute, type RouteDefinition } from '../../src/http/route.js';
import type { StandIns } from '../standIns/standIns.js';

export function createMailboxRoutes({ mailbox }: StandIns): RouteDefinition[] {
  return [
    defineRoute({
      method: 'get',
      path: '/dev/mailbox',
      operationId: 'listMail',
      summary: 'List delivered e-mails, newest first',
      access: 'public',
      query: z.object({ to: z.string().optional() }),
      response: z.object({
        items: z.array(z.object({ to: z.string(), subject: z.string(), text: z.string() })),
      }),
      handler: ({ query }) => ({ items: mailbox.listMessages(query.to) }),
    }),
  ];
}
