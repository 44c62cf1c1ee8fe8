import type { ReactElement } from 'react';
import { WishlistShoeSearch } from '../../features/wishlist/components/WishlistShoeSearch';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function AddToWishlistScreen({
  navigation,
  route,
}: TraderScreenProps<'AddToWishlist'>): ReactElement {
  return (
    <Screen title="Add to Wishlist" onBack={navigation.goBack}>
      <WishlistShoeSearch initialSearchText={route.params?.query} />
    </Screen>
  );
}
