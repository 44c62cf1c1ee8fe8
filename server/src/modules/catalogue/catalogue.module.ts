import type { AppModule } from '../AppModule.js';
import { catalogueRoutes } from './catalogue.routes.js';
import { SHOE_LIMITS } from './catalogue.schemas.js';
import { refreshPopularityRanks } from './popularity.service.js';
import { shoeReviewRoutes } from './shoeReview.routes.js';
import {
  DEFAULT_WOMEN_SIZE_OFFSET,
  SIZE_SUFFIXES,
  SIZES_BY_CATEGORY,
  WOMEN_SIZE_OFFSETS,
} from './sizes.rules.js';

export const catalogueModule: AppModule = {
  name: 'catalogue',
  routes: [...catalogueRoutes, ...shoeReviewRoutes],
  jobs: [refreshPopularityRanks],
  constants: {
    DEFAULT_WOMEN_SIZE_OFFSET,
    SHOE_LIMITS,
    SIZE_SUFFIXES,
    SIZES_BY_CATEGORY,
    WOMEN_SIZE_OFFSETS,
  },
};
