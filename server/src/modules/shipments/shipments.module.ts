import type { AppModule } from '../AppModule.js';
import { syncShipment } from './labels.service.js';
import { shipmentRoutes } from './shipments.routes.js';

export const shipmentsModule: AppModule = {
  name: 'shipments',
  routes: shipmentRoutes,
  outboxHandlers: { syncShipment },
};
