import type { AppContext } from '../../context.js';
import type { SizeCategory } from '../../db/schema/catalogue.js';
import type { ClosetItemRow } from '../../db/schema/closet.js';
import { ApiError } from '../../http/ApiError.js';
import type { Shoe, UnlistedShoe } from './catalogue.schemas.js';
import { findShoeBySku, getShoeRow, listBrands, toShoe } from './catalogue.service.js';
import { resolveBrand } from './shoeName.rules.js';
import { saveShoe } from './shoeWriter.service.js';
import { SIZES_BY_CATEGORY } from './sizes.rules.js';
import { countQueuedShoes, listPendingPairs } from './unlistedShoes.repository.js';

export const MAX_PENDING_SHOES_PER_MEMBER = 250;

function assertCanSubmitShoe(context: AppContext, memberId: string): void {
  if (countQueuedShoes(context.db, memberId) >= MAX_PENDING_SHOES_PER_MEMBER) {
    throw new ApiError(
      409,
      'too_many_pending_shoes',
      `You have ${MAX_PENDING_SHOES_PER_MEMBER} shoes waiting for review. Add more once we’ve checked them.`,
    );
  }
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
  if (existingShoe?.status === 'approved') {
    return existingShoe;
  }
  if (!existingShoe) {
    assertCanSubmitShoe(context, memberId);
  }
  const row = saveShoe(context, {
    ...(existingShoe && getShoeRow(context, existingShoe.id)),
    ...input,
    brand: resolveBrand(listBrands(context), input.brand),
    estimatedValueCents: 0,
    status: 'pending',
    submittedById: memberId,
    declinedAt: null,
  });
  assertPairSizesExist(listPendingPairs(context.db, row), row.sizeCategory);
  return toShoe(row);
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
