import { useApi } from '../../core/api/ApiContext';
import type { MemberSummary } from '../../core/api/generated/types';
import type { QueryRoot } from '../../core/queries/queryRoots';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { usePagedQuery } from '../../core/queries/usePagedQuery';
import type { PagedQuery } from '../../ui/components/PagedList';
import { socialKeys } from './social.keys';
import { blockMember, fetchBlockedMembers, unblockMember } from './social.service';

const BLOCK_DEPENDENT_ROOTS: QueryRoot[] = [
  'members',
  'feed',
  'offers',
  'closet',
  'wishlist',
  'market',
];

export function useBlockedMembers(): PagedQuery<MemberSummary> {
  const api = useApi();
  return usePagedQuery({
    queryKey: socialKeys.blocked,
    fetchPage: cursor => fetchBlockedMembers(api, cursor),
  });
}

export function useBlockMember(onBlocked: () => Promise<void>): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: blockMember,
    invalidates: BLOCK_DEPENDENT_ROOTS,
    successMessage: 'Collector blocked',
    errorDisplay: 'inline',
    onSuccess: onBlocked,
  });
}

export function useUnblockMember(): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: unblockMember,
    invalidates: BLOCK_DEPENDENT_ROOTS,
    successMessage: 'Collector unblocked',
  });
}
