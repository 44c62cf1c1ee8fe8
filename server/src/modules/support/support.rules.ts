import { DAY_MS, HOUR_MS, SECOND_MS } from '../../time.js';

export const MAX_SUPPORT_MESSAGE_LENGTH = 2000;

const MIN_POLL_INTERVAL_MS = 30 * SECOND_MS;
const MAX_POLL_INTERVAL_MS = HOUR_MS;
const INACTIVITY_TIMEOUT_MS = 30 * DAY_MS;

/** Polls at a tenth of the time since the last message. An inactive conversation gets null. */
export function calculateNextPollTime(lastMessageAt: number, now: number): number | null {
  const idleMs = now - lastMessageAt;
  if (idleMs >= INACTIVITY_TIMEOUT_MS) {
    return null;
  }
  return (
    now + Math.min(Math.max(Math.round(idleMs / 10), MIN_POLL_INTERVAL_MS), MAX_POLL_INTERVAL_MS)
  );
}
