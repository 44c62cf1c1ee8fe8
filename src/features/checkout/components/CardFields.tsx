import { type ReactElement } from 'react';
import type { Form } from '../../../core/forms/useForm';
import { Icon } from '../../../ui/components/Icon';
import { Column, Row } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { TextField, type TextFieldProps } from '../../../ui/components/TextField';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { formatExpiry, type CardValues } from '../cardForm';
import { extractDigits, formatCardNumber, getCardFormat } from '../cardNumber';

const MAX_SECURITY_CODE_LENGTH = 4;

function BrandMark({ brand }: { brand: string | undefined }): ReactElement {
  return brand ? (
    <Text variant="captionStrong">{brand}</Text>
  ) : (
    <Icon name="credit-card-outline" colour="secondaryText" />
  );
}

export function CardFields({ form }: { form: Form<CardValues> }): ReactElement {
  const isNarrowLayout = useIsNarrowLayout();
  const { brand, securityCodeLength } = getCardFormat(form.values.number);

  function bindCardField(
    name: keyof CardValues,
    formatText: (text: string) => string,
    nextName?: keyof CardValues,
  ): Omit<TextFieldProps, 'label'> {
    return {
      ...form.bindTextField(name, nextName),
      onChangeText: text => form.setValue(name, formatText(text)),
      inputMode: 'numeric',
      autoCorrect: false,
    };
  }

  return (
    <Column gap={12}>
      <TextField
        label="Card number"
        autoComplete="cc-number"
        trailing={!isNarrowLayout && <BrandMark brand={brand} />}
        {...bindCardField('number', formatCardNumber, 'expiry')}
      />
      <Row align="flex-start" gap={10}>
        <Column flex={1}>
          <TextField
            label="Expiry"
            placeholder="MM/YY"
            autoComplete="cc-exp"
            {...bindCardField('expiry', formatExpiry, 'securityCode')}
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
