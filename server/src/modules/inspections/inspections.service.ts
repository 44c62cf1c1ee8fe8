import type { AppContext } from '../../context.js';
import type { TradeEventRow } from '../../db/schema/trades.js';
import { getUser } from '../members/members.service.js';
import { EVENT_LABELS } from '../trades/labels.messages.js';
import { toPairWithEvidence, toTradeEvent, toTradeHeader } from '../trades/tradeParts.view.js';
import { listTradeEvents } from '../trades/trades.repository.js';
import { getTradeState } from '../trades/tradeState.service.js';
import { findEarlierFail } from './failHistory.service.js';
import { toInspectionSide } from './inspection.view.js';
import type { Inspection, InspectionEvent } from './inspections.schemas.js';

function toInspectionEvent(context: AppContext, event: TradeEventRow): InspectionEvent {
  const { userId, authenticatorId } = event;
  const authenticator = authenticatorId === null ? null : getUser(context, authenticatorId);
  const authenticatorName =
    authenticator && (authenticator.username ?? authenticator.email ?? 'Centre staff');
  return { ...toTradeEvent(event), userId, authenticatorName };
}

export function getInspection(
  context: AppContext,
  authenticatorId: string,
  tradeId: string,
): Inspection {
  const state = getTradeState(context, tradeId);
  const viewer = { authenticatorId, now: context.clock.getTime() };
  return {
    ...toTradeHeader(state.trade),
    statusLabel: EVENT_LABELS[state.trade.status],
    sides: state.sides.map(side => ({
      ...toInspectionSide(state, side, viewer),
      pairs: side.pairs.map(pair => ({
        ...toPairWithEvidence(side, pair),
        earlierFail: findEarlierFail(context, pair),
      })),
    })),
    events: listTradeEvents(context.db, tradeId).map(event => toInspectionEvent(context, event)),
  };
}
