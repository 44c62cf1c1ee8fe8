import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { DeletionBlocker } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useSession } from '../../stores/session.store';
import { accountKeys } from './account.keys';
import { deleteAccount, fetchDeletionBlockers } from './account.service';

export function useDeletionBlockers(): UseQueryResult<DeletionBlocker[]> {
  const api = useApi();
  return useQuery({
    queryKey: accountKeys.deletionBlockers,
    queryFn: () => fetchDeletionBlockers(api),
    staleTime: 0,
  });
}

export function useDeleteAccount(): ApiMutation<void> {
  const endSession = useSession(state => state.endSession);
  return useApiMutation({
    mutationFn: deleteAccount,
    errorDisplay: 'inline',
    successMessage: 'Your account has been deleted',
    onSuccess: endSession,
  });
}
