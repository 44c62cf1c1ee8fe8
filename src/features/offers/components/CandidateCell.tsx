import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../ui/components/Icon';
import { Row } from '../../../ui/components/Layout';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { createThemedStyles, useIsDarkTheme } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, radii } from '../../../ui/tokens';
import { describePairValue } from '../offers.messages';
import type { CandidatePair } from '../useCandidatePairs';

interface CandidateCellProps {
  pair: CandidatePair;
  isSelected: boolean;
  disabled: boolean;
  onSelectedChange(pair: CandidatePair, isSelected: boolean): void;
  onOpenPair(pair: CandidatePair): void;
}

export const CandidateCell = memo(function CandidateCellContent({
  pair,
  isSelected,
  disabled,
  onSelectedChange,
  onOpenPair,
}: CandidateCellProps): ReactElement {
  const styles = useStyles();
  // The dark theme's text colour is too close to the tile's to outline it.
  const selectedStyle = useIsDarkTheme() ? styles.accentOutline : styles.textOutline;
  const detail = describePairValue(pair);
  return (
    <View style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-label={joinDetails(pair.shoe.name, detail, pair.isOnWishlist && 'On your Wishlist')}
        aria-checked={isSelected}
        disabled={disabled}
        onPress={() => onSelectedChange(pair, !isSelected)}
      >
        <ShoeTile
          url={pair.coverUrl}
          aspectRatio={1.5}
          style={[styles.tile, isSelected && selectedStyle]}
        >
          {pair.isOnWishlist && (
            <View style={styles.wishlistMark}>
              <Icon name="heart" size={16} colour="accent" />
            </View>
          )}
          <View style={styles.checkMark}>
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              colour={isSelected ? 'onTile' : 'onTileSecondary'}
            />
          </View>
        </ShoeTile>
      </Touchable>
      <Touchable
        aria-label={`Photos and details of ${pair.shoe.name}`}
        onPress={() => onOpenPair(pair)}
        style={styles.caption}
      >
        <Row gap={2} align="flex-start">
          <Text variant="captionStrong" numberOfLines={3} style={styles.name}>
            {pair.shoe.name}
          </Text>
          <Icon name="information-outline" size={16} colour="secondaryText" />
        </Row>
        <Text variant="caption" colour="secondaryText">
          {detail}
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(colours => ({
  cell: { paddingBottom: 12 },
  tile: { borderWidth: 2, borderColor: colours.tile },
  textOutline: { borderColor: colours.text },
  accentOutline: { borderWidth: 3, borderColor: colours.accent },
  checkMark: {
    position: 'absolute',
    top: 5,
    right: 5,
    borderRadius: radii.round,
    backgroundColor: colours.tile,
  },
  wishlistMark: {
    position: 'absolute',
    top: 5,
    right: 30,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colours.tile,
  },
  caption: { minHeight: MIN_TOUCH_SIZE, paddingTop: 6 },
  name: { flex: 1 },
}));
