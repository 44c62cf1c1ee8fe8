import type { ApiClient } from '../../core/api/client';
import type { Session } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useSession } from '../../stores/session.store';

/** Runs a sign-in that the member completes, or cancels, in a system prompt. */
export function useDeviceSignIn(
  requestSession: (api: ApiClient) => Promise<Session | null>,
): ApiMutation<Session | null> {
  const startSession = useSession(state => state.startSession);
  return useApiMutation({
    mutationFn: requestSession,
    onSuccess: session => session && startSession(session),
  });
}
