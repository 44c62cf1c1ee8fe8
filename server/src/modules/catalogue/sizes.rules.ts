import type { ShoeRow, SizeCategory } from '../../db/schema/catalogue.js';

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

export const SIZE_SUFFIXES = { men: '', women: 'W', youth: 'Y' };

export const DEFAULT_WOMEN_SIZE_OFFSET = 1.5;

/** Exceptions to the default offset. `brand` is in lower case. */
export const WOMEN_SIZE_OFFSETS = [{ brand: 'adidas', offset: 1 }];

type SizedShoe = Pick<ShoeRow, 'brand' | 'sizeCategory'>;

/** How much larger a women's size number is than the men's size of the same length. */
export function getWomenSizeOffset(brand: string): number {
  const exception = WOMEN_SIZE_OFFSETS.find(entry => entry.brand === brand.toLowerCase());
  return exception?.offset ?? DEFAULT_WOMEN_SIZE_OFFSET;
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

/** Every number that `convertProfileSize` can give for a profile size, whatever the shoe. */
export function listBoxSizes(profileSizeUS: number | null): number[] {
  const offsets = [0, DEFAULT_WOMEN_SIZE_OFFSET, ...WOMEN_SIZE_OFFSETS.map(entry => entry.offset)];
  return profileSizeUS === null ? [] : offsets.map(offset => profileSizeUS + offset);
}

/** The size as printed on the box: "10.5", "8.5W" or "6Y". */
export function formatSize(sizeUS: number, sizeCategory: SizeCategory): string {
  return `${sizeUS}${SIZE_SUFFIXES[sizeCategory]}`;
}
