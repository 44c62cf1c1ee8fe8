import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { WishlistItem } from '../../../core/api/generated/types';
import type { PillProps } from '../../../ui/components/Pill';
import { formatEstimate } from '../../../ui/format/money';
import { joinDetails } from '../../../ui/format/text';
import { ShoeRow } from '../../catalogue/components/ShoeRow';
import { formatSizeList } from '../wishlist.messages';

export const WISHLIST_IMAGE_SIZE = 84;

/** On a narrow phone the image shrinks, to leave room for the pill. */
const MAX_IMAGE_WIDTH_FRACTION = 0.22;

interface WishlistRowProps {
  item: Pick<WishlistItem, 'shoe' | 'sizes' | 'estimatedValueCents'>;
  onPress(): void;
  /** A line under the sizes and the estimate. */
  extraDetail?: string;
  pill?: PillProps;
  action?: ReactNode;
}

export function WishlistRow({ item, extraDetail, ...rowProps }: WishlistRowProps): ReactElement {
  const { width } = useWindowDimensions();
  const { shoe, sizes, estimatedValueCents } = item;
  const detail = joinDetails(
    formatSizeList(sizes, shoe.sizeCategory),
    shoe.status === 'approved' && `about\u00A0${formatEstimate(estimatedValueCents)}`,
  );
  const imageSize = Math.min(WISHLIST_IMAGE_SIZE, width * MAX_IMAGE_WIDTH_FRACTION);
  return (
    <ShoeRow
      shoe={shoe}
      detail={extraDetail ? `${detail}\n${extraDetail}` : detail}
      imageSize={imageSize}
      {...rowProps}
    />
  );
}
