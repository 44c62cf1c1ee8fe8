import type { ReactElement } from 'react';
import { CodeForm } from '../../features/auth/components/CodeForm';
import { Screen } from '../../ui/components/Screen';
import type { AuthScreenProps } from './routes';

export function VerifyCodeScreen({
  navigation,
  route,
}: AuthScreenProps<'VerifyCode'>): ReactElement {
  return (
    <Screen hasOfflineBanner={false} onBack={navigation.goBack}>
      <CodeForm email={route.params.email} />
    </Screen>
  );
}
