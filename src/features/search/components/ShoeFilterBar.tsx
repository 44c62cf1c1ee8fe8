import type { ReactElement } from 'react';
import { SIZES_BY_CATEGORY } from '../../../core/api/generated/constants';
import { ChipScroller } from '../../../ui/components/Chip';
import { FilterDropdown, type FilterOption } from '../../../ui/components/FilterDropdown';
import { useCurrentUser } from '../../account/useAccount';
import type { ShoeFilters } from '../../catalogue/catalogue.service';
import { formatSizeWithScale } from '../../catalogue/sizes';
import { useBrands } from '../../catalogue/useBrands';

interface ShoeFilterBarProps {
  filters: ShoeFilters;
  onChange(filters: ShoeFilters): void;
}

/** The member's own size comes first. */
function listSizeOptions(mySizeUS: number | null): FilterOption<number>[] {
  const options = SIZES_BY_CATEGORY.men.map(value => ({
    value,
    label: formatSizeWithScale(value, 'men'),
  }));
  return [
    ...options
      .filter(({ value }) => value === mySizeUS)
      .map(({ value, label }) => ({ value, label: `${label} · my size` })),
    ...options.filter(({ value }) => value !== mySizeUS),
  ];
}

export function ShoeFilterBar({ filters, onChange }: ShoeFilterBarProps): ReactElement {
  const user = useCurrentUser();
  const { data: brands = [] } = useBrands();
  return (
    <ChipScroller>
      <FilterDropdown
        label="Brand"
        clearLabel="All brands"
        options={brands.map(brand => ({ value: brand, label: brand }))}
        value={filters.brand}
        onChange={brand => onChange({ ...filters, brand })}
      />
      <FilterDropdown
        label="Available in size"
        clearLabel="Any size"
        options={listSizeOptions(user.sizeUS)}
        value={filters.sizeUS}
        onChange={sizeUS => onChange({ ...filters, sizeUS })}
      />
    </ChipScroller>
  );
}
