import type { AppModule } from '../AppModule.js';
import { socialRoutes } from './social.routes.js';

export const socialModule: AppModule = { name: 'social', routes: socialRoutes };
