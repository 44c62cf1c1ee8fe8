import type { ReactElement } from 'react';
import { Card } from '../../../ui/components/Layout';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { CONTROL_HEIGHT } from '../../../ui/tokens';
import { PairSkeletonBlocks } from '../../trades/components/TradeSkeleton';

export function InspectionSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="50%" height={30} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
      <Card>
        <PairSkeletonBlocks />
        <SkeletonBlock height={CONTROL_HEIGHT} />
      </Card>
      <Card>
        <SkeletonBlock width="45%" />
        <SkeletonBlock width="75%" />
      </Card>
    </Skeleton>
  );
}
