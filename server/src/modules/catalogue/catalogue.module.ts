import type { AppModule } from '../AppModule.js';
import { catalogueRoutes } from './catalogue.routes.js';
import { SIZES_BY_CATEGORY } from './sizes.rules.js';

export const catalogueModule: AppModule = {
  name: 'catalogue',
  routes: catalogueRoutes,
  constants: { SIZES_BY_CATEGORY },
};
