import type { ReactElement } from 'react';
import type { MemberSummary } from '../../../core/api/generated/types';
import { Row } from '../../../ui/components/Layout';
import { MemberIdentity } from '../../../ui/components/MemberIdentity';

interface CounterpartyRowProps {
  member: MemberSummary;
  onOpenMember(userId: string): void;
}

/** Opens the member's profile, unless their account is deleted. */
export function CounterpartyRow({ member, onOpenMember }: CounterpartyRowProps): ReactElement {
  return (
    <Row>
      <MemberIdentity
        member={member}
        onPress={member.username === null ? undefined : () => onOpenMember(member.id)}
      />
    </Row>
  );
}
