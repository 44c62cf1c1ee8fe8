import type { ApiClient } from '../../core/api/client';
import type { Checkout, Trade } from '../../core/api/generated/types';

export function startCheckout(api: ApiClient, id: string): Promise<Checkout> {
  return api.post('/trades/{id}/checkout', { path: { id } });
}

export function capturePayment(api: ApiClient, id: string, paymentId: string): Promise<Trade> {
  return api.post('/trades/{id}/pay', { path: { id }, body: { paymentId } });
}
