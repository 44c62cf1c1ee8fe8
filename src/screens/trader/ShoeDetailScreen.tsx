import { useState, type ReactElement } from 'react';
import type { ShoeDetail } from '../../core/api/generated/types';
import { RecentTrades } from '../../features/market/components/RecentTrades';
import { ShoeActions } from '../../features/market/components/ShoeActions';
import { ShoeDetailSkeleton } from '../../features/market/components/ShoeDetailSkeleton';
import { ShoeMarket } from '../../features/market/components/ShoeMarket';
import { ShoeOverview } from '../../features/market/components/ShoeOverview';
import { useShoeDetail } from '../../features/market/useMarket';
import { WishlistButton, WishlistHeart } from '../../features/wishlist/components/WishlistButton';
import { WishlistSheet } from '../../features/wishlist/components/WishlistSheet';
import type { WishlistTarget } from '../../features/wishlist/useWishlistEditor';
import { QueryView } from '../../ui/components/QueryView';
import { Screen, ScrollBody } from '../../ui/components/Screen';
import { useSheet } from '../../ui/components/Sheet';
import type { TraderScreenProps } from './routes';

/** About where the shoe's name scrolls under the header. */
const TITLE_SCROLL_OFFSET = 280;

export function ShoeDetailScreen({
  navigation,
  route,
}: TraderScreenProps<'ShoeDetail'>): ReactElement {
  const { shoeId, sizeUS: chosenSize } = route.params;
  const detailQuery = useShoeDetail(shoeId, chosenSize);
  const [hasTitle, setHasTitle] = useState(false);
  const wishlistSheet = useSheet<WishlistTarget>();
  const getSize = (detail: ShoeDetail): number => chosenSize ?? detail.selectedSize.sizeUS;

  function openWishlistSheet(detail: ShoeDetail): void {
    wishlistSheet.openSheet({
      shoe: { ...detail, estimatedValueCents: detail.selectedSize.estimatedValueCents },
      savedSizes: detail.myWishlistSizes,
      suggestedSizeUS: getSize(detail),
    });
  }

  return (
    <Screen
      title={hasTitle ? detailQuery.data?.name : undefined}
      hasTileHeader={detailQuery.data !== undefined || detailQuery.isLoading}
      onBack={navigation.goBack}
      actions={
        detailQuery.data && <WishlistHeart detail={detailQuery.data} onPress={openWishlistSheet} />
      }
    >
      <QueryView query={detailQuery} skeleton={<ShoeDetailSkeleton />}>
        {detail => (
          <>
            <ScrollBody
              gap={18}
              onRefresh={detailQuery.refetch}
              onScroll={event =>
                setHasTitle(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
              }
            >
              <ShoeOverview detail={detail} />
              <ShoeMarket
                detail={detail}
                sizeUS={getSize(detail)}
                onChangeSize={sizeUS => navigation.setParams({ sizeUS })}
              />
              <WishlistButton detail={detail} onPress={openWishlistSheet} />
              {detail.status === 'approved' && (
                <RecentTrades
                  detail={detail}
                  onOpenTradeHistory={() => navigation.push('ShoeTradeHistory', { shoeId })}
                />
              )}
            </ScrollBody>
            <ShoeActions
              shoe={detail}
              sizeUS={getSize(detail)}
              onOpenPairForm={preset => navigation.push('AddPair', preset)}
              onSeeOwners={() =>
                navigation.push('ShoeOwners', { shoeId, sizes: [getSize(detail)] })
              }
            />
          </>
        )}
      </QueryView>
      <WishlistSheet controller={wishlistSheet} />
    </Screen>
  );
}
