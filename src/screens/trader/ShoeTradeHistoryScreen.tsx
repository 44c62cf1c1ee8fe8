import type { ReactElement } from 'react';
import { PastTradeList, PastTradesSkeleton } from '../../features/market/components/PastTradeList';
import { useShoeDetail } from '../../features/market/useMarket';
import { QueryView } from '../../ui/components/QueryView';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function ShoeTradeHistoryScreen({
  navigation,
  route,
}: TraderScreenProps<'ShoeTradeHistory'>): ReactElement {
  const { shoeId } = route.params;
  const detailQuery = useShoeDetail(shoeId);
  return (
    <Screen title="Trade history" onBack={navigation.goBack}>
      <QueryView query={detailQuery} skeleton={<PastTradesSkeleton />}>
        {detail => (
          <PastTradeList
            detail={detail}
            onSeeOwners={() => navigation.push('ShoeOwners', { shoeId })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
