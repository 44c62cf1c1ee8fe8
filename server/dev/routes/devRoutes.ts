import type { RouteDefinition } from '../../src/http/route.js';
import type { StandIns } from '../standIns/standIns.js';
import { createClockRoutes } from './clock.routes.js';
import { eventRoutes } from './events.routes.js';
import { loginRoutes } from './logins.routes.js';
import { createMailboxRoutes } from './mailbox.routes.js';
import { createPaymentRoutes } from './payments.routes.js';
import { createProviderFaultRoutes } from './providerFaults.routes.js';
import { sessionRoutes } from './sessions.routes.js';
import { createShipmentRoutes } from './shipments.routes.js';
import { createSupportRoutes } from './support.routes.js';

export function createDevRoutes(standIns: StandIns): RouteDefinition[] {
  return [
    ...sessionRoutes,
    ...loginRoutes,
    ...eventRoutes,
    ...createMailboxRoutes(standIns),
    ...createClockRoutes(standIns),
    ...createPaymentRoutes(standIns),
    ...createShipmentRoutes(standIns),
    ...createSupportRoutes(standIns),
    ...createProviderFaultRoutes(standIns),
  ];
}
