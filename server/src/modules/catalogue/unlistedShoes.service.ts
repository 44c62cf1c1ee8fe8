import type { AppContext } from '../../context.js';
import { ApiError } from '../../http/ApiError.js';
import type { Shoe, UnlistedShoe } from './catalogue.schemas.js';
import { findShoeBySku, listBrands, toShoe } from './catalogue.service.js';
import { resolveBrand } from './shoeName.rules.js';
import { saveShoe } from './shoeWriter.service.js';
import { countPendingShoes } from './unlistedShoes.repository.js';

export const MAX_PENDING_SHOES_PER_MEMBER = 250;

/** Adds a pending shoe. If the member can already see a shoe with the SKU, returns that instead. */
export function submitUnlistedShoe(
  context: AppContext,
  memberId: string,
  input: UnlistedShoe,
): Shoe {
  const existingShoe = findShoeBySku(context, memberId, input.sku);
  if (existingShoe) {
    return existingShoe;
  }
  if (countPendingShoes(context.db, memberId) >= MAX_PENDING_SHOES_PER_MEMBER) {
    throw new ApiError(
      409,
      'too_many_pending_shoes',
      `You have ${MAX_PENDING_SHOES_PER_MEMBER} shoes waiting for review. Add more once we’ve checked them.`,
    );
  }
  return toShoe(
    saveShoe(context, {
      ...input,
      brand: resolveBrand(listBrands(context), input.brand),
      estimatedValueCents: 0,
      status: 'pending',
      submittedById: memberId,
    }),
  );
}
