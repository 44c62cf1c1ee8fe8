import { Platform } from 'react-native';
import type { ApiClient } from '../../core/api/client';
import type { Passkey, Session } from '../../core/api/generated/types';
import type { BodyOf } from '../../core/api/operations';
import type { PasskeyService } from '../../core/device/services';

const DEVICE_NAME = Platform.select({ ios: 'iPhone', android: 'Android phone' });

/** Resolves to null if the member cancels. */
export async function signInWithPasskey(
  api: ApiClient,
  passkeys: PasskeyService,
): Promise<Session | null> {
  const credential = await passkeys.getCredential(await api.post('/auth/passkey/options'));
  return (
    credential && api.post('/auth/passkey', { body: { credential } as BodyOf<'signInWithPasskey'> })
  );
}

/** Resolves to null if the member cancels. */
export async function registerPasskey(
  api: ApiClient,
  passkeys: PasskeyService,
): Promise<Passkey | null> {
  const credential = await passkeys.createCredential(await api.post('/account/passkeys/options'));
  return (
    credential &&
    api.post('/account/passkeys', {
      body: { name: DEVICE_NAME, credential } as BodyOf<'registerPasskey'>,
    })
  );
}

export async function fetchPasskeys(api: ApiClient): Promise<Passkey[]> {
  return (await api.get('/account/passkeys')).items;
}

export function removePasskey(api: ApiClient, id: string): Promise<void> {
  return api.delete('/account/passkeys/{id}', { path: { id } });
}
