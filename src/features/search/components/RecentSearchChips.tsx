import type { ReactElement } from 'react';
import { Button } from '../../../ui/components/Button';
import { ChipScroller } from '../../../ui/components/Chip';
import { Section } from '../../../ui/components/Layout';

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
    <Section title="Recent searches">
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
        <Button
          label="Clear"
          aria-label="Clear recent searches"
          variant="plain"
          isCompact
          onPress={onClear}
        />
      </ChipScroller>
    </Section>
  );
}
