import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/components/Button';
import { ChipScroller } from '../../../ui/components/Chip';
import { Column, Row, Section } from '../../../ui/components/Layout';

interface RecentSearchChipsProps {
  queries: string[];
  onSelect(query: string): void;
  onClear(): void;
}

export function RecentSearchChips({
  queries,
  onSelect,
  onClear,
}: RecentSearchChipsProps): ReactElement {
  return (
    <Column>
      <Row>
        <Section title="Recent searches" flex={1} />
        <Button
          label="Clear"
          aria-label="Clear recent searches"
          variant="plain"
          isCompact
          style={styles.clearButton}
          onPress={onClear}
        />
      </Row>
      <ChipScroller>
        {queries.map(query => (
          <Button
            key={query}
            label={query}
            icon="history"
            variant="muted"
            isCompact
            onPress={() => onSelect(query)}
          />
        ))}
      </ChipScroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  clearButton: { paddingRight: 0 },
});
