import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { formatTimestamp } from '../../time.js';
import type { Shoe } from '../catalogue/catalogue.schemas.js';
import type { PastTrade, PastTradesQuery } from './market.schemas.js';
import { listPastTradeRows } from './priceHistory.repository.js';

const sortKeySchema = z.tuple([z.int(), z.int()]);

const FIRST_PAGE_KEY = [Number.MAX_SAFE_INTEGER, Number.MAX_SAFE_INTEGER] as const;

/** Newest first. A row names neither its trade nor its traders. */
export function listPastTrades(
  context: AppContext,
  shoe: Shoe,
  { cursor, limit, sizeUS }: PastTradesQuery,
): Page<PastTrade> {
  const [beforeTime, beforeId] = decodeCursor(cursor, sortKeySchema) ?? FIRST_PAGE_KEY;
  const filter = { shoeId: shoe.id, sizeUS, beforeTime, beforeId, limit: limit + 1 };
  return createPage(
    listPastTradeRows(context.db, filter),
    limit,
    row => [row.at, row.id],
    row => ({ ...row, id: String(row.id), at: formatTimestamp(row.at) }),
  );
}
