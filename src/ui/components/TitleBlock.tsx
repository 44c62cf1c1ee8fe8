import type { ReactElement, ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

/** The serif headline and supporting sentence that open a screen. */
export function TitleBlock({
  title,
  message,
}: {
  title: string;
  message: ReactNode;
}): ReactElement {
  return (
    <Column gap={6}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text colour="secondaryText">{message}</Text>
    </Column>
  );
}
