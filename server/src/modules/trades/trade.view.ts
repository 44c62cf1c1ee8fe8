import type { TradeEventRow } from '../../db/schema/trades.js';
import { formatUsername } from '../../text.js';
import { formatTimestamp } from '../../time.js';
import { getReviewDeadline } from '../inspections/verdicts.rules.js';
import { toCharge, toPayout, toRefund } from '../payments/money.view.js';
import { isPaid } from '../payments/payments.rules.js';
import { getKeptFeeCents } from '../payments/transfers.rules.js';
import {
  findInbound,
  findOutboundTo,
  getLabelUrl,
  isShipped,
} from '../shipments/shipments.rules.js';
import { describeSituation } from './situation.messages.js';
import { createReturnTimeline, createTimeline } from './timeline.view.js';
import { canPay, listAllowedActions } from './tradeActions.rules.js';
import { formatQrPayload } from './tradeCode.rules.js';
import {
  toPairWithEvidence,
  toParcel,
  toPrivateSide,
  toPublicPair,
  toPublicSide,
  toReview,
  toTradeEvent,
  toTradeHeader,
} from './tradeParts.view.js';
import type { Trade, TradeSide } from './trades.schemas.js';
import { getOtherSide, type SideState, type TradeState } from './tradeState.rules.js';
import { listSidesDue } from './tradeStatus.rules.js';

interface ViewInput {
  now: number;
  events: TradeEventRow[];
  correctableItemIds: string[];
}

function describeObligation({ trade }: TradeState, side: SideState): string {
  if (isPaid(side)) {
    return 'ship';
  }
  return trade.status === 'awaiting_payment' || isShipped(side) ? 'pay' : 'pay and ship';
}

function toDeadline(state: TradeState, viewer: SideState): Trade['deadline'] {
  const { deadlineAt } = state.trade;
  if (deadlineAt === null) {
    return null;
  }
  const isMine = listSidesDue(state).includes(viewer);
  const dueSide = isMine ? viewer : getOtherSide(state, viewer);
  const subject = isMine ? 'You' : formatUsername(dueSide.user.username);
  return {
    label: `${subject} must ${describeObligation(state, dueSide)} by`,
    at: formatTimestamp(deadlineAt),
    isMine,
  };
}

function toTradeSide(state: TradeState, side: SideState, isMine: boolean): TradeSide {
  const toPair = isMine ? toPairWithEvidence : toPublicPair;
  return {
    ...toPublicSide(state, side),
    ...(isMine && toPrivateSide(state, side)),
    isMine,
    pairs: side.pairs.map(pair => toPair(side, pair)),
  };
}

/** Everything that the trade screen shows, as a pure function of the rows and the viewer. */
export function toTrade(state: TradeState, viewer: SideState, input: ViewInput): Trade {
  const { trade, sides } = state;
  const inbound = findInbound(viewer);
  const outbound = findOutboundTo(state, viewer);
  const labelUrl = getLabelUrl(inbound);
  const charge = toCharge(trade, viewer);
  return {
    ...toTradeHeader(trade),
    ...describeSituation(state, viewer),
    offerId: trade.offerId,
    isSettled: viewer.isSettled,
    deadline: toDeadline(state, viewer),
    allowedActions: listAllowedActions(state, viewer, input),
    amountDueCents: canPay(state, viewer, input.now) ? charge.amountCents : 0,
    sides: sides.map(side => toTradeSide(state, side, side === viewer)),
    timeline: createTimeline(state, viewer, input.events),
    returnTimeline: createReturnTimeline(state, viewer),
    address: viewer.address,
    labelUrl,
    qrPayload: labelUrl && formatQrPayload(trade.code, viewer.sideIndex),
    inboundParcel: inbound ? toParcel(inbound) : null,
    outboundParcel: outbound ? toParcel(outbound) : null,
    charge,
    refund: toRefund(viewer),
    keptFeeCents: getKeptFeeCents(state, viewer),
    payouts: viewer.payouts.map(toPayout),
    review: viewer.review ? toReview(viewer.review) : null,
    reviewDeadlineAt: formatTimestamp(getReviewDeadline(viewer)),
    correctableItemIds: input.correctableItemIds,
    events: input.events
      .filter(event => event.userId === null || event.userId === viewer.userId)
      .map(toTradeEvent),
  };
}
