import type { ReactElement } from 'react';
import type { ClosetSummary } from '../../../core/api/generated/types';
import { Chip, ChipScroller } from '../../../ui/components/Chip';
import { FilterDropdown } from '../../../ui/components/FilterDropdown';
import { OptionSheet, type SheetOption } from '../../../ui/components/OptionSheet';
import { useSheet } from '../../../ui/components/Sheet';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { CONDITION_OPTIONS, WILLINGNESS_OPTIONS } from '../closet.messages';
import type { ClosetFilters } from '../closet.service';

/** The default order has no value, so the default view has one cache key. */
const SORT_OPTIONS: SheetOption<ClosetFilters['sort']>[] = [
  { value: undefined, label: 'Newest' },
  { value: 'value', label: 'Highest value' },
  { value: 'name', label: 'Name' },
];

export interface ClosetFilterProps {
  summary: ClosetSummary;
  filters: ClosetFilters;
  onChangeFilters(filters: ClosetFilters): void;
}

export function ClosetFilterBar({
  summary,
  filters,
  onChangeFilters,
}: ClosetFilterProps): ReactElement {
  const sortSheet = useSheet();
  const updateFilters = (changes: ClosetFilters): void =>
    onChangeFilters({ ...filters, ...changes });
  const sizeOptions = summary.sizes.map(size => {
    const label = formatSizeWithScale(size.sizeUS, size.sizeCategory);
    return { value: label, label, size };
  });

  function selectSize(label: string | undefined): void {
    const size = sizeOptions.find(option => option.label === label)?.size;
    updateFilters({ sizeUS: size?.sizeUS, sizeCategory: size?.sizeCategory });
  }

  return (
    <>
      <ChipScroller>
        <Chip
          icon="sort"
          label={SORT_OPTIONS.find(option => option.value === filters.sort)?.label ?? 'Sort'}
          onPress={sortSheet.openSheet}
        />
        <FilterDropdown
          label="Brand"
          clearLabel="All brands"
          options={summary.brands.map(brand => ({ value: brand, label: brand }))}
          value={filters.brand}
          onChange={brand => updateFilters({ brand })}
        />
        <FilterDropdown
          label="Size"
          clearLabel="All sizes"
          options={sizeOptions}
          value={
            filters.sizeUS && filters.sizeCategory
              ? formatSizeWithScale(filters.sizeUS, filters.sizeCategory)
              : undefined
          }
          onChange={selectSize}
        />
        <FilterDropdown
          label="Condition"
          clearLabel="Any condition"
          options={CONDITION_OPTIONS}
          value={filters.condition}
          onChange={condition => updateFilters({ condition })}
        />
        <FilterDropdown
          label="Willingness"
          clearLabel="Any willingness"
          options={WILLINGNESS_OPTIONS}
          value={filters.willingness}
          onChange={willingness => updateFilters({ willingness })}
        />
      </ChipScroller>
      <OptionSheet
        controller={sortSheet}
        title="Sort by"
        options={SORT_OPTIONS}
        value={filters.sort}
        onChange={sort => updateFilters({ sort })}
      />
    </>
  );
}
