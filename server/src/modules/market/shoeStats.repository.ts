import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { MAX_CACHED_SHOES } from '../../db/cacheLimits.js';
import { BoundedMap } from '../../db/cacheStores.js';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { packColumns } from '../../db/packedColumns.js';
import { createCachedQuery } from '../../db/queryCache.js';
import {
  shoeSizeStats,
  shoeStats,
  type ShoeSizeStatsRow,
  type ShoeStatsRow,
} from '../../db/schema/market.js';

export type ShoeStats = Omit<ShoeStatsRow, 'shoeId'>;
export type SizeStats = Omit<ShoeSizeStatsRow, 'shoeId'>;

const getStatements = memoisePerDatabase(db => {
  const { shoeId, ...sizeStatsColumns } = getTableColumns(shoeSizeStats);
  return {
    selectShoeStats: db
      .select({ supply: shoeStats.supply, demand: shoeStats.demand })
      .from(shoeStats)
      .where(eq(shoeStats.shoeId, sql.placeholder('shoeId')))
      .prepare(),
    selectSizeStats: db
      .select({ stats: packColumns(sizeStatsColumns) })
      .from(shoeSizeStats)
      .where(
        and(eq(shoeId, sql.placeholder('shoeId')), sql`available_count + demand + trade_count > 0`),
      )
      .orderBy(shoeSizeStats.sizeUS)
      .prepare(),
    selectMedians: db.$client
      .prepare<[string], [number, number]>(
        `SELECT size_us, median_value_cents FROM shoe_size_stats
        WHERE shoe_id = ? AND median_value_cents IS NOT NULL`,
      )
      .raw(),
  };
});

export const getShoeStats = createCachedQuery<string, ShoeStats>({
  table: 'shoe_stats',
  keyColumns: ['shoe_id'],
  createStore: () => new BoundedMap(MAX_CACHED_SHOES),
  load: (db, shoeId) =>
    getStatements(db).selectShoeStats.get({ shoeId }) ?? { supply: 0, demand: 0 },
});

/** The sizes with an available pair, a Wishlist entry or a trade, smallest first. */
export function listSizeStats(db: Database, shoeId: string): SizeStats[] {
  return getStatements(db)
    .selectSizeStats.all({ shoeId })
    .map(row => row.stats);
}

const listMedians = createCachedQuery<string, { sizeUS: number; valueCents: number }[]>({
  table: 'shoe_size_stats',
  keyColumns: ['shoe_id'],
  createStore: () => new BoundedMap(MAX_CACHED_SHOES),
  load: (db, shoeId) =>
    getStatements(db)
      .selectMedians.all(shoeId)
      .map(([sizeUS, valueCents]) => ({ sizeUS, valueCents })),
});

export function findMedianValueCents(
  db: Database,
  shoeId: string,
  sizeUS: number,
): number | undefined {
  return listMedians(db, shoeId).find(median => median.sizeUS === sizeUS)?.valueCents;
}

const updateMedian = memoisePerDatabase(db =>
  db.$client.prepare<[number | null, string, number]>(
    'UPDATE shoe_size_stats SET median_value_cents = ? WHERE shoe_id = ? AND size_us = ?',
  ),
);

export function setMedianValue(
  db: Database,
  shoeId: string,
  sizeUS: number,
  medianValueCents: number | null,
): void {
  updateMedian(db).run(medianValueCents, shoeId, sizeUS);
}
