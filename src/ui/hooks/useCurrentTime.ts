import { useEffect, useState } from 'react';
import { useStore, createStore } from 'zustand';

const TICK_INTERVAL_MS = 30_000;
const SKEW_TOLERANCE_MS = 60_000;

const clockSkewStore = createStore(() => ({ skewMs: 0 }));

/** Deadlines follow the server's clock, so countdowns must too, whatever the phone's clock says. */
export function recordServerTime(serverTime: number): void {
  const skewMs = serverTime - Date.now();
  if (Math.abs(skewMs - clockSkewStore.getState().skewMs) > SKEW_TOLERANCE_MS) {
    clockSkewStore.setState({ skewMs });
  }
}

/** The server's time in milliseconds, updated often enough for a countdown in minutes. */
export function useCurrentTime(): number {
  const { skewMs } = useStore(clockSkewStore);
  const [deviceTime, setDeviceTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return deviceTime + skewMs;
}
