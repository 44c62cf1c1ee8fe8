import {
  onlineManager,
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useRef } from 'react';
import { useToast } from '../../ui/components/Toast';
import { useApi } from '../api/ApiContext';
import type { ApiClient } from '../api/client';
import { createLocalId } from '../createLocalId';
import { AppError, OFFLINE_ERROR, toAppError } from '../errors/AppError';
import { invalidateScopes, type QueryScope } from './queryRoots';

export type ApiMutation<Result, Variables = void> = UseMutationResult<Result, AppError, Variables>;

export interface ApiMutationOptions<Result, Variables> {
  /** `api` carries the intent's idempotency key, so send one write through it. */
  mutationFn(api: ApiClient, variables: Variables): Promise<Result>;
  invalidates?: readonly QueryScope[];
  successMessage?: string;
  /** Use `inline` when the caller renders `error` itself, as a form or a sheet does. */
  errorDisplay?: 'toast' | 'inline';
  onSuccess?(result: Result, variables: Variables): unknown;
}

/** A write that is refused offline, and whose retry with equal variables reuses its idempotency key. */
export function useApiMutation<Result, Variables = void>(
  options: ApiMutationOptions<Result, Variables>,
): ApiMutation<Result, Variables> {
  const {
    mutationFn,
    invalidates = [],
    successMessage,
    errorDisplay = 'toast',
    onSuccess,
  } = options;
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const unfinishedIntent = useRef<{ fingerprint: string; idempotencyKey: string } | null>(null);

  function getIdempotencyKey(variables: Variables): string {
    const fingerprint = JSON.stringify([variables]);
    if (unfinishedIntent.current?.fingerprint !== fingerprint) {
      unfinishedIntent.current = { fingerprint, idempotencyKey: createLocalId() };
    }
    return unfinishedIntent.current.idempotencyKey;
  }

  return useMutation({
    async mutationFn(variables: Variables) {
      if (!onlineManager.isOnline()) {
        throw new AppError(OFFLINE_ERROR);
      }
      try {
        return await mutationFn(api.withIdempotencyKey(getIdempotencyKey(variables)), variables);
      } catch (error) {
        throw toAppError(error);
      }
    },
    async onSuccess(result, variables) {
      unfinishedIntent.current = null;
      await onSuccess?.(result, variables);
      invalidateScopes(queryClient, invalidates);
      if (successMessage) {
        showToast(successMessage);
      }
    },
    onError(error) {
      // A conflict means that the cached data is out of date.
      if (error.status === 409) {
        invalidateScopes(queryClient, invalidates);
      }
      if (errorDisplay === 'toast') {
        showToast(error.message, 'danger');
      }
    },
  });
}
