import type { ReactElement } from 'react';
import { DeviceSignInButtons } from '../../features/auth/components/DeviceSignInButtons';
import { EmailForm } from '../../features/auth/components/EmailForm';
import { WelcomeHero } from '../../features/auth/components/WelcomeHero';
import { Screen, ScrollBody } from '../../ui/components/Screen';
import type { AuthScreenProps } from './routes';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  return (
    <Screen hasOfflineBanner={false}>
      <ScrollBody gap={10}>
        <WelcomeHero />
        <EmailForm onCodeSent={email => navigation.navigate('VerifyCode', { email })} />
        <DeviceSignInButtons />
      </ScrollBody>
    </Screen>
  );
}
