import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { QUEUE_NAMES, type QueueName } from '../../db/schema/inspections.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { formatTimestamp } from '../../time.js';
import { getMemberSummary } from '../members/members.service.js';
import { formatTradeCode } from '../trades/tradeCode.rules.js';
import { countQueueEntries, listQueueRows, type QueueListRow } from './queues.repository.js';
import { getDueTime, QUEUE_ENTRY_TYPES } from './queues.rules.js';
import type { QueueCounts, QueueEntry } from './queues.schemas.js';

const sortKeySchema = z.tuple([z.int(), z.string()]);

export function getQueueCounts({ db, clock }: AppContext): QueueCounts {
  const now = clock.getTime();
  const counts = QUEUE_NAMES.map(queue => [queue, countQueueEntries(db, queue, now)]);
  return Object.fromEntries(counts);
}

function toQueueEntry(context: AppContext, entry: QueueListRow): QueueEntry {
  const { id, kind, tradeId, userId, code, pairsPreview } = entry;
  return {
    id,
    kind,
    label: QUEUE_ENTRY_TYPES[kind].label,
    tradeId,
    code: formatTradeCode(code),
    userId,
    username: getMemberSummary(context, userId).username,
    pairsPreview,
    listedAt: formatTimestamp(entry.listedAt),
    dueAt: formatTimestamp(getDueTime(entry)),
  };
}

export function listQueue(
  context: AppContext,
  queue: QueueName,
  { cursor, limit }: PageQuery,
): Page<QueueEntry> {
  const { db, clock } = context;
  const [afterTime, afterId] = decodeCursor(cursor, sortKeySchema) ?? [0, ''];
  const now = clock.getTime();
  const rows = listQueueRows(db, { queue, now, afterTime, afterId, limit: limit + 1 });
  return createPage(
    rows,
    limit,
    entry => [entry.listedAt, entry.id],
    entry => toQueueEntry(context, entry),
  );
}
