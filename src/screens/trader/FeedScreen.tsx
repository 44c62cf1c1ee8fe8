import { useMemo, type ReactElement } from 'react';
import { Feed } from '../../features/feed/components/Feed';
import type { FeedActions } from '../../features/feed/FeedActions';
import { NotificationsButton } from '../../features/notifications/components/NotificationsButton';
import { Logo } from '../../ui/components/Logo';
import { TabScreen } from '../../ui/components/Screen';
import type { TraderTabProps } from './routes';

export function FeedScreen({ navigation }: TraderTabProps<'Feed'>): ReactElement {
  const actions = useMemo<FeedActions>(
    () => ({
      openMember: userId => navigation.navigate('MemberProfile', { userId }),
      openShoe: shoeId => navigation.navigate('ShoeDetail', { shoeId }),
      openPair: itemId => navigation.navigate('PairDetail', { itemId }),
      openOfferBuilder: offer => navigation.navigate('OfferBuilder', offer),
      openAddToCloset: () => navigation.navigate('AddToCloset'),
      openCollectorSearch: () => navigation.navigate('Search', { scope: 'collectors' }),
    }),
    [navigation],
  );
  return (
    <TabScreen
      title="Crosslace"
      leading={<Logo size={38} />}
      actions={<NotificationsButton onPress={() => navigation.navigate('Notifications')} />}
    >
      <Feed actions={actions} />
    </TabScreen>
  );
}
