import type { ReactElement } from 'react';
import { ParticipantQueryView } from '../../features/offers/components/ParticipantQueryView';
import { TradeDetail } from '../../features/trades/components/TradeDetail';
import { TradeSkeleton } from '../../features/trades/components/TradeSkeleton';
import { useTrade } from '../../features/trades/useTrade';
import { IconButton } from '../../ui/components/IconButton';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function TradeDetailScreen({
  navigation,
  route,
}: TraderScreenProps<'TradeDetail'>): ReactElement {
  const { tradeId } = route.params;
  const query = useTrade(tradeId);
  const openSupport = (): void => navigation.navigate('Support', { tradeId });

  return (
    <Screen
      title={query.data ? `Trade ${query.data.code}` : 'Trade'}
      onBack={navigation.goBack}
      actions={
        query.data && (
          <IconButton icon="help-circle-outline" label="Get help" onPress={openSupport} />
        )
      }
    >
      <ParticipantQueryView subject="trade" query={query} skeleton={<TradeSkeleton />}>
        {trade => (
          <TradeDetail
            key={tradeId}
            trade={trade}
            onRefresh={query.refetch}
            onGetHelp={openSupport}
            onPay={() => navigation.navigate('Checkout', { tradeId })}
            onEditAddress={() => navigation.navigate('TradeAddress', { tradeId })}
            onCorrectListing={({ itemId }) => navigation.navigate('EditPair', { itemId })}
            onFindOwners={({ shoe, sizeUS }) =>
              navigation.navigate('ShoeOwners', { shoeId: shoe.id, sizes: [sizeUS] })
            }
            onOpenCloset={() =>
              navigation.popTo('Tabs', { screen: 'Closet', params: { segment: 'closet' } })
            }
            onOpenMember={userId => navigation.navigate('MemberProfile', { userId })}
            onOpenOffer={() => navigation.navigate('OfferDetail', { offerId: trade.offerId })}
          />
        )}
      </ParticipantQueryView>
    </Screen>
  );
}
