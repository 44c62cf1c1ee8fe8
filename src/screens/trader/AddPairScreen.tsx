import type { ReactElement } from 'react';
import { AddPairForm } from '../../features/closet/components/AddPairForm';
import { PairFormSkeleton } from '../../features/closet/components/PairForm';
import { useShoeDetail } from '../../features/market/useMarket';
import { QueryView } from '../../ui/components/QueryView';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function AddPairScreen({ navigation, route }: TraderScreenProps<'AddPair'>): ReactElement {
  const shoeQuery = useShoeDetail(route.params.shoeId);
  return (
    <Screen title="Add a pair" onBack={navigation.goBack}>
      <QueryView query={shoeQuery} skeleton={<PairFormSkeleton />}>
        {shoe => (
          <AddPairForm
            shoe={shoe}
            preset={route.params}
            onAdded={() =>
              navigation.popTo('Tabs', { screen: 'Closet', params: { segment: 'closet' } })
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
