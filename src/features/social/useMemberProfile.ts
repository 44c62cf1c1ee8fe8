import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { MemberProfile } from '../../core/api/generated/types';
import { useCurrentUser } from '../account/useAccount';
import { socialKeys } from './social.keys';
import { fetchMemberProfile } from './social.service';

/** `userId` may be the signed-in member's own. */
export function useMemberProfile(userId: string): UseQueryResult<MemberProfile> {
  const api = useApi();
  const isCurrentUser = useCurrentUser().id === userId;
  return useQuery({
    queryKey: socialKeys.profile(userId),
    queryFn: () => fetchMemberProfile(api, userId),
    meta: { persistence: isCurrentUser ? 'essential' : undefined },
  });
}
