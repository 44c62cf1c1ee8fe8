import type { ReactElement } from 'react';
import { BlockedMemberList } from '../../features/social/components/BlockedMemberList';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function BlockedMembersScreen({
  navigation,
}: TraderScreenProps<'BlockedMembers'>): ReactElement {
  return (
    <Screen title="Blocked collectors" onBack={navigation.goBack}>
      <BlockedMemberList onOpenMember={userId => navigation.push('MemberProfile', { userId })} />
    </Screen>
  );
}
