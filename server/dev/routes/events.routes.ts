import { z } from 'zod';
import { defineRoute } from '../../src/http/route.js';
import { idSchema } from '../../src/http/schemas.js';
import { memberEventSchema, publishEvent } from '../../src/realtime/events.js';

export const eventRoutes = [
  defineRoute({
    method: 'post',
    path: '/dev/events',
    operationId: 'emitEvent',
    summary: 'Send a scripted event to a member’s open sockets',
    access: 'public',
    body: z.object({ userId: idSchema, event: memberEventSchema }),
    response: null,
    handler: ({ context, body }) => publishEvent(context, [body.userId], body.event),
  }),
];
