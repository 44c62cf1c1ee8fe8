import type { ReactElement } from 'react';
import { AddressForm } from '../../features/account/components/AddressForm';
import { useCurrentUser, useSaveAddress } from '../../features/account/useAccount';
import { Notice } from '../../ui/components/Notice';
import { Screen } from '../../ui/components/Screen';
import type { TraderScreenProps } from './routes';

export function EditAddressScreen({ navigation }: TraderScreenProps<'EditAddress'>): ReactElement {
  const user = useCurrentUser();
  const saveAddress = useSaveAddress();
  return (
    <Screen title="Shipping address" onBack={navigation.goBack}>
      <AddressForm
        initialAddress={user.address}
        submitLabel="Save address"
        onSubmit={address => saveAddress.mutateAsync(address).then(() => navigation.goBack())}
      >
        <Notice
          icon="lock-outline"
          message="Other traders never see your address. To redirect a trade you’ve already paid for, change the address on that trade."
        />
      </AddressForm>
    </Screen>
  );
}
