import type { ReactElement } from 'react';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { radii } from '../../../ui/tokens';
import { FEED_IMAGE_SIZE } from './FeedPairRow';

export function ActivitySkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index}>
          <Row gap={10}>
            <SkeletonBlock width={44} height={44} radius={radii.round} />
            <SkeletonBlock width="40%" />
          </Row>
          <Row gap={14}>
            <SkeletonBlock width={FEED_IMAGE_SIZE} height={FEED_IMAGE_SIZE} />
            <Column flex={1} gap={10}>
              <SkeletonBlock width="85%" />
              <SkeletonBlock width="50%" />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
