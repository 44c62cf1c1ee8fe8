import type { UserRow } from '../../db/schema/users.js';

export const TRUSTED_TRADE_COUNT = 5;

export function isTrusted(user: Pick<UserRow, 'completedTrades' | 'standingFailCount'>): boolean {
  return user.completedTrades >= TRUSTED_TRADE_COUNT && user.standingFailCount === 0;
}
