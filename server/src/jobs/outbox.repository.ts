import { and, eq, lte, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../db/database.js';
import { outboxTasks, type OutboxTaskRow } from '../db/schema/infrastructure.js';

export type NewOutboxTask = Pick<OutboxTaskRow, 'kind' | 'subjectId' | 'groupId'>;

// REPLACE assigns a new sequence, so a task enqueued again while it runs survives that run's delete.
const replaceTask = memoisePerDatabase(db =>
  db.$client.prepare<[string, string, string, number]>(
    'REPLACE INTO outbox_tasks (kind, subject_id, group_id, next_attempt_at) VALUES (?, ?, ?, ?)',
  ),
);

export function saveOutboxTask(db: Database, task: NewOutboxTask, nextAttemptAt: number): void {
  replaceTask(db).run(task.kind, task.subjectId, task.groupId, nextAttemptAt);
}

const selectNextDueTask = memoisePerDatabase(db =>
  db
    .select()
    .from(outboxTasks)
    .where(
      and(
        eq(outboxTasks.groupId, sql.placeholder('groupId')),
        lte(outboxTasks.nextAttemptAt, sql.placeholder('now')),
      ),
    )
    .orderBy(outboxTasks.sequence)
    .prepare(),
);

export function findNextDueTask(
  db: Database,
  groupId: string,
  now: number,
): OutboxTaskRow | undefined {
  return selectNextDueTask(db).get({ groupId, now });
}

export function listDueGroupIds(db: Database, now: number): string[] {
  return db
    .selectDistinct({ groupId: outboxTasks.groupId })
    .from(outboxTasks)
    .where(lte(outboxTasks.nextAttemptAt, now))
    .all()
    .map(row => row.groupId);
}

export function rescheduleTask(db: Database, task: OutboxTaskRow, nextAttemptAt: number): void {
  db.update(outboxTasks)
    .set({ attemptCount: task.attemptCount + 1, nextAttemptAt })
    .where(eq(outboxTasks.sequence, task.sequence))
    .run();
}

const deleteBySequence = memoisePerDatabase(db =>
  db.$client.prepare<[number]>('DELETE FROM outbox_tasks WHERE sequence = ?'),
);

export function deleteTask(db: Database, task: OutboxTaskRow): void {
  deleteBySequence(db).run(task.sequence);
}
