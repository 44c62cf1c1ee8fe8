import type { ReactElement } from 'react';
import type { Form } from '../../../core/forms/useForm';
import { Button } from '../../../ui/components/Button';
import { ErrorNotice, Notice, OfflineNote } from '../../../ui/components/Notice';
import { Sheet, type SheetProps } from '../../../ui/components/Sheet';
import type { ShoeFormValues } from '../shoeForm';
import { ShoeFields } from './ShoeFields';

interface UnlistedShoeSheetProps extends Pick<SheetProps, 'controller' | 'title'> {
  /** The caller owns it, so dismissing the sheet keeps the typed values. */
  form: Form<ShoeFormValues>;
  notice: string;
  submitLabel?: string;
}

export function UnlistedShoeSheet({
  form,
  notice,
  submitLabel = 'Add this shoe',
  ...sheetProps
}: UnlistedShoeSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <OfflineNote action="send these details" />
          <Button
            label={submitLabel}
            isLoading={form.isSubmitting}
            requiresNetwork
            onPress={form.submitForm}
          />
        </>
      }
    >
      <Notice icon="shield-check-outline" message={notice} />
      <ShoeFields form={form} />
    </Sheet>
  );
}
