import { and, count, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { shoes } from '../../db/schema/catalogue.js';

/** A literal, so that SQLite can use the partial index `shoes_pending`. */
const isPending = sql`${shoes.status} = 'pending'`;

export function countPendingShoes(db: Database, submittedById: string): number {
  const row = db
    .select({ shoeCount: count() })
    .from(shoes)
    .where(and(isPending, eq(shoes.submittedById, submittedById)))
    .get();
  return row?.shoeCount ?? 0;
}
