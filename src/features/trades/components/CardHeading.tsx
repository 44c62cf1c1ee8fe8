import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
    <Row wraps gap={8} justify="space-between">
      <Text role="heading" variant="overline" colour="secondaryText" style={styles.title}>
        {title}
      </Text>
      <Pill {...statusPill} />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
});
