import { hash, randomBytes } from 'node:crypto';
import type { AppContext } from '../../context.js';
import type { UserRow } from '../../db/schema/users.js';
import { DAY_MS } from '../../time.js';
import { getAccount } from '../account/account.service.js';
import type { Session } from './auth.schemas.js';
import {
  deleteExpiredSessions,
  deleteSession,
  deleteUserSessions,
  findSession,
  insertSession,
  updateSessionExpiry,
} from './sessions.repository.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const RENEWAL_THRESHOLD_MS = 60 * DAY_MS;

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

export function createSession(context: AppContext, user: UserRow): Session {
  const token = randomBytes(32).toString('base64url');
  const now = context.clock.getTime();
  insertSession(context.db, {
    tokenHash: hashToken(token),
    userId: user.id,
    createdAt: now,
    expiresAt: now + SESSION_LIFETIME_MS,
  });
  return { token, user: getAccount(context, user) };
}

/** Also renews a session that has less than RENEWAL_THRESHOLD_MS left. */
export function findSessionUser({ db, clock }: AppContext, token: string): UserRow | undefined {
  const now = clock.getTime();
  const tokenHash = hashToken(token);
  const session = findSession(db, tokenHash);
  if (!session || session.expiresAt <= now) {
    return undefined;
  }
  if (session.expiresAt - now < RENEWAL_THRESHOLD_MS) {
    updateSessionExpiry(db, tokenHash, now + SESSION_LIFETIME_MS);
  }
  return session.user;
}

function publishRevocation({ transactions, events }: AppContext, userId: string): void {
  transactions.runAfterCommit(() => events.emit('sessionsRevoked', userId));
}

export function revokeSession(context: AppContext, userId: string, token: string): void {
  deleteSession(context.db, hashToken(token));
  publishRevocation(context, userId);
}

export function revokeAllSessions(context: AppContext, userId: string): void {
  deleteUserSessions(context.db, userId);
  publishRevocation(context, userId);
}

export function purgeExpiredSessions({ db, clock }: AppContext): void {
  deleteExpiredSessions(db, clock.getTime());
}
