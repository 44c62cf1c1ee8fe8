import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ShoeDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { PagedList } from '../../../ui/components/PagedList';
import { QueryView } from '../../../ui/components/QueryView';
import { useSheet } from '../../../ui/components/Sheet';
import { ShoeRow } from '../../catalogue/components/ShoeRow';
import { WishlistButton } from '../../wishlist/components/WishlistButton';
import { WishlistSheet } from '../../wishlist/components/WishlistSheet';
import type { WishlistTarget } from '../../wishlist/useWishlistEditor';
import { formatSizeList } from '../../wishlist/wishlist.messages';
import type { OwnersFilter } from '../market.service';
import { useOwners, useShoeDetail } from '../useMarket';
import { OwnerCard, type OwnerActions } from './OwnerCard';
import { OwnersSkeleton } from './OwnersSkeleton';
import { SizeFilter } from './SizeFilter';

interface NoOwnersProps {
  detail: ShoeDetail;
  sizes: number[];
  onClearSizes(): void;
}

function NoOwners({ detail, sizes, onClearSizes }: NoOwnersProps): ReactElement {
  const sheet = useSheet<WishlistTarget>();
  const hasSizes = sizes.length > 0;
  const target = {
    shoe: detail,
    savedSizes: detail.myWishlistSizes,
    suggestedSizeUS: sizes[0] ?? detail.mySizeUS,
  };
  return (
    <EmptyState
      icon="account-search-outline"
      title={
        hasSizes ? `None in ${formatSizeList(sizes, detail.sizeCategory)} yet` : 'None to trade yet'
      }
      message="No other collector has a pair up for trade. We’ll tell you when one turns up in a size on your Wishlist."
    >
      {hasSizes && detail.supply > 0 && <Button label="See all sizes" onPress={onClearSizes} />}
      <WishlistButton detail={detail} onPress={() => sheet.openSheet(target)} />
      <WishlistSheet controller={sheet} />
    </EmptyState>
  );
}

interface OwnerListProps extends OwnerActions {
  filter: OwnersFilter;
  onChangeSizes(sizes: number[]): void;
  onOpenShoe(): void;
}

export function OwnerList({
  filter,
  onChangeSizes,
  onOpenShoe,
  ...actions
}: OwnerListProps): ReactElement {
  const detailQuery = useShoeDetail(filter.shoeId);
  const ownersQuery = useOwners(filter);
  return (
    <QueryView query={detailQuery} skeleton={<OwnersSkeleton />}>
      {detail => (
        <PagedList
          query={ownersQuery}
          renderItem={listing => <OwnerCard listing={listing} {...actions} />}
          getKey={listing => listing.pair.id}
          header={
            <View style={styles.header}>
              <ShoeRow shoe={detail} detail={detail.sku} onPress={onOpenShoe} />
              <SizeFilter
                sizeCategory={detail.sizeCategory}
                sizes={filter.sizes}
                onChange={onChangeSizes}
              />
            </View>
          }
          skeleton={<OwnersSkeleton />}
          emptyState={
            <NoOwners detail={detail} sizes={filter.sizes} onClearSizes={() => onChangeSizes([])} />
          }
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 12 },
});
