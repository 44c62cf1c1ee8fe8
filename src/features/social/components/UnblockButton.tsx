import type { ReactElement } from 'react';
import type { MemberSummary } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { formatUsername } from '../../../ui/format/text';
import { useUnblockMember } from '../useBlocks';

interface UnblockButtonProps {
  member: MemberSummary;
  isCompact?: boolean;
}

export function UnblockButton({ member, isCompact }: UnblockButtonProps): ReactElement {
  const unblock = useUnblockMember();
  return (
    <Button
      label="Unblock"
      aria-label={`Unblock ${formatUsername(member.username)}`}
      variant="secondary"
      isCompact={isCompact}
      isLoading={unblock.isPending}
      requiresNetwork
      onPress={() => unblock.mutate(member.id)}
    />
  );
}
