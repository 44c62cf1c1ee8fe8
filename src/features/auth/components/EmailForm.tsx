import type { ReactElement } from 'react';
import * as z from 'zod/mini';
import { useForm } from '../../../core/forms/useForm';
import { Button } from '../../../ui/components/Button';
import { Column } from '../../../ui/components/Layout';
import { ErrorNotice, OfflineNote } from '../../../ui/components/Notice';
import { TextField } from '../../../ui/components/TextField';
import { useRequestSignInCode } from '../useEmailSignIn';

const emailFormSchema = z.object({
  email: z.pipe(
    z.string().check(z.trim()),
    z.email('Enter an e-mail address like you@example.com.'),
  ),
});

export function EmailForm({ onCodeSent }: { onCodeSent(email: string): void }): ReactElement {
  const requestCode = useRequestSignInCode();
  const form = useForm({
    initialValues: { email: '' },
    schema: emailFormSchema,
    async onSubmit({ email }) {
      await requestCode.mutateAsync(email);
      onCodeSent(email);
    },
  });

  return (
    <Column gap={10}>
      <TextField
        label="E-mail address"
        isLabelHidden
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
        {...form.bindTextField('email')}
      />
      <ErrorNotice error={form.submitError} />
      <OfflineNote action="sign in" />
      <Button
        label={form.submitError?.isRetryable ? 'Try again' : 'Email me a code'}
        isLoading={form.isSubmitting}
        requiresNetwork
        onPress={form.submitForm}
      />
    </Column>
  );
}
