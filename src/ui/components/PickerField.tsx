import type { ReactElement } from 'react';
import { createThemedStyles } from '../theme';
import { CONTROL_HEIGHT, radii } from '../tokens';
import { Icon } from './Icon';
import { Section } from './Layout';
import { Text } from './Text';
import { FieldMessage } from './TextField';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  valueLabel: string | undefined;
  placeholder: string;
  onPress(): void;
  error?: string;
  hint?: string;
}

/** A form field whose value is chosen in a sheet. */
export function PickerField({
  label,
  valueLabel,
  placeholder,
  onPress,
  error,
  hint,
}: PickerFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Section title={label} gap={8}>
      <Touchable
        aria-label={`${label}: ${valueLabel ?? placeholder}`}
        onPress={() => onPress()}
        style={[styles.field, error !== undefined && styles.invalid]}
      >
        <Text colour={valueLabel ? 'text' : 'secondaryText'} style={styles.value}>
          {valueLabel ?? placeholder}
        </Text>
        <Icon name="chevron-down" colour="secondaryText" />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </Section>
  );
}

const useStyles = createThemedStyles(colours => ({
  field: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
  },
  invalid: { borderColor: colours.danger },
  value: { flex: 1 },
}));
