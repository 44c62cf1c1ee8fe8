import type { AppContext } from '../../context.js';
import type { ShoeRow, SizeCategory } from '../../db/schema/catalogue.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import type { Shoe, UnlistedShoe } from './catalogue.schemas.js';
import { findShoeBySku, getShoeRow, listBrands, toShoe } from './catalogue.service.js';
import { resolveBrand } from './shoeName.rules.js';
import { saveShoe } from './shoeWriter.service.js';
import { SIZES_BY_CATEGORY } from './sizes.rules.js';
import { normaliseSku } from './sku.rules.js';
import { countQueuedShoes, deleteShoeCodes, listPendingPairs } from './unlistedShoes.repository.js';

type PendingShoeInput = UnlistedShoe & Partial<ShoeRow>;

export const MAX_PENDING_SHOES_PER_MEMBER = 1000;

function assertQueueCapacity(context: AppContext, memberId: string, shoeCount: number): void {
  const remainingCount = MAX_PENDING_SHOES_PER_MEMBER - countQueuedShoes(context.db, memberId);
  if (shoeCount > remainingCount) {
    const advice =
      remainingCount > 0
        ? `Add up to ${remainingCount.toLocaleString('en-US')} now, and the rest once we’ve checked them.`
        : 'Add more once we’ve checked yours.';
    throw new ApiError(
      409,
      'too_many_pending_shoes',
      `You can have ${MAX_PENDING_SHOES_PER_MEMBER.toLocaleString('en-US')} unlisted shoes waiting for review. ${advice}`,
    );
  }
}

function savePendingShoe(context: AppContext, memberId: string, input: PendingShoeInput): ShoeRow {
  return saveShoe(context, {
    ...input,
    brand: resolveBrand(listBrands(context), input.brand),
    estimatedValueCents: 0,
    status: 'pending',
    submittedById: memberId,
    declineReason: null,
  });
}

/** Replaces the details of the member's pending shoe and queues it. Its pairs stay attached. */
export function resubmitUnlistedShoe(
  context: AppContext,
  memberId: string,
  shoeId: string,
  input: UnlistedShoe,
): Shoe {
  const currentRow = getShoeRow(context, shoeId);
  if (currentRow.submittedById !== memberId) {
    throw createNotFoundError('shoe');
  }
  if (currentRow.status === 'approved') {
    throw new ApiError(409, 'already_reviewed', 'This shoe is already in the catalogue.');
  }
  if (currentRow.declineReason !== null) {
    assertQueueCapacity(context, memberId, 1);
  }
  if (normaliseSku(input.sku) !== normaliseSku(currentRow.sku)) {
    deleteShoeCodes(context.db, shoeId);
  }
  const row = savePendingShoe(context, memberId, { ...currentRow, ...input });
  assertPairSizesExist(listPendingPairs(context.db, row), row.sizeCategory);
  return toShoe(row);
}

/**
 * Adds a pending shoe, or corrects the member's own pending shoe with the same SKU. If an approved
 * shoe has the SKU, returns that instead.
 */
export function submitUnlistedShoe(
  context: AppContext,
  memberId: string,
  input: UnlistedShoe,
): Shoe {
  const existingShoe = findShoeBySku(context, memberId, input.sku);
  if (existingShoe) {
    return existingShoe.status === 'approved'
      ? existingShoe
      : resubmitUnlistedShoe(context, memberId, existingShoe.id, input);
  }
  assertQueueCapacity(context, memberId, 1);
  return toShoe(savePendingShoe(context, memberId, input));
}

/** Adds a pending shoe for each of `inputs` whose SKU is unknown. It changes no existing shoe. */
export function addMissingShoes(
  context: AppContext,
  memberId: string,
  inputs: UnlistedShoe[],
): void {
  const isMissing = ({ sku }: UnlistedShoe): boolean => !findShoeBySku(context, memberId, sku);
  const missingShoes = [...new Map(inputs.map(input => [input.sku, input])).values()].filter(
    isMissing,
  );
  if (missingShoes.length > 0) {
    assertQueueCapacity(context, memberId, missingShoes.length);
  }
  for (const input of missingShoes) {
    // An earlier input may have listed one of this input's style codes.
    if (isMissing(input)) {
      savePendingShoe(context, memberId, input);
    }
  }
}

/** Refuses a `sizeCategory` that lacks the size of one of `pairs`. */
export function assertPairSizesExist(pairs: ClosetItemRow[], sizeCategory: SizeCategory): void {
  const invalidPair = pairs.find(pair => !SIZES_BY_CATEGORY[sizeCategory].includes(pair.sizeUS));
  if (invalidPair) {
    throw new ApiError(
      422,
      'size_unavailable',
      `A pair of this shoe is listed in US ${invalidPair.sizeUS}, which isn’t a ${sizeCategory} size.`,
      'sizeCategory',
    );
  }
}
