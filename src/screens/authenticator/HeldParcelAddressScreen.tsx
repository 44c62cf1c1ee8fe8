import type { ReactElement } from 'react';
import { HeldParcelAddressForm } from '../../features/inspections/components/HeldParcelAddressForm';
import { OutboundParcelQueryView } from '../../features/inspections/components/InspectionQueryView';
import { Screen } from '../../ui/components/Screen';
import type { AuthenticatorScreenProps } from './routes';

export function HeldParcelAddressScreen({
  navigation,
  route,
}: AuthenticatorScreenProps<'HeldParcelAddress'>): ReactElement {
  return (
    <Screen title="Held parcel" onBack={navigation.goBack}>
      <OutboundParcelQueryView {...route.params}>
        {props => <HeldParcelAddressForm {...props} onSaved={navigation.goBack} />}
      </OutboundParcelQueryView>
    </Screen>
  );
}
