import { QueryClient } from '@tanstack/react-query';
import type { AppError } from '../errors/AppError';
import type { QueryRoot } from './queryRoots';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: AppError;
    queryKey: readonly [QueryRoot, ...unknown[]];
    /** `essential` queries are the last to be evicted from the persisted cache. */
    queryMeta: { persistence?: 'essential' | 'never' };
  }
}

const STALE_TIME_MS = 15_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A collected query would also leave the persisted cache, which has its own size cap.
        gcTime: Infinity,
        retry: (failureCount, error) => error.isRetryable && failureCount < 1,
      },
      // The default mode queues an offline write and replays it on reconnection.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
