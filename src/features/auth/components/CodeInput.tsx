import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../core/api/generated/constants';
import { Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { createThemedStyles } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One invisible input over the digit boxes, so that paste and autofill enter the whole code. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Row aria-hidden gap={8}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.activeBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.2}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={text => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colours => ({
  box: {
    flex: 1,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.fieldBorder,
  },
  activeBox: { borderColor: colours.text },
  invalidBox: { borderColor: colours.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
