import { setTimeout } from 'node:timers/promises';
import type { AppContext } from '../context.js';
import { SECOND_MS } from '../time.js';

/** Applies stored deadlines against `context.clock`. It opens its own transactions. */
export type Job = (context: AppContext) => void | Promise<void>;

export interface Scheduler {
  /** Resolves once the running job and outbox tasks have finished. */
  stopScheduling(): Promise<void>;
}

const JOB_INTERVAL_MS = 30 * SECOND_MS;
const OUTBOX_INTERVAL_MS = SECOND_MS;

const drainOutbox: Job = context => context.outbox.drainDueGroups();

async function runEachJob(context: AppContext, jobs: Job[]): Promise<void> {
  for (const job of jobs) {
    try {
      await job(context);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'Job failed');
    }
  }
}

export function runJobs(context: AppContext, jobs: Job[]): Promise<void> {
  return runEachJob(context, [...jobs, drainOutbox]);
}

export function startScheduler(context: AppContext, jobs: Job[]): Scheduler {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function repeatJobs(repeatedJobs: Job[], intervalMs: number): Promise<void> {
    while (!signal.aborted) {
      await runEachJob(context, repeatedJobs);
      // The timer rejects only when `signal` aborts, which also ends the loop.
      await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = [repeatJobs(jobs, JOB_INTERVAL_MS), repeatJobs([drainOutbox], OUTBOX_INTERVAL_MS)];
  return {
    async stopScheduling() {
      abortController.abort();
      await Promise.all(loops);
      await context.outbox.waitUntilIdle();
    },
  };
}
