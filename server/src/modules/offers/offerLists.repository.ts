import { and, count, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import {
  isClosedOffer,
  isPendingOffer,
  offers,
  type OfferRow,
  type OfferSide,
} from '../../db/schema/offers.js';

const IS_MEMBER_ON_SIDE: Record<OfferSide, SQL> = {
  from: eq(offers.fromUserId, sql.placeholder('userId')),
  to: eq(offers.toUserId, sql.placeholder('userId')),
};
const isAnswerable = and(isPendingOffer, gt(offers.expiresAt, sql.placeholder('now')));

type PendingPageFilter = { userId: string; now: number; beforeId: string; limit: number };
type ClosedPageFilter = { userId: string; beforeTime: number; beforeId: string; limit: number };

function definePendingPageQuery(
  side: OfferSide,
): (db: Database, filter: PendingPageFilter) => OfferRow[] {
  const selectPage = memoisePerDatabase(db =>
    db
      .select()
      .from(offers)
      .where(and(IS_MEMBER_ON_SIDE[side], isAnswerable, lt(offers.id, sql.placeholder('beforeId'))))
      .orderBy(desc(offers.id))
      .limit(sql.placeholder('limit'))
      .prepare(),
  );
  return (db, filter) => selectPage(db).all(filter);
}

export const listSentRows = definePendingPageQuery('from');

export const listReceivedRows = definePendingPageQuery('to');

const selectReceivedCount = memoisePerDatabase(db =>
  db
    .select({ offerCount: count() })
    .from(offers)
    .where(and(IS_MEMBER_ON_SIDE.to, isAnswerable))
    .prepare(),
);

export function countReceivedOffers(db: Database, userId: string, now: number): number {
  return selectReceivedCount(db).get({ userId, now })?.offerCount ?? 0;
}

// A union merges two index scans that are already in order; an OR would sort the whole history.
const selectClosedPage = memoisePerDatabase(db => {
  const isBeforeCursor = sql`(${offers.updatedAt}, ${offers.id}) < (${sql.placeholder('beforeTime')}, ${sql.placeholder('beforeId')})`;
  const isOnPage = and(isClosedOffer, isBeforeCursor);
  return db
    .select()
    .from(offers)
    .where(and(IS_MEMBER_ON_SIDE.from, isOnPage))
    .unionAll(db.select().from(offers).where(and(IS_MEMBER_ON_SIDE.to, isOnPage)))
    .orderBy(sql`updated_at DESC, id DESC`)
    .limit(sql.placeholder('limit'))
    .prepare();
});

export function listClosedRows(db: Database, filter: ClosedPageFilter): OfferRow[] {
  return selectClosedPage(db).all(filter);
}
