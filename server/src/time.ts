export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Milliseconds since the Unix epoch, the unit of every stored timestamp. */
  getTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now() };

export function formatTimestamp(timestamp: number): string;
export function formatTimestamp(timestamp: number | null): string | null;
export function formatTimestamp(timestamp: number | null): string | null {
  return timestamp === null ? null : new Date(timestamp).toISOString();
}
