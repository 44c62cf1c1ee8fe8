import type { ReactElement } from 'react';
import { DispatchForm } from '../../features/inspections/components/DispatchForm';
import { OutboundParcelQueryView } from '../../features/inspections/components/InspectionQueryView';
import { Screen } from '../../ui/components/Screen';
import type { AuthenticatorScreenProps } from './routes';

export function DispatchScreen({
  navigation,
  route,
}: AuthenticatorScreenProps<'Dispatch'>): ReactElement {
  return (
    <Screen title="Dispatch" onBack={navigation.goBack}>
      <OutboundParcelQueryView {...route.params}>
        {props => <DispatchForm {...props} onDispatched={navigation.goBack} />}
      </OutboundParcelQueryView>
    </Screen>
  );
}
