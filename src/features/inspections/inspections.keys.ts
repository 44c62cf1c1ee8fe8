import type { QueueName } from '../../core/api/generated/types';

export const inspectionKeys = {
  queueCounts: ['inspections', 'queueCounts'] as const,
  queue: (queue: QueueName) => ['inspections', 'queue', queue] as const,
  detail: (tradeId: string) => ['inspections', 'detail', tradeId] as const,
  /** Under the `catalogue` root, so that a catalogue review invalidates it. */
  submissionCount: ['catalogue', 'submissionCount'] as const,
};
