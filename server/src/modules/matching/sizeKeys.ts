import { IdRegistry } from './IdRegistry.js';

export interface ShoeSize {
  shoeId: string;
  sizeUS: number;
}

/** A shoe and size as a small integer. */
export type SizeKey = number;

/** Greater than the largest size in half steps. */
export const KEYS_PER_SHOE = 64;

const shoeIds = new IdRegistry();

export function encodeSizeKey(shoeId: string, sizeUS: number): SizeKey {
  return shoeIds.getIndex(shoeId) * KEYS_PER_SHOE + Math.round(sizeUS * 2);
}

export function decodeSizeKey(key: SizeKey): ShoeSize {
  return {
    shoeId: shoeIds.getId(Math.floor(key / KEYS_PER_SHOE)),
    sizeUS: (key % KEYS_PER_SHOE) / 2,
  };
}

/** Smallest first. */
export function filterSizesOfShoe(keys: readonly SizeKey[], shoeId: string): number[] {
  const shoeIndex = shoeIds.getIndex(shoeId);
  return keys
    .filter(key => Math.floor(key / KEYS_PER_SHOE) === shoeIndex)
    .map(key => decodeSizeKey(key).sizeUS)
    .sort((first, second) => first - second);
}
