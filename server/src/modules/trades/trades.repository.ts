import { and, count, desc, eq, lt, lte, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { memoisePerDatabase, type Database } from '../../db/database.js';
import { createPreparedInsert } from '../../db/preparedInsert.js';
import {
  tradeEvents,
  tradePairs,
  trades,
  tradeSides,
  type SideKey,
  type TradeEventRow,
  type TradeHeaderRow,
  type TradeRow,
  type TradeSideRow,
} from '../../db/schema/trades.js';
import { users, type MemberSummaryRow } from '../../db/schema/users.js';

export interface TradeSummaryRow extends Pick<
  TradeSideRow,
  'statusPill' | 'headline' | 'needsAction'
> {
  trade: TradeHeaderRow & Pick<TradeRow, 'deadlineAt'>;
  otherUser: MemberSummaryRow;
  give: TradeSideRow['pairsPreview'];
  get: TradeSideRow['pairsPreview'];
}

const belongsToUser = eq(tradeSides.userId, sql.placeholder('userId'));

export const insertTrade = createPreparedInsert(trades);
export const insertTradePair = createPreparedInsert(tradePairs);
export const insertTradeEvent = createPreparedInsert(tradeEvents);

export function insertTradeSide(db: Database, side: typeof tradeSides.$inferInsert): void {
  db.insert(tradeSides).values(side).run();
}

export function updateTradeRow(db: Database, id: string, changes: Partial<TradeRow>): void {
  db.update(trades).set(changes).where(eq(trades.id, id)).run();
}

export function updateTradeSide(db: Database, side: SideKey, changes: Partial<TradeSideRow>): void {
  db.update(tradeSides)
    .set(changes)
    .where(and(eq(tradeSides.tradeId, side.tradeId), eq(tradeSides.userId, side.userId)))
    .run();
}

export function findTradeIdByCode(db: Database, code: string): string | undefined {
  return db.select({ id: trades.id }).from(trades).where(eq(trades.code, code)).get()?.id;
}

export function listOverdueTradeIds(db: Database, now: number): string[] {
  return db
    .select({ id: trades.id })
    .from(trades)
    .where(lte(trades.deadlineAt, now))
    .all()
    .map(trade => trade.id);
}

const selectEvents = memoisePerDatabase(db =>
  db
    .select()
    .from(tradeEvents)
    .where(eq(tradeEvents.tradeId, sql.placeholder('tradeId')))
    .orderBy(tradeEvents.id)
    .prepare(),
);

export function listTradeEvents(db: Database, tradeId: string): TradeEventRow[] {
  return selectEvents(db).all({ tradeId });
}

const selectSummaries = memoisePerDatabase(db => {
  const otherSides = alias(tradeSides, 'other_sides');
  return db
    .select({
      trade: {
        id: trades.id,
        code: trades.code,
        status: trades.status,
        isSizeSwap: trades.isSizeSwap,
        cashCents: trades.cashCents,
        primaryPayerId: trades.primaryPayerId,
        deadlineAt: trades.deadlineAt,
        createdAt: trades.createdAt,
        updatedAt: trades.updatedAt,
      },
      otherUser: {
        id: users.id,
        username: users.username,
        avatarUrl: users.avatarUrl,
        completedTrades: users.completedTrades,
        standingFailCount: users.standingFailCount,
      },
      statusPill: tradeSides.statusPill,
      headline: tradeSides.headline,
      needsAction: tradeSides.needsAction,
      give: tradeSides.pairsPreview,
      get: otherSides.pairsPreview,
    })
    .from(tradeSides)
    .innerJoin(trades, eq(trades.id, tradeSides.tradeId))
    .innerJoin(
      otherSides,
      and(eq(otherSides.tradeId, tradeSides.tradeId), ne(otherSides.userId, tradeSides.userId)),
    )
    .innerJoin(users, eq(users.id, otherSides.userId))
    .where(
      and(
        belongsToUser,
        eq(tradeSides.isSettled, sql.placeholder('isSettled')),
        lt(tradeSides.tradeId, sql.placeholder('beforeId')),
      ),
    )
    .orderBy(desc(tradeSides.tradeId))
    .limit(sql.placeholder('limit'))
    .prepare();
});

/** Newest first. Without `limit`, returns every row. */
export function listTradeSummaryRows(
  db: Database,
  filter: { userId: string; isSettled: boolean; beforeId: string },
  limit = -1,
): TradeSummaryRow[] {
  return selectSummaries(db).all({ ...filter, isSettled: Number(filter.isSettled), limit });
}

const selectActionCount = memoisePerDatabase(db =>
  db
    .select({ sideCount: count() })
    .from(tradeSides)
    .where(and(belongsToUser, eq(tradeSides.isSettled, false), eq(tradeSides.needsAction, true)))
    .prepare(),
);

export function countSidesNeedingAction(db: Database, userId: string): number {
  return selectActionCount(db).get({ userId })?.sideCount ?? 0;
}
