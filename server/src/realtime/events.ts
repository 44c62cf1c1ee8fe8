import { z } from 'zod';
import type { AppContext } from '../context.js';

/** Socket events carry ids only. The app refetches the entity through the authorised REST routes. */
export const memberEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('trade.updated'), tradeId: z.string() }),
    z.object({ type: z.literal('offer.received'), offerId: z.string() }),
    z.object({ type: z.literal('offer.updated'), offerId: z.string() }),
    z.object({ type: z.literal('support.message'), tradeId: z.string(), messageId: z.string() }),
    z.object({ type: z.literal('notification.created'), notificationId: z.string() }),
  ])
  .meta({ id: 'MemberEvent' });

export type MemberEvent = z.infer<typeof memberEventSchema>;

export interface ServerEvents {
  memberEvent: [userIds: string[], event: MemberEvent];
  /** One or more of the user's sessions were deleted. */
  sessionsRevoked: [userId: string];
}

/** Sends `event` to the open sockets of `userIds` once the current transaction commits. */
export function publishEvent(context: AppContext, userIds: string[], event: MemberEvent): void {
  context.transactions.runAfterCommit(() => context.events.emit('memberEvent', userIds, event));
}
