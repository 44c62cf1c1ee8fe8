import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ApiContext } from '../core/api/ApiContext';
import { createApiClient } from '../core/api/client';
import { useServices } from '../core/device/ServicesContext';
import { createQueryClient } from '../core/queries/queryClient';
import { AuthStack } from '../navigation/AuthStack';

export function SignedOutApp(): ReactElement {
  const { apiUrl } = useServices();
  const [api] = useState(() => createApiClient({ baseUrl: apiUrl }));
  const [queryClient] = useState(createQueryClient);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>
        <AuthStack />
      </QueryClientProvider>
    </ApiContext>
  );
}
