import type { Session } from '../../core/api/generated/types';
import type { BodyOf } from '../../core/api/operations';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useSession } from '../../stores/session.store';
import { requestSignInCode, verifySignInCode } from './auth.service';

export function useRequestSignInCode(): ApiMutation<void, string> {
  return useApiMutation({ mutationFn: requestSignInCode, errorDisplay: 'inline' });
}

export function useVerifySignInCode(): ApiMutation<Session, BodyOf<'verifySignInCode'>> {
  const startSession = useSession(state => state.startSession);
  return useApiMutation({
    mutationFn: verifySignInCode,
    errorDisplay: 'inline',
    onSuccess: startSession,
  });
}
