import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../format/text';
import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import { Icon } from './Icon';
import { Card, Column, Row } from './Layout';
import { ShoeTile } from './ShoeTile';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TILE_ASPECT_RATIO = 1.35;

export interface SwapSide {
  imageUrl: string;
  title: string;
  detail: string;
  /** Pairs on this side besides the pictured one. */
  extraPairCount?: number;
  onPress?(): void;
}

function SwapSideView({ label, side }: { label: string; side: SwapSide }): ReactElement {
  const styles = useStyles();
  const { imageUrl, title, detail, extraPairCount = 0, onPress } = side;
  const content = (
    <>
      <ShoeTile url={imageUrl} aspectRatio={TILE_ASPECT_RATIO} style={styles.tile}>
        {extraPairCount > 0 && (
          <View style={styles.extraPairBadge}>
            <Text variant="badge" colour="onTile">
              +{extraPairCount}
            </Text>
          </View>
        )}
      </ShoeTile>
      <Text variant="overline" colour="secondaryText">
        {label}
      </Text>
      <Text variant="captionStrong" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" colour="secondaryText">
        {detail}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={joinDetails(`${label} ${title}`, detail)}
      onPress={() => onPress()}
      style={styles.side}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.side}>{content}</View>
  );
}

/** What the viewer gives beside what they get. */
export function SwapPreview({ give, get }: { give: SwapSide; get: SwapSide }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={8} align="flex-start">
      <SwapSideView label="You give" side={give} />
      <SwapSideView label="You get" side={get} />
      <View style={styles.swapOverlay}>
        <View style={styles.swapBadge}>
          <Icon name="swap-horizontal" size={20} colour="inverseText" />
        </View>
      </View>
    </Row>
  );
}

/** The shape of a SwapPreview, for use inside a Skeleton. */
export function SwapPreviewSkeleton(): ReactElement {
  const side = (
    <Column flex={1} gap={10}>
      <SkeletonBlock height={116} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock width="55%" />
    </Column>
  );
  return (
    <Row gap={8}>
      {side}
      {side}
    </Row>
  );
}

/** The shape of a member's name over a SwapPreview, for use inside a Skeleton. */
export function SwapSkeletonBlocks(): ReactElement {
  return (
    <>
      <Row gap={10}>
        <SkeletonBlock width={44} height={44} radius={radii.round} />
        <SkeletonBlock width="40%" />
      </Row>
      <SwapPreviewSkeleton />
      <SkeletonBlock height={46} />
    </>
  );
}

export function SwapCardsSkeleton(): ReactElement {
  const card = (
    <Card>
      <SwapSkeletonBlocks />
    </Card>
  );
  return (
    <Skeleton>
      {card}
      {card}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colours => ({
  side: { flex: 1, gap: 2 },
  tile: { marginBottom: 6 },
  extraPairBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colours.tileBadge,
  },
  swapOverlay: {
    position: 'absolute',
    width: '100%',
    aspectRatio: 2 * TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  swapBadge: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colours.background,
    backgroundColor: colours.text,
  },
}));
