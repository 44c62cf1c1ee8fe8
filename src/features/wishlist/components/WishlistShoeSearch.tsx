import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Shoe } from '../../../core/api/generated/types';
import { IconButton } from '../../../ui/components/IconButton';
import { QueryView } from '../../../ui/components/QueryView';
import { useSheet } from '../../../ui/components/Sheet';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { useCurrentUser } from '../../account/useAccount';
import { ShoeSearchList } from '../../catalogue/components/ShoeSearchList';
import { getMySize } from '../../catalogue/sizes';
import { useWishlistSummary } from '../useWishlist';
import type { WishlistTarget } from '../useWishlistEditor';
import { WishlistSheet } from './WishlistSheet';

interface WishlistShoeSearchProps {
  onOpenShoe(shoe: Shoe): void;
  onAddUnlistedShoe(query: string): void;
}

/** Catalogue search with a heart on each row, filled for the shoes already on the Wishlist. */
export function WishlistShoeSearch(props: WishlistShoeSearchProps): ReactElement {
  const user = useCurrentUser();
  const summaryQuery = useWishlistSummary();
  const sheet = useSheet<WishlistTarget>();

  function renderHeart(shoe: Shoe, savedSizes: number[] = []): ReactElement {
    const isSaved = savedSizes.length > 0;
    return (
      <IconButton
        icon={isSaved ? 'heart' : 'heart-outline'}
        variant={isSaved ? 'accent' : 'muted'}
        label={isSaved ? `Edit Wishlist sizes of ${shoe.name}` : `Add ${shoe.name} to Wishlist`}
        onPress={() => {
          Keyboard.dismiss();
          sheet.openSheet({ shoe, savedSizes, suggestedSizeUS: getMySize(user, shoe) });
        }}
      />
    );
  }

  return (
    <>
      <QueryView query={summaryQuery} skeleton={<ListSkeleton />}>
        {({ sizesByShoeId }) => (
          <ShoeSearchList
            renderAction={shoe => renderHeart(shoe, sizesByShoeId[shoe.id])}
            {...props}
          />
        )}
      </QueryView>
      <WishlistSheet controller={sheet} />
    </>
  );
}
