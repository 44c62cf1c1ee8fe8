import { useState, type ReactElement } from 'react';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '../../../core/api/generated/constants';
import { Button } from '../../../ui/components/Button';
import { ErrorNotice, Notice, OfflineNote } from '../../../ui/components/Notice';
import { Footer, ScrollBody } from '../../../ui/components/Screen';
import { Text } from '../../../ui/components/Text';
import { TitleBlock } from '../../../ui/components/TitleBlock';
import { useRequestSignInCode, useVerifySignInCode } from '../useEmailSignIn';
import { CodeInput } from './CodeInput';

export function CodeForm({ email }: { email: string }): ReactElement {
  const [code, setCode] = useState('');
  const verification = useVerifySignInCode();
  const codeRequest = useRequestSignInCode();

  function changeCode(nextCode: string): void {
    if (verification.isPending) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    codeRequest.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH && nextCode !== code) {
      verification.mutate({ email, code: nextCode });
    }
  }

  function requestNewCode(): void {
    changeCode('');
    codeRequest.mutate(email);
  }

  return (
    <>
      <ScrollBody gap={20}>
        <TitleBlock
          title="Check your e-mail"
          message={
            <>
              Enter the code we sent to <Text variant="bodyStrong">{email}</Text>. It works for{' '}
              {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
            </>
          }
        />
        <CodeInput
          code={code}
          isInvalid={verification.error?.field === 'code'}
          onChange={changeCode}
        />
        <ErrorNotice error={verification.error ?? codeRequest.error} />
        {codeRequest.isSuccess && (
          <Notice tone="success" icon="email-check-outline" message="We sent you a new code." />
        )}
        <Button
          label="Send a new code"
          variant="plain"
          isLoading={codeRequest.isPending}
          requiresNetwork
          onPress={requestNewCode}
        />
      </ScrollBody>
      <Footer>
        <OfflineNote action="sign in" />
        <Button
          label={verification.error?.isRetryable ? 'Try again' : 'Sign in'}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          isLoading={verification.isPending}
          requiresNetwork
          onPress={() => verification.mutate({ email, code })}
        />
      </Footer>
    </>
  );
}
