/** The estimate is the median of at most this many of a size's latest trades. */
export const ESTIMATE_TRADE_COUNT = 10;

/** With fewer trades than this in a size, the catalogue value applies. */
export const MIN_ESTIMATE_TRADE_COUNT = 3;

/** Returns null when `valuesCents` has too few trades to replace the catalogue value. */
export function calculateMedianValueCents(valuesCents: number[]): number | null {
  if (valuesCents.length < MIN_ESTIMATE_TRADE_COUNT) {
    return null;
  }
  const middleIndex = (valuesCents.length - 1) / 2;
  const middleValues = valuesCents
    .toSorted((first, second) => first - second)
    .slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return Math.round(middleValues.reduce((sum, value) => sum + value) / middleValues.length);
}
