import type { ReviewRow, VerdictRow } from '../../db/schema/inspections.js';
import type { ShipmentRow } from '../../db/schema/shipments.js';
import type {
  TradeEventRow,
  TradeHeaderRow,
  TradePairRow,
  TradeRow,
} from '../../db/schema/trades.js';
import { formatTimestamp } from '../../time.js';
import {
  FAIL_REASON_TEXT,
  findVerdict,
  getAuthResult,
  hasFailed,
  hasPassed,
  listFails,
} from '../inspections/verdicts.rules.js';
import { toMemberSummary } from '../members/members.service.js';
import { findPayment, getChargeAmounts, getTotalCents } from '../payments/payments.rules.js';
import { findInbound, findOutboundTo, getLabelUrl } from '../shipments/shipments.rules.js';
import { EVENT_LABELS, PARCEL_PILLS, REVIEW_MESSAGES } from './labels.messages.js';
import { formatTradeCode } from './tradeCode.rules.js';
import type {
  FailEvidence,
  Parcel,
  PrivateSide,
  PublicSide,
  Review,
  TradeEvent,
  TradeHeader,
  TradePair,
} from './trades.schemas.js';
import {
  getCashPayerId,
  isOpen,
  listItemIds,
  type SideState,
  type TradeState,
} from './tradeState.rules.js';
import type { StatusPill } from './tradeSummary.schemas.js';

function getSidePill(trade: TradeRow, side: SideState): StatusPill {
  if (hasFailed(side)) {
    return { label: 'Did not pass', tone: 'danger' };
  }
  if (hasPassed(side)) {
    return { label: 'Passed', tone: 'success' };
  }
  return PARCEL_PILLS[findInbound(side)?.status ?? (isOpen(trade) ? 'pending' : 'voided')];
}

export function toTradeHeader(trade: TradeHeaderRow): TradeHeader {
  return {
    id: trade.id,
    code: formatTradeCode(trade.code),
    status: trade.status,
    isSizeSwap: trade.isSizeSwap,
    cashCents: trade.cashCents,
    cashPayerId: getCashPayerId(trade),
    createdAt: formatTimestamp(trade.createdAt),
    updatedAt: formatTimestamp(trade.updatedAt),
  };
}

/** What the other trader may read. */
export function toPublicSide(state: TradeState, side: SideState): PublicSide {
  return {
    userId: side.userId,
    member: toMemberSummary(side.user),
    itemIds: listItemIds(side),
    authResult: getAuthResult(side),
    statusPill: getSidePill(state.trade, side),
  };
}

/** What only the side's member and authenticators may read. */
export function toPrivateSide(state: TradeState, side: SideState): PrivateSide {
  const inbound = findInbound(side);
  return {
    inboundTracking: inbound?.trackingNumber ?? null,
    outboundTracking: findOutboundTo(state, side)?.trackingNumber ?? null,
    labelUrl: getLabelUrl(inbound),
    failReason: listFails(side)[0]?.reason ?? null,
    paymentId: findPayment(side, 'succeeded')?.id ?? null,
    amountCents: getTotalCents(getChargeAmounts(state.trade, side)),
  };
}

export function toPublicPair(side: SideState, pair: TradePairRow): TradePair {
  return { ...pair.snapshot, authResult: findVerdict(side, pair.itemId)?.result ?? 'pending' };
}

/** Undefined unless `verdict` is a fail. */
export function toFailEvidence(verdict: VerdictRow | undefined): FailEvidence | undefined {
  if (!verdict?.reason) {
    return undefined;
  }
  return {
    reason: verdict.reason,
    reasonLabel: FAIL_REASON_TEXT[verdict.reason].description,
    note: verdict.note ?? '',
    photoUrls: verdict.photoUrls,
    at: formatTimestamp(verdict.createdAt),
  };
}

export function toPairWithEvidence(side: SideState, pair: TradePairRow): TradePair {
  return { ...toPublicPair(side, pair), evidence: toFailEvidence(findVerdict(side, pair.itemId)) };
}

export function toParcel(shipment: ShipmentRow): Parcel {
  const { id, kind, status, trackingNumber, carrier } = shipment;
  return {
    id,
    kind,
    status,
    statusPill: PARCEL_PILLS[status],
    trackingNumber,
    carrier,
    shippedAt: formatTimestamp(shipment.shippedAt),
    lastEventAt: formatTimestamp(shipment.lastEventAt),
  };
}

export function toReview(review: ReviewRow): Review {
  const status = review.outcome ?? 'pending';
  return {
    status,
    ...REVIEW_MESSAGES[status],
    message: review.message,
    decisionNote: review.decisionNote,
    requestedAt: formatTimestamp(review.requestedAt),
    decidedAt: formatTimestamp(review.decidedAt),
  };
}

export function toTradeEvent({ id, tradeId, type, note, at }: TradeEventRow): TradeEvent {
  return { id, tradeId, type, label: EVENT_LABELS[type], note, at: formatTimestamp(at) };
}
