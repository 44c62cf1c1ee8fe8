import { useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dropdown, type IDropdownRef } from 'react-native-element-dropdown';
import { createThemedStyles, useColours } from '../theme';
import { GUTTER, MIN_TOUCH_SIZE, radii } from '../tokens';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface FilterOption<Value> {
  value: Value;
  label: string;
}

interface FilterDropdownProps<Value> {
  /** The chip's text while no option is selected, such as "Brand". */
  label: string;
  /** The first row, which removes the filter, such as "All brands". */
  clearLabel: string;
  options: readonly FilterOption<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

/** A filter chip that opens a menu of its options. */
export function FilterDropdown<Value extends string | number>({
  label,
  clearLabel,
  options,
  value,
  onChange,
}: FilterDropdownProps<Value>): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const { width: windowWidth } = useWindowDimensions();
  const dropdownRef = useRef<IDropdownRef>(null);
  const selectedOption = options.find(option => option.value === value);
  // The library writes an index into each row, so it gets copies.
  const rows = [{ value: undefined, label: clearLabel }, ...options.map(option => ({ ...option }))];

  function openMenu(): void {
    Keyboard.dismiss();
    dropdownRef.current?.open();
  }

  function renderRow(row: FilterOption<Value | undefined>): ReactElement {
    const isSelected = row.value === value;
    return (
      <Row
        accessible
        role="radio"
        aria-label={row.label}
        aria-checked={isSelected}
        style={styles.row}
      >
        <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.rowLabel}>
          {row.label}
        </Text>
        {isSelected && <Icon name="check" size={20} />}
      </Row>
    );
  }

  // The library's own trigger takes no role, so it lies empty under the chip and anchors the menu.
  return (
    <View>
      <Dropdown
        ref={dropdownRef}
        data={rows}
        labelField="label"
        valueField="label"
        value={selectedOption?.label ?? clearLabel}
        onChange={row => onChange(row.value)}
        mode="auto"
        autoScroll={false}
        inverted={false}
        renderItem={renderRow}
        renderRightIcon={() => null}
        flatListProps={{ accessibilityLabel: `${label} options` }}
        activeColor={colours.surface}
        style={StyleSheet.absoluteFill}
        placeholderStyle={styles.hidden}
        selectedTextStyle={styles.hidden}
        containerStyle={[styles.menu, { width: windowWidth - 2 * GUTTER }]}
      />
      <Chip
        label={selectedOption?.label ?? label}
        isSelected={value !== undefined}
        trailingIcon="chevron-down"
        onPress={openMenu}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  hidden: { display: 'none' },
  menu: {
    left: GUTTER,
    marginTop: 6,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.background,
    boxShadow: `0 14px 28px -14px ${colours.scrim}`,
  },
  row: { minHeight: MIN_TOUCH_SIZE + 1, paddingHorizontal: 16, paddingVertical: 6 },
  rowLabel: { flex: 1 },
}));
