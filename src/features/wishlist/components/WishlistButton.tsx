import type { ReactElement } from 'react';
import type { ShoeDetail } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { IconButton } from '../../../ui/components/IconButton';
import { formatSizeList } from '../wishlist.messages';

interface WishlistButtonProps {
  detail: ShoeDetail;
  onPress(detail: ShoeDetail): void;
}

/** Offers to add the shoe, or shows the sizes already on the Wishlist. */
export function WishlistButton({ detail, onPress }: WishlistButtonProps): ReactElement {
  const { myWishlistSizes, sizeCategory } = detail;
  const isSaved = myWishlistSizes.length > 0;
  return (
    <Button
      label={
        isSaved
          ? `On your Wishlist · ${formatSizeList(myWishlistSizes, sizeCategory)}`
          : 'Add to Wishlist'
      }
      icon={isSaved ? 'heart' : 'heart-outline'}
      variant="muted"
      onPress={() => onPress(detail)}
    />
  );
}

/** The same action as an icon, for a header in the image tile colour. */
export function WishlistHeart({ detail, onPress }: WishlistButtonProps): ReactElement {
  const isSaved = detail.myWishlistSizes.length > 0;
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      label={isSaved ? 'Edit Wishlist sizes' : 'Choose Wishlist sizes'}
      variant="onTile"
      onPress={() => onPress(detail)}
    />
  );
}
