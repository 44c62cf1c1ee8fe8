import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { ApiClient } from '../../core/api/client';
import type { AddressInput, Trade } from '../../core/api/generated/types';
import type { QueryScope } from '../../core/queries/queryRoots';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { tradeKeys } from './trades.keys';
import { changeTradeAddress, confirmReceipt, fetchTrade, requestReview } from './trades.service';

export function useTrade(tradeId: string): UseQueryResult<Trade> {
  const api = useApi();
  return useQuery({ queryKey: tradeKeys.detail(tradeId), queryFn: () => fetchTrade(api, tradeId) });
}

/** A write that responds with the updated trade. The caller renders its error. */
export function useTradeMutation<Variables = void>(
  mutationFn: (api: ApiClient, variables: Variables) => Promise<Trade>,
  successMessage: string,
  extraScopes: QueryScope[] = [],
): ApiMutation<Trade, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn,
    successMessage,
    invalidates: ['trades', ...extraScopes],
    errorDisplay: 'inline',
    onSuccess: trade => queryClient.setQueryData(tradeKeys.detail(trade.id), trade),
  });
}

export function useChangeTradeAddress(tradeId: string): ApiMutation<Trade, AddressInput> {
  return useTradeMutation(
    (api, address) => changeTradeAddress(api, tradeId, address),
    'We’ll ship to this address',
  );
}

export function useConfirmReceipt(tradeId: string): ApiMutation<Trade> {
  return useTradeMutation(api => confirmReceipt(api, tradeId), 'Marked as delivered', [
    'closet',
    'account',
  ]);
}

export function useRequestReview(tradeId: string): ApiMutation<Trade, string> {
  return useTradeMutation(
    (api, message) => requestReview(api, tradeId, message),
    'Review requested',
  );
}
