import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Shoe } from '../../../core/api/generated/types';
import { IconButton } from '../../../ui/components/IconButton';
import { QueryView } from '../../../ui/components/QueryView';
import { useSheet } from '../../../ui/components/Sheet';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { useCurrentUser } from '../../account/useAccount';
import { ShoeSearchList } from '../../catalogue/components/ShoeSearchList';
import { UnlistedShoeSheet } from '../../catalogue/components/UnlistedShoeSheet';
import { parseSearchQuery } from '../../catalogue/shoeForm';
import { getMySize } from '../../catalogue/sizes';
import { useUnlistedShoeForm } from '../../catalogue/useUnlistedShoeForm';
import { useWishlistSummary } from '../useWishlist';
import type { WishlistTarget } from '../useWishlistEditor';
import { WishlistSheet } from './WishlistSheet';

/** Catalogue search with a heart on each row, filled for the shoes already on the Wishlist. */
export function WishlistShoeSearch({
  initialSearchText,
}: {
  initialSearchText?: string;
}): ReactElement {
  const user = useCurrentUser();
  const summaryQuery = useWishlistSummary();
  const wishlistSheet = useSheet<WishlistTarget>();
  const unlistedShoeSheet = useSheet();
  const unlistedShoeForm = useUnlistedShoeForm({ onSubmitted: handleShoeCreated });

  function getSavedSizes(shoe: Shoe): number[] {
    return summaryQuery.data?.sizesByShoeId[shoe.id] ?? [];
  }

  function openSizes(shoe: Shoe): void {
    Keyboard.dismiss();
    wishlistSheet.openSheet({
      shoe,
      savedSizes: getSavedSizes(shoe),
      suggestedSizeUS: getMySize(user, shoe),
    });
  }

  function openUnlistedShoeSheet(query: string): void {
    if (!unlistedShoeForm.isDirty) {
      unlistedShoeForm.resetForm(parseSearchQuery(query));
    }
    unlistedShoeSheet.openSheet();
  }

  async function handleShoeCreated(shoe: Shoe): Promise<void> {
    await unlistedShoeSheet.closeSheet();
    unlistedShoeForm.resetForm();
    openSizes(shoe);
  }

  function renderHeart(shoe: Shoe): ReactElement {
    const isSaved = getSavedSizes(shoe).length > 0;
    return (
      <IconButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        variant={isSaved ? 'accent' : 'muted'}
        label={isSaved ? `Edit Wishlist sizes of ${shoe.name}` : `Add ${shoe.name} to Wishlist`}
        onPress={() => openSizes(shoe)}
      />
    );
  }

  return (
    <>
      <QueryView query={summaryQuery} skeleton={<ListSkeleton />}>
        {() => (
          <ShoeSearchList
            initialSearchText={initialSearchText}
            renderAction={renderHeart}
            onOpenShoe={openSizes}
            onAddUnlistedShoe={openUnlistedShoeSheet}
          />
        )}
      </QueryView>
      <WishlistSheet controller={wishlistSheet} />
      <UnlistedShoeSheet
        controller={unlistedShoeSheet}
        title="Add an unlisted shoe"
        form={unlistedShoeForm}
        notice="It goes on your Wishlist now. Collectors can list it once our team has checked these details."
      />
    </>
  );
}
