import type { ReactElement } from 'react';
import type { AppleSignInService, PasskeyService } from '../../../core/device/services';
import { useServices } from '../../../core/device/ServicesContext';
import { Button } from '../../../ui/components/Button';
import { Column, Row } from '../../../ui/components/Layout';
import { signInWithApple } from '../auth.service';
import { signInWithPasskey } from '../passkeys.service';
import { useDeviceSignIn } from '../useDeviceSignIn';

const PASSKEY_LABEL = 'Sign in with a passkey';

function PasskeyButton({
  passkeys,
  isFullWidth,
}: {
  passkeys: PasskeyService;
  isFullWidth: boolean;
}): ReactElement {
  const signIn = useDeviceSignIn(api => signInWithPasskey(api, passkeys));
  return (
    <Column flex={1}>
      <Button
        label={isFullWidth ? PASSKEY_LABEL : 'Passkey'}
        aria-label={PASSKEY_LABEL}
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
      {passkeys.isSupported && <PasskeyButton passkeys={passkeys} isFullWidth={!appleSignIn} />}
      {appleSignIn && <AppleButton apple={appleSignIn} />}
    </Row>
  );
}
