import type { ReactElement } from 'react';
import { AppProviders } from './src/app/AppProviders';
import { SessionGate } from './src/app/SessionGate';
import type { Services } from './src/core/device/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <SessionGate />
    </AppProviders>
  );
}
