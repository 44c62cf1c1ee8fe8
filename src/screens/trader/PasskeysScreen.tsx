import type { ReactElement } from 'react';
import { PasskeyList } from '../../features/auth/components/PasskeyList';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function PasskeysScreen({ navigation }: TraderScreenProps<'Passkeys'>): ReactElement {
  return (
    <Screen title="Passkeys" onBack={navigation.goBack}>
      <PasskeyList />
    </Screen>
  );
}
