import {
  QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '../../src/core/device/ServicesContext';
import type { AppError } from '../../src/core/errors/AppError';
import { useToast } from '../../src/ui/components/Toast';
import { callDevRoute } from '../devApi';

/** Ignores the Offline switch, and caches nothing between openings, since the account may change. */
export function createDevQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}

export function useDevQuery<Data>(key: string, queryFn: () => Promise<Data>): UseQueryResult<Data> {
  // The dev tools have their own query client, so the app's key roots do not apply.
  return useQuery({ queryKey: [key] as QueryKey, queryFn });
}

export function useDevList<Item>(path: string): UseQueryResult<Item[]> {
  const { apiUrl } = useServices();
  return useDevQuery(path, async () => (await callDevRoute<{ items: Item[] }>(apiUrl, path)).items);
}

export function useDevAction<Result>(path: string): UseMutationResult<Result, AppError, object> {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const showToast = useToast();
  return useMutation({
    mutationFn: (body: object) => callDevRoute<Result>(apiUrl, path, body),
    onSuccess() {
      showToast('Done');
      queryClient.invalidateQueries();
    },
    onError: error => showToast(error.message, 'danger'),
  });
}
