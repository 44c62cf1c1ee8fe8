import type { AppModule } from '../AppModule.js';
import { MATCH_ALERT_TASK, purgeSentMatchAlerts, sendMatchAlerts } from './matchAlerts.service.js';
import { MAX_WISHLIST_SIZES } from './wishlist.rules.js';

export const wishlistModule: AppModule = {
  name: 'wishlist',
  routes: [],
  jobs: [purgeSentMatchAlerts],
  outboxHandlers: { [MATCH_ALERT_TASK]: sendMatchAlerts },
  constants: { MAX_WISHLIST_SIZES },
};
