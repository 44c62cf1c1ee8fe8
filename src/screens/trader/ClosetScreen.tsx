import { useCallback, useEffect, type ReactElement } from 'react';
import type { ClosetItem } from '../../core/api/generated/types';
import { ClosetGrid } from '../../features/closet/components/ClosetGrid';
import {
  BrowsingHeaderActions,
  SelectingHeaderActions,
} from '../../features/closet/components/ClosetHeaderActions';
import { ClosetToolbar, SEGMENT_TITLES } from '../../features/closet/components/ClosetToolbar';
import { useClosetView } from '../../features/closet/useClosetView';
import { usePairSelection } from '../../features/closet/usePairSelection';
import { WishlistList } from '../../features/wishlist/components/WishlistList';
import { TabScreen } from '../../ui/components/Screen';
import type { TraderTabProps } from './routes';

export function ClosetScreen({ navigation, route }: TraderTabProps<'Closet'>): ReactElement {
  const { segment = 'closet', needsPhotos } = route.params ?? {};
  const view = useClosetView();
  const selection = usePairSelection();
  const { setSearchText, setFilters } = view;
  const isCloset = segment === 'closet';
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
  const openAddScreen = (): void =>
    isCloset
      ? navigation.navigate('AddToCloset')
      : navigation.navigate('AddToWishlist', { query: view.searchQuery });
  const openImport = (): void => navigation.navigate('ImportPairs');

  return (
    <TabScreen
      title={selectedIds ? `${selectedIds.length} selected` : SEGMENT_TITLES[segment]}
      actions={
        selectedIds ? (
          <SelectingHeaderActions view={view} selection={selection} />
        ) : (
          <BrowsingHeaderActions
            view={view}
            selection={selection}
            segment={segment}
            onAdd={openAddScreen}
            onImport={openImport}
          />
        )
      }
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
          searchText={view.searchQuery}
          onAddShoe={openAddScreen}
          onOpenShoe={shoeId => navigation.navigate('ShoeDetail', { shoeId })}
          onSeeOwners={(shoeId, sizes) => navigation.navigate('ShoeOwners', { shoeId, sizes })}
        />
      )}
    </TabScreen>
  );
}
