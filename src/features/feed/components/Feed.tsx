import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Toolbar } from '../../../ui/components/Screen';
import { SegmentedControl } from '../../../ui/components/SegmentedControl';
import { feedKeys } from '../feed.keys';
import type { FeedActions } from '../FeedActions';
import { FollowingFeed } from './FollowingFeed';
import { ForYouFeed } from './ForYouFeed';
import { TrendingFeed } from './TrendingFeed';

const SEGMENTS = [
  { value: 'forYou', label: 'For you' },
  { value: 'following', label: 'Following' },
  { value: 'trending', label: 'Trending' },
] as const;

const FEEDS = { forYou: ForYouFeed, following: FollowingFeed, trending: TrendingFeed };

type FeedName = keyof typeof FEEDS;

export function Feed({ actions }: { actions: FeedActions }): ReactElement {
  const queryClient = useQueryClient();
  const [segment, setSegment] = useState<FeedName>('forYou');
  const SelectedFeed = FEEDS[segment];

  /** Also refreshes the feed, as an alternative to the pull gesture. */
  function selectFeed(feedName: FeedName): void {
    setSegment(feedName);
    queryClient.invalidateQueries({ queryKey: feedKeys[feedName] });
  }

  return (
    <>
      <Toolbar>
        <SegmentedControl label="Feed" segments={SEGMENTS} value={segment} onChange={selectFeed} />
      </Toolbar>
      <SelectedFeed actions={actions} />
    </>
  );
}
