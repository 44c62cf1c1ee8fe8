import type { SizeCategory, WishlistItem } from '../../core/api/generated/types';
import type { PillProps } from '../../ui/components/Pill';
import { formatCount, formatNumber } from '../../ui/format/text';
import { formatSize } from '../catalogue/sizes';

const SIZE_STEP = 0.5;
const MIN_RANGE_LENGTH = 3;

function groupConsecutiveSizes(sizes: number[]): number[][] {
  const groups: number[][] = [];
  for (const size of [...sizes].sort((first, second) => first - second)) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.includes(size - SIZE_STEP)) {
      lastGroup.push(size);
    } else {
      groups.push([size]);
    }
  }
  return groups;
}

/** "US 10.5, 11", or "US 9–11, 13" where three or more sizes are consecutive. */
export function formatSizeList(sizes: number[], sizeCategory: SizeCategory): string {
  const parts = groupConsecutiveSizes(sizes).flatMap(group => {
    const labels = group.map(size => formatSize(size, sizeCategory));
    return labels.length < MIN_RANGE_LENGTH ? labels : `${labels[0]}–${labels.at(-1)}`;
  });
  return `US ${parts.join(', ')}`;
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
