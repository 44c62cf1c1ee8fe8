import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../format/text';
import { useIsNarrowLayout } from '../hooks/useIsNarrowLayout';
import { createThemedStyles } from '../theme';
import { MIN_TOUCH_SIZE, radii } from '../tokens';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_LABEL_SCALE = 1.3;
const MAX_NARROW_ROW_SEGMENTS = 3;

export interface Segment<Value> {
  value: Value;
  label: string;
  /** A second line under the label. */
  detail?: string;
  badgeCount?: number;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  /** `tab` switches views; `radio` sets a form value. */
  role?: 'tab' | 'radio';
  disabled?: boolean;
}

/** Segments that do not fit wrap onto another row, so a label is never truncated. */
export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
  role = 'tab',
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const hasTwoColumns = useIsNarrowLayout() && segments.length > MAX_NARROW_ROW_SEGMENTS;
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const colour = isSelected ? 'inverseText' : 'secondaryText';
        return (
          <Touchable
            key={String(segment.value)}
            role={role}
            aria-label={segment.detail && joinDetails(segment.label, segment.detail)}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            disabled={disabled}
            onPress={() => onChange(segment.value)}
            style={[styles.touchArea, hasTwoColumns && styles.halfWidth]}
          >
            <View
              style={[
                styles.segment,
                segment.detail !== undefined && styles.stacked,
                isSelected && styles.selected,
              ]}
            >
              <Text
                variant="captionStrong"
                colour={colour}
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {segment.label}
              </Text>
              {segment.detail !== undefined && (
                <Text
                  variant="caption"
                  colour={colour}
                  align="center"
                  maxFontSizeMultiplier={MAX_LABEL_SCALE}
                >
                  {segment.detail}
                </Text>
              )}
              {segment.badgeCount ? <CountBadge count={segment.badgeCount} /> : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 4,
    borderRadius: radii.control,
    backgroundColor: colours.surface,
  },
  touchArea: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE + 2, paddingVertical: 4 },
  halfWidth: { width: '50%' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderRadius: radii.small + 1,
  },
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: 4 },
  selected: { backgroundColor: colours.text },
  label: { flexShrink: 1, maxWidth: '100%' },
}));
