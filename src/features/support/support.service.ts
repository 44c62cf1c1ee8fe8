import type { ApiClient } from '../../core/api/client';
import type { SupportMessage } from '../../core/api/generated/types';
import type { Page } from '../../core/api/operations';

export interface UnsentMessage {
  /** The stored message carries it too, which identifies one whose response was lost. */
  clientId: string;
  text: string;
}

export function fetchSupportMessagePage(
  api: ApiClient,
  tradeId: string,
  cursor: string | undefined,
): Promise<Page<SupportMessage>> {
  return api.get('/trades/{id}/support/messages', { path: { id: tradeId }, query: { cursor } });
}

export function sendSupportMessage(
  api: ApiClient,
  tradeId: string,
  message: UnsentMessage,
): Promise<SupportMessage> {
  return api.post('/trades/{id}/support/messages', { path: { id: tradeId }, body: message });
}
