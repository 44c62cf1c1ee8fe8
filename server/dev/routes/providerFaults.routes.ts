import { z } from 'zod';
import { defineRoute, type RouteDefinition } from '../../src/http/route.js';
import { FAULTS, PROVIDER_OPERATIONS } from '../standIns/FaultInjector.js';
import type { StandIns } from '../standIns/standIns.js';

export function createProviderFaultRoutes({ faults }: StandIns): RouteDefinition[] {
  return [
    defineRoute({
      method: 'post',
      path: '/dev/provider-faults',
      operationId: 'injectProviderFault',
      summary: 'Apply a fault to the next calls of a provider operation',
      access: 'public',
      body: z.object({
        operation: z.enum(PROVIDER_OPERATIONS),
        fault: z.enum(FAULTS),
        callCount: z.number().int().min(1).max(1000).optional(),
      }),
      response: null,
      handler: ({ body }) => faults.injectFault(body.operation, body.fault, body.callCount),
    }),
    defineRoute({
      method: 'delete',
      path: '/dev/provider-faults',
      operationId: 'clearProviderFaults',
      summary: 'Remove every queued fault',
      access: 'public',
      response: null,
      handler: () => faults.clearFaults(),
    }),
  ];
}
