import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { appleIdentities, appleRefreshTokens } from '../../db/schema/auth.js';

export function findAppleUserId(db: Database, subject: string): string | undefined {
  return db.select().from(appleIdentities).where(eq(appleIdentities.subject, subject)).get()
    ?.userId;
}

export function insertAppleIdentity(db: Database, subject: string, userId: string): void {
  db.insert(appleIdentities).values({ subject, userId }).run();
}

export function deleteAppleIdentities(db: Database, userId: string): void {
  db.delete(appleIdentities).where(eq(appleIdentities.userId, userId)).run();
}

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
