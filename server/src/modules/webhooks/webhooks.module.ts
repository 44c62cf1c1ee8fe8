import type { AppModule } from '../AppModule.js';
import { pollTrackedShipments } from './trackingPoll.service.js';
import { webhookRoutes } from './webhooks.routes.js';

export const webhooksModule: AppModule = {
  name: 'webhooks',
  routes: webhookRoutes,
  jobs: [pollTrackedShipments],
};
