import type { ClosetItem, Shoe } from '../../core/api/generated/types';
import type { ClosetFilters } from './closet.service';

const STATE_PREDICATES: Record<
  NonNullable<ClosetFilters['state']>,
  (item: ClosetItem) => boolean
> = {
  offerable: item => item.isOfferable,
  requestable: item => item.isRequestable,
  needs_photos: item => item.needsPhotos,
  needs_correction: item => item.inspectionHold === 'needs_correction' && !item.locked,
};

const COMPARATORS: Record<
  NonNullable<ClosetFilters['sort']>,
  (first: ClosetItem, second: ClosetItem) => number
> = {
  newest: (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  value: (first, second) => second.estimatedValueCents - first.estimatedValueCents,
  name: (first, second) => first.shoe.name.localeCompare(second.shoe.name),
};

/** A substring match on the shoe's own fields. Only the server knows nicknames and abbreviations. */
export function matchesSearchText(shoe: Shoe, searchText: string): boolean {
  const shoeText = [shoe.brand, shoe.name, shoe.colourway, shoe.sku].join(' ').toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every(word => shoeText.includes(word));
}

function matchesFilters(item: ClosetItem, filters: ClosetFilters): boolean {
  const { query = '', state } = filters;
  const comparisons = [
    [filters.brand?.toLowerCase(), item.shoe.brand.toLowerCase()],
    [filters.sizeCategory, item.shoe.sizeCategory],
    [filters.sizeUS, item.sizeUS],
    [filters.condition, item.condition],
    [filters.willingness, item.willingness],
  ];
  return (
    comparisons.every(([expected, actual]) => expected === undefined || expected === actual) &&
    (state === undefined || STATE_PREDICATES[state](item)) &&
    matchesSearchText(item.shoe, query)
  );
}

/** Applies the Closet's search, filters and sort order to the pairs saved on the phone. */
export function searchOfflineItems(items: ClosetItem[], filters: ClosetFilters): ClosetItem[] {
  return items
    .filter(item => matchesFilters(item, filters))
    .sort(COMPARATORS[filters.sort ?? 'newest']);
}
