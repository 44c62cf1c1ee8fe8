import type { ReactElement, ReactNode } from 'react';
import { QueryView } from '../../src/ui/components/QueryView';
import { Text } from '../../src/ui/components/Text';
import { useDevList } from './useDevRoute';

interface DevListProps<Item> {
  path: string;
  emptyMessage: string;
  children(items: Item[]): ReactNode;
}

export function DevList<Item>({ path, emptyMessage, children }: DevListProps<Item>): ReactElement {
  const query = useDevList<Item>(path);
  return (
    <QueryView query={query} skeleton={<Text colour="secondaryText">Loading…</Text>}>
      {items =>
        items.length > 0 ? children(items) : <Text colour="secondaryText">{emptyMessage}</Text>
      }
    </QueryView>
  );
}
