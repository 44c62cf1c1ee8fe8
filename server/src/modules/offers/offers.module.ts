import type { AppModule } from '../AppModule.js';
import { expireOverdueOffers } from './offerExpiry.service.js';
import { offerRoutes } from './offers.routes.js';
import { MAX_CASH_CENTS, MAX_PAIRS_PER_SIDE, OFFER_LIFETIME_HOURS } from './offers.rules.js';

export const offersModule: AppModule = {
  name: 'offers',
  routes: offerRoutes,
  jobs: [expireOverdueOffers],
  constants: { MAX_PAIRS_PER_SIDE, MAX_CASH_CENTS, OFFER_LIFETIME_HOURS },
};
