import { useQueryClient } from '@tanstack/react-query';
import type {
  ClosetBulkResult,
  ClosetItem,
  ClosetItemChanges,
  ClosetItemInput,
} from '../../core/api/generated/types';
import type { BodyOf } from '../../core/api/operations';
import type { QueryRoot } from '../../core/queries/queryRoots';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import {
  addPair,
  confirmListing,
  deletePair,
  deletePairs,
  setWillingnessOfPairs,
  updatePair,
} from './closet.service';
import { removeCachedItems, updateCachedItems } from './closetCache';

/** Everything that shows a pair or depends on the pairs that I own. */
const AFFECTED_ROOTS: QueryRoot[] = [
  'closet',
  'wishlist',
  'market',
  'feed',
  'members',
  'offers',
  'trades',
];

/** The mutation stays pending until `onAdded` resolves, so a second press cannot add a duplicate. */
export function useAddPair(
  onAdded?: (item: ClosetItem) => Promise<void>,
): ApiMutation<ClosetItem, ClosetItemInput> {
  return useApiMutation({
    mutationFn: addPair,
    invalidates: AFFECTED_ROOTS,
    successMessage: 'Added to your Closet',
    errorDisplay: 'inline',
    onSuccess: onAdded,
  });
}

export function useUpdatePair(itemId: string): ApiMutation<ClosetItem, ClosetItemChanges> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (api, changes: ClosetItemChanges) => updatePair(api, itemId, changes),
    invalidates: AFFECTED_ROOTS,
    successMessage: 'Pair saved',
    errorDisplay: 'inline',
    onSuccess: item => updateCachedItems(queryClient, [itemId], item),
  });
}

export function useConfirmListing(itemId: string): ApiMutation<ClosetItem> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: api => confirmListing(api, itemId),
    invalidates: AFFECTED_ROOTS,
    successMessage: 'Listing confirmed. You can trade this pair again.',
    onSuccess: item => updateCachedItems(queryClient, [itemId], item),
  });
}

/** `onDeleted` finishes before the refetch, which would replace the pair's screen with a 404. */
export function useDeletePair(itemId: string, onDeleted: () => Promise<void>): ApiMutation<void> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: api => deletePair(api, itemId),
    invalidates: AFFECTED_ROOTS,
    successMessage: 'Pair deleted',
    errorDisplay: 'inline',
    onSuccess() {
      removeCachedItems(queryClient, [itemId]);
      return onDeleted();
    },
  });
}

export function useSetWillingnessOfPairs(): ApiMutation<
  ClosetBulkResult,
  BodyOf<'setWillingnessOfItems'>
> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: setWillingnessOfPairs,
    invalidates: AFFECTED_ROOTS,
    errorDisplay: 'inline',
    onSuccess: (result, { willingness }) =>
      updateCachedItems(queryClient, result.changedItemIds, { willingness }),
  });
}

export function useDeletePairs(): ApiMutation<ClosetBulkResult, string[]> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: deletePairs,
    invalidates: AFFECTED_ROOTS,
    errorDisplay: 'inline',
    onSuccess: result => removeCachedItems(queryClient, result.changedItemIds),
  });
}
