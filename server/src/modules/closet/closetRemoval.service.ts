import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import { ApiError } from '../../http/ApiError.js';
import { expireUnattachedMedia, releaseMedia } from '../media/media.service.js';
import { getUser } from '../members/members.service.js';
import { listPendingOffersForItem } from '../offers/offerExpiry.service.js';
import { getCounterpartyId } from '../offers/offers.rules.js';
import { listAllClosetItems, updateClosetItemRow } from './closet.repository.js';
import { getEditableItem } from './closetItems.service.js';

const MAX_NAMED_COLLECTORS = 3;

/** Removes pairs from their Closet and releases their photos. It checks no lock and no offer. */
export function archiveClosetItems(context: AppContext, rows: ClosetItemRow[]): void {
  const archivedAt = context.clock.getTime();
  for (const row of rows) {
    releaseMedia(context, row.photoUrls);
    updateClosetItemRow(context.db, row.id, { archivedAt, photoUrls: [], flawNote: null });
  }
}

function assertNoPendingOffers(context: AppContext, row: ClosetItemRow): void {
  const offers = listPendingOffersForItem(context, row.id);
  if (offers.length === 0) {
    return;
  }
  const userIds = [...new Set(offers.map(offer => getCounterpartyId(offer, row.ownerId)))];
  const names = userIds
    .slice(0, MAX_NAMED_COLLECTORS)
    .map(id => `@${getUser(context, id).username}`);
  const collectors = new Intl.ListFormat('en-GB').format(
    userIds.length > names.length ? [...names, 'others'] : names,
  );
  throw new ApiError(
    409,
    'pair_in_offer',
    offers.length === 1
      ? `This pair is in an offer with ${collectors}. Decline or cancel it first.`
      : `This pair is in ${offers.length} offers with ${collectors}. Decline or cancel them first.`,
  );
}

export function deleteClosetItem(context: AppContext, ownerId: string, itemId: string): void {
  const row = getEditableItem(context, ownerId, itemId);
  assertNoPendingOffers(context, row);
  archiveClosetItems(context, [row]);
}

/**
 * For account deletion, after the member's offers have expired and their avatar is released. The
 * photos of a pair that they traded away survive, because that pair still has them attached.
 */
export function deleteMemberCloset(context: AppContext, userId: string): void {
  archiveClosetItems(context, listAllClosetItems(context.db, userId));
  expireUnattachedMedia(context, userId);
}
