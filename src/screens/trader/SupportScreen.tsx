import type { ReactElement } from 'react';
import { SupportConversation } from '../../features/support/components/SupportConversation';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function SupportScreen({ navigation, route }: TraderScreenProps<'Support'>): ReactElement {
  const { tradeId } = route.params;
  return (
    <Screen title="Crosslace support" onBack={navigation.goBack}>
      <SupportConversation key={tradeId} tradeId={tradeId} />
    </Screen>
  );
}
