import { useState, type ReactElement } from 'react';
import { Button } from '../../../ui/components/Button';
import { EmptyState } from '../../../ui/components/EmptyState';
import { Toolbar } from '../../../ui/components/Screen';
import { SearchField } from '../../../ui/components/SearchField';
import { SegmentedControl, type Segment } from '../../../ui/components/SegmentedControl';
import { useDebouncedValue } from '../../../ui/hooks/useDebouncedValue';
import { useIsKeyboardVisible } from '../../../ui/hooks/useIsKeyboardVisible';
import type { ShoeFilters } from '../../catalogue/catalogue.service';
import { ShoeResults } from '../../catalogue/components/ShoeResults';
import { SHOE_SEARCH_FIELD } from '../../catalogue/components/ShoeSearchList';
import { findSize } from '../../catalogue/sizes';
import { CollectorSearchResults } from '../../social/components/CollectorSearchResults';
import type { SearchScope } from '../recentSearches';
import { useRecentSearches } from '../useRecentSearches';
import { RecentSearchChips } from './RecentSearchChips';
import { ShoeFilterBar } from './ShoeFilterBar';

const SCOPE_SEGMENTS: Segment<SearchScope>[] = [
  { value: 'shoes', label: 'Shoes' },
  { value: 'collectors', label: 'Collectors' },
];

const FIELDS_BY_SCOPE = {
  shoes: SHOE_SEARCH_FIELD,
  collectors: { label: 'Search collectors', placeholder: 'Username' },
};

interface SearchPanelProps {
  scope: SearchScope;
  onChangeScope(scope: SearchScope): void;
  /** `sizeUS` is the size filter's value. */
  onOpenShoe(shoeId: string, sizeUS: number | undefined): void;
  onOpenMember(userId: string): void;
  onAddUnlistedShoe(query: string): void;
}

/** A search is recorded when the member submits it or opens one of its results. */
export function SearchPanel({
  scope,
  onChangeScope,
  onOpenShoe,
  onOpenMember,
  onAddUnlistedShoe,
}: SearchPanelProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<ShoeFilters>({});
  const { queries, recordSearch, clearSearches } = useRecentSearches(scope);
  const query = searchText.trim();
  const debouncedQuery = useDebouncedValue(query);
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasFilters = filters.brand !== undefined || filters.sizeUS !== undefined;

  // Unused filters give their space to the results while the keyboard is open.
  const filterBar = (hasFilters || !isKeyboardVisible) && (
    <ShoeFilterBar filters={filters} onChange={setFilters} />
  );
  const recentSearches = query === '' && queries.length > 0 && (
    <RecentSearchChips queries={queries} onSelect={setSearchText} onClear={clearSearches} />
  );
  const filteredEmptyState = (
    <EmptyState
      isCompact
      title="Nothing with these filters"
      message={
        filters.sizeUS
          ? 'Nobody is trading a match in this size right now.'
          : `We found no match from ${filters.brand}.`
      }
    >
      <Button label="Clear filters" onPress={() => setFilters({})} />
    </EmptyState>
  );

  return (
    <>
      <Toolbar>
        <SegmentedControl
          label="Search for"
          segments={SCOPE_SEGMENTS}
          value={scope}
          onChange={onChangeScope}
        />
        <SearchField
          {...FIELDS_BY_SCOPE[scope]}
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={() => recordSearch(query)}
        />
        {scope === 'shoes' ? filterBar : recentSearches}
      </Toolbar>
      {scope === 'shoes' ? (
        <ShoeResults
          searchText={searchText}
          filters={filters}
          header={recentSearches}
          emptyState={hasFilters ? filteredEmptyState : undefined}
          onOpenShoe={shoe => {
            recordSearch(query);
            onOpenShoe(shoe.id, findSize(shoe.sizeCategory, filters.sizeUS));
          }}
          onAddUnlistedShoe={onAddUnlistedShoe}
        />
      ) : (
        <CollectorSearchResults
          query={debouncedQuery}
          onOpenMember={userId => {
            recordSearch(query);
            onOpenMember(userId);
          }}
        />
      )}
    </>
  );
}
