import { and, eq, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import { itemLocks, tradePairs, type SideKey } from '../../db/schema/trades.js';

export const insertItemLock = createPreparedInsert(itemLocks);

const selectLockedItems = memoisePerDatabase(db =>
  db
    .select({ itemId: itemLocks.itemId })
    .from(itemLocks)
    .innerJoin(
      tradePairs,
      and(eq(tradePairs.tradeId, itemLocks.tradeId), eq(tradePairs.itemId, itemLocks.itemId)),
    )
    .where(
      and(
        eq(itemLocks.tradeId, sql.placeholder('tradeId')),
        eq(tradePairs.userId, sql.placeholder('userId')),
      ),
    )
    .prepare(),
);

/** The side's pairs that its trade holds a lock on. A trade changes no other Closet item. */
export function listLockedItemIds(db: Database, { tradeId, userId }: SideKey): string[] {
  return selectLockedItems(db)
    .all({ tradeId, userId })
    .map(lock => lock.itemId);
}

export function deleteItemLock(db: Database, tradeId: string, itemId: string): void {
  db.delete(itemLocks)
    .where(and(eq(itemLocks.itemId, itemId), eq(itemLocks.tradeId, tradeId)))
    .run();
}
