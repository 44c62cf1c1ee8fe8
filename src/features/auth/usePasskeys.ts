import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { Passkey } from '../../core/api/generated/types';
import { useServices } from '../../core/device/ServicesContext';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useToast } from '../../ui/components/Toast';
import { authKeys } from './auth.keys';
import { fetchPasskeys, registerPasskey, removePasskey } from './passkeys.service';

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const api = useApi();
  return useQuery({ queryKey: authKeys.passkeys, queryFn: () => fetchPasskeys(api) });
}

export function useRegisterPasskey(): ApiMutation<Passkey | null> {
  const api = useApi();
  const { passkeys } = useServices();
  const showToast = useToast();
  return useApiMutation({
    // No idempotency key: a retry needs a new challenge, not the first one again.
    mutationFn: () => registerPasskey(api, passkeys),
    invalidates: ['account'],
    onSuccess: passkey => passkey && showToast('Passkey added'),
  });
}

export function useRemovePasskey(onRemoved: () => Promise<void>): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: removePasskey,
    invalidates: ['account'],
    errorDisplay: 'inline',
    successMessage: 'Passkey removed',
    onSuccess: onRemoved,
  });
}
