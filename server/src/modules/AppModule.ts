import type { RouteDefinition } from '../http/route.js';
import type { OutboxHandlers } from '../jobs/Outbox.js';
import type { Job } from '../jobs/scheduler.js';

export interface AppModule {
  /** The OpenAPI tag of the module's routes. */
  name: string;
  routes: RouteDefinition[];
  jobs?: Job[];
  outboxHandlers?: OutboxHandlers;
  /** Limits and lists published in openapi.json, from which the app's constants are generated. */
  constants?: Record<string, unknown>;
}
