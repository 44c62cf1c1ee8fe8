import type { AppModule } from '../AppModule.js';
import { exportRoutes } from './export.routes.js';

export const importsModule: AppModule = { name: 'imports', routes: exportRoutes };
