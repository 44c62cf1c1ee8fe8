import type { ApiClient } from '../../core/api/client';
import type { ProfileChanges, User } from '../../core/api/generated/types';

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
