import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { Inspection } from '../../core/api/generated/types';
import {
  useApiMutation,
  type ApiMutation,
  type ApiMutationOptions,
} from '../../core/queries/useApiMutation';
import { inspectionKeys } from './inspections.keys';
import { fetchInspection } from './inspections.service';
import { usePollingOptions } from './usePollingOptions';

export function useInspection(tradeId: string): UseQueryResult<Inspection> {
  const api = useApi();
  return useQuery({
    ...usePollingOptions(),
    queryKey: inspectionKeys.detail(tradeId),
    queryFn: () => fetchInspection(api, tradeId),
    // The response holds both traders' addresses.
    meta: { persistence: 'never' },
  });
}

/** A write that responds with the updated inspection. */
export function useInspectionMutation<Variables = void>(
  options: Omit<ApiMutationOptions<Inspection, Variables>, 'invalidates' | 'onSuccess'>,
): ApiMutation<Inspection, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    invalidates: ['inspections'],
    onSuccess: inspection =>
      queryClient.setQueryData(inspectionKeys.detail(inspection.id), inspection),
  });
}
