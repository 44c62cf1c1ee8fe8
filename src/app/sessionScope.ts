import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from '../core/api/client';
import type { KeyValueStorage, Services } from '../core/device/services';
import { createPersistOptions } from '../core/queries/persistedCache';
import { createQueryClient } from '../core/queries/queryClient';
import { RealtimeClient } from '../core/realtime/RealtimeClient';
import { accountKeys } from '../features/account/account.keys';
import type { ActiveSession, SessionStore } from '../stores/session.store';

/** The objects that live exactly as long as one session. */
export interface SessionScope {
  services: Services;
  api: ApiClient;
  queryClient: QueryClient;
  persistOptions: ReturnType<typeof createPersistOptions>;
  realtime: RealtimeClient;
}

/** Ignores writes once the session has ended, so a throttled save cannot restore cleared data. */
function guardStorage(storage: KeyValueStorage, isSessionActive: () => boolean): KeyValueStorage {
  return {
    getItem: key => storage.getItem(key),
    setItem: async (key, value) => (isSessionActive() ? storage.setItem(key, value) : undefined),
    removeItem: key => storage.removeItem(key),
    clear: () => storage.clear(),
  };
}

export function createSessionScope(
  services: Services,
  store: SessionStore,
  session: ActiveSession,
): SessionScope {
  const isSessionActive = (): boolean => store.getState().session === session;
  const storage = guardStorage(services.storage, isSessionActive);
  const queryClient = createQueryClient();
  queryClient.setQueryData(accountKeys.user, session.initialUser);

  return {
    services: { ...services, storage },
    api: createApiClient({
      baseUrl: services.apiUrl,
      headers: { Authorization: `Bearer ${session.token}` },
      onUnauthenticated() {
        if (isSessionActive()) {
          store.getState().endSession();
        }
      },
    }),
    queryClient,
    persistOptions: createPersistOptions(storage, session.userId),
    realtime: new RealtimeClient(services.apiUrl, session.token),
  };
}
