import type { ReactElement } from 'react';
import type { PairDetail } from '../../core/api/generated/types';
import { useCurrentUser } from '../../features/account/useAccount';
import { MemberPairDetail } from '../../features/closet/components/MemberPairDetail';
import { OwnPairDetail } from '../../features/closet/components/OwnPairDetail';
import { PairDetailSkeleton } from '../../features/closet/components/PairOverview';
import { PairQueryView } from '../../features/closet/components/PairQueryView';
import { usePairDetail } from '../../features/closet/useCloset';
import { Screen } from '../../ui/components/Screen';
import { formatUsername } from '../../ui/format/text';
import type { TraderScreenProps } from './routes';

export function PairDetailScreen({
  navigation,
  route,
}: TraderScreenProps<'PairDetail'>): ReactElement {
  const { itemId } = route.params;
  const user = useCurrentUser();
  const query = usePairDetail(itemId);
  const listedPair = query.error?.status === 404 ? undefined : query.data;

  function describeOwnership({ owner }: PairDetail): string {
    return owner.id === user.id ? 'Your pair' : formatUsername(owner.username);
  }

  function renderPair(pair: PairDetail): ReactElement {
    const { shoeId, ownerId } = pair;
    const openShoe = (): void => navigation.push('ShoeDetail', { shoeId, sizeUS: pair.sizeUS });
    return ownerId === user.id ? (
      <OwnPairDetail
        pair={pair}
        hasLoadedOffers={!query.isPlaceholderData}
        onRefresh={query.refetch}
        onEdit={() => navigation.push('EditPair', { itemId })}
        onOpenShoe={openShoe}
        onOpenOffer={offerId => navigation.push('OfferDetail', { offerId })}
        onOpenTrade={tradeId => navigation.push('TradeDetail', { tradeId })}
        onFindSizeSwap={sizeUS =>
          navigation.push('ShoeOwners', { shoeId, sizes: [sizeUS], swapItemId: itemId })
        }
        onDeleted={navigation.goBack}
      />
    ) : (
      <MemberPairDetail
        pair={pair}
        onRefresh={query.refetch}
        onOpenShoe={openShoe}
        onOpenOwner={() => navigation.push('MemberProfile', { userId: ownerId })}
        onMakeOffer={() =>
          navigation.push('OfferBuilder', { toUserId: ownerId, toItemIds: [itemId] })
        }
      />
    );
  }

  return (
    <Screen
      title={listedPair && describeOwnership(listedPair)}
      hasTileHeader={listedPair?.photoUrls.length === 0}
      onBack={navigation.goBack}
    >
      <PairQueryView query={query} skeleton={<PairDetailSkeleton />} onBack={navigation.goBack}>
        {renderPair}
      </PairQueryView>
    </Screen>
  );
}
