import { useCallback, useEffect, type ReactElement } from 'react';
import { MAX_BULK_PAIR_COUNT } from '../../core/api/generated/constants';
import type { ClosetItem } from '../../core/api/generated/types';
import { ClosetGrid } from '../../features/closet/components/ClosetGrid';
import { ClosetMenu } from '../../features/closet/components/ClosetMenu';
import { ClosetToolbar, SEGMENT_TITLES } from '../../features/closet/components/ClosetToolbar';
import { useClosetView } from '../../features/closet/useClosetView';
import { usePairSelection } from '../../features/closet/usePairSelection';
import { WishlistList } from '../../features/wishlist/components/WishlistList';
import { IconButton } from '../../ui/components/IconButton';
import { TabScreen } from '../../ui/components/Screen';
import type { TraderTabProps } from './routes';

export function ClosetScreen({ navigation, route }: TraderTabProps<'Closet'>): ReactElement {
  const { segment = 'closet', needsPhotos } = route.params ?? {};
  const view = useClosetView();
  const selection = usePairSelection();
  const { searchText, setSearchText, setFilters } = view;
  const isCloset = segment === 'closet';
  const hasPairs = Boolean(view.summary?.pairCount);
  const selectedIds = isCloset ? selection.selectedIds : null;

  // The parameter is cleared once applied, so that the member can remove the filter.
  useEffect(() => {
    if (needsPhotos) {
      setSearchText(null);
      setFilters({ state: 'needs_photos' });
      navigation.setParams({ segment: 'closet', needsPhotos: undefined });
    }
  }, [needsPhotos, navigation, setFilters, setSearchText]);

  const openPair = useCallback(
    (item: ClosetItem) => navigation.navigate('PairDetail', { itemId: item.id }),
    [navigation],
  );
  const openAddScreen = (): void => navigation.navigate(isCloset ? 'AddToCloset' : 'AddToWishlist');
  const openImport = (): void => navigation.navigate('ImportPairs');

  function selectLoadedPairs(): void {
    const items = view.itemsQuery.data ?? [];
    selection.setSelectedIds(items.slice(0, MAX_BULK_PAIR_COUNT).map(item => item.id));
  }

  const selectionActions = (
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
  const browsingActions = (
    <>
      {(hasPairs || !isCloset || searchText !== null) && (
        <IconButton
          icon={searchText === null ? 'magnify' : 'close'}
          label={searchText === null ? 'Open search' : 'Close search'}
          variant="header"
          onPress={() => setSearchText(searchText === null ? '' : null)}
        />
      )}
      {isCloset && hasPairs && (
        <ClosetMenu onSelectPairs={() => selection.setSelectedIds([])} onImport={openImport} />
      )}
      <IconButton
        icon="plus"
        label={`Add to your ${SEGMENT_TITLES[segment]}`}
        variant="accent"
        onPress={openAddScreen}
      />
    </>
  );

  return (
    <TabScreen
      title={selectedIds ? `${selectedIds.length} selected` : SEGMENT_TITLES[segment]}
      actions={selectedIds ? selectionActions : browsingActions}
    >
      <ClosetToolbar
        view={view}
        segment={segment}
        onChangeSegment={nextSegment => navigation.setParams({ segment: nextSegment })}
      />
      {isCloset ? (
        <ClosetGrid
          view={view}
          selection={selection}
          onOpenPair={openPair}
          onAddPair={openAddScreen}
          onImport={openImport}
        />
      ) : (
        <WishlistList
          query={view.searchQuery}
          onAddShoe={openAddScreen}
          onOpenShoe={shoeId => navigation.navigate('ShoeDetail', { shoeId })}
          onSeeOwners={(shoeId, sizes) => navigation.navigate('ShoeOwners', { shoeId, sizes })}
        />
      )}
    </TabScreen>
  );
}
