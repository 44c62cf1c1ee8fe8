import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useColours } from '../theme';
import { MIN_TOUCH_SIZE, radii } from '../tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLOURS = {
  plain: 'text',
  muted: 'text',
  header: 'onHeader',
  accent: 'onAccent',
  onTile: 'onTile',
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLOURS;
  iconSize?: number;
  badgeCount?: number;
  isLoading?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize = 24,
  badgeCount = 0,
  isLoading,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const colour = ICON_COLOURS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant]]}
    >
      {isLoading ? (
        <ActivityIndicator color={colours[colour]} />
      ) : (
        <Icon name={icon} size={iconSize} colour={colour} />
      )}
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colours => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  onTile: {},
  muted: { backgroundColor: colours.surface },
  header: { backgroundColor: colours.headerControl },
  accent: { backgroundColor: colours.accent },
  badge: { position: 'absolute', top: -2, right: -2 },
}));
