import type { ReactElement } from 'react';
import type { Shoe } from '../../../core/api/generated/types';
import { useForm } from '../../../core/forms/useForm';
import { Button } from '../../../ui/components/Button';
import { DiscardGuard } from '../../../ui/components/DiscardGuard';
import { Column } from '../../../ui/components/Layout';
import { ErrorNotice, Notice, OfflineNote } from '../../../ui/components/Notice';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { shoeFormSchema, type ShoeFormValues } from '../shoeForm';
import { useSubmitUnlistedShoe } from '../useSubmitUnlistedShoe';
import { ShoeFields } from './ShoeFields';

interface UnlistedShoeFormProps {
  /** The pending shoe to correct. By default the form adds a shoe. */
  shoeId?: string;
  initialValues?: Partial<ShoeFormValues>;
  /** Says what happens to the shoe. The default is for the Closet. */
  notice?: string;
  /** Leaves scrolling to the enclosing sheet. By default the form fills a screen. */
  isInSheet?: boolean;
  /** `shoe` is an approved one when the catalogue already had the SKU. */
  onCreated(shoe: Shoe): void;
}

export function UnlistedShoeForm({
  shoeId,
  initialValues = {},
  notice = 'Your pair goes in your Closet now. Others can see it and trade for it once our team has checked these details.',
  isInSheet,
  onCreated,
}: UnlistedShoeFormProps): ReactElement {
  const { brand = '', name = '', colourway = '', sku = '', sizeCategory = 'men' } = initialValues;
  const submitShoe = useSubmitUnlistedShoe(shoeId);
  const form = useForm({
    initialValues: { brand, name, colourway, sku, sizeCategory },
    schema: shoeFormSchema,
    onSubmit: async shoe => onCreated(await submitShoe.mutateAsync(shoe)),
  });

  const fields = (
    <>
      <Notice icon="shield-check-outline" message={notice} />
      <ShoeFields form={form} />
    </>
  );
  const actions = (
    <>
      <ErrorNotice error={form.submitError} />
      <OfflineNote action={shoeId ? 'resubmit this shoe' : 'add this shoe'} />
      <Button
        label={shoeId ? 'Send for review' : 'Add this shoe'}
        isLoading={form.isSubmitting}
        requiresNetwork
        onPress={form.submitForm}
      />
    </>
  );

  return isInSheet ? (
    <Column gap={16}>
      {fields}
      {actions}
    </Column>
  ) : (
    <>
      <ScrollBody>{fields}</ScrollBody>
      <Footer>{actions}</Footer>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </>
  );
}
