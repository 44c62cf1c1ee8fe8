import type { ReactElement } from 'react';
import { AvatarEditor } from '../../features/account/components/AvatarEditor';
import { ProfileForm } from '../../features/account/components/ProfileForm';
import { Screen } from '../../ui/components/Screen';
import { useToast } from '../../ui/components/Toast';
import type { TraderScreenProps } from './routes';

export function EditProfileScreen({ navigation }: TraderScreenProps<'EditProfile'>): ReactElement {
  const showToast = useToast();

  function handleSaved(): void {
    showToast('Profile saved');
    navigation.goBack();
  }

  return (
    <Screen title="Edit profile" onBack={navigation.goBack}>
      <ProfileForm submitLabel="Save profile" onSaved={handleSaved}>
        <AvatarEditor />
      </ProfileForm>
    </Screen>
  );
}
