import { and, count, eq, gt, isNotNull, lte, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { uploads, type UploadRow } from '../../db/schema/media.js';

const selectUpload = memoisePerDatabase(db =>
  db
    .select()
    .from(uploads)
    .where(eq(uploads.id, sql.placeholder('id')))
    .prepare(),
);

export function findUpload(db: Database, id: string): UploadRow | undefined {
  return selectUpload(db).get({ id });
}

export function insertUpload(db: Database, upload: typeof uploads.$inferInsert): void {
  db.insert(uploads).values(upload).run();
}

export function updateUpload(db: Database, id: string, changes: Partial<UploadRow>): void {
  db.update(uploads).set(changes).where(eq(uploads.id, id)).run();
}

export function deleteUpload(db: Database, id: string): void {
  db.delete(uploads).where(eq(uploads.id, id)).run();
}

export function countExpiringUploads(db: Database, ownerId: string, createdAfter: number): number {
  const row = db
    .select({ uploadCount: count() })
    .from(uploads)
    .where(
      and(
        eq(uploads.ownerId, ownerId),
        isNotNull(uploads.expiresAt),
        gt(uploads.createdAt, createdAfter),
      ),
    )
    .get();
  return row?.uploadCount ?? 0;
}

export function setUnattachedUploadsExpiry(db: Database, ownerId: string, expiresAt: number): void {
  db.update(uploads)
    .set({ expiresAt })
    .where(and(eq(uploads.ownerId, ownerId), eq(uploads.attachmentCount, 0)))
    .run();
}

export function listExpiredUploadIds(db: Database, currentTime: number, limit: number): string[] {
  return db
    .select({ id: uploads.id })
    .from(uploads)
    .where(lte(uploads.expiresAt, currentTime))
    .limit(limit)
    .all()
    .map(row => row.id);
}
