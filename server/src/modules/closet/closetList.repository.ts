import { and, asc, desc, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { MAX_ID } from '../../db/ids.js';
import { shoes } from '../../db/schema/catalogue.js';
import { closetItems, type ClosetItemRow } from '../../db/schema/closet.js';
import { shoeSizeStats } from '../../db/schema/market.js';
import { isInCloset, packedClosetItem } from './closet.repository.js';
import { buildSearchSubstrings } from './closet.rules.js';
import type { ClosetQuery } from './closet.schemas.js';

type SortValue = string | number;

/** The sort value and id of the last row of the previous page. */
export type ClosetCursor = readonly [SortValue, string];

const joinsShoe = eq(shoes.id, closetItems.shoeId);
const joinsSizeStats = and(
  eq(shoeSizeStats.shoeId, closetItems.shoeId),
  eq(shoeSizeStats.sizeUS, closetItems.sizeUS),
  isNotNull(shoeSizeStats.medianValueCents),
);
const medianValue = sql`(SELECT ${shoeSizeStats.medianValueCents} FROM ${shoeSizeStats} INDEXED BY shoe_size_stats_median WHERE ${joinsSizeStats})`;
const estimatedValue = sql`coalesce(${medianValue}, ${shoes.estimatedValueCents})`;

export const STATE_PREDICATES: Record<NonNullable<ClosetQuery['state']>, SQL> = {
  offerable: sql`${closetItems.isPublic} AND ${closetItems.inspectionHold} IS NULL AND ${closetItems.lockTradeId} IS NULL`,
  requestable: sql`${closetItems.isRequestable}`,
  needs_photos: sql`${closetItems.condition} = 'used' AND ${closetItems.photoUrls} = '[]'`,
  needs_correction: sql`${closetItems.inspectionHold} IS 'needs_correction' AND ${closetItems.lockTradeId} IS NULL`,
};

/** Unlike a join, a subquery reads the pair's shoe only if a filter or the sort needs it. */
function selectFromShoe(expression: SQLWrapper): SQL {
  return sql`(SELECT ${expression} FROM ${shoes} WHERE ${joinsShoe})`;
}

/** `predicate` applies only when placeholder `name` is not null, so one statement serves all filters. */
function applyWhenBound(name: string, predicate: SQL): SQL {
  return sql`(${sql.placeholder(name)} IS NULL OR ${predicate})`;
}

function matchOptionalValue(name: string, column: SQLWrapper): SQL {
  return applyWhenBound(name, sql`${column} = ${sql.placeholder(name)}`);
}

const stateCases = Object.entries(STATE_PREDICATES).map(
  ([state, predicate]) => sql`WHEN ${state} THEN ${predicate}`,
);
const searchText = sql`' ' || ${shoes.nameTerms} || ' ' || ${shoes.detailTerms} || ' ' || ${shoes.skuTerms} || ' '`;

const matchesFilters = and(
  matchOptionalValue('isPublic', closetItems.isPublic),
  matchOptionalValue('shoeId', closetItems.shoeId),
  matchOptionalValue('sizeUS', closetItems.sizeUS),
  matchOptionalValue('condition', closetItems.condition),
  matchOptionalValue('willingness', closetItems.willingness),
  matchOptionalValue('brand', sql`${selectFromShoe(shoes.brand)} COLLATE NOCASE`),
  matchOptionalValue('sizeCategory', selectFromShoe(shoes.sizeCategory)),
  applyWhenBound(
    'state',
    sql`CASE ${sql.placeholder('state')} ${sql.join(stateCases, sql` `)} END`,
  ),
  applyWhenBound(
    'searchSubstrings',
    sql`NOT EXISTS (SELECT 1 FROM json_each(${sql.placeholder('searchSubstrings')}) WHERE instr(${selectFromShoe(searchText)}, value) = 0)`,
  ),
);

export interface SortedRow {
  item: ClosetItemRow;
  sortValue: SortValue;
}

type PageReader = (db: Database, filters: object, cursor?: ClosetCursor) => SortedRow[];

function createPageReader(sortExpression: SQLWrapper, direction: 'asc' | 'desc'): PageReader {
  const [orderBy, comparison, firstPageCursor] =
    direction === 'asc'
      ? [asc, sql`>`, ['', ''] as const]
      : [desc, sql`<`, [Number.MAX_SAFE_INTEGER, MAX_ID] as const];
  const followsCursor = sql`(${sortExpression}, ${closetItems.id}) ${comparison} (${sql.placeholder('cursorValue')}, ${sql.placeholder('cursorId')})`;
  const selectPage = memoisePerDatabase(db =>
    db
      .select({ item: packedClosetItem, sortValue: sql<SortValue>`${sortExpression}` })
      .from(closetItems)
      .where(and(isInCloset, followsCursor, matchesFilters))
      .orderBy(orderBy(sortExpression), orderBy(closetItems.id))
      .limit(sql.placeholder('limit'))
      .prepare(),
  );
  return (db, filters, [cursorValue, cursorId] = firstPageCursor) =>
    selectPage(db).all({ ...filters, cursorValue, cursorId });
}

const PAGE_READERS: Record<ClosetQuery['sort'], PageReader> = {
  newest: createPageReader(closetItems.createdAt, 'desc'),
  value: createPageReader(selectFromShoe(estimatedValue), 'desc'),
  name: createPageReader(selectFromShoe(sql`lower(${shoes.name})`), 'asc'),
};

/** Returns up to `query.limit + 1` rows. */
export function listClosetRows(
  db: Database,
  { ownerId, isPublicOnly }: { ownerId: string; isPublicOnly: boolean },
  query: ClosetQuery,
  cursor: ClosetCursor | undefined,
): SortedRow[] {
  const filters = {
    ownerId,
    isPublic: isPublicOnly ? 1 : null,
    shoeId: query.shoeId ?? null,
    sizeUS: query.sizeUS ?? null,
    condition: query.condition ?? null,
    willingness: query.willingness ?? null,
    brand: query.brand ?? null,
    sizeCategory: query.sizeCategory ?? null,
    state: query.state ?? null,
    searchSubstrings: query.query ? JSON.stringify(buildSearchSubstrings(query.query)) : null,
    limit: query.limit + 1,
  };
  return PAGE_READERS[query.sort](db, filters, cursor);
}
