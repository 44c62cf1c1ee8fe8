import type { ReactElement } from 'react';
import type { StatusPill } from '../../../core/api/generated/types';
import { Row } from '../../../ui/components/Layout';
import { Pill } from '../../../ui/components/Pill';
import { Text } from '../../../ui/components/Text';

interface CardHeadingProps {
  title: string;
  statusPill: StatusPill;
}

export function CardHeading({ title, statusPill }: CardHeadingProps): ReactElement {
  return (
    <Row wraps gap={10} justify="space-between">
      <Text role="heading" variant="overline" colour="secondaryText">
        {title}
      </Text>
      <Pill {...statusPill} />
    </Row>
  );
}
