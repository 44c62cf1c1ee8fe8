import type { AppModule } from '../AppModule.js';
import { paymentRoutes } from './payments.routes.js';
import { reconcilePayment } from './reconciliation.service.js';
import { sendPayout, sendRefund } from './transfers.service.js';

export const paymentsModule: AppModule = {
  name: 'payments',
  routes: paymentRoutes,
  outboxHandlers: { reconcilePayment, sendRefund, sendPayout },
};
