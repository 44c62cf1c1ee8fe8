import type { ReactElement } from 'react';
import {
  TradeAddressForm,
  TradeAddressSkeleton,
} from '../../features/trades/components/TradeAddressForm';
import { TradeQueryView } from '../../features/trades/components/TradeQueryView';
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
      <TradeQueryView query={query} skeleton={<TradeAddressSkeleton />}>
        {trade => <TradeAddressForm trade={trade} onSaved={navigation.goBack} />}
      </TradeQueryView>
    </Screen>
  );
}
