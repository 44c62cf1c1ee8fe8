import type { ReactElement } from 'react';
import { Card, Divider, Row } from '../../../ui/components/Layout';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { SwapPreviewSkeleton } from '../../../ui/components/SwapPreview';
import { radii } from '../../../ui/tokens';

export function SummaryCardsSkeleton(): ReactElement {
  const card = (
    <Card>
      <SkeletonBlock width="30%" height={28} />
      <SwapPreviewSkeleton />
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
