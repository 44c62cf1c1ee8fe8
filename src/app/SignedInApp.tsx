import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactElement } from 'react';
import { ApiContext } from '../core/api/ApiContext';
import { ServicesContext, useServices } from '../core/device/ServicesContext';
import { RealtimeContext } from '../core/realtime/RealtimeContext';
import { RoleNavigator } from '../navigation/RoleNavigator';
import { useSessionStore, type ActiveSession } from '../stores/session.store';
import { createSessionScope } from './sessionScope';
import { useRealtimeSync } from './useRealtimeSync';

export function SignedInApp({ session }: { session: ActiveSession }): ReactElement {
  const services = useServices();
  const store = useSessionStore();
  const [scope] = useState(() => createSessionScope(services, store, session));
  useRealtimeSync(scope);

  return (
    <ServicesContext value={scope.services}>
      <ApiContext value={scope.api}>
        <RealtimeContext value={scope.realtime}>
          <PersistQueryClientProvider
            client={scope.queryClient}
            persistOptions={scope.persistOptions}
          >
            <RoleNavigator />
          </PersistQueryClientProvider>
        </RealtimeContext>
      </ApiContext>
    </ServicesContext>
  );
}
