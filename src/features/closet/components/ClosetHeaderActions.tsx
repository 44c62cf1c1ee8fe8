import type { ReactElement } from 'react';
import { MAX_BULK_PAIR_COUNT } from '../../../core/api/generated/constants';
import { IconButton } from '../../../ui/components/IconButton';
import { useWishlistSummary } from '../../wishlist/useWishlist';
import type { ClosetView } from '../useClosetView';
import type { PairSelection } from '../usePairSelection';
import { ClosetMenu } from './ClosetMenu';
import { SEGMENT_TITLES, type ClosetSegment } from './ClosetToolbar';

interface HeaderActionsProps {
  view: ClosetView;
  selection: PairSelection;
}

export function SelectingHeaderActions({ view, selection }: HeaderActionsProps): ReactElement {
  function selectLoadedPairs(): void {
    const items = view.itemsQuery.data ?? [];
    selection.setSelectedIds(items.slice(0, MAX_BULK_PAIR_COUNT).map(item => item.id));
  }

  return (
    <>
      <IconButton
        icon="check-all"
        label="Select all shown"
        variant="header"
        onPress={selectLoadedPairs}
      />
      <IconButton
        icon="close"
        label="Stop selecting"
        variant="header"
        onPress={() => selection.setSelectedIds(null)}
      />
    </>
  );
}

interface BrowsingHeaderActionsProps extends HeaderActionsProps {
  segment: ClosetSegment;
  onAdd(): void;
  onImport(): void;
}

export function BrowsingHeaderActions({
  view,
  selection,
  segment,
  onAdd,
  onImport,
}: BrowsingHeaderActionsProps): ReactElement {
  const wishlistCount = useWishlistSummary().data?.itemCount;
  const hasItems = Boolean(segment === 'closet' ? view.summary?.pairCount : wishlistCount);
  const isSearching = view.searchText !== null;
  return (
    <>
      {(hasItems || isSearching) && (
        <IconButton
          icon={isSearching ? 'close' : 'magnify'}
          label={isSearching ? 'Close search' : 'Open search'}
          variant="header"
          onPress={() => view.setSearchText(isSearching ? null : '')}
        />
      )}
      {segment === 'closet' && hasItems && (
        <ClosetMenu onSelectPairs={() => selection.setSelectedIds([])} onImport={onImport} />
      )}
      <IconButton
        icon="plus"
        label={`Add to your ${SEGMENT_TITLES[segment]}`}
        variant="accent"
        onPress={onAdd}
      />
    </>
  );
}
