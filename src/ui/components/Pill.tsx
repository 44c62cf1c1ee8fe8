import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useColours } from '../theme';
import { radii, tones, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status label as wide as its text. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactElement {
  const colours = useColours();
  const { foreground, background } = tones[tone];
  return (
    <Row style={styles.shrinkable}>
      <Row gap={5} style={[styles.pill, { backgroundColor: colours[background] }]}>
        {icon && <Icon name={icon} size={14} colour={foreground} />}
        <Text variant="badge" colour={foreground} style={styles.shrinkable}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 6, borderRadius: radii.control },
  shrinkable: { flexShrink: 1, maxWidth: '100%' },
});
