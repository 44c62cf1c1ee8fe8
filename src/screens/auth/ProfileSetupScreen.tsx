import type { ReactElement } from 'react';
import { ProfileForm } from '../../features/account/components/ProfileForm';
import { useSignOut } from '../../features/auth/useSignOut';
import { IconButton } from '../../ui/components/IconButton';
import { Column } from '../../ui/components/Layout';
import { Screen } from '../../ui/components/Screen';
import { Text } from '../../ui/components/Text';

export function ProfileSetupScreen(): ReactElement {
  const signOut = useSignOut();
  return (
    <Screen
      title="Your profile"
      actions={<IconButton icon="logout" label="Sign out" onPress={signOut} />}
    >
      <ProfileForm submitLabel="Continue">
        <Column gap={6}>
          <Text role="heading" variant="title">
            Let’s get you laced up
          </Text>
          <Text colour="secondaryText">Your size and brands decide which trades we suggest.</Text>
        </Column>
      </ProfileForm>
    </Screen>
  );
}
