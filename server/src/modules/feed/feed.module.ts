import type { AppModule } from '../AppModule.js';
import { feedRoutes } from './feed.routes.js';
import { TRENDING_WINDOW_DAYS } from './feed.rules.js';
import { purgeTrendingTrades } from './trending.service.js';

export const feedModule: AppModule = {
  name: 'feed',
  routes: feedRoutes,
  jobs: [purgeTrendingTrades],
  constants: { TRENDING_WINDOW_DAYS },
};
