import { and, count, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { packColumns } from '../../db/packedColumns.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import { queueEntries, type QueueEntryRow, type QueueName } from '../../db/schema/inspections.js';
import { trades, tradeSides, type TradeSideRow } from '../../db/schema/trades.js';

export interface QueueListRow extends QueueEntryRow, Pick<TradeSideRow, 'pairsPreview'> {
  code: string;
}

const isListed = and(
  eq(queueEntries.queue, sql.placeholder('queue')),
  lte(queueEntries.listedAt, sql.placeholder('now')),
);

const insertEntry = createPreparedInsert(queueEntries);

const deleteEntries = memoisePerDatabase(db =>
  db
    .delete(queueEntries)
    .where(eq(queueEntries.tradeId, sql.placeholder('tradeId')))
    .prepare(),
);

export function replaceQueueEntries(db: Database, tradeId: string, entries: QueueEntryRow[]): void {
  deleteEntries(db).run({ tradeId });
  entries.forEach(entry => insertEntry(db, entry));
}

const selectCount = memoisePerDatabase(db =>
  db.select({ entryCount: count() }).from(queueEntries).where(isListed).prepare(),
);

export function countQueueEntries(db: Database, queue: QueueName, now: number): number {
  return selectCount(db).get({ queue, now })?.entryCount ?? 0;
}

const selectPage = memoisePerDatabase(db =>
  db
    .select({
      entry: packColumns({
        ...getTableColumns(queueEntries),
        code: trades.code,
        pairsPreview: tradeSides.pairsPreview,
      }),
    })
    .from(queueEntries)
    .innerJoin(trades, eq(trades.id, queueEntries.tradeId))
    .innerJoin(
      tradeSides,
      and(eq(tradeSides.tradeId, queueEntries.tradeId), eq(tradeSides.userId, queueEntries.userId)),
    )
    .where(
      and(
        isListed,
        sql`(${queueEntries.listedAt}, ${queueEntries.id}) > (${sql.placeholder('afterTime')}, ${sql.placeholder('afterId')})`,
      ),
    )
    .orderBy(queueEntries.listedAt, queueEntries.id)
    .limit(sql.placeholder('limit'))
    .prepare(),
);

export function listQueueRows(
  db: Database,
  page: { queue: QueueName; now: number; afterTime: number; afterId: string; limit: number },
): QueueListRow[] {
  return selectPage(db)
    .all(page)
    .map(row => row.entry);
}
