import type { ReactElement } from 'react';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { ErrorNotice, OfflineNote } from './Notice';
import { Footer } from './Screen';

interface FormFooterProps {
  form: { isDirty: boolean; isSubmitting: boolean; submitError: Error | null; submitForm(): void };
  submitLabel: string;
  /** Completes "Reconnect to …". */
  offlineAction: string;
}

/** A form's submit button with its error and offline note. It also asks before input is discarded. */
export function FormFooter({ form, submitLabel, offlineAction }: FormFooterProps): ReactElement {
  return (
    <>
      <Footer>
        <ErrorNotice error={form.submitError} />
        <OfflineNote action={offlineAction} />
        <Button
          label={submitLabel}
          isLoading={form.isSubmitting}
          requiresNetwork
          onPress={form.submitForm}
        />
      </Footer>
      <DiscardGuard hasUnsavedChanges={form.isDirty && !form.isSubmitting} />
    </>
  );
}
