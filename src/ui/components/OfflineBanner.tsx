import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '../hooks/useIsOnline';
import { createThemedStyles } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBanner({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const styles = useStyles();
  const isOnline = useIsOnline();
  return isOnline ? null : (
    <Row aria-live="polite" gap={6} justify="center" style={[styles.banner, style]}>
      <Icon name="wifi-off" size={14} colour="accentPillText" />
      <Text variant="badge" colour="accentPillText" style={styles.message}>
        Offline. Showing what’s saved on this phone.
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(colours => ({
  banner: { paddingHorizontal: 14, paddingVertical: 8, backgroundColor: colours.accentSurface },
  message: { flexShrink: 1 },
}));
