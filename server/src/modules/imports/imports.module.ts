import type { AppModule } from '../AppModule.js';
import { exportRoutes } from './export.routes.js';
import { importRoutes } from './imports.routes.js';
import {
  IMPORT_DEFAULTS,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_QUANTITY,
  MAX_IMPORT_ROWS,
} from './imports.rules.js';

export const importsModule: AppModule = {
  name: 'imports',
  routes: [...importRoutes, ...exportRoutes],
  constants: { IMPORT_DEFAULTS, MAX_IMPORT_BYTES, MAX_IMPORT_QUANTITY, MAX_IMPORT_ROWS },
};
