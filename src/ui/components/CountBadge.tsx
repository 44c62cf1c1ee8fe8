import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { radii } from '../tokens';
import { Text } from './Text';

export function CountBadge({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="badge" colour="onAccent" maxFontSizeMultiplier={1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accent,
  },
}));
