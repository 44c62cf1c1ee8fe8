import type { ApiClient } from '../../core/api/client';
import type { AddressInput, Trade } from '../../core/api/generated/types';

export function fetchTrade(api: ApiClient, id: string): Promise<Trade> {
  return api.get('/trades/{id}', { path: { id } });
}

export function changeTradeAddress(
  api: ApiClient,
  id: string,
  address: AddressInput,
): Promise<Trade> {
  return api.put('/trades/{id}/address', { path: { id }, body: address });
}

export function confirmReceipt(api: ApiClient, id: string): Promise<Trade> {
  return api.post('/trades/{id}/confirm-receipt', { path: { id } });
}

export function requestReview(api: ApiClient, id: string, message: string): Promise<Trade> {
  return api.post('/trades/{id}/review', { path: { id }, body: { message } });
}
