import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { CheckoutSkeleton } from '../../features/checkout/components/CheckoutSkeleton';
import { CheckoutView } from '../../features/checkout/components/CheckoutView';
import { ParticipantQueryView } from '../../features/offers/components/ParticipantQueryView';
import { useTrade } from '../../features/trades/useTrade';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function CheckoutScreen({ navigation, route }: TraderScreenProps<'Checkout'>): ReactElement {
  const { tradeId } = route.params;
  const query = useTrade(tradeId);
  const isPaid = query.data?.charge.status === 'paid';
  // popTo replaces this screen when the trade is not already in the stack.
  const openTrade = useCallback(
    () => navigation.popTo('TradeDetail', { tradeId }),
    [navigation, tradeId],
  );

  // The trade, not the pay response, ends checkout: a charge can also succeed by reconciliation.
  useFocusEffect(
    useCallback(() => {
      if (isPaid) {
        openTrade();
      }
    }, [isPaid, openTrade]),
  );

  return (
    <Screen title="Checkout" onBack={navigation.goBack}>
      <ParticipantQueryView subject="trade" query={query} skeleton={<CheckoutSkeleton />}>
        {trade => (
          <CheckoutView
            trade={trade}
            onEditAddress={() => navigation.navigate('EditAddress')}
            onOpenTrade={openTrade}
          />
        )}
      </ParticipantQueryView>
    </Screen>
  );
}
