import type { Shoe, ShoeSubmission, SizeCategory } from '../../core/api/generated/types';
import { formatEstimate } from '../../ui/format/money';
import { formatUsername, joinDetails } from '../../ui/format/text';
import { formatDate } from '../../ui/format/time';
import { formatSize } from './sizes';

export const SIZE_CATEGORY_LABELS: Record<SizeCategory, string> = {
  men: 'Men’s',
  women: 'Women’s',
  youth: 'Youth',
};

/** "Sail / Dark Mocha / Black", which can wrap after each colour. */
export function formatColourway(colourway: string): string {
  return colourway.replace(/\s*\/\s*/g, ' / ');
}

/** "DD1391-100 · about $85". A pending shoe has no value yet. */
export function describeShoe({ sku, status, estimatedValueCents }: Shoe): string {
  return joinDetails(
    sku,
    status === 'approved' && `about\u00a0${formatEstimate(estimatedValueCents)}`,
  );
}

/** "@solemara · US 9, 10.5 · Jan 6". */
export function describeSubmission({
  shoe,
  submittedBy,
  submittedAt,
  sizes,
}: ShoeSubmission): string {
  const sizeList = sizes.map(size => formatSize(size, shoe.sizeCategory)).join(', ');
  return joinDetails(
    submittedBy && formatUsername(submittedBy.username),
    sizeList && `US ${sizeList}`,
    formatDate(submittedAt),
  );
}
