import { useEffect, useState } from 'react';

interface Countdown {
  /** Zero before the start and after the end. */
  remainingSeconds: number;
  startCountdown(seconds: number): void;
}

/** It reads the clock on each tick, because timers stop while the app is in the background. */
export function useCountdown(): Countdown {
  const [{ endsAt, now }, setTimes] = useState({ endsAt: 0, now: 0 });
  useEffect(() => {
    if (now >= endsAt) {
      return undefined;
    }
    const timer = setTimeout(() => setTimes({ endsAt, now: Date.now() }), 1000);
    return () => clearTimeout(timer);
  }, [endsAt, now]);

  return {
    remainingSeconds: Math.max(0, Math.round((endsAt - now) / 1000)),
    startCountdown: seconds => setTimes({ endsAt: Date.now() + seconds * 1000, now: Date.now() }),
  };
}
