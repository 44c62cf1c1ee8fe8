import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { Notice } from '../../../ui/components/Notice';
import { PagedList } from '../../../ui/components/PagedList';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { useBlockedMembers } from '../useBlocks';
import { UnblockButton } from './UnblockButton';

interface BlockedMemberListProps {
  onOpenMember(userId: string): void;
}

export function BlockedMemberList({ onOpenMember }: BlockedMemberListProps): ReactElement {
  const blockedMembers = useBlockedMembers();
  return (
    <PagedList
      query={blockedMembers}
      getKey={member => member.id}
      renderItem={member => (
        <Row gap={10} style={styles.row}>
          <MemberIdentity member={member} onPress={() => onOpenMember(member.id)} />
          <UnblockButton member={member} isCompact />
        </Row>
      )}
      footer={
        <Notice message="You and a blocked collector can’t follow each other or exchange offers. Secured trades carry on." />
      }
      skeleton={<ListSkeleton imageSize={44} isImageRound />}
      emptyState={
        <EmptyState
          icon="account-cancel-outline"
          title="No one is blocked"
          message="To stop a collector’s offers, block them from the menu on their profile."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
});
