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
import { useCountdown } from '../useCountdown';
import { useRequestSignInCode, useVerifySignInCode } from '../useEmailSignIn';
import { CodeInput } from './CodeInput';

/** The server limits the codes that an address gets in an hour, so repeated presses would lock it. */
const RESEND_DELAY_SECONDS = 30;

export function CodeForm({ email }: { email: string }): ReactElement {
  const [code, setCode] = useState('');
  const verification = useVerifySignInCode();
  const codeRequest = useRequestSignInCode();
  const { remainingSeconds, startCountdown } = useCountdown();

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
    codeRequest.mutate(email, { onSuccess: () => startCountdown(RESEND_DELAY_SECONDS) });
  }

  return (
    <>
      <ScrollBody gap={20}>
        <TitleBlock
          title="Check your inbox"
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
          label={remainingSeconds > 0 ? `Send another in ${remainingSeconds} s` : 'Send a new code'}
          disabled={remainingSeconds > 0}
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
