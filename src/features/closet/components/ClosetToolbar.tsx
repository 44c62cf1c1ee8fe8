import type { ReactElement } from 'react';
import { Toolbar } from '../../../ui/components/Screen';
import { SearchField } from '../../../ui/components/SearchField';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { formatNumber, joinDetails } from '../../../ui/format/text';
import { useWishlistCount } from '../../wishlist/useWishlist';
import type { ClosetView } from '../useClosetView';

export const SEGMENT_TITLES = { closet: 'Closet', wishlist: 'Wishlist' };

export type ClosetSegment = keyof typeof SEGMENT_TITLES;

function createSegment(value: ClosetSegment, count = 0): { value: ClosetSegment; label: string } {
  return { value, label: joinDetails(SEGMENT_TITLES[value], count > 0 && formatNumber(count)) };
}

interface ClosetToolbarProps {
  view: ClosetView;
  segment: ClosetSegment;
  onChangeSegment(segment: ClosetSegment): void;
}

export function ClosetToolbar({
  view,
  segment,
  onChangeSegment,
}: ClosetToolbarProps): ReactElement {
  const wishlistCount = useWishlistCount();
  return (
    <Toolbar>
      <SegmentedControl
        label="Closet or Wishlist"
        segments={[
          createSegment('closet', view.summary?.pairCount),
          createSegment('wishlist', wishlistCount),
        ]}
        value={segment}
        onChange={onChangeSegment}
      />
      {view.searchText !== null && (
        <SearchField
          label={`Search your ${SEGMENT_TITLES[segment]}`}
          autoFocus
          value={view.searchText}
          onChangeText={view.setSearchText}
        />
      )}
    </Toolbar>
  );
}
