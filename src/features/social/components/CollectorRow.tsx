import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Collector } from '../../../core/api/generated/types';
import { Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { useCurrentUser } from '../../account/useAccount';
import { describeCollector } from '../social.messages';
import { FollowButton } from './FollowButton';

interface CollectorRowProps {
  collector: Collector;
  onOpenMember(userId: string): void;
}

export function CollectorRow({ collector, onOpenMember }: CollectorRowProps): ReactElement {
  const isCurrentUser = useCurrentUser().id === collector.id;
  return (
    <Row gap={10} style={styles.row}>
      <MemberIdentity
        member={collector}
        detail={describeCollector(collector)}
        onPress={() => onOpenMember(collector.id)}
      />
      {!isCurrentUser && <FollowButton collector={collector} isCompact />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 9 },
});
