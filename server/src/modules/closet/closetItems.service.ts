import type { AppContext } from '../../context.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { formatTimestamp } from '../../time.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { getEstimatedValueCents } from '../market/estimates.service.js';
import { listWishlistKeys } from '../matching/matching.repository.js';
import { encodeSizeKey } from '../matching/sizeKeys.js';
import { findClosetItem } from './closet.repository.js';
import { getCoverUrl, isOfferable, needsPhotos } from './closet.rules.js';
import type { ClosetItem, MemberClosetItem } from './closet.schemas.js';

export function toClosetItem(
  context: AppContext,
  row: ClosetItemRow,
  viewerId: string,
): ClosetItem {
  const shoe = getShoe(context, row.shoeId);
  const isOwner = row.ownerId === viewerId;
  return {
    id: row.id,
    ownerId: row.ownerId,
    shoeId: row.shoeId,
    shoe,
    sizeUS: row.sizeUS,
    condition: row.condition,
    hasBox: row.hasBox,
    willingness: row.willingness,
    photoUrls: row.photoUrls,
    coverUrl: getCoverUrl(row, shoe),
    flawNote: row.flawNote,
    estimatedValueCents: getEstimatedValueCents(context, shoe.id, row.sizeUS),
    locked: row.lockTradeId !== null,
    isRequestable: row.isRequestable,
    isOfferable: isOfferable(row),
    needsPhotos: needsPhotos(row),
    awaitsApproval: row.awaitsApproval,
    lockTradeId: isOwner ? row.lockTradeId : null,
    inspectionHold: isOwner ? row.inspectionHold : null,
    verifiedAt: formatTimestamp(row.verifiedAt),
    createdAt: formatTimestamp(row.createdAt),
  };
}

export function toMemberClosetItem(
  context: AppContext,
  row: ClosetItemRow,
  viewerId: string,
): MemberClosetItem {
  const isOnWishlist =
    row.ownerId !== viewerId &&
    listWishlistKeys(context.db, viewerId).includes(encodeSizeKey(row.shoeId, row.sizeUS));
  return Object.assign(toClosetItem(context, row, viewerId), { isOnWishlist });
}

/** Gives 404 for an archived pair and for another member's pair. */
export function getOwnedItem(context: AppContext, ownerId: string, itemId: string): ClosetItemRow {
  const row = findClosetItem(context.db, itemId);
  if (row?.ownerId !== ownerId || row.archivedAt !== null) {
    throw createNotFoundError('pair');
  }
  return row;
}

/** As `getOwnedItem`, and gives 409 for a locked pair. */
export function getEditableItem(
  context: AppContext,
  ownerId: string,
  itemId: string,
): ClosetItemRow {
  const row = getOwnedItem(context, ownerId, itemId);
  if (row.lockTradeId !== null) {
    throw new ApiError(
      409,
      'pair_locked',
      'This pair is in a trade. You can change or delete it if it comes back to you.',
    );
  }
  return row;
}
