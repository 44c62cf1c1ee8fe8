import { memoisePerDatabase, type Database } from '../../db/database.js';
import type { ShoeSizeStatsRow, ShoeStatsRow } from '../../db/schema/market.js';

export type ShoeStats = Omit<ShoeStatsRow, 'shoeId'>;
export type SizeStats = Omit<ShoeSizeStatsRow, 'shoeId'>;

const selectShoeStats = memoisePerDatabase(db =>
  db.$client.prepare<[string], ShoeStats>(
    'SELECT supply, demand FROM shoe_stats WHERE shoe_id = ?',
  ),
);

export function getShoeStats(db: Database, shoeId: string): ShoeStats {
  return selectShoeStats(db).get(shoeId) ?? { supply: 0, demand: 0 };
}

const selectSizeStats = memoisePerDatabase(db =>
  db.$client.prepare<[string], SizeStats>(`
    SELECT size_us AS sizeUS, available_count AS availableCount, demand,
      trade_count AS tradeCount, median_value_cents AS medianValueCents
    FROM shoe_size_stats
    WHERE shoe_id = ? AND available_count + demand + trade_count > 0
    ORDER BY size_us`),
);

/** The sizes with an available pair, a Wishlist entry or a trade, smallest first. */
export function listSizeStats(db: Database, shoeId: string): SizeStats[] {
  return selectSizeStats(db).all(shoeId);
}

const selectEstimate = memoisePerDatabase(db =>
  db.$client
    .prepare<[string, number, string], number | null>(
      `SELECT coalesce(
        (SELECT median_value_cents FROM shoe_size_stats WHERE shoe_id = ? AND size_us = ?),
        (SELECT estimated_value_cents FROM shoes WHERE id = ?))`,
    )
    .pluck(),
);

/** Returns null when no shoe has `shoeId`. */
export function findEstimateCents(db: Database, shoeId: string, sizeUS: number): number | null {
  return selectEstimate(db).get(shoeId, sizeUS, shoeId) ?? null;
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
