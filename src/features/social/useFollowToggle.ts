import {
  useMutation,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useApi } from '../../core/api/ApiContext';
import type { Collector, MemberProfile } from '../../core/api/generated/types';
import type { Page } from '../../core/api/operations';
import { invalidateScopes } from '../../core/queries/queryRoots';
import { useToast } from '../../ui/components/Toast';
import { socialKeys } from './social.keys';
import { setFollowing } from './social.service';

interface FollowChange {
  userId: string;
  isFollowing: boolean;
}

/** Updates the member's cached profile and their row in every cached list. */
function writeFollowChange(queryClient: QueryClient, { userId, isFollowing }: FollowChange): void {
  function applyChange<Member extends Collector>(member: Member): Member {
    return member.id === userId && member.isFollowing !== isFollowing
      ? { ...member, isFollowing, followerCount: member.followerCount + (isFollowing ? 1 : -1) }
      : member;
  }

  queryClient.setQueryData<MemberProfile>(
    socialKeys.profile(userId),
    profile => profile && applyChange(profile),
  );
  queryClient.setQueriesData<InfiniteData<Page<Collector>>>(
    { queryKey: socialKeys.collectorLists },
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({ ...page, items: page.items.map(applyChange) })),
      },
  );
}

/** Returns a function that follows or unfollows `collector` optimistically and reverts on failure. */
export function useFollowToggle(collector: Collector): () => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const mutationKey = ['follow'];

  const { mutate } = useMutation({
    mutationKey,
    // Mutations in one scope run serially, so rapid toggles reach the server in order.
    scope: { id: 'follow' },
    mutationFn: (change: FollowChange) => setFollowing(api, change.userId, change.isFollowing),
    onMutate: change => writeFollowChange(queryClient, change),
    onError(error, change) {
      writeFollowChange(queryClient, { ...change, isFollowing: !change.isFollowing });
      showToast(error.message, 'danger');
    },
    onSettled() {
      // A refetch would overwrite the optimistic state of a toggle that is still queued.
      if (queryClient.isMutating({ mutationKey }) === 1) {
        queryClient.invalidateQueries({ queryKey: socialKeys.profiles });
        // An open list keeps an unfollowed row, so that the member can undo the change.
        queryClient.invalidateQueries({ queryKey: socialKeys.collectorLists, refetchType: 'none' });
        invalidateScopes(queryClient, ['feed']);
      }
    },
  });
  return () => mutate({ userId: collector.id, isFollowing: !collector.isFollowing });
}
