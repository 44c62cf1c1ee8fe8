import type { ReactElement } from 'react';
import { Card, Column, Divider, Row } from '../../../ui/components/Layout';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { radii } from '../../../ui/tokens';

export function SummaryCardsSkeleton(): ReactElement {
  const side = (
    <Column flex={1} gap={10}>
      <SkeletonBlock height={110} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock width="55%" />
    </Column>
  );
  const card = (
    <Card>
      <SkeletonBlock width="30%" height={28} />
      <Row gap={8}>
        {side}
        {side}
      </Row>
      <Divider />
      <Row gap={10}>
        <SkeletonBlock width={44} height={44} radius={radii.round} />
        <SkeletonBlock width="40%" />
      </Row>
    </Card>
  );
  return (
    <Skeleton>
      {card}
      {card}
    </Skeleton>
  );
}
