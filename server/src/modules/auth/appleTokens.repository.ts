import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { appleRefreshTokens } from '../../db/schema/auth.js';

export function upsertRefreshToken(
  db: Database,
  row: typeof appleRefreshTokens.$inferInsert,
): void {
  const target = [appleRefreshTokens.userId, appleRefreshTokens.subject];
  db.insert(appleRefreshTokens).values(row).onConflictDoUpdate({ target, set: row }).run();
}

export function listRefreshTokens(db: Database, userId: string): string[] {
  return db
    .select()
    .from(appleRefreshTokens)
    .where(eq(appleRefreshTokens.userId, userId))
    .all()
    .map(row => row.refreshToken);
}

export function deleteRefreshTokens(db: Database, userId: string): void {
  db.delete(appleRefreshTokens).where(eq(appleRefreshTokens.userId, userId)).run();
}
