import { expect, it, vi } from 'vitest';
import { createTestServer } from '../../../test/testServer.js';
import { MINUTE_MS } from '../../time.js';
import { MAX_TASKS_PER_DRAIN, Outbox } from '../Outbox.js';

const TASK = { kind: 'example', subjectId: 'subject', groupId: 'group' };

function createOutbox() {
  const { context, standIns } = createTestServer();
  const handler = vi.fn(async () => undefined);
  return {
    outbox: new Outbox(() => context, { example: handler }),
    handler,
    clock: standIns.clock,
  };
}

it('runs a task once under concurrent drains', async () => {
  const { outbox, handler } = createOutbox();
  outbox.enqueueTask(TASK);
  await Promise.all([outbox.drainDueGroups(), outbox.drainGroup(TASK.groupId)]);
  expect(handler).toHaveBeenCalledTimes(1);
});

it('retries a failed task only after its delay', async () => {
  const { outbox, handler, clock } = createOutbox();
  handler.mockRejectedValueOnce(new Error('timeout'));
  outbox.enqueueTask(TASK);
  await outbox.drainDueGroups();
  await outbox.drainDueGroups();
  expect(handler).toHaveBeenCalledTimes(1);

  clock.advanceTime(MINUTE_MS);
  await outbox.drainDueGroups();
  expect(handler).toHaveBeenCalledTimes(2);
});

it('runs a task again when it is enqueued during its own run', async () => {
  const { outbox, handler } = createOutbox();
  handler.mockImplementationOnce(async () => outbox.enqueueTask(TASK));
  outbox.enqueueTask(TASK);
  await outbox.drainDueGroups();
  expect(handler).toHaveBeenCalledTimes(2);
});

it('continues a long chain of tasks in the next drain', async () => {
  const { outbox, handler } = createOutbox();
  handler.mockImplementation(async () => outbox.enqueueTask(TASK));
  outbox.enqueueTask(TASK);
  await outbox.drainDueGroups();
  await outbox.drainDueGroups();
  expect(handler).toHaveBeenCalledTimes(2 * MAX_TASKS_PER_DRAIN);
});
