import type { Notification } from '../../core/api/generated/types';
import type { IconName } from '../../ui/components/Icon';

export const CATEGORY_DESCRIPTIONS: Record<
  Notification['category'],
  { icon: IconName; title: string; detail: string }
> = {
  offers: { icon: 'swap-horizontal', title: 'Offers', detail: 'New offers, counters and answers' },
  tradeUpdates: {
    icon: 'package-variant-closed',
    title: 'Trade updates',
    detail: 'Shipping, inspection and delivery',
  },
  wishlistMatches: {
    icon: 'heart-outline',
    title: 'Wishlist matches',
    detail: 'A shoe you want is listed in your size',
  },
  followers: {
    icon: 'account-plus-outline',
    title: 'Followers',
    detail: 'A collector starts following you',
  },
};
