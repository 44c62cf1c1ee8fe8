import type { AppContext } from '../../context.js';
import { MAX_ID } from '../../db/ids.js';
import type { SupportMessageRow } from '../../db/schema/support.js';
import type { SideKey, TradeRow } from '../../db/schema/trades.js';
import { createPage, decodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { idSchema } from '../../http/schemas.js';
import { publishEvent } from '../../realtime/events.js';
import { formatTimestamp } from '../../time.js';
import { formatTradeCode } from '../trades/tradeCode.rules.js';
import { getSide } from '../trades/tradeState.rules.js';
import { getTradeState } from '../trades/tradeState.service.js';
import { findConversationBySubject, listMessagesBefore } from './support.repository.js';
import type { SupportMessage, SupportMessageInput } from './support.schemas.js';
import { addMemberMessage } from './support.service.js';

function toSupportMessage(row: SupportMessageRow): SupportMessage {
  const { id, clientId, author, agentName, text } = row;
  return { id, clientId, author, agentName, text, createdAt: formatTimestamp(row.createdAt) };
}

function getOwnTrade(context: AppContext, { tradeId, userId }: SideKey): TradeRow {
  const state = getTradeState(context, tradeId);
  // Throws 404 for a member outside the trade.
  getSide(state, userId);
  return state.trade;
}

export function listSupportMessages(
  context: AppContext,
  side: SideKey,
  { cursor, limit }: PageQuery,
): Page<SupportMessage> {
  const trade = getOwnTrade(context, side);
  const beforeId = decodeCursor(cursor, idSchema) ?? MAX_ID;
  const conversation = findConversationBySubject(context.db, side.userId, trade.id);
  const rows = conversation
    ? listMessagesBefore(context.db, conversation.id, beforeId, limit + 1)
    : [];
  return createPage(rows, limit, row => row.id, toSupportMessage);
}

export function sendSupportMessage(
  context: AppContext,
  side: SideKey,
  input: SupportMessageInput,
): SupportMessage {
  const { tradeId, userId } = side;
  const attributes = {
    trade_id: tradeId,
    trade_code: formatTradeCode(getOwnTrade(context, side).code),
  };
  const message = addMemberMessage(
    context,
    { userId, subjectType: 'trade', subjectId: tradeId, attributes },
    input,
  );
  publishEvent(context, [userId], { type: 'support.message', tradeId, messageId: message.id });
  return toSupportMessage(message);
}
