import type { ReactElement } from 'react';
import { ProfileForm } from '../../features/account/components/ProfileForm';
import { useSignOut } from '../../features/auth/useSignOut';
import { IconButton } from '../../ui/components/IconButton';
import { Screen } from '../../ui/components/Screen';
import { TitleBlock } from '../../ui/components/TitleBlock';

export function ProfileSetupScreen(): ReactElement {
  const signOut = useSignOut();
  return (
    <Screen
      title="Your profile"
      hasOfflineBanner={false}
      actions={<IconButton icon="logout" label="Sign out" onPress={signOut} />}
    >
      <ProfileForm submitLabel="Continue">
        <TitleBlock
          title="Get laced up"
          message="Your size and brands decide which trades we suggest."
        />
      </ProfileForm>
    </Screen>
  );
}
