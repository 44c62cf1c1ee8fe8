import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createThemedStyles, useColours } from '../theme';
import { CONTROL_HEIGHT, fonts, MAX_FONT_SCALE, radii } from '../tokens';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colours = useColours();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap={8}>
      {!isLabelHidden && (
        <Text aria-hidden variant="overline" colour="secondaryText">
          {label}
        </Text>
      )}
      <Row
        gap={8}
        style={[styles.field, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.secondaryText}
          selectionColor={colours.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

/** The error or hint under a form control. */
export function FieldMessage({
  error,
  hint,
}: {
  error?: string;
  hint?: string;
}): ReactElement | null {
  const message = error ?? hint;
  return message === undefined ? null : (
    <Text
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="caption"
      colour={error ? 'danger' : 'secondaryText'}
    >
      {message}
    </Text>
  );
}

const useStyles = createThemedStyles(colours => ({
  field: {
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
  },
  focused: { borderColor: colours.text },
  invalid: { borderColor: colours.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 15,
    color: colours.text,
  },
  multiline: { minHeight: 88, paddingVertical: 14, textAlignVertical: 'top' },
}));
