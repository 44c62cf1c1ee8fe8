import type { ReactElement } from 'react';
import { AddressForm } from '../../features/account/components/AddressForm';
import { useCurrentUser, useSaveAddress } from '../../features/account/useAccount';
import { Screen } from '../../ui/components/Screen';
import { TitleBlock } from '../../ui/components/TitleBlock';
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
        <TitleBlock
          title="Where do we ship to?"
          message="Other traders never see it. To redirect a trade you’ve already paid for, change the address on that trade."
        />
      </AddressForm>
    </Screen>
  );
}
