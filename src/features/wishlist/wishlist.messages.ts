import type { SizeCategory, WishlistItem } from '../../core/api/generated/types';
import type { PillProps } from '../../ui/components/Pill';
import { formatCount, formatNumber } from '../../ui/format/text';
import { formatSize } from '../catalogue/sizes';

/** "US 10.5, 11". */
export function formatSizeList(sizes: number[], sizeCategory: SizeCategory): string {
  const sortedSizes = [...sizes].sort((first, second) => first - second);
  return `US ${sortedSizes.map(size => formatSize(size, sizeCategory)).join(', ')}`;
}

export function describeMatches(item: WishlistItem): PillProps {
  const { mutualOwnerCount, availableCount } = item;
  if (mutualOwnerCount > 0) {
    const subject = item.isMutualOwnerCountCapped
      ? `${mutualOwnerCount}+ owners want`
      : formatCount(mutualOwnerCount, 'owner wants', 'owners want');
    return { label: `${subject} a pair of yours`, tone: 'accent', icon: 'swap-horizontal' };
  }
  if (availableCount > 0) {
    const sizeNoun = item.sizes.length === 1 ? 'size' : 'sizes';
    return { label: `${formatNumber(availableCount)} available in your ${sizeNoun}` };
  }
  return { label: 'None yet · we’ll tell you' };
}
