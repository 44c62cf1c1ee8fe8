import type { SizeKey } from './sizeKeys.js';

/** A Closet pair's shoe, size and `PAIR_FLAGS` as one integer. */
export type PairKey = number;

export const PAIR_FLAGS = { public: 1, requestable: 2, needsPhotos: 4, needsCorrection: 8 };

const FLAG_BIT_COUNT = 4;

/** `flags` is a sum of `PAIR_FLAGS`. */
export function encodePairKey(sizeKey: SizeKey, flags: number): PairKey {
  return (sizeKey << FLAG_BIT_COUNT) | flags;
}

export function getSizeKey(key: PairKey): SizeKey {
  return key >> FLAG_BIT_COUNT;
}

export function filterByFlag(keys: readonly PairKey[], flag: number): PairKey[] {
  return keys.filter(key => (key & flag) !== 0);
}
