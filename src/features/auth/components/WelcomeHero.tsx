import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Column, Row } from '../../../ui/components/Layout';
import { Logo } from '../../../ui/components/Logo';
import { Text } from '../../../ui/components/Text';
import { useIsKeyboardVisible } from '../../../ui/hooks/useIsKeyboardVisible';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import basketballMidImage from '../assets/basketball-mid.png';
import courtHighImage from '../assets/court-high.png';
import runnerImage from '../assets/runner.png';
import terraceImage from '../assets/terrace.png';

const IMAGE_ROWS = [
  [courtHighImage, runnerImage],
  [terraceImage, basketballMidImage],
];

/** The tiles take whatever height the sign-in controls leave, and make way for the keyboard. */
export function WelcomeHero(): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const rows = useIsNarrowLayout() ? IMAGE_ROWS.slice(0, 1) : IMAGE_ROWS;
  return (
    <View style={styles.hero}>
      <Row gap={8}>
        <Logo />
        <Text variant="heading">Crosslace</Text>
      </Row>
      <View aria-hidden style={styles.grid}>
        {!isKeyboardVisible &&
          rows.map((images, rowIndex) => (
            <View key={rowIndex} style={styles.gridRow}>
              {images.map((source, columnIndex) => (
                <View key={columnIndex} style={styles.tile}>
                  <Image source={source} resizeMode="contain" style={styles.shoe} />
                </View>
              ))}
            </View>
          ))}
      </View>
      <Column gap={8}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1}>
          Trade the pair.{'\n'}Skip the resale.
        </Text>
        <Text colour="secondaryText">
          Every shoe is inspected at our centre before it reaches you.
        </Text>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  hero: { flexGrow: 1, gap: 18, paddingTop: 14, paddingBottom: 12 },
  grid: { flexGrow: 1, gap: 8 },
  gridRow: { flexGrow: 1, minHeight: 60, flexDirection: 'row', gap: 8 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colours.tile,
  },
  shoe: { position: 'absolute', width: '86%', height: '86%' },
}));
