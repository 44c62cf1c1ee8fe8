import type { SignInCodeRow } from '../../db/schema/auth.js';
import { HOUR_MS, MINUTE_MS } from '../../time.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const CODE_QUOTA_WINDOW_MS = HOUR_MS;

const MAX_ATTEMPTS = 5;
const MAX_UNUSED_CODES_PER_WINDOW = 5;

export function isCodeUsable(code: SignInCodeRow, now: number): boolean {
  return (
    code.consumedAt === null &&
    code.attemptCount < MAX_ATTEMPTS &&
    now < code.createdAt + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS
  );
}

export function isCodeQuotaReached(recentCodes: SignInCodeRow[]): boolean {
  return recentCodes.filter(code => code.consumedAt === null).length >= MAX_UNUSED_CODES_PER_WINDOW;
}
