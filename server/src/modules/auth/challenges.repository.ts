import { and, eq, gt, lte } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { authChallenges } from '../../db/schema/auth.js';

export function insertChallenge(db: Database, row: typeof authChallenges.$inferInsert): void {
  db.insert(authChallenges).values(row).run();
}

/** Returns whether an unexpired challenge with this purpose existed. */
export function deleteChallenge(
  db: Database,
  challenge: string,
  purpose: string,
  now: number,
): boolean {
  const isMatch = and(
    eq(authChallenges.challenge, challenge),
    eq(authChallenges.purpose, purpose),
    gt(authChallenges.expiresAt, now),
  );
  return db.delete(authChallenges).where(isMatch).run().changes > 0;
}

export function deleteExpiredChallenges(db: Database, now: number): void {
  db.delete(authChallenges).where(lte(authChallenges.expiresAt, now)).run();
}
