import type { ReactElement } from 'react';
import { useCurrentUser } from '../../features/account/useAccount';
import { MemberMenu } from '../../features/social/components/MemberMenu';
import { MemberProfileView } from '../../features/social/components/MemberProfileView';
import { useMemberProfile } from '../../features/social/useMemberProfile';
import { Screen } from '../../ui/components/Screen';
import { createProfileActions } from './profileActions';
import type { TraderScreenProps } from './routes';

export function MemberProfileScreen({
  navigation,
  route,
}: TraderScreenProps<'MemberProfile'>): ReactElement {
  const { userId } = route.params;
  const isCurrentUser = useCurrentUser().id === userId;
  const query = useMemberProfile(userId);
  return (
    <Screen
      title="Collector"
      onBack={navigation.goBack}
      actions={query.data && !isCurrentUser && <MemberMenu profile={query.data} />}
    >
      <MemberProfileView query={query} actions={createProfileActions(navigation, userId)} />
    </Screen>
  );
}
