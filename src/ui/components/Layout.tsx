import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: number;
  flex?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
}

export function Column({ gap, flex, align, justify, style, ...props }: StackProps): ReactElement {
  return (
    <View style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]} {...props} />
  );
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...props
}: StackProps & { wraps?: boolean }): ReactElement {
  const styles = useStyles();
  return <Column align={align} style={[styles.row, wraps && styles.wrapping, style]} {...props} />;
}

export function Card({ gap = 12, style, ...props }: StackProps): ReactElement {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.card, style]} {...props} />;
}

/** Content under a small capitalised title. */
export function Section({
  title,
  gap = 10,
  children,
  ...props
}: StackProps & { title: string }): ReactElement {
  return (
    <Column gap={gap} {...props}>
      <Text role="heading" variant="overline" colour="secondaryText">
        {title}
      </Text>
      {children}
    </Column>
  );
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(colours => ({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  card: { padding: 14, borderRadius: radii.card, borderWidth: 1, borderColor: colours.border },
  divider: { height: 1, backgroundColor: colours.border },
}));
