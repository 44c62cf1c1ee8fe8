import type { ShoeSearch } from './catalogue.service';

export const catalogueKeys = {
  brands: ['catalogue', 'brands'] as const,
  submissions: ['catalogue', 'submissions'] as const,
  search: (search: ShoeSearch) => ['catalogue', 'search', search] as const,
};
