import { and, eq, gt, or, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { blocks, type BlockRow } from '../../db/schema/social.js';

const selectBlock = memoisePerDatabase(db =>
  db
    .select({ blockerId: blocks.blockerId })
    .from(blocks)
    .where(
      and(
        eq(blocks.blockerId, sql.placeholder('blockerId')),
        eq(blocks.blockedId, sql.placeholder('blockedId')),
      ),
    )
    .prepare(),
);

export function hasBlocked(db: Database, blockerId: string, blockedId: string): boolean {
  return selectBlock(db).get({ blockerId, blockedId }) !== undefined;
}

export function isBlockedBetween(db: Database, userIdA: string, userIdB: string): boolean {
  return hasBlocked(db, userIdA, userIdB) || hasBlocked(db, userIdB, userIdA);
}

const selectBlockedUserIds = memoisePerDatabase(db => {
  const userId = sql.placeholder('userId');
  return db
    .select({ id: blocks.blockedId })
    .from(blocks)
    .where(eq(blocks.blockerId, userId))
    .unionAll(db.select({ id: blocks.blockerId }).from(blocks).where(eq(blocks.blockedId, userId)))
    .prepare();
});

/** The members that `userId` has blocked, and those who have blocked `userId`. */
export function listBlockedUserIds(db: Database, userId: string): string[] {
  return selectBlockedUserIds(db)
    .all({ userId })
    .map(row => row.id);
}

export function listBlockRows(
  db: Database,
  blockerId: string,
  afterBlockedId: string,
  limit: number,
): BlockRow[] {
  return db
    .select()
    .from(blocks)
    .where(and(eq(blocks.blockerId, blockerId), gt(blocks.blockedId, afterBlockedId)))
    .orderBy(blocks.blockedId)
    .limit(limit)
    .all();
}

export function insertBlock(db: Database, block: BlockRow): void {
  db.insert(blocks).values(block).onConflictDoNothing().run();
}

export function deleteBlock(db: Database, blockerId: string, blockedId: string): void {
  db.delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    .run();
}

export function deleteUserBlocks(db: Database, userId: string): void {
  db.delete(blocks)
    .where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)))
    .run();
}
