import { useApi } from '../../core/api/ApiContext';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useSession } from '../../stores/session.store';
import { revokeAllSessions, revokeSession } from './auth.service';

/** Signs out at once, offline too. A session that the server is not told about expires unused. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const endSession = useSession(state => state.endSession);
  return () => {
    revokeSession(api).catch(() => undefined);
    return endSession();
  };
}

export function useSignOutEverywhere(): ApiMutation<void> {
  const endSession = useSession(state => state.endSession);
  return useApiMutation({
    mutationFn: revokeAllSessions,
    errorDisplay: 'inline',
    successMessage: 'Signed out on every device',
    onSuccess: endSession,
  });
}
