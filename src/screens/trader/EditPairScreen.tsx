import type { ReactElement } from 'react';
import { EditPairForm } from '../../features/closet/components/EditPairForm';
import { PairFormSkeleton } from '../../features/closet/components/PairForm';
import { PairQueryView } from '../../features/closet/components/PairQueryView';
import { usePairDetail } from '../../features/closet/useCloset';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function EditPairScreen({ navigation, route }: TraderScreenProps<'EditPair'>): ReactElement {
  const query = usePairDetail(route.params.itemId);
  return (
    <Screen title="Edit pair" onBack={navigation.goBack}>
      <PairQueryView query={query} skeleton={<PairFormSkeleton />} onBack={navigation.goBack}>
        {pair => <EditPairForm pair={pair} onSaved={navigation.goBack} />}
      </PairQueryView>
    </Screen>
  );
}
