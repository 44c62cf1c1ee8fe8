import type { ReactElement } from 'react';
import { Card, Column, Row } from '../../../ui/components/Layout';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';

export function PairSkeletonBlocks(): ReactElement {
  return (
    <Row gap={14}>
      <SkeletonBlock width={72} height={72} />
      <Column flex={1} gap={10}>
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="45%" />
      </Column>
    </Row>
  );
}

export function TradeSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="35%" height={28} />
      <SkeletonBlock width="85%" height={30} />
      <SkeletonBlock width="70%" />
      <Card gap={16}>
        <PairSkeletonBlocks />
        {Array.from({ length: 5 }, (_, index) => (
          <Row key={index} gap={10}>
            <SkeletonBlock width={22} height={22} />
            <SkeletonBlock width="55%" />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
