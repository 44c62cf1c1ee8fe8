import { useQuery } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import { USERNAME_RULE } from '../../core/api/generated/constants';
import { useDebouncedValue } from '../../ui/hooks/useDebouncedValue';
import { accountKeys } from './account.keys';
import { checkUsernameAvailability } from './account.service';

export const USERNAME_PATTERN = new RegExp(USERNAME_RULE.pattern);

/** Undefined while `username` is malformed or the answer for it has not arrived. */
export function useUsernameAvailability(username: string): boolean | undefined {
  const api = useApi();
  const debouncedUsername = useDebouncedValue(username);
  const { data: isAvailable } = useQuery({
    queryKey: accountKeys.usernameAvailability(debouncedUsername),
    queryFn: () => checkUsernameAvailability(api, debouncedUsername),
    enabled: USERNAME_PATTERN.test(debouncedUsername),
    gcTime: 0,
    meta: { persistence: 'never' },
  });
  return debouncedUsername === username ? isAvailable : undefined;
}
