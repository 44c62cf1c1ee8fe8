import type { RouteDefinition } from '../../src/http/route.js';
import type { StandIns } from '../standIns/standIns.js';
import { createClockRoutes } from './clock.routes.js';
import { createMailboxRoutes } from './mailbox.routes.js';
import { sessionRoutes } from './sessions.routes.js';

export function createDevRoutes(standIns: StandIns): RouteDefinition[] {
  return [...sessionRoutes, ...createMailboxRoutes(standIns), ...createClockRoutes(standIns)];
}
