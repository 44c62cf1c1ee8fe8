import { useCallback, type ReactElement } from 'react';
import type { ClosetItem } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { PagedList } from '../../../ui/components/PagedList';
import { GridSkeleton } from '../../../ui/components/Skeleton';
import type { ClosetView } from '../useClosetView';
import type { PairSelection } from '../usePairSelection';
import { ClosetHeader, ClosetHeaderSkeleton } from './ClosetHeader';
import { PairTile } from './PairTile';
import { SelectionActions } from './SelectionActions';

function getItemId(item: ClosetItem): string {
  return item.id;
}

interface ClosetGridProps {
  view: ClosetView;
  selection: PairSelection;
  /** Must be stable, or every cell re-renders with the grid. */
  onOpenPair(item: ClosetItem): void;
  onAddPair(): void;
  onImport(): void;
}

export function ClosetGrid({
  view,
  selection,
  onOpenPair,
  onAddPair,
  onImport,
}: ClosetGridProps): ReactElement {
  const { summary } = view;
  const { selectedIds, toggleItem } = selection;
  const renderItem = useCallback(
    (item: ClosetItem) => (
      <PairTile
        item={item}
        isSelected={selectedIds?.includes(item.id)}
        onPress={selectedIds ? toggleItem : onOpenPair}
        onLongPress={toggleItem}
      />
    ),
    [selectedIds, toggleItem, onOpenPair],
  );

  const emptyState = view.isFiltered ? (
    <EmptyState
      isCompact
      title="No pairs match"
      message="Nothing in your Closet fits this search or filter."
    >
      <Button label="Show all pairs" variant="secondary" onPress={view.clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      title="Start with one pair"
      message="Add what you own and we’ll find collectors who want it."
    >
      <Button label="Add a pair" onPress={onAddPair} />
      <Button label="Import a spreadsheet" variant="secondary" onPress={onImport} />
    </EmptyState>
  );

  return (
    <>
      <PagedList
        query={view.itemsQuery}
        columnCount={2}
        getKey={getItemId}
        renderItem={renderItem}
        skeleton={
          <>
            {!summary?.pairCount && <ClosetHeaderSkeleton />}
            <GridSkeleton />
          </>
        }
        emptyState={emptyState}
        header={summary?.pairCount ? <ClosetHeader view={view} summary={summary} /> : undefined}
      />
      <SelectionActions selection={selection} onOpenPair={onOpenPair} />
    </>
  );
}
