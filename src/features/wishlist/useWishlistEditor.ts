import { useEffect, useState } from 'react';
import type { Shoe, WishlistItem } from '../../core/api/generated/types';
import { useApiMutation, type ApiMutation } from '../../core/queries/useApiMutation';
import { toggleValue } from '../../ui/toggleValue';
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
  sizes: number[];
  toggleSize(sizeUS: number): void;
  saving: ApiMutation<WishlistItem, WishlistEntry>;
  removal: ApiMutation<void, string>;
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
  onSuccess: () => void,
): WishlistEditor {
  const [draft, setDraft] = useState({ target, sizes: getInitialSizes(target) });
  const sizes = draft.target === target ? draft.sizes : getInitialSizes(target);
  const isNew = !target?.savedSizes.length;

  const saving = useApiMutation({
    ...MUTATION_OPTIONS,
    mutationFn: saveWishlistItem,
    successMessage: isNew ? 'Added to your Wishlist' : 'Sizes saved',
    onSuccess,
  });
  const removal = useApiMutation({
    ...MUTATION_OPTIONS,
    mutationFn: removeWishlistItem,
    successMessage: 'Removed from your Wishlist',
    onSuccess,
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

  return { isNew, sizes, toggleSize, saving, removal };
}
