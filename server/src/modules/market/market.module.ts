import type { AppModule } from '../AppModule.js';
import { marketRoutes } from './market.routes.js';

export const marketModule: AppModule = { name: 'market', routes: marketRoutes };
