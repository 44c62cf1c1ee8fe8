import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ClosetItem } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { createThemedStyles, useColours } from '../../../ui/theme';
import { radii, REGULAR_PHONE_WIDTH } from '../../../ui/tokens';
import { describePair, formatKnownEstimate, listPairDetails } from '../closet.messages';
import { getPairStatus, type PairStatus } from '../pairStatus';

function StatusBadge({ status }: { status: PairStatus }): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const hasIcon = 'icon' in status;
  return (
    <Row gap={4} style={[styles.badge, hasIcon && styles.darkBadge]}>
      {hasIcon ? (
        <Icon name={status.icon} size={13} colour="tileBadge" />
      ) : (
        <View style={[styles.dot, { backgroundColor: colours[status.dotColour] }]} />
      )}
      <Text
        variant="badge"
        colour={hasIcon ? 'tileBadge' : 'onTile'}
        maxFontSizeMultiplier={1}
        style={styles.badgeLabel}
      >
        {status.label}
      </Text>
    </Row>
  );
}

interface PairTileProps {
  item: ClosetItem & { isOnWishlist?: boolean };
  onPress(item: ClosetItem): void;
  onLongPress?(item: ClosetItem): void;
  /** When defined, the tile is a checkbox. */
  isSelected?: boolean;
}

function PairTileContent({ item, onPress, onLongPress, isSelected }: PairTileProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout(REGULAR_PHONE_WIDTH);
  const status = getPairStatus(item);
  const description = describePair(item);
  const [size, condition] = listPairDetails(item);
  const estimate = formatKnownEstimate(item.estimatedValueCents);
  const wishlistLabel = item.isOnWishlist && 'You want this';
  const isSelectable = isSelected !== undefined;

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={joinDetails(item.shoe.name, description, status.label, estimate, wishlistLabel)}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={styles.cell}
    >
      <ShoeTile url={item.coverUrl}>
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionOutline]} />}
        <Column
          align="flex-start"
          justify="space-between"
          style={[StyleSheet.absoluteFill, styles.overlay]}
        >
          <StatusBadge status={status} />
          {wishlistLabel && <Pill tone="accent" icon="heart" label={wishlistLabel} />}
        </Column>
        {isSelectable && (
          <View style={styles.checkbox}>
            <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={24} colour="onTile" />
          </View>
        )}
      </ShoeTile>
      <Column gap={2}>
        <Text variant="captionStrong" numberOfLines={4}>
          {item.shoe.name}
        </Text>
        <Row wraps gap={4} justify="space-between" style={styles.details}>
          <Text variant="caption" colour="secondaryText" style={styles.description}>
            {isNarrow ? size : description}
          </Text>
          <Text variant="captionStrong">{estimate}</Text>
        </Row>
        {isNarrow && (
          <Text variant="caption" colour="secondaryText" style={styles.description}>
            {condition}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

/** A grid cell. It is memoised, so pass stable callbacks. */
export const PairTile = memo(PairTileContent);

const useStyles = createThemedStyles(colours => ({
  cell: { gap: 8, paddingBottom: 14 },
  overlay: { padding: 8 },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radii.round,
    backgroundColor: colours.tileBadge,
  },
  badgeLabel: { flexShrink: 1 },
  darkBadge: { backgroundColor: colours.onTile },
  dot: { width: 7, height: 7, borderRadius: radii.round },
  selectionOutline: { borderWidth: 2, borderRadius: radii.control, borderColor: colours.accent },
  checkbox: {
    position: 'absolute',
    right: 8,
    bottom: 8,
    borderRadius: radii.round,
    backgroundColor: colours.tileBadge,
  },
  details: { rowGap: 0 },
  description: { fontSize: 12 },
}));
