import type { ReactElement } from 'react';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { radii } from '../../../ui/tokens';

export function FeedSkeleton(): ReactElement {
  const pair = (
    <Column flex={1} gap={10}>
      <SkeletonBlock height={116} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock width="55%" />
    </Column>
  );
  const card = (
    <Card>
      <Row gap={10}>
        <SkeletonBlock width={44} height={44} radius={radii.round} />
        <SkeletonBlock width="40%" />
      </Row>
      <Row gap={8}>
        {pair}
        {pair}
      </Row>
      <SkeletonBlock height={46} />
    </Card>
  );
  return (
    <Skeleton>
      {card}
      {card}
    </Skeleton>
  );
}
