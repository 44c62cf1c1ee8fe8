import type { ProfileActions } from '../../features/social/ProfileActions';
import type { TraderScreenProps } from './routes';

type StackNavigation = Pick<TraderScreenProps<'Tabs'>['navigation'], 'push'>;

export function createProfileActions(navigation: StackNavigation, userId: string): ProfileActions {
  return {
    openPair: itemId => navigation.push('PairDetail', { itemId }),
    openShoe: shoeId => navigation.push('ShoeDetail', { shoeId }),
    openFollowList: list => navigation.push('FollowList', { userId, list }),
    openOfferBuilder: profile =>
      navigation.push('OfferBuilder', {
        toUserId: userId,
        fromItemIds: profile.myMatchingItemIds.slice(0, 1),
        toItemIds: profile.theirMatchingItemIds.slice(0, 1),
      }),
    openAddToCloset: () => navigation.push('AddToCloset'),
    openAddToWishlist: () => navigation.push('AddToWishlist'),
  };
}
