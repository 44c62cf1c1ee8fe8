import type { ApiClient } from '../../core/api/client';
import type { Session } from '../../core/api/generated/types';
import type { BodyOf } from '../../core/api/operations';

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/code', { body: { email } });
}

export function verifySignInCode(
  api: ApiClient,
  body: BodyOf<'verifySignInCode'>,
): Promise<Session> {
  return api.post('/auth/verify', { body });
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.delete('/auth/session');
}
