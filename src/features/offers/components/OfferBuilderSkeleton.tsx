import { Fragment, type ReactElement } from 'react';
import { Column, Row } from '../../../ui/components/Layout';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';

export function CandidateSkeletonBlocks(): ReactElement[] {
  return Array.from({ length: 3 }, (_, index) => (
    <Fragment key={index}>
      <SkeletonBlock height={108} />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="50%" />
    </Fragment>
  ));
}

export function OfferBuilderSkeleton(): ReactElement {
  const side = (
    <Column flex={1} gap={10}>
      <SkeletonBlock width="50%" height={40} />
      <CandidateSkeletonBlocks />
    </Column>
  );
  return (
    <Skeleton>
      <Row gap={10}>
        {side}
        {side}
      </Row>
      <SkeletonBlock height={52} />
      <SkeletonBlock height={52} />
    </Skeleton>
  );
}
