import type { AppModule } from '../AppModule.js';
import { cancelOverdueTrades } from './tradeDeadlines.service.js';
import { tradeRoutes } from './trades.routes.js';
import { PAYMENT_WINDOW_HOURS, SHIPPING_WINDOW_DAYS } from './tradeStatus.rules.js';

export const tradesModule: AppModule = {
  name: 'trades',
  routes: tradeRoutes,
  jobs: [cancelOverdueTrades],
  constants: { PAYMENT_WINDOW_HOURS, SHIPPING_WINDOW_DAYS },
};
