// Together, these two limits bound the cost of matching one Wishlist against a Closet.
export const MAX_WISHLIST_ITEMS = 500;
export const MAX_WISHLIST_SIZES = 10;

/** Returns the distinct values of `sizes`, smallest first. */
export function normaliseSizes(sizes: number[]): number[] {
  return [...new Set(sizes)].sort((first, second) => first - second);
}
