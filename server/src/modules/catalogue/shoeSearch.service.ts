import { z } from 'zod';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import type { Shoe, ShoeSearchQuery } from './catalogue.schemas.js';
import { getShoe, listBrands } from './catalogue.service.js';
import { memoisePerRevision } from './catalogueCache.repository.js';
import {
  buildNameOrSkuExpression,
  buildPrefixExpression,
  buildWordsExpression,
  extractKeywords,
} from './searchTerms.rules.js';
import { ShoeMatcher, type NameMatch } from './ShoeMatcher.js';
import { resolveBrand } from './shoeName.rules.js';
import {
  listMatchableShoes,
  listMatchingShoeIds,
  listPopularShoeIds,
  type RankedShoeId,
  type ShoeFilter,
} from './shoeSearch.repository.js';

export interface RankedShoe extends Omit<NameMatch, 'shoeId'> {
  shoe: Shoe;
}

type SearchStrategy = (filter: ShoeFilter) => RankedShoeId[];

const MAX_SKU_SUGGESTION_COUNT = 3;

/** The index of the strategy that found the first page, and the last popularity rank shown. */
const sortKeySchema = z.tuple([z.int(), z.int()]);

const getShoeMatcher = memoisePerRevision(db => new ShoeMatcher(listMatchableShoes(db)));

/** Ways to match `query`, strictest first: name or SKU, all fields, partial numbers, misspellings. */
function listStrategies(db: Database, query: string): SearchStrategy[] {
  const words = extractKeywords(query);
  if (words.length === 0) {
    return query.trim() === '' ? [filter => listPopularShoeIds(db, filter)] : [];
  }
  const correctWords = (): string[] => words.map(word => getShoeMatcher(db).correctWord(word));
  return [
    filter => listMatchingShoeIds(db, buildNameOrSkuExpression(query), filter),
    filter => listMatchingShoeIds(db, buildWordsExpression(words), filter),
    filter => listMatchingShoeIds(db, buildPrefixExpression(words), filter),
    filter => listMatchingShoeIds(db, buildWordsExpression(correctWords()), filter),
  ];
}

/** Returns the matches of the strictest strategy that finds a shoe, most popular first. */
export function searchShoes(
  context: AppContext,
  viewerId: string,
  { query = '', brand, sizeUS, cursor, limit }: ShoeSearchQuery,
): Page<Shoe> {
  const [cursorStrategyIndex, afterRank = 0] = decodeCursor(cursor, sortKeySchema) ?? [];
  const strategies = listStrategies(context.db, query);
  const filter = {
    viewerId,
    brand: brand ? resolveBrand(listBrands(context), brand) : null,
    sizeUS: sizeUS ?? null,
    afterRank,
    limit: limit + 1,
  };
  const isFiltered = filter.brand !== null || filter.sizeUS !== null;
  const probeFilter = { ...filter, brand: null, sizeUS: null, limit: 1 };

  for (const [strategyIndex, listMatches] of strategies.entries()) {
    if (cursor && strategyIndex !== cursorStrategyIndex) {
      continue;
    }
    const rows = listMatches(filter);
    // A filter only narrows: "jordan 1" in a size that nobody has must not become Jordan 11.
    if (rows.length > 0 || (isFiltered && listMatches(probeFilter).length > 0)) {
      return createPage(
        rows,
        limit,
        row => [strategyIndex, row.popularityRank],
        row => getShoe(context, row.id),
      );
    }
  }
  return { items: [], nextCursor: null };
}

/** Approved shoes whose style code is close to an unknown `sku`, likeliest first. */
export function suggestShoesForSku(context: AppContext, sku: string): Shoe[] {
  return getShoeMatcher(context.db)
    .suggestBySku(sku, MAX_SKU_SUGGESTION_COUNT)
    .map(shoeId => getShoe(context, shoeId));
}

/** Approved shoes that resemble `name`, best first. Extra words and misspellings are tolerated. */
export function rankShoesByName(context: AppContext, name: string, limit: number): RankedShoe[] {
  return getShoeMatcher(context.db)
    .rankByName(name, limit)
    .map(({ shoeId, ...match }) => ({ shoe: getShoe(context, shoeId), ...match }));
}
