import type { ReactElement } from 'react';
import { Button } from './Button';
import { DiscardGuard } from './DiscardGuard';
import { ErrorNotice, OfflineNote } from './Notice';
import { Footer } from './Screen';
import { Text } from './Text';

interface FormFooterProps {
  form: {
    isDirty: boolean;
    isSubmitting: boolean;
    hasFieldErrors: boolean;
    submitError: Error | null;
    submitForm(): void;
  };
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
        {/* A field's own error can be scrolled out of view. */}
        {form.hasFieldErrors && (
          <Text variant="caption" colour="danger" align="center">
            Check the highlighted fields.
          </Text>
        )}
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
