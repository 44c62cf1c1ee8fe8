import type { PropsWithChildren, ReactElement } from 'react';
import * as z from 'zod/mini';
import {
  MAX_ADDRESS_LINE_LENGTH,
  POSTAL_CODE_RULE,
  STATE_CODES,
} from '../../../core/api/generated/constants';
import type { Address } from '../../../core/api/generated/types';
import { useForm } from '../../../core/forms/useForm';
import { FormFooter } from '../../../ui/components/FormFooter';
import { Column, Row } from '../../../ui/components/Layout';
import { ScrollBody } from '../../../ui/components/Screen';
import { TextField } from '../../../ui/components/TextField';

function requireText(message: string): z.ZodMiniString {
  return z.string().check(z.trim(), z.minLength(1, message));
}

const addressSchema = z.object({
  name: requireText('Enter the name for the label.'),
  line1: requireText('Enter your street address.'),
  line2: z.string(),
  city: requireText('Enter your city.'),
  state: z.pipe(
    z.string().check(z.trim(), z.toUpperCase()),
    z.enum(STATE_CODES, 'Use two letters, like NY.'),
  ),
  postalCode: z
    .string()
    .check(z.trim(), z.regex(new RegExp(POSTAL_CODE_RULE.pattern), POSTAL_CODE_RULE.message)),
});

const EMPTY_ADDRESS = { name: '', line1: '', city: '', state: '', postalCode: '' };
const LINE_PROPS = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: MAX_ADDRESS_LINE_LENGTH,
} as const;

interface AddressFormProps {
  initialAddress: Address | null | undefined;
  submitLabel: string;
  onSubmit(address: Address): Promise<unknown>;
}

/** A screen's body and footer. Children go above the fields. */
export function AddressForm({
  initialAddress,
  submitLabel,
  onSubmit,
  children,
}: PropsWithChildren<AddressFormProps>): ReactElement {
  const form = useForm({
    initialValues: { ...EMPTY_ADDRESS, ...initialAddress, line2: initialAddress?.line2 ?? '' },
    schema: addressSchema,
    onSubmit,
  });

  return (
    <>
      <ScrollBody>
        {children}
        <TextField
          label="Full name"
          autoComplete="name"
          {...LINE_PROPS}
          {...form.bindTextField('name', 'line1')}
        />
        <TextField
          label="Street address"
          autoComplete="address-line1"
          {...LINE_PROPS}
          {...form.bindTextField('line1', 'line2')}
        />
        <TextField
          label="Apartment or unit (optional)"
          autoComplete="address-line2"
          {...LINE_PROPS}
          {...form.bindTextField('line2', 'city')}
        />
        <TextField
          label="City"
          autoComplete="postal-address-locality"
          textContentType="addressCity"
          {...LINE_PROPS}
          {...form.bindTextField('city', 'state')}
        />
        <Row align="flex-start" gap={10}>
          <Column flex={2}>
            <TextField
              label="State"
              autoComplete="postal-address-region"
              textContentType="addressState"
              autoCapitalize="characters"
              autoCorrect={false}
              {...form.bindTextField('state', 'postalCode')}
            />
          </Column>
          <Column flex={3}>
            <TextField
              label="ZIP code"
              autoComplete="postal-code"
              inputMode="numeric"
              {...form.bindTextField('postalCode')}
            />
          </Column>
        </Row>
      </ScrollBody>
      <FormFooter form={form} submitLabel={submitLabel} offlineAction="save this address" />
    </>
  );
}
