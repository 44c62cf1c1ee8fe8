import { useApi } from '../../core/api/ApiContext';
import { useSession } from '../../stores/session.store';
import { revokeSession } from './auth.service';

/** Signs out at once, offline too. A session that the server is not told about expires unused. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const endSession = useSession(state => state.endSession);
  return () => {
    revokeSession(api).catch(() => undefined);
    return endSession();
  };
}
