import { and, eq, lte, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import {
  isPendingOffer,
  offerItems,
  offers,
  type OfferItemRow,
  type OfferRow,
  type OfferSide,
} from '../../db/schema/offers.js';

export const insertOffer = createPreparedInsert(offers);

export const insertOfferItem = createPreparedInsert(offerItems);

export function saveOfferStatus(db: Database, offer: OfferRow): void {
  const { id, status, expiryReason, tradeId, updatedAt } = offer;
  db.update(offers)
    .set({ status, expiryReason, tradeId, updatedAt })
    .where(eq(offers.id, id))
    .run();
}

const selectOfferById = memoisePerDatabase(db =>
  db
    .select()
    .from(offers)
    .where(eq(offers.id, sql.placeholder('id')))
    .prepare(),
);

export function findOffer(db: Database, id: string): OfferRow | undefined {
  return selectOfferById(db).get({ id });
}

const selectNegotiation = memoisePerDatabase(db =>
  db
    .select()
    .from(offers)
    .where(eq(offers.negotiationId, sql.placeholder('negotiationId')))
    .orderBy(offers.id)
    .prepare(),
);

/** Oldest first. */
export function listNegotiationRows(db: Database, negotiationId: string): OfferRow[] {
  return selectNegotiation(db).all({ negotiationId });
}

const selectOfferItems = memoisePerDatabase(db =>
  db
    .select({ side: offerItems.side, snapshot: offerItems.snapshot })
    .from(offerItems)
    .where(eq(offerItems.offerId, sql.placeholder('offerId')))
    .orderBy(offerItems.sortIndex)
    .prepare(),
);

export function listOfferItems(
  db: Database,
  offerId: string,
): Pick<OfferItemRow, 'side' | 'snapshot'>[] {
  return selectOfferItems(db).all({ offerId });
}

const selectPendingByTerms = memoisePerDatabase(db =>
  db
    .select()
    .from(offers)
    .where(and(isPendingOffer, eq(offers.termsHash, sql.placeholder('termsHash'))))
    .prepare(),
);

export function findPendingOfferByTerms(db: Database, termsHash: string): OfferRow | undefined {
  return selectPendingByTerms(db).get({ termsHash });
}

const selectPendingByItem = memoisePerDatabase(db =>
  db
    .select({ offer: offers, side: offerItems.side })
    .from(offerItems)
    .innerJoin(offers, eq(offers.id, offerItems.offerId))
    .where(and(isPendingOffer, eq(offerItems.itemId, sql.placeholder('itemId'))))
    .prepare(),
);

/** `side` is the side of each offer that holds the pair. Includes overdue offers. */
export function listPendingRowsByItem(
  db: Database,
  itemId: string,
): { offer: OfferRow; side: OfferSide }[] {
  return selectPendingByItem(db).all({ itemId });
}

/** Sent and received. Includes overdue offers. */
export function listPendingRowsByMember(db: Database, userId: string): OfferRow[] {
  return [offers.fromUserId, offers.toUserId].flatMap(userColumn =>
    db
      .select()
      .from(offers)
      .where(and(isPendingOffer, eq(userColumn, userId)))
      .all(),
  );
}

export function listOverdueRows(db: Database, now: number, limit: number): OfferRow[] {
  return db
    .select()
    .from(offers)
    .where(and(isPendingOffer, lte(offers.expiresAt, now)))
    .limit(limit)
    .all();
}
