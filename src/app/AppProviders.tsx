import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../core/device/services';
import { ServicesContext } from '../core/device/ServicesContext';
import { createSessionStore, SessionStoreContext } from '../stores/session.store';
import { MediaOriginContext } from '../ui/components/RemoteImage';
import { ToastProvider } from '../ui/components/Toast';
import { ErrorBoundary } from './ErrorBoundary';
import { useQueryLifecycle } from './useQueryLifecycle';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services));
  useQueryLifecycle(services.network);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <ServicesContext value={services}>
            <MediaOriginContext value={services.apiUrl}>
              <SessionStoreContext value={sessionStore}>
                <ToastProvider>{children}</ToastProvider>
              </SessionStoreContext>
            </MediaOriginContext>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
