import type { Activity, FeedMatch, TrendingShoe } from '../../core/api/generated/types';
import type { PillProps } from '../../ui/components/Pill';
import { formatCount, formatNumber } from '../../ui/format/text';

export function describeReason({ reason, theirPair }: FeedMatch): PillProps {
  const pills: Record<FeedMatch['reason'], PillProps> = {
    mutual: { label: 'You both want this', tone: 'accent' },
    on_my_wishlist: { label: 'On your Wishlist', tone: 'success' },
    on_their_wishlist: { label: 'Wants your pair', tone: 'success' },
    favourite_brand: { label: `You like ${theirPair.shoe.brand}` },
    my_size: { label: 'In your size' },
  };
  return pills[reason];
}

export function describeActivity(activity: Activity): string {
  if (activity.type === 'wishlist') {
    return activity.isUpdate ? 'Wants more sizes' : 'Added to Wishlist';
  }
  if (activity.isUpdate) {
    return activity.pairCount === 1
      ? 'Now up for trade'
      : `${formatCount(activity.pairCount, 'pair')} now up for trade`;
  }
  return activity.pairCount === 1
    ? 'Added to Closet'
    : `Added ${formatCount(activity.pairCount, 'pair')}`;
}

export function describeTrend({ recentTradeCount, demand, supply }: TrendingShoe): string | null {
  if (recentTradeCount > 0) {
    return formatCount(recentTradeCount, 'trade');
  }
  if (demand > 0) {
    return formatCount(demand, 'wants it', 'want it');
  }
  return supply > 0 ? `${formatNumber(supply)} listed` : null;
}
