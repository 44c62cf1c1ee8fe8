import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import { createPage, decodeCursor, type Page } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { formatTimestamp } from '../../time.js';
import { findClosetItem } from '../closet/closet.repository.js';
import { listFails } from '../inspections/verdicts.rules.js';
import { toMemberSummary } from '../members/members.service.js';
import { toTrade } from './trade.view.js';
import { toTradeHeader } from './tradeParts.view.js';
import {
  countSidesNeedingAction,
  listTradeEvents,
  listTradeSummaryRows,
  type TradeSummaryRow,
} from './trades.repository.js';
import type { Trade } from './trades.schemas.js';
import { getSide, type SideState } from './tradeState.rules.js';
import { getTradeState } from './tradeState.service.js';
import type { TradeListQuery, TradeSummary } from './tradeSummary.schemas.js';

function listCorrectableItemIds({ db }: AppContext, side: SideState): string[] {
  return listFails(side)
    .map(fail => fail.itemId)
    .filter(itemId => {
      const item = findClosetItem(db, itemId);
      return (
        item?.ownerId === side.userId &&
        item.inspectionHold === 'needs_correction' &&
        item.lockTradeId === null &&
        item.archivedAt === null
      );
    });
}

/** A trade that `viewerId` is not part of gives 404. */
export function getTrade(context: AppContext, viewerId: string, tradeId: string): Trade {
  const state = getTradeState(context, tradeId);
  const viewer = getSide(state, viewerId);
  return toTrade(state, viewer, {
    now: context.clock.getTime(),
    events: listTradeEvents(context.db, tradeId),
    correctableItemIds: listCorrectableItemIds(context, viewer),
  });
}

function toTradeSummary(row: TradeSummaryRow): TradeSummary {
  const { trade, statusPill, headline, needsAction, give, get } = row;
  return {
    ...toTradeHeader(trade),
    statusPill,
    headline,
    needsAction,
    deadlineAt: formatTimestamp(trade.deadlineAt),
    otherMember: toMemberSummary(row.otherUser),
    give,
    get,
  };
}

export function listTrades(
  context: AppContext,
  userId: string,
  { segment, cursor, limit }: TradeListQuery,
): Page<TradeSummary> {
  const beforeId = decodeCursor(cursor, idSchema) ?? MAX_ID;
  const filter = { userId, isSettled: segment === 'history', beforeId };
  const rows = listTradeSummaryRows(context.db, filter, limit + 1);
  return createPage(rows, limit, row => row.trade.id, toTradeSummary);
}

/** The trades that are open or still have a parcel, money or the member's review outstanding. */
export function listUnsettledTrades(context: AppContext, userId: string): TradeSummary[] {
  const filter = { userId, isSettled: false, beforeId: MAX_ID };
  return listTradeSummaryRows(context.db, filter).map(toTradeSummary);
}

export function countTradesNeedingAction(context: AppContext, userId: string): number {
  return countSidesNeedingAction(context.db, userId);
}
