import type { ReactElement } from 'react';
import type { Trade } from '../../../core/api/generated/types';
import { Skeleton, SkeletonBlock } from '../../../ui/components/Skeleton';
import { TitleBlock } from '../../../ui/components/TitleBlock';
import { CONTROL_HEIGHT } from '../../../ui/tokens';
import { AddressForm } from '../../account/components/AddressForm';
import { useCurrentUser } from '../../account/useAccount';
import { useChangeTradeAddress } from '../useTrade';

export function TradeAddressSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="75%" height={30} />
      {Array.from({ length: 5 }, (_, index) => (
        <SkeletonBlock key={index} height={CONTROL_HEIGHT} />
      ))}
    </Skeleton>
  );
}

interface TradeAddressFormProps {
  trade: Trade;
  onSaved(): void;
}

export function TradeAddressForm({ trade, onSaved }: TradeAddressFormProps): ReactElement {
  const user = useCurrentUser();
  const changeAddress = useChangeTradeAddress(trade.id);
  return (
    <AddressForm
      initialAddress={trade.address ?? user.address}
      submitLabel="Ship to this address"
      onSubmit={address => changeAddress.mutateAsync(address).then(() => onSaved())}
    >
      <TitleBlock
        title="Where should it go?"
        message={`This is for trade ${trade.code} only. The other trader never sees it.`}
      />
    </AddressForm>
  );
}
