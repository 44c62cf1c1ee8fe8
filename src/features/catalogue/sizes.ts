import {
  DEFAULT_WOMEN_SIZE_OFFSET,
  SIZE_SUFFIXES,
  SIZES_BY_CATEGORY,
  WOMEN_SIZE_OFFSETS,
} from '../../core/api/generated/constants';
import type { Shoe, SizeCategory, User } from '../../core/api/generated/types';

export const SIZE_SCALE_LABELS: Record<SizeCategory, string> = {
  men: 'US men’s',
  women: 'US women’s',
  youth: 'US youth',
};

/** The number on the box: "10.5", "8.5W" or "6Y". */
export function formatSize(sizeUS: number, sizeCategory: SizeCategory): string {
  return `${sizeUS}${SIZE_SUFFIXES[sizeCategory]}`;
}

/** "US 8.5W". */
export function formatSizeWithScale(sizeUS: number, sizeCategory: SizeCategory): string {
  return `US ${formatSize(sizeUS, sizeCategory)}`;
}

/** Returns `sizeUS` if `sizeCategory` has that size. */
export function findSize(
  sizeCategory: SizeCategory,
  sizeUS: number | undefined,
): number | undefined {
  return SIZES_BY_CATEGORY[sizeCategory].find(size => size === sizeUS);
}

/** The number on this shoe's box for the member's profile size, or null if it is not made in it. */
export function getMySize(
  user: Pick<User, 'sizeUS'>,
  shoe: Pick<Shoe, 'brand' | 'sizeCategory'>,
): number | null {
  if (user.sizeUS === null) {
    return null;
  }
  const womenOffset =
    WOMEN_SIZE_OFFSETS.find(entry => entry.brand === shoe.brand.toLowerCase())?.offset ??
    DEFAULT_WOMEN_SIZE_OFFSET;
  const sizeUS = user.sizeUS + (shoe.sizeCategory === 'women' ? womenOffset : 0);
  return findSize(shoe.sizeCategory, sizeUS) ?? null;
}
