import { and, eq, isNull, notInArray, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { shoes } from '../../db/schema/catalogue.js';
import { closetItems } from '../../db/schema/closet.js';
import { wishlistItems } from '../../db/schema/wishlist.js';

/** The member's pending shoes that are in neither their Closet nor their Wishlist. */
export function listUnusedShoeIds(db: Database, memberId: string): string[] {
  const closetShoeIds = db
    .select({ id: closetItems.shoeId })
    .from(closetItems)
    .where(and(eq(closetItems.ownerId, memberId), isNull(closetItems.archivedAt)));
  const wishlistShoeIds = db
    .select({ id: wishlistItems.shoeId })
    .from(wishlistItems)
    .where(eq(wishlistItems.ownerId, memberId));
  return db
    .select({ id: shoes.id })
    .from(shoes)
    .where(
      and(
        sql`${shoes.status} = 'pending'`,
        eq(shoes.submittedById, memberId),
        notInArray(shoes.id, closetShoeIds),
        notInArray(shoes.id, wishlistShoeIds),
      ),
    )
    .all()
    .map(row => row.id);
}

const updateWithdrawnShoe = memoisePerDatabase(db =>
  db
    .update(shoes)
    .set({ submittedById: null, declineReason: 'Withdrawn.' })
    .where(eq(shoes.id, sql.placeholder('shoeId')))
    .prepare(),
);

/** Without a submitter, no trader can see the shoe. Its row stays for the archived pairs. */
export function markShoeWithdrawn(db: Database, shoeId: string): void {
  updateWithdrawnShoe(db).run({ shoeId });
}
