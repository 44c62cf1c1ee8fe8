import type { AppContext } from '../../context.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { findShoeById, listBrandsByShoeCount } from './catalogue.repository.js';
import type { Shoe } from './catalogue.schemas.js';

export function getShoe(context: AppContext, shoeId: string): Shoe {
  const row = findShoeById(context.db, shoeId);
  if (!row) {
    throw createNotFoundError('shoe');
  }
  const {
    id,
    sku,
    name,
    brand,
    colourway,
    releaseDate,
    sizeCategory,
    stockImageUrl,
    estimatedValueCents,
    status,
  } = row;
  return {
    id,
    sku,
    name,
    brand,
    colourway,
    releaseDate,
    sizeCategory,
    stockImageUrl,
    estimatedValueCents,
    status,
  };
}

export function listBrands(context: AppContext): string[] {
  return listBrandsByShoeCount(context.db);
}
