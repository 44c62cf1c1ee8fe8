import { randomBytes } from 'node:crypto';
import type { AppContext } from '../../context.js';
import { MINUTE_MS } from '../../time.js';
import {
  deleteChallenge,
  deleteExpiredChallenges,
  insertChallenge,
} from './challenges.repository.js';

type ChallengePurpose = 'passkey-sign-in' | 'apple-sign-in' | `passkey-registration:${string}`;

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** Returns 32 random bytes in base64url. */
export function issueChallenge({ db, clock }: AppContext, purpose: ChallengePurpose): string {
  const challenge = randomBytes(32).toString('base64url');
  insertChallenge(db, { challenge, purpose, expiresAt: clock.getTime() + CHALLENGE_LIFETIME_MS });
  return challenge;
}

/** Returns true at most once for each issued challenge. */
export function consumeChallenge(
  { db, clock }: AppContext,
  purpose: ChallengePurpose,
  challenge: string,
): boolean {
  return deleteChallenge(db, challenge, purpose, clock.getTime());
}

export function purgeChallenges({ db, clock }: AppContext): void {
  deleteExpiredChallenges(db, clock.getTime());
}
