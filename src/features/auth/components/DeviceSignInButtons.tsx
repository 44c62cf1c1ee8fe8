import type { ReactElement } from 'react';
import type { AppleSignInService, PasskeyService } from '../../../core/device/services';
import { useServices } from '../../../core/device/ServicesContext';
import { Button } from '../../../ui/components/Button';
import { Column, Row } from '../../../ui/components/Layout';
import { signInWithApple } from '../auth.service';
import { signInWithPasskey } from '../passkeys.service';
import { useDeviceSignIn } from '../useDeviceSignIn';

function PasskeyButton({ passkeys }: { passkeys: PasskeyService }): ReactElement {
  const signIn = useDeviceSignIn(api => signInWithPasskey(api, passkeys));
  return (
    <Column flex={1}>
      <Button
        label="Passkey"
        aria-label="Sign in with a passkey"
        icon="key-variant"
        variant="secondary"
        requiresNetwork
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
    </Column>
  );
}

function AppleButton({ apple }: { apple: AppleSignInService }): ReactElement {
  const signIn = useDeviceSignIn(api => signInWithApple(api, apple));
  return (
    <Column flex={1.3}>
      <apple.SignInButton onPress={() => signIn.isPending || signIn.mutate()} />
    </Column>
  );
}

export function DeviceSignInButtons(): ReactElement {
  const { passkeys, appleSignIn } = useServices();
  return (
    <Row gap={8}>
      {passkeys.isSupported && <PasskeyButton passkeys={passkeys} />}
      {appleSignIn && <AppleButton apple={appleSignIn} />}
    </Row>
  );
}
