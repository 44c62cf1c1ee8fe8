import { useCallback, type ReactElement } from 'react';
import { TradesOverview } from '../../features/trade-list/components/TradesOverview';
import { TabScreen } from '../../ui/components/Screen';
import type { TraderTabProps } from './routes';

export function TradesScreen({ navigation, route }: TraderTabProps<'Trades'>): ReactElement {
  const openOffer = useCallback(
    (offerId: string) => navigation.navigate('OfferDetail', { offerId }),
    [navigation],
  );
  const openTrade = useCallback(
    (tradeId: string) => navigation.navigate('TradeDetail', { tradeId }),
    [navigation],
  );
  return (
    <TabScreen title="Trades">
      <TradesOverview
        segment={route.params?.segment ?? 'received'}
        onSegmentChange={segment => navigation.setParams({ segment })}
        onOpenOffer={openOffer}
        onOpenTrade={openTrade}
        onFindShoes={() => navigation.navigate('Search')}
      />
    </TabScreen>
  );
}
