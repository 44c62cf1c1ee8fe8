import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import type { TradePair } from '../../../core/api/generated/types';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { ShoeTile } from '../../../ui/components/ShoeTile';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { radii } from '../../../ui/tokens';
import { describePair } from '../../closet/closet.messages';
import { TradePairList, VerifiedPill, type TradePairListProps } from './TradePairRow';

const SPARKLE_DELAY_MS = 120;
const SPARKLES = [
  { size: 30, position: { top: '10%', right: '14%' } },
  { size: 16, position: { top: '26%', right: '6%' } },
  { size: 12, position: { top: '8%', right: '30%' } },
  { size: 18, position: { top: '7%', left: '5%' } },
  { size: 12, position: { bottom: '6%', left: '4%' } },
] as const;

function FeaturedPair({ pair, onPress }: { pair: TradePair; onPress(): void }): ReactElement {
  const details = describePair(pair);
  return (
    <Touchable aria-label={joinDetails(pair.shoe.name, details, 'Verified')} onPress={onPress}>
      <ShoeTile url={pair.coverUrl} resolution="full" aspectRatio={1.5} style={styles.tile}>
        {SPARKLES.map(({ size, position }, index) => (
          <View key={index} style={[styles.sparkle, position]}>
            <Animated.View entering={ZoomIn.delay((index + 1) * SPARKLE_DELAY_MS)}>
              <Icon name="star-four-points" size={size} colour="accent" />
            </Animated.View>
          </View>
        ))}
      </ShoeTile>
      <Row gap={10}>
        <Column flex={1}>
          <Text variant="bodyStrong">{pair.shoe.name}</Text>
          <Text variant="caption" colour="secondaryText">
            {details}
          </Text>
        </Column>
        <VerifiedPill />
      </Row>
    </Touchable>
  );
}

/** The pairs that a completed trade added to the viewer's Closet. */
export function NewPairsShowcase({ pairs, onOpenPair }: TradePairListProps): ReactElement {
  const [firstPair, ...otherPairs] = pairs;
  return (
    <Column gap={12}>
      {firstPair && <FeaturedPair pair={firstPair} onPress={() => onOpenPair(firstPair)} />}
      <TradePairList pairs={otherPairs} onOpenPair={onOpenPair} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { marginBottom: 10, borderRadius: radii.body },
  sparkle: { position: 'absolute' },
});
