import { and, eq, lt, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../db/database.js';
import { createPreparedInsert } from '../db/preparedInsert.js';
import { idempotencyRecords, type IdempotencyRecordRow } from '../db/schema/infrastructure.js';

const selectRecord = memoisePerDatabase(db =>
  db
    .select()
    .from(idempotencyRecords)
    .where(
      and(
        eq(idempotencyRecords.userId, sql.placeholder('userId')),
        eq(idempotencyRecords.key, sql.placeholder('key')),
      ),
    )
    .prepare(),
);

export function findIdempotencyRecord(
  db: Database,
  userId: string,
  key: string,
): IdempotencyRecordRow | undefined {
  return selectRecord(db).get({ userId, key });
}

export const insertIdempotencyRecord = createPreparedInsert(idempotencyRecords);

export function deleteIdempotencyRecordsBefore(db: Database, createdBefore: number): void {
  db.delete(idempotencyRecords).where(lt(idempotencyRecords.createdAt, createdBefore)).run();
}

export function deleteUserIdempotencyRecords(db: Database, userId: string): void {
  db.delete(idempotencyRecords).where(eq(idempotencyRecords.userId, userId)).run();
}
