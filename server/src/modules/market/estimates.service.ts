import type { AppContext } from '../../context.js';
import type { PriceHistoryRow } from '../../db/schema/market.js';
import { getShoe } from '../catalogue/catalogue.service.js';
import { calculateMedianValueCents, ESTIMATE_TRADE_COUNT } from './estimates.rules.js';
import { insertPriceHistory, listLatestValues } from './priceHistory.repository.js';
import { findMedianValueCents, setMedianValue } from './shoeStats.repository.js';

export type NewPriceHistory = Omit<PriceHistoryRow, 'id' | 'at'>;

/** The stored median of the size's latest trades, or else the catalogue value. */
export function getEstimatedValueCents(
  context: AppContext,
  shoeId: string,
  sizeUS: number,
): number {
  return (
    findMedianValueCents(context.db, shoeId, sizeUS) ?? getShoe(context, shoeId).estimatedValueCents
  );
}

/** Appends `rows` and stores each size's new estimate. Call inside the trade's transaction. */
export function recordPriceHistory(context: AppContext, rows: NewPriceHistory[]): void {
  const { db, clock } = context;
  const at = clock.getTime();
  for (const row of rows) {
    insertPriceHistory(db, { ...row, at });
    const valuesCents = listLatestValues(db, row.shoeId, row.sizeUS, ESTIMATE_TRADE_COUNT).map(
      point => point.valueCents,
    );
    setMedianValue(db, row.shoeId, row.sizeUS, calculateMedianValueCents(valuesCents));
  }
}
