import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { MemberSummary } from '../../../core/api/generated/types';
import { Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';
import { Pill, type PillProps } from '../../../ui/components/Pill';

const MIN_IDENTITY_WIDTH = 160;

interface OwnerHeaderProps {
  owner: MemberSummary;
  pill: PillProps;
  onOpenMember(userId: string): void;
}

/** The top of a card that suggests an offer. The pill wraps under the owner on a narrow screen. */
export function OwnerHeader({ owner, pill, onOpenMember }: OwnerHeaderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap={8} wraps>
      <Row style={[styles.identity, { flexBasis: MIN_IDENTITY_WIDTH * fontScale }]}>
        <MemberIdentity member={owner} onPress={() => onOpenMember(owner.id)} />
      </Row>
      <Pill {...pill} />
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flexGrow: 1, flexShrink: 1 },
});
