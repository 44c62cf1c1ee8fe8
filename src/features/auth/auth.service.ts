import type { ApiClient } from '../../core/api/client';
import type { Session } from '../../core/api/generated/types';
import type { BodyOf } from '../../core/api/operations';
import type { AppleSignInService } from '../../core/device/services';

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

export function revokeAllSessions(api: ApiClient): Promise<void> {
  return api.delete('/auth/sessions');
}

/** Resolves to null if the member cancels. */
export async function signInWithApple(
  api: ApiClient,
  apple: AppleSignInService,
): Promise<Session | null> {
  const { nonce } = await api.post('/auth/apple/nonce');
  const credential = await apple.requestCredential(nonce);
  return credential && api.post('/auth/apple', { body: { ...credential, nonce } });
}
