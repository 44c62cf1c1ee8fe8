import type { AppContext } from '../../context.js';
import type { ShoeRow } from '../../db/schema/catalogue.js';
import type { UserRow } from '../../db/schema/users.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { findShoeById, findShoeIdByCode, listBrandsByShoeCount } from './catalogue.repository.js';
import type { Shoe } from './catalogue.schemas.js';
import { memoisePerRevision } from './catalogueCache.repository.js';
import { formatSize, SIZES_BY_CATEGORY } from './sizes.rules.js';
import { parseSkuCodes } from './sku.rules.js';

const getApprovedShoeCache = memoisePerRevision(() => new Map<string, Shoe>());

export function toShoe(row: ShoeRow): Shoe {
  return {
    id: row.id,
    sku: row.sku,
    name: row.name,
    brand: row.brand,
    colourway: row.colourway,
    releaseDate: row.releaseDate,
    sizeCategory: row.sizeCategory,
    stockImageUrl: row.stockImageUrl,
    isIllustration: row.photoFileName === null,
    estimatedValueCents: row.estimatedValueCents,
    status: row.status,
    ...(row.declineReason !== null && { declineReason: row.declineReason }),
  };
}

export function getShoeRow(context: AppContext, shoeId: string): ShoeRow {
  const row = findShoeById(context.db, shoeId);
  if (!row) {
    throw createNotFoundError('shoe');
  }
  return row;
}

/** The result is frozen, because callers share the cached object. */
export function getShoe(context: AppContext, shoeId: string): Shoe {
  const cache = getApprovedShoeCache(context.db);
  let shoe = cache.get(shoeId);
  if (!shoe) {
    shoe = Object.freeze(toShoe(getShoeRow(context, shoeId)));
    if (shoe.status === 'approved') {
      cache.set(shoeId, shoe);
    }
  }
  return shoe;
}

/** A pending shoe gives 404 to everyone but its submitter and authenticators. */
export function getVisibleShoe(
  context: AppContext,
  viewer: Pick<UserRow, 'id' | 'role'>,
  shoeId: string,
): Shoe {
  const shoe = getShoe(context, shoeId);
  const isVisible =
    shoe.status === 'approved' ||
    viewer.role === 'authenticator' ||
    getShoeRow(context, shoeId).submittedById === viewer.id;
  if (!isVisible) {
    throw createNotFoundError('shoe');
  }
  return shoe;
}

/**
 * Finds an approved shoe, or a pending one that `viewerId` submitted. `sku` may have any case and
 * punctuation, and may list several style codes.
 */
export function findShoeBySku(
  context: AppContext,
  viewerId: string | null,
  sku: string,
): Shoe | undefined {
  for (const code of parseSkuCodes(sku)) {
    const shoeId = findShoeIdByCode(context.db, code, viewerId);
    if (shoeId) {
      return getShoe(context, shoeId);
    }
  }
  return undefined;
}

export function assertSizeExists(
  { sizeCategory }: Pick<Shoe, 'sizeCategory'>,
  sizeUS: number,
): void {
  if (!SIZES_BY_CATEGORY[sizeCategory].includes(sizeUS)) {
    throw new ApiError(
      422,
      'size_unavailable',
      `This shoe isn’t made in US ${formatSize(sizeUS, sizeCategory)}. Pick another size.`,
      'sizeUS',
    );
  }
}

export function listBrands(context: AppContext): string[] {
  return listBrandsByShoeCount(context.db);
}
