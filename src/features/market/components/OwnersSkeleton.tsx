import type { ReactElement } from 'react';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { CONTROL_HEIGHT, radii } from '../../../ui/tokens';

export function OwnersSkeleton(): ReactElement {
  const offerLine = (
    <Row gap={12}>
      <SkeletonBlock width={60} height={60} />
      <Column flex={1} gap={10}>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="80%" />
      </Column>
    </Row>
  );
  const card = (
    <Card>
      <Row gap={10}>
        <SkeletonBlock width={44} height={44} radius={radii.round} />
        <SkeletonBlock width="40%" />
      </Row>
      {offerLine}
      {offerLine}
      <SkeletonBlock height={CONTROL_HEIGHT} />
    </Card>
  );
  return (
    <Skeleton>
      {card}
      {card}
    </Skeleton>
  );
}
