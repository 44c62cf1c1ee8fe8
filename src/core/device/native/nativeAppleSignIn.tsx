import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsDarkTheme } from '../../../ui/theme';
import { CONTROL_HEIGHT, radii } from '../../../ui/tokens';
import type { AppleCredential, AppleSignInService } from '../services';

function SignInButton({ onPress }: { onPress(): void }): ReactElement {
  const buttonStyle = useIsDarkTheme() ? AppleButton.Style.WHITE : AppleButton.Style.WHITE_OUTLINE;
  return (
    <AppleButton
      buttonStyle={buttonStyle}
      buttonType={AppleButton.Type.SIGN_IN}
      cornerRadius={radii.control}
      style={styles.button}
      onPress={onPress}
    />
  );
}

/** The library hashes `nonce` with SHA-256 before it sends it to Apple. */
async function requestCredential(nonce: string): Promise<AppleCredential | null> {
  try {
    const { identityToken, authorizationCode } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
      nonce,
    });
    return identityToken === null ? null : { identityToken, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

const styles = StyleSheet.create({
  button: { width: '100%', height: CONTROL_HEIGHT },
});

export const nativeAppleSignIn: AppleSignInService | null = appleAuth.isSupported
  ? { requestCredential, SignInButton }
  : null;
