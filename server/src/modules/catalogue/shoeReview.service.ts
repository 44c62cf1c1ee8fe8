import type { AppContext } from '../../context.js';
import type { ShoeRow } from '../../db/schema/catalogue.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import { ApiError } from '../../http/ApiError.js';
import { createPage, decodeCursor, type PageQuery } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { formatTimestamp } from '../../time.js';
import { recordClosetActivity } from '../feed/activity.service.js';
import { getMemberSummary } from '../members/members.service.js';
import { notifyMember, type NewNotification } from '../notifications/notifications.service.js';
import { notifyWishlistMatches } from '../wishlist/matchAlerts.service.js';
import { mergeWishlistShoe } from '../wishlist/wishlistEntries.service.js';
import { findShoeById } from './catalogue.repository.js';
import type { Shoe } from './catalogue.schemas.js';
import { findShoeBySku, getShoeRow, listBrands, toShoe } from './catalogue.service.js';
import { resolveBrand } from './shoeName.rules.js';
import type {
  ShoeApproval,
  ShoeMerge,
  ShoeSubmission,
  ShoeSubmissionPage,
} from './shoeReview.schemas.js';
import { rankShoesByName, suggestShoesForSku } from './shoeSearch.service.js';
import { withdrawShoe } from './shoeWithdrawal.service.js';
import { saveShoe } from './shoeWriter.service.js';
import {
  approvePairs,
  countQueuedShoes,
  deleteShoeCodes,
  listPendingPairs,
  listQueuedShoes,
} from './unlistedShoes.repository.js';
import { assertPairSizesExist } from './unlistedShoes.service.js';

const MAX_SIMILAR_SHOES_PER_METHOD = 2;
const MAX_PHOTO_COUNT = 8;

function listSimilarShoes(context: AppContext, { sku, brand, name }: ShoeRow): Shoe[] {
  const skuMatches = suggestShoesForSku(context, sku).slice(0, MAX_SIMILAR_SHOES_PER_METHOD);
  const nameMatches = rankShoesByName(context, `${brand} ${name}`, MAX_SIMILAR_SHOES_PER_METHOD)
    .filter(match => match.matchesAllWords || match.shoe.brand === brand)
    .map(match => match.shoe);
  const similarShoes = [...skuMatches, ...nameMatches];
  return [...new Map(similarShoes.map(shoe => [shoe.id, shoe])).values()];
}

function toShoeSubmission(context: AppContext, row: ShoeRow): ShoeSubmission {
  const pairs = listPendingPairs(context.db, row);
  return {
    shoe: toShoe(row),
    submittedBy: row.submittedById ? getMemberSummary(context, row.submittedById) : null,
    submittedAt: formatTimestamp(row.createdAt),
    sizes: [...new Set(pairs.map(pair => pair.sizeUS))].sort((a, b) => a - b),
    photoUrls: pairs.flatMap(pair => pair.photoUrls).slice(0, MAX_PHOTO_COUNT),
    similarShoes: listSimilarShoes(context, row),
  };
}

export function listShoeSubmissions(
  context: AppContext,
  { cursor, limit }: PageQuery,
): ShoeSubmissionPage {
  const page = createPage(
    listQueuedShoes(context.db, decodeCursor(cursor, idSchema) ?? '', limit + 1),
    limit,
    row => row.id,
    row => toShoeSubmission(context, row),
  );
  return { ...page, totalCount: countQueuedShoes(context.db) };
}

function getQueuedShoe(context: AppContext, shoeId: string): ShoeRow {
  const row = findShoeById(context.db, shoeId);
  if (row?.status !== 'pending' || row.declineReason !== null) {
    throw new ApiError(409, 'already_reviewed', 'This shoe is no longer waiting for review.');
  }
  return row;
}

function assertSkuIsFree(context: AppContext, sku: string, shoeId: string): void {
  const listedShoe = findShoeBySku(context, null, sku);
  if (listedShoe && listedShoe.id !== shoeId) {
    throw new ApiError(
      409,
      'duplicate_sku',
      `${listedShoe.name} already has this SKU. Merge into that shoe instead.`,
      'sku',
    );
  }
}

function notifySubmitter(
  context: AppContext,
  { submittedById }: ShoeRow,
  message: Pick<NewNotification, 'title' | 'body' | 'subject'>,
): void {
  if (submittedById) {
    notifyMember(context, submittedById, { ...message, category: 'tradeUpdates' });
  }
}

function getSubject([pair]: ClosetItemRow[], shoeId: string): NewNotification['subject'] {
  return pair ? { type: 'pair', id: pair.id } : { type: 'shoe', id: shoeId };
}

/** Makes the pairs of `pendingShoe` public as pairs of `approvedShoe`, and announces them. */
function publishPairs(
  context: AppContext,
  pendingShoe: ShoeRow,
  approvedShoe: ShoeRow,
  message: Pick<NewNotification, 'title' | 'body'>,
): void {
  const pairs = approvePairs(context.db, pendingShoe.id, approvedShoe.id).filter(
    pair => pair.archivedAt === null,
  );
  assertPairSizesExist(pairs, approvedShoe.sizeCategory);
  if (pendingShoe.submittedById) {
    recordClosetActivity(context, pendingShoe.submittedById, pairs);
    notifyWishlistMatches(context, pendingShoe.submittedById, pairs);
  }
  notifySubmitter(context, pendingShoe, {
    ...message,
    subject: getSubject(pairs, approvedShoe.id),
  });
}

export function approveShoe(context: AppContext, shoeId: string, approval: ShoeApproval): Shoe {
  const pendingShoe = getQueuedShoe(context, shoeId);
  assertSkuIsFree(context, approval.sku ?? pendingShoe.sku, shoeId);
  // Only the codes that the authenticator saw become public.
  deleteShoeCodes(context.db, shoeId);
  const approvedShoe = saveShoe(context, {
    ...pendingShoe,
    ...approval,
    brand: resolveBrand(listBrands(context), approval.brand ?? pendingShoe.brand),
    status: 'approved',
  });
  publishPairs(context, pendingShoe, approvedShoe, {
    title: 'Your shoe is in the catalogue',
    body: `We approved ${approvedShoe.name}. Collectors can now find it and trade for it.`,
  });
  return toShoe(approvedShoe);
}

export function mergeShoe(context: AppContext, shoeId: string, merge: ShoeMerge): Shoe {
  const pendingShoe = getQueuedShoe(context, shoeId);
  const targetShoe = getShoeRow(context, merge.targetShoeId);
  if (targetShoe.status !== 'approved') {
    throw new ApiError(
      422,
      'target_not_approved',
      'Pick a shoe that is already in the catalogue.',
      'targetShoeId',
    );
  }
  if (merge.keepsSku) {
    assertSkuIsFree(context, pendingShoe.sku, targetShoe.id);
    saveShoe(context, { ...targetShoe, sku: `${targetShoe.sku}/${pendingShoe.sku}` });
  }
  mergeWishlistShoe(context, shoeId, targetShoe.id);
  publishPairs(context, pendingShoe, targetShoe, {
    title: 'We found your shoe',
    body: `“${pendingShoe.name}” is listed as ${targetShoe.name}. Collectors can now trade for yours.`,
  });
  withdrawShoe(context, shoeId);
  return toShoe(targetShoe);
}

/** Takes the shoe out of the queue. It and its pairs stay private to the member. */
export function declineShoe(context: AppContext, shoeId: string, reason: string): void {
  const pendingShoe = getQueuedShoe(context, shoeId);
  saveShoe(context, { ...pendingShoe, declineReason: reason });
  notifySubmitter(context, pendingShoe, {
    title: `We couldn’t confirm ${pendingShoe.name}`,
    body: `Our team says: “${reason}” It stays private. Correct its details for another review.`,
    subject: getSubject(listPendingPairs(context.db, pendingShoe), shoeId),
  });
}
