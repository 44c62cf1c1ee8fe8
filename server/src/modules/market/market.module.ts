import type { AppModule } from '../AppModule.js';
import { ESTIMATE_TRADE_COUNT, MIN_ESTIMATE_TRADE_COUNT } from './estimates.rules.js';
import { marketRoutes } from './market.routes.js';

export const marketModule: AppModule = {
  name: 'market',
  routes: marketRoutes,
  constants: { ESTIMATE_TRADE_COUNT, MIN_ESTIMATE_TRADE_COUNT },
};
