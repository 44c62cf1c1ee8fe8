import { and, eq, lt, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../db/database.js';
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

const insertRecord = memoisePerDatabase(db =>
  db
    .insert(idempotencyRecords)
    .values({
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      requestHash: sql.placeholder('requestHash'),
      response: sql.placeholder('response'),
      createdAt: sql.placeholder('createdAt'),
    })
    .prepare(),
);

export function insertIdempotencyRecord(db: Database, record: IdempotencyRecordRow): void {
  insertRecord(db).run(record);
}

export function deleteIdempotencyRecordsBefore(db: Database, createdBefore: number): void {
  db.delete(idempotencyRecords).where(lt(idempotencyRecords.createdAt, createdBefore)).run();
}
