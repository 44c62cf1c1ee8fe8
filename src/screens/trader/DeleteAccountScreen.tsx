import type { ReactElement } from 'react';
import { AccountDeletion } from '../../features/account/components/AccountDeletion';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function DeleteAccountScreen({
  navigation,
}: TraderScreenProps<'DeleteAccount'>): ReactElement {
  return (
    <Screen title="Delete account" onBack={navigation.goBack}>
      <AccountDeletion onOpenTrade={tradeId => navigation.navigate('TradeDetail', { tradeId })} />
    </Screen>
  );
}
