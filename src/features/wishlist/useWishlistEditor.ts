import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { Shoe, WishlistItem } from '../../core/api/generated/types';
import { updateCachedPages } from '../../core/queries/pagedCache';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { useToast } from '../../ui/components/Toast';
import { toggleValue } from '../../ui/toggleValue';
import { wishlistKeys } from './wishlist.keys';
import { removeWishlistItem, saveWishlistItem, type WishlistEntry } from './wishlist.service';

export interface WishlistTarget {
  shoe: Shoe;
  /** Empty when the shoe is not on the Wishlist. */
  savedSizes: number[];
  /** Selected at first for a shoe that is not on the Wishlist. */
  suggestedSizeUS?: number | null;
}

export interface WishlistEditor {
  isNew: boolean;
  savedSizes: number[];
  sizes: number[];
  toggleSize(sizeUS: number): void;
  saving: ApiMutation<WishlistItem, WishlistEntry>;
  removal: ApiMutation<void, WishlistEntry>;
}

const MUTATION_OPTIONS = {
  invalidates: ['wishlist', 'market', 'feed', 'closet', 'members'],
  errorDisplay: 'inline',
} as const;

function getInitialSizes(target: WishlistTarget | undefined): number[] {
  if (target?.savedSizes.length) {
    return target.savedSizes;
  }
  return target?.suggestedSizeUS ? [target.suggestedSizeUS] : [];
}

/** The selection and any error belong to one `target` object, and reset when it is replaced. */
export function useWishlistEditor(
  target: WishlistTarget | undefined,
  onSuccess: () => Promise<void>,
): WishlistEditor {
  const queryClient = useQueryClient();
  const showToast = useToast();
  const [draft, setDraft] = useState({ target, sizes: getInitialSizes(target) });
  const sizes = draft.target === target ? draft.sizes : getInitialSizes(target);
  const savedSizes = target?.savedSizes ?? [];
  const isNew = savedSizes.length === 0;

  const saving = useApiMutation({
    ...MUTATION_OPTIONS,
    mutationFn: saveWishlistItem,
    successMessage: isNew ? 'Added to your Wishlist' : 'Sizes saved',
    onSuccess,
  });
  const restoration = useApiMutation({
    ...MUTATION_OPTIONS,
    mutationFn: saveWishlistItem,
    successMessage: 'Back on your Wishlist',
    errorDisplay: 'toast',
  });
  const removal = useApiMutation({
    ...MUTATION_OPTIONS,
    mutationFn: (api, entry: WishlistEntry) => removeWishlistItem(api, entry.shoeId),
    async onSuccess(_result, entry) {
      updateCachedPages<WishlistItem>(queryClient, wishlistKeys.lists, items =>
        items.filter(item => item.shoeId !== entry.shoeId),
      );
      await onSuccess();
      showToast('Removed from your Wishlist', 'success', {
        label: 'Undo',
        onPress: () => restoration.mutate(entry),
      });
    },
  });

  const { reset: resetSaving } = saving;
  const { reset: resetRemoval } = removal;
  useEffect(() => {
    resetSaving();
    resetRemoval();
  }, [target, resetSaving, resetRemoval]);

  function toggleSize(sizeUS: number): void {
    setDraft({ target, sizes: toggleValue(sizes, sizeUS) });
  }

  return { isNew, savedSizes, sizes, toggleSize, saving, removal };
}
