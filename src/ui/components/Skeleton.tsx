import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../theme';
import { GUTTER, radii } from '../tokens';
import { Column, Row } from './Layout';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height = 14,
  radius = radii.control,
}: SkeletonBlockProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** Pulses its blocks inside the gutter. Reanimated stops the pulse under reduced motion. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({
  imageSize = 72,
  isImageRound,
}: {
  imageSize?: number;
  isImageRound?: boolean;
}): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: 7 }, (_, index) => (
        <Row key={index} gap={14}>
          <SkeletonBlock
            width={imageSize}
            height={imageSize}
            radius={isImageRound ? radii.round : radii.control}
          />
          <Column flex={1} gap={10}>
            <SkeletonBlock width="80%" />
            <SkeletonBlock width="45%" />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

export function GridSkeleton(): ReactElement {
  const cell = (
    <Column flex={1} gap={10}>
      <SkeletonBlock height={150} />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="50%" />
    </Column>
  );
  return (
    <Skeleton>
      {Array.from({ length: 3 }, (_, index) => (
        <Row key={index} gap={12}>
          {cell}
          {cell}
        </Row>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colours => ({
  skeleton: { flex: 1, gap: 18, overflow: 'hidden', paddingHorizontal: GUTTER, paddingTop: 4 },
  block: { backgroundColor: colours.surface },
}));
