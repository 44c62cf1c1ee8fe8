import { and, eq, gt, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { shoes } from '../../db/schema/catalogue.js';
import { isApprovedOrOwnShoe } from './catalogue.repository.js';
import { restrictToBrand } from './searchTerms.rules.js';
import type { MatchableShoe } from './ShoeMatcher.js';

export type ShoeFilter = {
  viewerId: string;
  brand: string | null;
  sizeUS: number | null;
  afterRank: number;
  limit: number;
};

export interface RankedShoeId {
  id: string;
  popularityRank: number;
}

const brand = sql.placeholder('brand');
const sizeUS = sql.placeholder('sizeUS');
const afterRank = sql.placeholder('afterRank');
const limit = sql.placeholder('limit');

const rankedIdColumns = { id: shoes.id, popularityRank: shoes.popularityRank };

const matchesSize = sql`(${sizeUS} IS NULL OR EXISTS (
  SELECT 1 FROM closet_items WHERE shoe_id = shoes.id AND size_us = ${sizeUS} AND is_requestable = 1
))`;

const isOnPage = and(gt(shoes.popularityRank, afterRank), isApprovedOrOwnShoe, matchesSize);

const getStatements = memoisePerDatabase(db => ({
  selectPopular: db
    .select(rankedIdColumns)
    .from(shoes)
    .where(isOnPage)
    .orderBy(shoes.popularityRank)
    .limit(limit)
    .prepare(),
  selectPopularOfBrand: db
    .select(rankedIdColumns)
    .from(shoes)
    .where(and(eq(shoes.brand, brand), isOnPage))
    .orderBy(shoes.popularityRank)
    .limit(limit)
    .prepare(),
  // CROSS JOIN keeps the FTS5 table as the outer loop, which yields rows in rowid order.
  selectMatching: db
    .select(rankedIdColumns)
    .from(sql`shoe_search`)
    .crossJoin(shoes)
    .where(
      and(
        sql`shoe_search MATCH ${sql.placeholder('expression')}`,
        sql`shoe_search.rowid > CAST(${afterRank} AS INTEGER)`,
        sql`${shoes.popularityRank} = shoe_search.rowid`,
        sql`(${brand} IS NULL OR ${shoes.brand} = ${brand})`,
        isApprovedOrOwnShoe,
        matchesSize,
      ),
    )
    .orderBy(sql`shoe_search.rowid`)
    .limit(limit)
    .prepare(),
}));

export function listPopularShoeIds(db: Database, filter: ShoeFilter): RankedShoeId[] {
  const { selectPopular, selectPopularOfBrand } = getStatements(db);
  return (filter.brand === null ? selectPopular : selectPopularOfBrand).all(filter);
}

/** `expression` is an FTS5 query. */
export function listMatchingShoeIds(
  db: Database,
  expression: string,
  filter: ShoeFilter,
): RankedShoeId[] {
  return getStatements(db).selectMatching.all({
    ...filter,
    expression: restrictToBrand(expression, filter.brand),
  });
}

export function listMatchableShoes(db: Database): MatchableShoe[] {
  const { id, sku, name, nameTerms, detailTerms, skuTerms } = shoes;
  return db
    .select({ id, sku, name, nameTerms, detailTerms, skuTerms })
    .from(shoes)
    .where(eq(shoes.status, 'approved'))
    .orderBy(shoes.popularityRank)
    .all();
}
