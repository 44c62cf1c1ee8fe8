import { z } from 'zod';
import { defineRoute, type RouteDefinition } from '../../src/http/route.js';
import { runJobs } from '../../src/jobs/scheduler.js';
import { jobs } from '../../src/modules/registry.js';
import { formatTimestamp, HOUR_MS } from '../../src/time.js';
import type { StandIns } from '../standIns/standIns.js';

export function createClockRoutes({ clock }: StandIns): RouteDefinition[] {
  return [
    defineRoute({
      method: 'post',
      path: '/dev/clock',
      operationId: 'advanceClock',
      summary: 'Advance the clock, then run due jobs',
      access: 'public',
      body: z.object({ advanceHours: z.number().min(0).max(100_000) }),
      response: z.object({ now: z.string() }),
      managesTransactions: true,
      async handler({ context, body }) {
        clock.advanceTime(body.advanceHours * HOUR_MS);
        await runJobs(context, jobs);
        return { now: formatTimestamp(clock.getTime()) };
      },
    }),
  ];
}
