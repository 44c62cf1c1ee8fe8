import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { AddressInput, ProfileChanges, User } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { createRequiredContext } from '../../ui/createRequiredContext';
import { accountKeys } from './account.keys';
import { fetchAccount, saveAddress, updateProfile } from './account.service';

/** The signed-in user. Every screen after sign-in renders inside its provider. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>('CurrentUserContext');

export function useAccountQuery(): UseQueryResult<User> {
  const api = useApi();
  return useQuery({
    queryKey: accountKeys.user,
    queryFn: () => fetchAccount(api),
    meta: { persistence: 'essential' },
  });
}

export function useUpdateProfile(): ApiMutation<User, ProfileChanges> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: updateProfile,
    invalidates: ['feed', 'members', 'market', 'catalogue'],
    errorDisplay: 'inline',
    onSuccess: user => queryClient.setQueryData(accountKeys.user, user),
  });
}

export function useSaveAddress(): ApiMutation<User, AddressInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: saveAddress,
    invalidates: ['trades'],
    errorDisplay: 'inline',
    successMessage: 'Address saved',
    onSuccess: user => queryClient.setQueryData(accountKeys.user, user),
  });
}
