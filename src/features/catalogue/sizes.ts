import type { SizeCategory } from '../../core/api/generated/types';

const SIZE_SUFFIXES: Record<SizeCategory, string> = { men: '', women: 'W', youth: 'Y' };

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
