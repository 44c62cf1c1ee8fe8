import pLimit from 'p-limit';
import type { AppContext } from '../context.js';
import type { OutboxTaskRow } from '../db/schema/infrastructure.js';
import { KeyedMutex } from '../KeyedMutex.js';
import { HOUR_MS, SECOND_MS } from '../time.js';
import {
  deleteTask,
  findNextDueTask,
  listDueGroupIds,
  rescheduleTask,
  saveOutboxTask,
  type NewOutboxTask,
} from './outbox.repository.js';

/**
 * Calls a provider and commits the result. It runs at least once, so it must be idempotent. If it
 * throws, the task is retried with exponential backoff.
 */
export type OutboxHandler = (context: AppContext, task: OutboxTaskRow) => Promise<void>;

/** Handlers by task kind. */
export type OutboxHandlers = Record<string, OutboxHandler>;

const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const MAX_CONCURRENT_GROUPS = 8;

/** Ends a group's turn, so that a long chain of tasks cannot delay the groups enqueued after it. */
export const MAX_TASKS_PER_DRAIN = 100;

/** Keeps network calls out of transactions: the intent commits first, and the call follows. */
export class Outbox {
  private readonly mutex = new KeyedMutex();
  private readonly concurrencyLimit = pLimit(MAX_CONCURRENT_GROUPS);

  constructor(
    private readonly getContext: () => AppContext,
    private readonly handlers: OutboxHandlers,
  ) {}

  /** Call inside the transaction that writes the task's subject. */
  enqueueTask(task: NewOutboxTask): void {
    const { db, clock } = this.getContext();
    saveOutboxTask(db, task, clock.getTime());
  }

  /** Runs the group's due tasks now, for a request whose response should include their results. */
  drainGroup(groupId: string): Promise<void> {
    const { db, clock } = this.getContext();
    return this.mutex.runExclusively(groupId, async () => {
      const startTime = clock.getTime();
      for (let taskCount = 0; taskCount < MAX_TASKS_PER_DRAIN; taskCount++) {
        const task = findNextDueTask(db, groupId, clock.getTime());
        // A retry that falls due during this drain waits for the next, so slow failures cannot loop.
        if (!task || (task.attemptCount > 0 && task.nextAttemptAt > startTime)) {
          return;
        }
        await this.runTask(task);
      }
    });
  }

  async drainDueGroups(): Promise<void> {
    const { db, clock } = this.getContext();
    await this.concurrencyLimit.map(listDueGroupIds(db, clock.getTime()), groupId =>
      this.drainGroup(groupId),
    );
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitUntilIdle();
  }

  private async runTask(task: OutboxTaskRow): Promise<void> {
    const context = this.getContext();
    try {
      const handler = this.handlers[task.kind];
      if (!handler) {
        throw new Error(`No outbox handler is registered for kind "${task.kind}"`);
      }
      await handler(context, task);
      await context.transactions.runInBatch(() => deleteTask(context.db, task));
    } catch (error) {
      const retryDelay = Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** task.attemptCount,
        MAX_RETRY_DELAY_MS,
      );
      rescheduleTask(context.db, task, context.clock.getTime() + retryDelay);
      context.logger.warn({ err: error, task }, 'Outbox task failed');
    }
  }
}
