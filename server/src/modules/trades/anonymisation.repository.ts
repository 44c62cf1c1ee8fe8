import { and, eq, inArray, isNotNull, ne, or } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { closetItems, type ClosetItemRow } from '../../db/schema/closet.js';
import { reviews } from '../../db/schema/inspections.js';
import { payments } from '../../db/schema/payments.js';
import { shipments } from '../../db/schema/shipments.js';
import { tradePairs, tradeSides } from '../../db/schema/trades.js';

export function clearPersonalDetails(db: Database, userId: string): void {
  const isMemberSide = eq(tradeSides.userId, userId);
  const tradeIds = db.select({ id: tradeSides.tradeId }).from(tradeSides).where(isMemberSide);
  const hasMemberAddress = or(
    and(ne(shipments.kind, 'onward'), eq(shipments.userId, userId)),
    and(eq(shipments.kind, 'onward'), ne(shipments.userId, userId)),
  );
  db.update(tradeSides).set({ address: null }).where(isMemberSide).run();
  db.update(shipments)
    .set({ address: null })
    .where(and(inArray(shipments.tradeId, tradeIds), hasMemberAddress))
    .run();
  db.update(payments)
    .set({ cardBrand: null, cardLast4: null })
    .where(and(inArray(payments.tradeId, tradeIds), eq(payments.userId, userId)))
    .run();
  db.update(reviews)
    .set({ message: null })
    .where(and(inArray(reviews.tradeId, tradeIds), eq(reviews.userId, userId)))
    .run();
}

/** The member's archived pairs that were in one of their trades. */
export function listArchivedTradeItems(db: Database, userId: string): ClosetItemRow[] {
  return db
    .selectDistinct({ item: closetItems })
    .from(tradeSides)
    .innerJoin(tradePairs, eq(tradePairs.tradeId, tradeSides.tradeId))
    .innerJoin(closetItems, eq(closetItems.id, tradePairs.itemId))
    .where(
      and(
        eq(tradeSides.userId, userId),
        eq(closetItems.ownerId, userId),
        isNotNull(closetItems.archivedAt),
      ),
    )
    .all()
    .map(row => row.item);
}
