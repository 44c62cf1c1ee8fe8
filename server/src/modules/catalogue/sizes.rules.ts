import type { ShoeRow } from '../../db/schema/catalogue.js';

const MIN_SIZE = 3;
const MAX_SIZE = 18;
const MAX_YOUTH_SIZE = 7;

export const SIZES_US = Array.from(
  { length: (MAX_SIZE - MIN_SIZE) * 2 + 1 },
  (_, index) => MIN_SIZE + index / 2,
);

export const SIZES_BY_CATEGORY = {
  men: SIZES_US,
  women: SIZES_US,
  youth: SIZES_US.filter(size => size <= MAX_YOUTH_SIZE),
};

type SizedShoe = Pick<ShoeRow, 'brand' | 'sizeCategory'>;

/** How much larger a women's size number is than the men's size of the same length. */
export function getWomenSizeOffset(brand: string): number {
  return brand.toLowerCase() === 'adidas' ? 1 : 1.5;
}

/** The number on this shoe's box for a men's profile size, or null if it is not made in that size. */
export function convertProfileSize(profileSizeUS: number | null, shoe: SizedShoe): number | null {
  if (profileSizeUS === null) {
    return null;
  }
  const sizeUS =
    shoe.sizeCategory === 'women' ? profileSizeUS + getWomenSizeOffset(shoe.brand) : profileSizeUS;
  return SIZES_BY_CATEGORY[shoe.sizeCategory].includes(sizeUS) ? sizeUS : null;
}
