import type { NavigationProp } from '@react-navigation/native';
import type { Notification } from '../../core/api/generated/types';
import type { TraderStackParams } from './routes';

export function navigateToSubject(
  navigation: Pick<NavigationProp<TraderStackParams>, 'navigate'>,
  { type, id }: Notification['subject'],
): void {
  switch (type) {
    case 'offer':
      return navigation.navigate('OfferDetail', { offerId: id });
    case 'trade':
      return navigation.navigate('TradeDetail', { tradeId: id });
    case 'support':
      return navigation.navigate('Support', { tradeId: id });
    case 'shoe':
      return navigation.navigate('ShoeDetail', { shoeId: id });
    case 'pair':
      return navigation.navigate('PairDetail', { itemId: id });
    case 'member':
      return navigation.navigate('MemberProfile', { userId: id });
  }
}
