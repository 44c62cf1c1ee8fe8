import type { ApiClient } from '../../core/api/client';
import type {
  AddressInput,
  DeletionBlocker,
  ProfileChanges,
  User,
} from '../../core/api/generated/types';

export function fetchAccount(api: ApiClient): Promise<User> {
  return api.get('/account');
}

export function updateProfile(api: ApiClient, changes: ProfileChanges): Promise<User> {
  return api.patch('/account', { body: changes });
}

export async function checkUsernameAvailability(
  api: ApiClient,
  username: string,
): Promise<boolean> {
  return (await api.get('/account/username-availability', { query: { username } })).isAvailable;
}

export function saveAddress(api: ApiClient, address: AddressInput): Promise<User> {
  return api.put('/account/address', { body: address });
}

export async function fetchDeletionBlockers(api: ApiClient): Promise<DeletionBlocker[]> {
  return (await api.get('/account/deletion-blockers')).items;
}

export function deleteAccount(api: ApiClient): Promise<void> {
  return api.delete('/account');
}

export function replaceAvatar(api: ApiClient, avatarUrl: string | null): Promise<User> {
  return api.put('/account/avatar', { body: { avatarUrl } });
}
