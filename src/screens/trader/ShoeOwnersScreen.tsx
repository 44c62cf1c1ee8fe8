import type { ReactElement } from 'react';
import { OwnerList } from '../../features/market/components/OwnerList';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function ShoeOwnersScreen({
  navigation,
  route,
}: TraderScreenProps<'ShoeOwners'>): ReactElement {
  const { shoeId, sizes = [], swapItemId } = route.params;
  return (
    <Screen title={swapItemId ? 'Size swap' : 'Owners'} onBack={navigation.goBack}>
      <OwnerList
        filter={{ shoeId, sizes, swapItemId }}
        onChangeSizes={nextSizes => navigation.setParams({ sizes: nextSizes })}
        onOpenShoe={() => navigation.push('ShoeDetail', { shoeId })}
        onOpenMember={userId => navigation.push('MemberProfile', { userId })}
        onOpenPair={itemId => navigation.push('PairDetail', { itemId })}
        onMakeOffer={offer => navigation.push('OfferBuilder', offer)}
      />
    </Screen>
  );
}
