import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import type { Form } from '../../../core/forms/useForm';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { TextField, type TextFieldProps } from '../../../ui/components/TextField';
import { findFirstInvalidField, formatExpiry, type CardValues } from '../cardForm';
import { extractDigits, formatCardNumber, getCardFormat } from '../cardNumber';

export interface CardFieldsHandle {
  /** Focusing scrolls the field, and so its error, into view. */
  focusFirstInvalidField(): void;
}

interface CardFieldsProps {
  form: Form<CardValues>;
  ref: Ref<CardFieldsHandle>;
}

const MAX_SECURITY_CODE_LENGTH = 4;

export function CardFields({ form, ref }: CardFieldsProps): ReactElement {
  const inputs = useRef(new Map<unknown, TextInput | null>());
  const { brand, securityCodeLength } = getCardFormat(form.values.number);

  useImperativeHandle(ref, () => ({
    focusFirstInvalidField: () => inputs.current.get(findFirstInvalidField(form.values))?.focus(),
  }));

  function bindCardField(
    name: keyof CardValues,
    formatText: (text: string) => string,
  ): Omit<TextFieldProps, 'label'> {
    return {
      ...form.bindTextField(name),
      onChangeText: text => form.setValue(name, formatText(text)),
      inputMode: 'numeric',
      autoCorrect: false,
      ref(input) {
        inputs.current.set(name, input);
      },
    };
  }

  return (
    <Column gap={12}>
      <TextField
        label="Card number"
        autoComplete="cc-number"
        trailing={
          brand ? (
            <Text variant="captionStrong">{brand}</Text>
          ) : (
            <Icon name="credit-card-outline" colour="secondaryText" />
          )
        }
        {...bindCardField('number', formatCardNumber)}
      />
      <Row align="flex-start" gap={10}>
        <Column flex={1}>
          <TextField
            label="Expiry"
            placeholder="MM/YY"
            autoComplete="cc-exp"
            {...bindCardField('expiry', formatExpiry)}
          />
        </Column>
        <Column flex={1}>
          <TextField
            label="Security code"
            placeholder={`${securityCodeLength} digits`}
            autoComplete="cc-csc"
            maxLength={MAX_SECURITY_CODE_LENGTH}
            {...bindCardField('securityCode', extractDigits)}
          />
        </Column>
      </Row>
    </Column>
  );
}
