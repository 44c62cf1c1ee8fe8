import type { ReactElement } from 'react';
import type { Address } from '../../../core/api/generated/types';
import { Column } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';

export function AddressLines({ address }: { address: Address }): ReactElement {
  const { name, line1, line2, city, state, postalCode } = address;
  return (
    <Column accessible>
      <Text variant="bodyStrong">{name}</Text>
      <Text variant="caption" colour="secondaryText">
        {[line1, line2, city, `${state} ${postalCode}`].filter(Boolean).join(', ')}
      </Text>
    </Column>
  );
}
