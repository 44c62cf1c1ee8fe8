const MIN_ESTIMATE_RATIO = 0.5;
const MAX_ESTIMATE_RATIO = 2;

interface SideValuation {
  /** The sum of the estimates of the side that sends the pair. */
  sideEstimateCents: number;
  otherEstimateCents: number;
  /** Positive if the side receives the cash, negative if it pays. */
  receivedCashCents: number;
}

/** A pair's share of what the trade implies that its side was worth. */
export function calculateCashAdjustedValue(
  pairEstimateCents: number,
  { sideEstimateCents, otherEstimateCents, receivedCashCents }: SideValuation,
): number {
  if (pairEstimateCents === 0) {
    return 0;
  }
  const sideValueCents = (sideEstimateCents + otherEstimateCents + receivedCashCents) / 2;
  const ratio = sideValueCents / sideEstimateCents;
  return Math.round(
    pairEstimateCents * Math.min(Math.max(ratio, MIN_ESTIMATE_RATIO), MAX_ESTIMATE_RATIO),
  );
}
