import type { AppModule } from '../AppModule.js';
import { catalogueRoutes } from './catalogue.routes.js';
import { SHOE_LIMITS } from './catalogue.schemas.js';
import {
  DEFAULT_WOMEN_SIZE_OFFSET,
  SIZE_SUFFIXES,
  SIZES_BY_CATEGORY,
  WOMEN_SIZE_OFFSETS,
} from './sizes.rules.js';

export const catalogueModule: AppModule = {
  name: 'catalogue',
  routes: catalogueRoutes,
  constants: {
    DEFAULT_WOMEN_SIZE_OFFSET,
    SHOE_LIMITS,
    SIZE_SUFFIXES,
    SIZES_BY_CATEGORY,
    WOMEN_SIZE_OFFSETS,
  },
};
