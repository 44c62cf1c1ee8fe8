import { and, desc, eq, gt, lt, or } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createCachedTableQuery } from '../../db/queryCache.js';
import { shoes } from '../../db/schema/catalogue.js';
import { trendingShoes, trendingTrades } from '../../db/schema/feed.js';
import { shoeStats } from '../../db/schema/market.js';
import { MAX_RANKED_ITEMS } from './rankedPage.js';

export interface TrendingRow {
  id: string;
  tradeCount: number;
}

export const listMostTradedShoes = createCachedTableQuery('trending_shoes', (db): TrendingRow[] =>
  db
    .select({ id: trendingShoes.shoeId, tradeCount: trendingShoes.tradeCount })
    .from(trendingShoes)
    .orderBy(desc(trendingShoes.tradeCount), desc(trendingShoes.shoeId))
    .limit(MAX_RANKED_ITEMS)
    .all(),
);

const selectShoesByDemand = memoisePerDatabase(db =>
  db
    .select({ id: shoeStats.shoeId })
    .from(shoeStats)
    .crossJoin(shoes)
    .where(
      and(
        eq(shoes.id, shoeStats.shoeId),
        eq(shoes.status, 'approved'),
        or(gt(shoeStats.demand, 0), gt(shoeStats.supply, 0)),
      ),
    )
    .orderBy(desc(shoeStats.demand), desc(shoeStats.supply), desc(shoeStats.shoeId))
    .limit(MAX_RANKED_ITEMS)
    .prepare(),
);

/** Ordered by demand, then supply. */
export function listShoeIdsByDemand(db: Database): string[] {
  return selectShoesByDemand(db)
    .all()
    .map(row => row.id);
}

export function deleteTrendingTradesBefore(db: Database, time: number): void {
  db.delete(trendingTrades).where(lt(trendingTrades.at, time)).run();
}
