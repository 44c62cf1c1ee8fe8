import type { AppContext } from '../../context.js';
import { DAY_MS } from '../../time.js';
import { getLastRankingTime, updatePopularityRanks } from './popularity.repository.js';

/** Runs once a day, because a change of order rebuilds the search index. */
export function refreshPopularityRanks({ db, clock, transactions }: AppContext): void {
  const now = clock.getTime();
  if (now - getLastRankingTime(db) >= DAY_MS) {
    transactions.runAtomically(() => updatePopularityRanks(db, now));
  }
}
