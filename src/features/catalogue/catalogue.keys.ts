export const catalogueKeys = {
  brands: ['catalogue', 'brands'] as const,
};
