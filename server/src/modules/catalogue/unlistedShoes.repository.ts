import { and, count, eq, gt, isNull, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { shoes, shoeSkus, type ShoeRow } from '../../db/schema/catalogue.js';
import { closetItems, type ClosetItemRow } from '../../db/schema/closet.js';

/** The status is a literal, so that SQLite can use the partial index `shoes_pending`. */
const isQueued = and(sql`${shoes.status} = 'pending'`, isNull(shoes.declineReason));

/** Without `submittedById`, counts the whole queue. */
export function countQueuedShoes(db: Database, submittedById?: string): number {
  const row = db
    .select({ shoeCount: count() })
    .from(shoes)
    .where(and(isQueued, submittedById ? eq(shoes.submittedById, submittedById) : undefined))
    .get();
  return row?.shoeCount ?? 0;
}

/** The review queue, oldest first. */
export function listQueuedShoes(db: Database, afterId: string, limit: number): ShoeRow[] {
  return db
    .select()
    .from(shoes)
    .where(and(isQueued, gt(shoes.id, afterId)))
    .orderBy(shoes.id)
    .limit(limit)
    .all();
}

/** Only its submitter can own pairs of a pending shoe. */
export function listPendingPairs(db: Database, shoe: ShoeRow): ClosetItemRow[] {
  return db
    .select()
    .from(closetItems)
    .where(
      and(
        sql`${closetItems.ownerId} = ${shoe.submittedById}`,
        eq(closetItems.shoeId, shoe.id),
        isNull(closetItems.archivedAt),
      ),
    )
    .all();
}

/** Assigns every pair of a pending shoe, archived ones included, to an approved shoe. */
export function approvePairs(
  db: Database,
  pendingShoeId: string,
  approvedShoeId: string,
): ClosetItemRow[] {
  return db
    .update(closetItems)
    .set({ shoeId: approvedShoeId, awaitsApproval: false })
    .where(and(sql`awaits_approval = 1`, eq(closetItems.shoeId, pendingShoeId)))
    .returning()
    .all();
}

export function deleteShoeCodes(db: Database, shoeId: string): void {
  db.delete(shoeSkus).where(eq(shoeSkus.shoeId, shoeId)).run();
}
