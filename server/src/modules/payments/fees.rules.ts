import type { Settings } from '../../settings.js';

/** The authentication and shipping fee of a side that sends `pairCount` pairs. */
export function calculateFeeCents(
  settings: Pick<Settings, 'BASE_FEE_CENTS' | 'EXTRA_PAIR_FEE_CENTS'>,
  pairCount: number,
): number {
  return settings.BASE_FEE_CENTS + settings.EXTRA_PAIR_FEE_CENTS * Math.max(pairCount - 1, 0);
}
