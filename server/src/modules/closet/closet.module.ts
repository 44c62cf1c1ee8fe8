import type { AppModule } from '../AppModule.js';
import { closetRoutes } from './closet.routes.js';
import {
  LISTING_FIELDS,
  MAX_BULK_PAIR_COUNT,
  MAX_FLAW_NOTE_LENGTH,
  MAX_PHOTOS_PER_PAIR,
  MAX_WANTED_BY_COUNT,
  WILLINGNESS,
} from './closet.rules.js';

export const closetModule: AppModule = {
  name: 'closet',
  routes: closetRoutes,
  constants: {
    LISTING_FIELDS,
    MAX_BULK_PAIR_COUNT,
    MAX_FLAW_NOTE_LENGTH,
    MAX_PHOTOS_PER_PAIR,
    MAX_WANTED_BY_COUNT,
    WILLINGNESS,
  },
};
