import type { ShipmentRow } from '../../db/schema/shipments.js';
import { formatTimestamp } from '../../time.js';
import { toMemberSummary } from '../members/members.service.js';
import { MONEY_LABELS } from '../payments/money.view.js';
import { getTotalCents } from '../payments/payments.rules.js';
import {
  findInbound,
  findOutboundFrom,
  getLabelUrl,
  getShipmentTrader,
  getStallTime,
  isEnRoute,
} from '../shipments/shipments.rules.js';
import { isParcelHeld } from '../trades/tradeActions.rules.js';
import { toParcel, toPrivateSide, toPublicSide, toReview } from '../trades/tradeParts.view.js';
import type { SideState, TradeState } from '../trades/tradeState.rules.js';
import type { StatusPill } from '../trades/tradeSummary.schemas.js';
import { listInspectionActions } from './inspectionActions.rules.js';
import { getGuidance, listFailConsequences } from './inspections.messages.js';
import type {
  InspectionParcel,
  InspectionSide,
  InspectionTransfer,
} from './inspections.schemas.js';
import { getDueTime, listQueueEntries } from './queues.rules.js';

const TRANSFER_PILLS: Record<InspectionTransfer['status'], StatusPill> = {
  awaiting_confirmation: { label: 'To confirm', tone: 'accent' },
  pending: { label: 'Pending', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'danger' },
  succeeded: { label: 'Paid', tone: 'success' },
};

function toInspectionParcel(
  state: TradeState,
  shipment: ShipmentRow,
  now: number,
): InspectionParcel {
  const trader = getShipmentTrader(state, shipment);
  return {
    ...toParcel(shipment),
    trader: toMemberSummary(trader.user),
    address: shipment.address,
    labelUrl: getLabelUrl(shipment),
    isStalled: isEnRoute(shipment) && getStallTime(shipment) <= now,
    canResolve: isEnRoute(shipment),
    canSetAddress: shipment.kind !== 'inbound' && isParcelHeld(state, trader),
  };
}

function listTransfers(side: SideState): InspectionTransfer[] {
  const refunds = side.refunds.map((refund): InspectionTransfer => ({
    id: refund.id,
    label: 'Refund',
    amountCents: getTotalCents(refund),
    status: refund.status,
    statusPill: TRANSFER_PILLS[refund.status],
    allowedAction: refund.status === 'succeeded' ? null : 'retry_refund',
  }));
  const payouts = side.payouts.map(
    ({ id, kind, amountCents, status, claimUrl }): InspectionTransfer => ({
      id,
      label: MONEY_LABELS[kind],
      amountCents,
      status,
      statusPill: TRANSFER_PILLS[status],
      allowedAction: status === 'succeeded' || claimUrl ? null : 'confirm_payout',
    }),
  );
  return [...refunds, ...payouts];
}

function findEarliestDueTime(state: TradeState, side: SideState, now: number): number | null {
  const dueTimes = listQueueEntries(state)
    .filter(entry => entry.userId === side.userId && entry.listedAt <= now)
    .flatMap(entry => getDueTime(entry) ?? []);
  return dueTimes.length > 0 ? Math.min(...dueTimes) : null;
}

export function toInspectionSide(
  state: TradeState,
  side: SideState,
  { authenticatorId, now }: { authenticatorId: string; now: number },
): Omit<InspectionSide, 'pairs'> {
  const inbound = findInbound(side);
  const outbound = findOutboundFrom(side);
  const allowedActions = listInspectionActions(state, side, authenticatorId);
  return {
    ...toPublicSide(state, side),
    ...toPrivateSide(state, side),
    allowedActions,
    guidance: getGuidance(state, side, authenticatorId),
    failConsequences: allowedActions.includes('fail') ? listFailConsequences(state, side) : [],
    dueAt: formatTimestamp(findEarliestDueTime(state, side, now)),
    inboundParcel: inbound ? toInspectionParcel(state, inbound, now) : null,
    outboundParcel: outbound ? toInspectionParcel(state, outbound, now) : null,
    transfers: listTransfers(side),
    review: side.review ? toReview(side.review) : null,
  };
}
