import type { ReactElement } from 'react';
import { formatExactAmount } from '../format/money';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface AmountRowProps {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

/** One line of a price breakdown. */
export function AmountRow({ label, amountCents, isTotal }: AmountRowProps): ReactElement {
  const amount = formatExactAmount(amountCents);
  return (
    <Row accessible aria-label={`${label}: ${amount}`} gap={12}>
      <Column flex={1}>
        <Text variant={isTotal ? 'bodyStrong' : 'body'} colour={isTotal ? 'text' : 'secondaryText'}>
          {label}
        </Text>
      </Column>
      <Text variant={isTotal ? 'heading' : 'bodyStrong'}>{amount}</Text>
    </Row>
  );
}
