import { eq, lte, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { sessions, type SessionRow } from '../../db/schema/auth.js';
import { users, type UserRow } from '../../db/schema/users.js';
import { packedUser } from '../members/members.repository.js';

export function insertSession(db: Database, session: SessionRow): void {
  db.insert(sessions).values(session).run();
}

const selectSession = memoisePerDatabase(db =>
  db
    .select({ expiresAt: sessions.expiresAt, user: packedUser })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare(),
);

export function findSession(
  db: Database,
  tokenHash: string,
): { expiresAt: number; user: UserRow } | undefined {
  return selectSession(db).get({ tokenHash });
}

export function updateSessionExpiry(db: Database, tokenHash: string, expiresAt: number): void {
  db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash)).run();
}

export function deleteSession(db: Database, tokenHash: string): void {
  db.delete(sessions).where(eq(sessions.tokenHash, tokenHash)).run();
}

export function deleteUserSessions(db: Database, userId: string): void {
  db.delete(sessions).where(eq(sessions.userId, userId)).run();
}

export function deleteExpiredSessions(db: Database, now: number): void {
  db.delete(sessions).where(lte(sessions.expiresAt, now)).run();
}
