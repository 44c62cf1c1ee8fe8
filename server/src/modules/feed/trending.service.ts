import type { AppContext } from '../../context.js';
import type { Page, PageQuery } from '../../http/pagination.js';
import { DAY_MS } from '../../time.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { listPopularShoeIds } from '../catalogue/shoeSearch.repository.js';
import { getShoeStats } from '../market/shoeStats.repository.js';
import { TRENDING_WINDOW_DAYS } from './feed.rules.js';
import type { TrendingShoe } from './feed.schemas.js';
import { createRankedPage, MAX_RANKED_ITEMS } from './rankedPage.js';
import {
  deleteTrendingTradesBefore,
  listMostTradedShoes,
  listShoeIdsByDemand,
  type TrendingRow,
} from './trending.repository.js';

/** Recently traded shoes, then the most wanted, then the catalogue's own order. */
function* rankTrendingShoes({ db }: AppContext, viewerId: string): Generator<TrendingRow> {
  const tradedShoes = listMostTradedShoes(db);
  yield* tradedShoes;

  const popularShoes = listPopularShoeIds(db, {
    viewerId,
    brand: null,
    sizeUS: null,
    afterRank: 0,
    limit: MAX_RANKED_ITEMS,
  });
  const untradedShoeIds = new Set([
    ...listShoeIdsByDemand(db),
    ...popularShoes.map(shoe => shoe.id),
  ]);
  tradedShoes.forEach(shoe => untradedShoeIds.delete(shoe.id));
  yield* [...untradedShoeIds].map(id => ({ id, tradeCount: 0 }));
}

export function listTrendingFeed(
  context: AppContext,
  viewerId: string,
  query: PageQuery,
): Page<TrendingShoe> {
  return createRankedPage(rankTrendingShoes(context, viewerId), query, row => ({
    ...getShoe(context, row.id),
    ...getShoeStats(context.db, row.id),
    recentTradeCount: row.tradeCount,
  }));
}

export function purgeTrendingTrades({ db, clock }: AppContext): void {
  deleteTrendingTradesBefore(db, clock.getTime() - TRENDING_WINDOW_DAYS * DAY_MS);
}
