import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { useIsOnline } from '../hooks/useIsOnline';
import { createThemedStyles, useColours } from '../theme';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLOURS = {
  primary: 'inverseText',
  secondary: 'text',
  muted: 'text',
  plain: 'text',
  danger: 'inverseText',
  plainDanger: 'danger',
} as const;

export interface ButtonProps extends Pick<TouchableProps, 'style' | 'disabled' | 'aria-label'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLOURS;
  icon?: IconName;
  /** A 44-point pill, for an action inside a row or card. */
  isCompact?: boolean;
  isLoading?: boolean;
  /** Disables the button offline. Set it on every write. */
  requiresNetwork?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  requiresNetwork,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const isOnline = useIsOnline();
  const labelColour = LABEL_COLOURS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || (requiresNetwork && !isOnline)}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colours[labelColour]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 17 : 20} colour={labelColour} />}
      <Text
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        colour={labelColour}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side in equal widths, stacked when large text leaves too little room. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return useIsNarrowLayout() ? (
    <Column gap={8}>{children}</Column>
  ) : (
    <Row gap={8}>{Children.map(children, child => child && <Column flex={1}>{child}</Column>)}</Row>
  );
}

const useStyles = createThemedStyles(colours => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, borderRadius: radii.round, gap: 6 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colours.text },
  secondary: { borderWidth: 1, borderColor: colours.border, backgroundColor: colours.background },
  muted: { backgroundColor: colours.surface },
  danger: { backgroundColor: colours.danger },
  plain: { minHeight: MIN_TOUCH_SIZE },
  plainDanger: { minHeight: MIN_TOUCH_SIZE },
}));
