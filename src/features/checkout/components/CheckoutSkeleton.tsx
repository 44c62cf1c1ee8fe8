import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { CONTROL_HEIGHT } from '../../../ui/tokens';
import { PairSkeletonBlocks } from '../../trades/components/TradeSkeleton';

export function CheckoutSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={CONTROL_HEIGHT} />
      <PairSkeletonBlocks />
      <SkeletonBlock height={130} />
      <SkeletonBlock height={84} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
      <SkeletonBlock height={CONTROL_HEIGHT} />
    </Skeleton>
  );
}
