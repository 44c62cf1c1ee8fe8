import { memoisePerDatabase, type Database } from '../../db/database.js';
import type { PriceHistoryRow } from '../../db/schema/market.js';

export type ValuePointRow = Pick<PriceHistoryRow, 'at' | 'valueCents'>;
export type PastTradeRow = Omit<PriceHistoryRow, 'shoeId' | 'tradeId'>;

export interface PastTradeFilter {
  shoeId: string;
  sizeUS?: number;
  beforeTime: number;
  beforeId: number;
  limit: number;
}

const insertRow = memoisePerDatabase(db =>
  db.$client.prepare<Omit<PriceHistoryRow, 'id'>>(`
    INSERT INTO price_history (shoe_id, size_us, trade_id, cash_cents, value_cents, at)
    VALUES (:shoeId, :sizeUS, :tradeId, :cashCents, :valueCents, :at)`),
);

export function insertPriceHistory(db: Database, row: Omit<PriceHistoryRow, 'id'>): void {
  insertRow(db).run(row);
}

const selectLatestValues = memoisePerDatabase(db =>
  db.$client.prepare<[string, number, number], ValuePointRow>(`
    SELECT at, value_cents AS valueCents FROM price_history
    WHERE shoe_id = ? AND size_us = ?
    ORDER BY at DESC, id DESC LIMIT ?`),
);

/** Newest first. */
export function listLatestValues(
  db: Database,
  shoeId: string,
  sizeUS: number,
  limit: number,
): ValuePointRow[] {
  return selectLatestValues(db).all(shoeId, sizeUS, limit);
}

function buildPastTradesSql(condition: string): string {
  return `
    SELECT id, at, size_us AS sizeUS, cash_cents AS cashCents, value_cents AS valueCents
    FROM price_history
    WHERE ${condition} AND (at, id) < (:beforeTime, :beforeId)
    ORDER BY at DESC, id DESC LIMIT :limit`;
}

const selectShoeTrades = memoisePerDatabase(db =>
  db.$client.prepare<PastTradeFilter, PastTradeRow>(buildPastTradesSql('shoe_id = :shoeId')),
);

const selectSizeTrades = memoisePerDatabase(db =>
  db.$client.prepare<PastTradeFilter, PastTradeRow>(
    buildPastTradesSql('shoe_id = :shoeId AND size_us = :sizeUS'),
  ),
);

/** Newest first. */
export function listPastTradeRows(db: Database, filter: PastTradeFilter): PastTradeRow[] {
  const selectTrades = filter.sizeUS === undefined ? selectShoeTrades : selectSizeTrades;
  return selectTrades(db).all(filter);
}
