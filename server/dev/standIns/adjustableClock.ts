import type { Clock } from '../../src/time.js';
import type { StandInStore } from './StandInStore.js';

export interface AdjustableClock extends Clock {
  advanceTime(durationMs: number): void;
}

export function createAdjustableClock(store: StandInStore, baseClock: Clock): AdjustableClock {
  const offsets = store.openCollection<number>('clock');
  let offsetMs = offsets.getValue('offsetMs') ?? 0;
  return {
    getTime: () => baseClock.getTime() + offsetMs,
    advanceTime(durationMs) {
      offsetMs += Math.round(durationMs);
      offsets.setValue('offsetMs', offsetMs);
    },
  };
}
