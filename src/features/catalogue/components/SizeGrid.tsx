import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SIZES_BY_CATEGORY } from '../../../core/api/generated/constants';
import type { SizeCategory } from '../../../core/api/generated/types';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { GUTTER, MAX_FONT_SCALE, radii } from '../../../ui/tokens';
import { formatSize, formatSizeWithScale } from '../sizes';

const MAX_COLUMN_COUNT = 5;
/** Fits "10.5W" at the default text size. */
const MIN_CELL_WIDTH = 54;

interface SizeButtonProps {
  sizeUS: number;
  sizeCategory: SizeCategory;
  isSelected: boolean;
  onPress(sizeUS: number): void;
  role?: 'radio' | 'checkbox';
  /** A second line, such as "6 pairs". */
  detail?: string;
}

export function SizeButton({
  sizeUS,
  sizeCategory,
  isSelected,
  onPress,
  role = 'radio',
  detail,
}: SizeButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={joinDetails(formatSizeWithScale(sizeUS, sizeCategory), detail)}
      aria-checked={isSelected}
      onPress={() => onPress(sizeUS)}
      style={[styles.button, isSelected && styles.selected]}
    >
      <Text variant="bodyStrong" colour={isSelected ? 'inverseText' : 'text'} numberOfLines={1}>
        {formatSize(sizeUS, sizeCategory)}
      </Text>
      {detail !== undefined && (
        <Text
          variant="caption"
          colour={isSelected ? 'inverseText' : 'secondaryText'}
          numberOfLines={1}
        >
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

interface SizeGridProps extends Pick<SizeButtonProps, 'sizeCategory' | 'onPress' | 'role'> {
  selectedSizes: readonly (number | null)[];
}

/** Every size of a category. Large text gets fewer columns. */
export function SizeGrid({ selectedSizes, ...buttonProps }: SizeGridProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = MIN_CELL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.floor((width - 2 * GUTTER) / cellWidth));
  return (
    <View style={styles.grid}>
      {SIZES_BY_CATEGORY[buttonProps.sizeCategory].map(sizeUS => (
        <View key={sizeUS} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <SizeButton
            sizeUS={sizeUS}
            isSelected={selectedSizes.includes(sizeUS)}
            {...buttonProps}
          />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  button: {
    minHeight: 48,
    paddingVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.border,
  },
  selected: { backgroundColor: colours.text, borderColor: colours.text },
}));
