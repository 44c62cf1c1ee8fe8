import { z } from 'zod';
import type { AppContext } from '../../src/context.js';
import { defineRoute } from '../../src/http/route.js';
import { idSchema } from '../../src/http/schemas.js';
import { listNotifications } from '../../src/modules/notifications/inbox.service.js';
import { memberEventSchema, publishEvent, type MemberEvent } from '../../src/realtime/events.js';

const SCANNED_NOTIFICATION_COUNT = 100;

/** The ids come from the member's inbox, so the app can fetch whatever an event names. */
function listScriptedEvents(context: AppContext, userId: string): MemberEvent[] {
  const { items } = listNotifications(context, userId, { limit: SCANNED_NOTIFICATION_COUNT });
  const findSubjectId = (type: string): string | undefined =>
    items.find(({ subject }) => subject.type === type)?.subject.id;
  const candidates = [
    { type: 'notification.created', notificationId: items[0]?.id },
    { type: 'offer.received', offerId: findSubjectId('offer') },
    { type: 'trade.updated', tradeId: findSubjectId('trade') },
  ];
  return candidates.flatMap(candidate => memberEventSchema.safeParse(candidate).data ?? []);
}

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/dev/events',
    operationId: 'listScriptedEvents',
    summary: 'List events about a member’s latest notification, offer and trade',
    access: 'public',
    query: z.object({ userId: idSchema }),
    response: z.object({ items: z.array(memberEventSchema) }),
    handler: ({ context, query }) => ({ items: listScriptedEvents(context, query.userId) }),
  }),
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
