import type { ReactElement } from 'react';
import type { AddressInput } from '../../../core/api/generated/types';
import { TitleBlock } from '../../../ui/components/TitleBlock';
import { formatUsername } from '../../../ui/format/text';
import { AddressForm } from '../../account/components/AddressForm';
import { addressHeldParcel } from '../inspections.service';
import { useInspectionMutation } from '../useInspection';
import type { OutboundParcelProps } from './InspectionQueryView';

export function HeldParcelAddressForm({
  inspection,
  parcel,
  onSaved,
}: OutboundParcelProps & { onSaved(): void }): ReactElement {
  const saveAddress = useInspectionMutation({
    mutationFn: (api, address: AddressInput) =>
      addressHeldParcel(api, { tradeId: inspection.id, userId: parcel.trader.id }, address),
    successMessage: 'Address saved',
    errorDisplay: 'inline',
  });
  return (
    <AddressForm
      initialAddress={parcel.address}
      submitLabel="Save address"
      onSubmit={address => saveAddress.mutateAsync(address).then(() => onSaved())}
    >
      <TitleBlock
        title="Where should it go?"
        message={`Enter an address only if ${formatUsername(parcel.trader.username)} gave it to support. They can also confirm one in the app.`}
      />
    </AddressForm>
  );
}
