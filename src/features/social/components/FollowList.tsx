import type { ReactElement } from 'react';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import type { FollowListName } from '../social.service';
import { useFollowList } from '../useCollectors';
import { CollectorList } from './CollectorList';

const EMPTY_TITLES: Record<FollowListName, string> = {
  followers: 'No followers yet',
  following: 'Not following anyone yet',
};

interface FollowListProps {
  userId: string;
  listName: FollowListName;
  onOpenMember(userId: string): void;
  onFindCollectors(): void;
}

export function FollowList({
  userId,
  listName,
  onOpenMember,
  onFindCollectors,
}: FollowListProps): ReactElement {
  const collectors = useFollowList(userId, listName);
  return (
    <CollectorList
      query={collectors}
      emptyState={
        <EmptyState
          icon="account-multiple-outline"
          title={EMPTY_TITLES[listName]}
          message="Followers see a collector’s new pairs and Wishlist in their Feed."
        >
          <Button label="Find collectors" variant="secondary" onPress={onFindCollectors} />
        </EmptyState>
      }
      onOpenMember={onOpenMember}
    />
  );
}
