import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { ClosetItemRow, Willingness } from '../../db/schema/closet.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError } from '../../http/ApiError.js';
import { assertSizeExists, getShoe, getVisibleShoe } from '../catalogue/catalogue.service.js';
import { recordClosetActivity, recordWillingnessActivity } from '../feed/activity.service.js';
import { attachMedia, releaseMedia } from '../media/media.service.js';
import { expireOffersForItems } from '../offers/offerExpiry.service.js';
import { notifyWishlistMatches } from '../wishlist/matchAlerts.service.js';
import { countClosetItems, insertClosetItem, updateClosetItemRow } from './closet.repository.js';
import {
  hasListingChanged,
  MAX_CLOSET_PAIR_COUNT,
  needsPhotos,
  WILLINGNESS,
} from './closet.rules.js';
import type { ClosetItem, ClosetItemChanges, ClosetItemInput } from './closet.schemas.js';
import { getEditableItem, getOwnedItem, toClosetItem } from './closetItems.service.js';

function createPhotosRequiredError(): ApiError {
  return new ApiError(
    422,
    'photos_required',
    'Add at least one photo of a used pair.',
    'photoUrls',
  );
}

function assertClosetCapacity(context: AppContext, ownerId: string, addedCount: number): void {
  if (countClosetItems(context.db, ownerId) + addedCount > MAX_CLOSET_PAIR_COUNT) {
    throw new ApiError(
      422,
      'closet_full',
      `A Closet holds up to ${MAX_CLOSET_PAIR_COUNT.toLocaleString('en-US')} pairs. Delete some to add more.`,
    );
  }
}

function createItem(
  context: AppContext,
  owner: UserRow,
  input: ClosetItemInput,
  importJobId: string | null,
): ClosetItemRow {
  const shoe = getVisibleShoe(context, owner, input.shoeId);
  assertSizeExists(shoe, input.sizeUS);
  if (needsPhotos(input) && importJobId === null) {
    throw createPhotosRequiredError();
  }
  attachMedia(context, owner.id, input.photoUrls, 'public');
  return insertClosetItem(context.db, {
    ...input,
    id: createId(),
    ownerId: owner.id,
    shoeId: shoe.id,
    flawNote: input.flawNote || null,
    importJobId,
    awaitsApproval: shoe.status !== 'approved',
    createdAt: context.clock.getTime(),
  });
}

/** Adds one batch of pairs. Only a batch with an `importJobId` may hold used pairs without photos. */
export function addClosetItems(
  context: AppContext,
  owner: UserRow,
  inputs: ClosetItemInput[],
  importJobId: string | null = null,
): ClosetItemRow[] {
  assertClosetCapacity(context, owner.id, inputs.length);
  const rows = inputs.map(input => createItem(context, owner, input, importJobId));
  recordClosetActivity(context, owner.id, rows);
  notifyWishlistMatches(context, owner.id, rows);
  return rows;
}

export function addClosetItem(
  context: AppContext,
  owner: UserRow,
  input: ClosetItemInput,
): ClosetItem {
  const [row] = addClosetItems(context, owner, [input]) as [ClosetItemRow];
  return toClosetItem(context, row, owner.id);
}

/** Saves the listing fields of `changes`. A real change also counts as correcting a returned pair. */
function updateListing(context: AppContext, row: ClosetItemRow, changes: ClosetItemChanges): void {
  const {
    sizeUS = row.sizeUS,
    condition = row.condition,
    hasBox = row.hasBox,
    photoUrls = row.photoUrls,
    flawNote = row.flawNote,
  } = changes;
  const listing = { sizeUS, condition, hasBox, photoUrls, flawNote: flawNote || null };
  if (!hasListingChanged(row, listing)) {
    return;
  }
  assertSizeExists(getShoe(context, row.shoeId), sizeUS);
  if (needsPhotos(listing) && !needsPhotos(row)) {
    throw createPhotosRequiredError();
  }
  // Kept photos are not attached again: those of a traded pair belong to its previous owner.
  const addedUrls = photoUrls.filter(url => !row.photoUrls.includes(url));
  const removedUrls = row.photoUrls.filter(url => !photoUrls.includes(url));
  attachMedia(context, row.ownerId, addedUrls, 'public');
  releaseMedia(context, removedUrls);
  const isAsInspected = sizeUS === row.sizeUS && condition === row.condition;
  updateClosetItemRow(context.db, row.id, {
    ...listing,
    inspectionHold: row.inspectionHold === 'flagged' ? 'flagged' : null,
    verifiedAt: isAsInspected ? row.verifiedAt : null,
  });
  expireOffersForItems(context, [row.id], 'pair_changed');
}

export function updateWillingness(
  context: AppContext,
  itemId: string,
  willingness: Willingness,
): ClosetItemRow {
  if (willingness === WILLINGNESS.untouchable) {
    expireOffersForItems(context, [itemId], 'pair_unavailable', { requestedOnly: true });
  }
  return updateClosetItemRow(context.db, itemId, { willingness });
}

export function updateClosetItem(
  context: AppContext,
  ownerId: string,
  itemId: string,
  changes: ClosetItemChanges,
): ClosetItem {
  const previousRow = getEditableItem(context, ownerId, itemId);
  if (changes.shoeId !== undefined && changes.shoeId !== previousRow.shoeId) {
    throw new ApiError(
      422,
      'shoe_not_editable',
      'To change the shoe, delete this pair and add the right one.',
      'shoeId',
    );
  }
  updateListing(context, previousRow, changes);
  if (changes.willingness !== undefined) {
    updateWillingness(context, itemId, changes.willingness);
    recordWillingnessActivity(context, ownerId, [previousRow], changes.willingness);
  }
  const row = getOwnedItem(context, ownerId, itemId);
  if (!previousRow.isPublic) {
    recordClosetActivity(context, ownerId, [row]);
  }
  if (!previousRow.isRequestable || previousRow.sizeUS !== row.sizeUS) {
    notifyWishlistMatches(context, ownerId, [row]);
  }
  return toClosetItem(context, row, ownerId);
}

/** The owner's statement that a returned pair's listing is accurate as it stands. */
export function confirmListing(context: AppContext, ownerId: string, itemId: string): ClosetItem {
  const row = getEditableItem(context, ownerId, itemId);
  if (row.inspectionHold === 'flagged') {
    throw new ApiError(
      409,
      'pair_flagged',
      'We couldn’t verify this pair, so it can’t be offered. Open its trade to ask for a review.',
    );
  }
  if (row.inspectionHold === null) {
    return toClosetItem(context, row, ownerId);
  }
  const confirmedRow = updateClosetItemRow(context.db, itemId, { inspectionHold: null });
  notifyWishlistMatches(context, ownerId, [confirmedRow]);
  return toClosetItem(context, confirmedRow, ownerId);
}
