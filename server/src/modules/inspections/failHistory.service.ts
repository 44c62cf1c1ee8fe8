import type { AppContext } from '../../context.js';
import type { VerdictRow } from '../../db/schema/inspections.js';
import type { TradePairRow } from '../../db/schema/trades.js';
import { toFailEvidence } from '../trades/tradeParts.view.js';
import type { PastFail } from './inspections.schemas.js';
import { findEarlierNotAuthentic, listStandingFails } from './verdicts.repository.js';

function toPastFail(verdict: VerdictRow | undefined): PastFail | undefined {
  const evidence = toFailEvidence(verdict);
  return verdict && evidence && { ...evidence, tradeId: verdict.tradeId };
}

/** Why a pair with an inspection hold came back. Only its sender may read the result. */
export function findLatestFail(context: AppContext, itemId: string): PastFail | undefined {
  return toPastFail(listStandingFails(context.db, itemId)[0]);
}

export function findEarlierFail(context: AppContext, pair: TradePairRow): PastFail | undefined {
  return toPastFail(findEarlierNotAuthentic(context.db, pair));
}
