import type { ReactElement } from 'react';
import { OfferDetailView } from '../../features/offers/components/OfferDetailView';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function OfferDetailScreen({
  navigation,
  route,
}: TraderScreenProps<'OfferDetail'>): ReactElement {
  const { offerId } = route.params;
  return (
    <Screen title="Offer" onBack={navigation.goBack}>
      <OfferDetailView
        key={offerId}
        offerId={offerId}
        onAccepted={trade =>
          navigation.replace(trade.amountDueCents > 0 ? 'Checkout' : 'TradeDetail', {
            tradeId: trade.id,
          })
        }
        onCounter={() => navigation.navigate('CounterOffer', { offerId })}
        onOpenMember={userId => navigation.navigate('MemberProfile', { userId })}
        onOpenTrade={tradeId => navigation.navigate('TradeDetail', { tradeId })}
        onOpenVersion={versionId => navigation.setParams({ offerId: versionId })}
        onStartOffer={draft => navigation.navigate('OfferBuilder', draft)}
      />
    </Screen>
  );
}
