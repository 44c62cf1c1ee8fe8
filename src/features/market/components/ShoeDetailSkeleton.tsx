import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../../ui/components/Layout';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { createThemedStyles } from '../../../ui/theme';

export function ShoeDetailSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.carousel} />
      <Skeleton>
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="85%" height={24} />
        <Row justify="space-between">
          <SkeletonBlock width="28%" height={44} />
          <SkeletonBlock width="28%" height={44} />
          <SkeletonBlock width="28%" height={44} />
        </Row>
        <SkeletonBlock height={102} />
        <SkeletonBlock height={54} />
      </Skeleton>
    </>
  );
}

const useStyles = createThemedStyles(colours => ({
  carousel: { aspectRatio: 1.45, marginBottom: 12, backgroundColor: colours.tile },
}));
