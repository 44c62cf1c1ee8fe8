export interface ShoeSize {
  shoeId: string;
  sizeUS: number;
}

/** A shoe and size as a small integer, which is valid only within this process. */
export type SizeKey = number;

/** Greater than the largest size in half steps. */
const KEYS_PER_SHOE = 64;

const shoeIds: string[] = [];
const shoeIndexesById = new Map<string, number>();

/** `shoeId` must be a stored shoe's, because every id is kept for the life of the process. */
export function encodeSizeKey(shoeId: string, sizeUS: number): SizeKey {
  let shoeIndex = shoeIndexesById.get(shoeId);
  if (shoeIndex === undefined) {
    shoeIndex = shoeIds.push(shoeId) - 1;
    shoeIndexesById.set(shoeId, shoeIndex);
  }
  return shoeIndex * KEYS_PER_SHOE + Math.round(sizeUS * 2);
}

export function decodeSizeKey(key: SizeKey): ShoeSize {
  return {
    shoeId: shoeIds[Math.floor(key / KEYS_PER_SHOE)] as string,
    sizeUS: (key % KEYS_PER_SHOE) / 2,
  };
}

export function filterSizesOfShoe(keys: readonly SizeKey[], shoeId: string): number[] {
  const shoeIndex = shoeIndexesById.get(shoeId);
  return keys
    .filter(key => Math.floor(key / KEYS_PER_SHOE) === shoeIndex)
    .map(key => decodeSizeKey(key).sizeUS);
}
