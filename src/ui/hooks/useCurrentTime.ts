import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 30_000;

/** The current time in milliseconds, updated often enough for a countdown in minutes. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
