import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import { reviews, verdicts, type ReviewRow, type VerdictRow } from '../../db/schema/inspections.js';
import { tradePairs, type SideKey, type TradePairRow } from '../../db/schema/trades.js';

const isReviewOfVerdict = and(
  eq(reviews.tradeId, verdicts.tradeId),
  eq(reviews.userId, verdicts.userId),
);
const isStanding = sql`${reviews.outcome} IS NOT 'overturned'`;

export const insertVerdict = createPreparedInsert(verdicts);

const selectStandingFails = memoisePerDatabase(db =>
  db
    .select({ verdict: verdicts })
    .from(verdicts)
    .leftJoin(reviews, isReviewOfVerdict)
    .where(and(eq(verdicts.itemId, sql.placeholder('itemId')), sql`result = 'fail'`, isStanding))
    .orderBy(desc(verdicts.id))
    .prepare(),
);

/** The pair's fails that no review has overturned, newest first. */
export function listStandingFails(db: Database, itemId: string): VerdictRow[] {
  return selectStandingFails(db)
    .all({ itemId })
    .map(row => row.verdict);
}

const selectEarlierNotAuthentic = memoisePerDatabase(db =>
  db
    .select({ verdict: verdicts })
    .from(verdicts)
    .innerJoin(
      tradePairs,
      and(eq(tradePairs.tradeId, verdicts.tradeId), eq(tradePairs.itemId, verdicts.itemId)),
    )
    .leftJoin(reviews, isReviewOfVerdict)
    .where(
      and(
        eq(verdicts.userId, sql.placeholder('userId')),
        sql`reason = 'not_authentic'`,
        ne(verdicts.tradeId, sql.placeholder('tradeId')),
        eq(tradePairs.shoeId, sql.placeholder('shoeId')),
        eq(tradePairs.sizeUS, sql.placeholder('sizeUS')),
        isStanding,
      ),
    )
    .orderBy(desc(verdicts.id))
    .prepare(),
);

/** Another trade's standing `not_authentic` verdict on the same sender, shoe and size. */
export function findEarlierNotAuthentic(db: Database, pair: TradePairRow): VerdictRow | undefined {
  return selectEarlierNotAuthentic(db).get(pair)?.verdict;
}

export function insertReview(db: Database, review: typeof reviews.$inferInsert): void {
  db.insert(reviews).values(review).run();
}

export function updateReview(db: Database, side: SideKey, changes: Partial<ReviewRow>): void {
  db.update(reviews)
    .set(changes)
    .where(and(eq(reviews.tradeId, side.tradeId), eq(reviews.userId, side.userId)))
    .run();
}
