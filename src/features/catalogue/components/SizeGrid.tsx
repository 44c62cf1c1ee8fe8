import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SIZES_BY_CATEGORY } from '../../../core/api/generated/constants';
import type { SizeCategory } from '../../../core/api/generated/types';
import { Text } from '../../../ui/components/Text';
import { Touchable } from '../../../ui/components/Touchable';
import { joinDetails } from '../../../ui/format/text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';
import { formatSize, formatSizeWithScale } from '../sizes';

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
      <Text
        variant="bodyStrong"
        colour={isSelected ? 'inverseText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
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

/** Every size of a category, five to a row. */
export function SizeGrid({ selectedSizes, ...buttonProps }: SizeGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {SIZES_BY_CATEGORY[buttonProps.sizeCategory].map(sizeUS => (
        <View key={sizeUS} style={styles.cell}>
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
  cell: { width: '20%', padding: 3 },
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
