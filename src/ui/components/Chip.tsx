import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../theme';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colour = isSelected ? 'inverseText' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} colour={colour} />}
      <Text variant="chip" colour={colour} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} colour={colour} />}
    </Touchable>
  );
}

/** A row of chips that scrolls to the screen edges from inside the gutter. */
export function ChipScroller({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colours => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colours.border,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colours.text, borderColor: colours.text },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollerContent: { paddingHorizontal: GUTTER, gap: 8 },
}));
