import type { AppModule } from '../AppModule.js';
import { linkRoutes } from './links.routes.js';

export const linksModule: AppModule = { name: 'links', routes: linkRoutes };
