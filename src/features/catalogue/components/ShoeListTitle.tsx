import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Section } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';

/** Labels the values in a list of shoes, which can differ from a size's estimate in shoe detail. */
export function ShoeListTitle({ title }: { title: string }): ReactElement {
  return (
    <Row align="baseline" justify="space-between" wraps style={styles.row}>
      <Section title={title} style={styles.title} />
      <Text variant="caption" colour="secondaryText">
        Catalogue values
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 12 },
  title: { flexShrink: 1 },
});
