import { useCallback, type ReactElement, type ReactNode } from 'react';
import type { Shoe } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Column, Divider } from '../../../ui/components/Layout';
import { PagedList } from '../../../ui/components/PagedList';
import { ListSkeleton } from '../../../ui/components/Skeleton';
import { useDebouncedValue } from '../../../ui/hooks/useDebouncedValue';
import type { ShoeFilters } from '../catalogue.service';
import { useShoeSearch } from '../useShoeSearch';
import { ShoeListTitle } from './ShoeListTitle';
import { ShoeRow } from './ShoeRow';

export interface ShoeResultsProps {
  /** The search field's text, as typed. */
  searchText: string;
  filters?: ShoeFilters;
  header?: ReactNode;
  /** Replaces the default state for no results. */
  emptyState?: ReactElement;
  renderAction?(shoe: Shoe): ReactNode;
  onOpenShoe(shoe: Shoe): void;
  onAddUnlistedShoe?(query: string): void;
}

const FIRST_PAGE_LENGTH = 20;

/** Changes when new results arrive but not with paging, so that they start at the top. */
function getResultsKey(shoes: Shoe[] = []): string {
  return shoes
    .slice(0, FIRST_PAGE_LENGTH)
    .map(shoe => shoe.id)
    .join();
}

/** The shoes that match `searchText`, or popular shoes while it is empty. */
export function ShoeResults({
  searchText,
  filters,
  header,
  emptyState,
  renderAction,
  onOpenShoe,
  onAddUnlistedShoe,
}: ShoeResultsProps): ReactElement {
  const query = useDebouncedValue(searchText.trim());
  const shoes = useShoeSearch({ ...filters, query });
  const renderShoe = useCallback(
    (shoe: Shoe) => (
      <ShoeRow
        shoe={shoe}
        action={renderAction?.(shoe)}
        hasChevron={!renderAction}
        onPress={() => onOpenShoe(shoe)}
      />
    ),
    [renderAction, onOpenShoe],
  );
  const hasRowsOrSkeleton = shoes.data ? shoes.data.length > 0 : !shoes.error && !shoes.isPaused;
  const addUnlistedShoe = onAddUnlistedShoe && (() => onAddUnlistedShoe(searchText.trim()));

  return (
    <PagedList
      key={getResultsKey(shoes.data)}
      query={shoes}
      renderItem={renderShoe}
      getKey={shoe => shoe.id}
      Separator={Divider}
      skeleton={<ListSkeleton />}
      header={
        <Column gap={14}>
          {header}
          {hasRowsOrSkeleton && (
            <ShoeListTitle title={query === '' ? 'Popular shoes' : 'Results'} />
          )}
        </Column>
      }
      footer={
        addUnlistedShoe && query !== '' ? (
          <Button
            label="Not here? Add an unlisted shoe"
            variant="secondary"
            onPress={addUnlistedShoe}
          />
        ) : undefined
      }
      emptyState={
        emptyState ?? (
          <EmptyState
            isCompact
            title="No shoes found"
            message="Try fewer words, or the SKU from the box or size tag."
          >
            {addUnlistedShoe && <Button label="Add an unlisted shoe" onPress={addUnlistedShoe} />}
          </EmptyState>
        )
      }
    />
  );
}
