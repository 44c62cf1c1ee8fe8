import pLimit from 'p-limit';
import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import { DAY_MS } from '../../time.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { formatSize } from '../catalogue/sizes.rules.js';
import { getUser } from '../members/members.service.js';
import { notifyMember } from '../notifications/notifications.service.js';
import { isBlockedBetween } from '../social/blocks.repository.js';
import {
  deleteAlertsSentBefore,
  deleteQueuedListings,
  enqueueListing,
  insertSentAlert,
  listNextRecipients,
  listQueuedMatches,
  setLastRecipient,
} from './matchAlerts.repository.js';

export const MATCH_ALERT_TASK = 'wishlist.matchAlerts';
export const MATCH_ALERT_CHUNK_SIZE = 25;

/** A member hears about one owner's shoe and size at most once in this period. */
const ALERT_SUPPRESSION_MS = 30 * DAY_MS;

/** Admits one chunk to each commit, so that a backlog of alerts cannot crowd out requests. */
const limitChunks = pLimit(1);

function enqueueAlertTask(context: AppContext, ownerId: string): void {
  context.outbox.enqueueTask({
    kind: MATCH_ALERT_TASK,
    subjectId: ownerId,
    groupId: `${MATCH_ALERT_TASK}:${ownerId}`,
  });
}

/**
 * Queues alerts for those of `itemRows` that are requestable. The outbox sends them, so the cost
 * here does not depend on how many Wishlists hold the shoes.
 */
export function notifyWishlistMatches(
  context: AppContext,
  ownerId: string,
  itemRows: Pick<ClosetItemRow, 'shoeId' | 'sizeUS' | 'isRequestable'>[],
): void {
  let hasQueuedListing = false;
  for (const { shoeId, sizeUS, isRequestable } of itemRows) {
    if (isRequestable && enqueueListing(context.db, { ownerId, shoeId, sizeUS })) {
      hasQueuedListing = true;
    }
  }
  if (hasQueuedListing) {
    enqueueAlertTask(context, ownerId);
  }
}

/** One alert covers all of the owner's queued listings, so a second call finds nothing new. */
function alertRecipient(context: AppContext, ownerId: string, recipientId: string): void {
  const { db, clock } = context;
  if (recipientId === ownerId || isBlockedBetween(db, ownerId, recipientId)) {
    return;
  }
  const sentAt = clock.getTime();
  const newMatches = listQueuedMatches(db, ownerId, recipientId).filter(({ shoeId, sizeUS }) =>
    insertSentAlert(db, { ownerId, shoeId, sizeUS, recipientId, sentAt }),
  );
  const [pair] = newMatches;
  if (!pair) {
    return;
  }

  const shoe = getShoe(context, pair.shoeId);
  const { username } = getUser(context, ownerId);
  const summary = `@${username} listed ${shoe.name} in US ${formatSize(pair.sizeUS, shoe.sizeCategory)}`;
  notifyMember(
    context,
    recipientId,
    newMatches.length === 1
      ? {
          category: 'wishlistMatches',
          title: 'A pair on your Wishlist is available',
          body: `${summary}.`,
          subject: { type: 'pair', id: pair.id },
        }
      : {
          category: 'wishlistMatches',
          title: `${newMatches.length} pairs on your Wishlist are available`,
          body: `${summary}, and ${newMatches.length - 1} more you want.`,
          subject: { type: 'member', id: ownerId },
        },
  );
}

/** Enqueues the task again while recipients remain. */
function sendAlertChunk(context: AppContext, ownerId: string): void {
  const { db } = context;
  const recipients = listNextRecipients(db, ownerId, MATCH_ALERT_CHUNK_SIZE);
  for (const recipient of recipients) {
    alertRecipient(context, ownerId, recipient.recipientId);
    setLastRecipient(db, recipient);
  }
  if (recipients.length === MATCH_ALERT_CHUNK_SIZE) {
    enqueueAlertTask(context, ownerId);
  } else {
    deleteQueuedListings(db, ownerId);
  }
}

export function sendMatchAlerts(context: AppContext, task: OutboxTaskRow): Promise<void> {
  return limitChunks(() =>
    context.transactions.runInBatch(() => sendAlertChunk(context, task.subjectId)),
  );
}

export function purgeSentMatchAlerts(context: AppContext): void {
  deleteAlertsSentBefore(context.db, context.clock.getTime() - ALERT_SUPPRESSION_MS);
}
