import { and, desc, eq, gt, lte } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { signInCodes, type SignInCodeRow } from '../../db/schema/auth.js';

export function insertCode(db: Database, code: typeof signInCodes.$inferInsert): void {
  db.insert(signInCodes).values(code).run();
}

/** Newest first. */
export function listCodesSince(db: Database, email: string, createdAfter: number): SignInCodeRow[] {
  return db
    .select()
    .from(signInCodes)
    .where(and(eq(signInCodes.email, email), gt(signInCodes.createdAt, createdAfter)))
    .orderBy(desc(signInCodes.id))
    .all();
}

export function updateCode(db: Database, id: string, changes: Partial<SignInCodeRow>): void {
  db.update(signInCodes).set(changes).where(eq(signInCodes.id, id)).run();
}

export function deleteCode(db: Database, id: string): void {
  db.delete(signInCodes).where(eq(signInCodes.id, id)).run();
}

export function deleteCodesBefore(db: Database, createdBefore: number): void {
  db.delete(signInCodes).where(lte(signInCodes.createdAt, createdBefore)).run();
}
