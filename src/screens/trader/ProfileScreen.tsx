import { useEffect, type ReactElement } from 'react';
import { useCurrentUser } from '../../features/account/useAccount';
import { MemberProfileView } from '../../features/social/components/MemberProfileView';
import { useMemberProfile } from '../../features/social/useMemberProfile';
import { IconButton } from '../../ui/components/IconButton';
import { TabScreen } from '../../ui/components/Screen';
import { createProfileActions } from './profileActions';
import type { TraderTabProps } from './routes';

export function ProfileScreen({ navigation }: TraderTabProps<'Profile'>): ReactElement {
  const userId = useCurrentUser().id;
  const query = useMemberProfile(userId);
  const { refetch } = query;
  // The tab stays mounted, and other members' follows change its counts.
  useEffect(() => navigation.addListener('focus', () => refetch()), [navigation, refetch]);

  return (
    <TabScreen
      title="Profile"
      actions={
        <>
          <IconButton
            icon="pencil-outline"
            label="Edit profile"
            variant="header"
            onPress={() => navigation.navigate('EditProfile')}
          />
          <IconButton
            icon="cog-outline"
            label="Account"
            variant="header"
            onPress={() => navigation.navigate('Account')}
          />
        </>
      }
    >
      <MemberProfileView query={query} actions={createProfileActions(navigation, userId)} />
    </TabScreen>
  );
}
