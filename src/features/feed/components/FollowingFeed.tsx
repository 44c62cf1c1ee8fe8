import type { ReactElement } from 'react';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { PagedList } from '../../../ui/components/PagedList';
import { useCurrentTime } from '../../../ui/hooks/useCurrentTime';
import { SuggestedCollectors } from '../../social/components/SuggestedCollectors';
import type { FeedActions } from '../FeedActions';
import { useFollowingFeed } from '../useFeeds';
import { ActivityCard } from './ActivityCard';
import { ActivitySkeleton } from './ActivitySkeleton';

export function FollowingFeed({ actions }: { actions: FeedActions }): ReactElement {
  const feed = useFollowingFeed();
  const now = useCurrentTime();
  const suggestions = <SuggestedCollectors onOpenMember={actions.openMember} />;
  return (
    <PagedList
      query={feed}
      getKey={activity => activity.id}
      renderItem={activity => <ActivityCard activity={activity} actions={actions} now={now} />}
      footer={suggestions}
      skeleton={<ActivitySkeleton />}
      emptyState={
        <EmptyState
          isCompact
          title="Nothing new yet"
          message="When collectors you follow add to their Closet or Wishlist, you’ll see it here."
        >
          {suggestions}
          <Button
            label="Find collectors"
            variant="secondary"
            onPress={actions.openCollectorSearch}
          />
        </EmptyState>
      }
    />
  );
}
