import type { ReactElement } from 'react';
import { ParticipantQueryView } from '../../features/offers/components/ParticipantQueryView';
import {
  TradeAddressForm,
  TradeAddressSkeleton,
} from '../../features/trades/components/TradeAddressForm';
import { useTrade } from '../../features/trades/useTrade';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function TradeAddressScreen({
  navigation,
  route,
}: TraderScreenProps<'TradeAddress'>): ReactElement {
  const query = useTrade(route.params.tradeId);
  return (
    <Screen title="Shipping address" onBack={navigation.goBack}>
      <ParticipantQueryView subject="trade" query={query} skeleton={<TradeAddressSkeleton />}>
        {trade => <TradeAddressForm trade={trade} onSaved={navigation.goBack} />}
      </ParticipantQueryView>
    </Screen>
  );
}
