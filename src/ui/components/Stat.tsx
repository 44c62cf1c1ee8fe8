import type { ReactElement } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export function Stat({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible aria-label={`${label}: ${value}`} gap={2}>
      <Text variant="overline" colour="secondaryText">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </Column>
  );
}
