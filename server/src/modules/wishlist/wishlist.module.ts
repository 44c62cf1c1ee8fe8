import type { AppModule } from '../AppModule.js';
import { MATCH_ALERT_TASK, purgeSentMatchAlerts, sendMatchAlerts } from './matchAlerts.service.js';
import { wishlistRoutes } from './wishlist.routes.js';
import { MAX_WISHLIST_SIZES } from './wishlist.rules.js';

export const wishlistModule: AppModule = {
  name: 'wishlist',
  routes: wishlistRoutes,
  jobs: [purgeSentMatchAlerts],
  outboxHandlers: { [MATCH_ALERT_TASK]: sendMatchAlerts },
  constants: { MAX_WISHLIST_SIZES },
};
