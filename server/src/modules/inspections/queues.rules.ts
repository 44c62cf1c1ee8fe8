import type { QueueEntryKind, QueueEntryRow, QueueName } from '../../db/schema/inspections.js';
import type { PayoutRow, RefundRow } from '../../db/schema/payments.js';
import type { ShipmentRow } from '../../db/schema/shipments.js';
import type { SideKey } from '../../db/schema/trades.js';
import { DAY_MS, HOUR_MS } from '../../time.js';
import {
  findInbound,
  getStallTime,
  isEnRoute,
  STALLED_SHIPMENT_DAYS,
} from '../shipments/shipments.rules.js';
import { isOpen, type SideState, type TradeState } from '../trades/tradeState.rules.js';
import { getAuthResult } from './verdicts.rules.js';

/** The centre aims to finish each task within this time. */
const TURNAROUND_MS = DAY_MS;
/** A refund or payout that is still pending after this time is an exception. */
const TRANSFER_TIMEOUT_MS = DAY_MS;
/** So is a label that could not be bought within this time. */
const LABEL_TIMEOUT_MS = HOUR_MS;

export const QUEUE_ENTRY_TYPES: Record<QueueEntryKind, { queue: QueueName; label: string }> = {
  label_issued: { queue: 'expected', label: 'Not shipped yet' },
  inbound_parcel: { queue: 'expected', label: 'On its way to the centre' },
  inspection: { queue: 'toInspect', label: 'Ready to inspect' },
  onward_parcel: { queue: 'toShipOnward', label: 'Ready to ship onward' },
  return_parcel: { queue: 'toReturn', label: 'Ready to return' },
  review: { queue: 'reviews', label: 'Review requested' },
  stalled_parcel: { queue: 'exceptions', label: `No scan for ${STALLED_SHIPMENT_DAYS} days` },
  undeliverable_parcel: { queue: 'exceptions', label: 'Parcel undeliverable' },
  missing_address: { queue: 'exceptions', label: 'Held for an address' },
  missing_label: { queue: 'exceptions', label: 'Label could not be bought' },
  failed_refund: { queue: 'exceptions', label: 'Refund has not gone through' },
  failed_payout: { queue: 'exceptions', label: 'Payout has not gone through' },
  compensation: { queue: 'exceptions', label: 'Compensation to confirm' },
};

/** Null for an expected parcel, which the centre cannot act on. */
export function getDueTime({ queue, listedAt }: QueueEntryRow): number | null {
  return queue === 'expected' ? null : listedAt + TURNAROUND_MS;
}

function createEntry(
  kind: QueueEntryKind,
  { id, tradeId, userId }: SideKey & { id: string },
  listedAt: number,
): QueueEntryRow {
  const { queue } = QUEUE_ENTRY_TYPES[kind];
  return { id: `${id}:${kind}`, tradeId, userId, queue, kind, listedAt };
}

function listPendingShipmentEntries(shipment: ShipmentRow): QueueEntryRow[] {
  const { kind, address, trackingNumber, createdAt } = shipment;
  if (!address) {
    return [createEntry('missing_address', shipment, createdAt)];
  }
  const entry = createEntry(
    kind === 'inbound' ? 'label_issued' : `${kind}_parcel`,
    shipment,
    createdAt,
  );
  return trackingNumber === null
    ? [entry, createEntry('missing_label', shipment, createdAt + LABEL_TIMEOUT_MS)]
    : [entry];
}

function listShipmentEntries(shipment: ShipmentRow): QueueEntryRow[] {
  const { kind, status, createdAt, shippedAt, lastEventAt } = shipment;
  if (status === 'pending') {
    return listPendingShipmentEntries(shipment);
  }
  if (status === 'undeliverable') {
    return [createEntry('undeliverable_parcel', shipment, lastEventAt)];
  }
  if (!isEnRoute(shipment)) {
    return [];
  }
  const stalledEntry = createEntry('stalled_parcel', shipment, getStallTime(shipment));
  return kind === 'inbound'
    ? [createEntry('inbound_parcel', shipment, shippedAt ?? createdAt), stalledEntry]
    : [stalledEntry];
}

function listTransferEntries(
  kind: QueueEntryKind,
  transfer: RefundRow | PayoutRow,
): QueueEntryRow[] {
  switch (transfer.status) {
    case 'awaiting_confirmation':
      return [createEntry('compensation', transfer, transfer.createdAt)];
    case 'failed':
      return [createEntry(kind, transfer, transfer.createdAt)];
    case 'pending':
      return [createEntry(kind, transfer, transfer.createdAt + TRANSFER_TIMEOUT_MS)];
    case 'succeeded':
      return [];
  }
}

function listSideEntries({ trade }: TradeState, side: SideState): QueueEntryRow[] {
  const entries = [
    ...side.shipments.flatMap(listShipmentEntries),
    ...side.refunds.flatMap(refund => listTransferEntries('failed_refund', refund)),
    // A payout with a claim link waits for its recipient, not for the centre.
    ...side.payouts
      .filter(payout => payout.claimUrl === null)
      .flatMap(payout => listTransferEntries('failed_payout', payout)),
  ];
  const inbound = findInbound(side);
  if (inbound?.status === 'received' && isOpen(trade) && getAuthResult(side) === 'pending') {
    entries.push(createEntry('inspection', inbound, inbound.lastEventAt));
  }
  if (inbound && side.review?.outcome === null) {
    entries.push(createEntry('review', inbound, side.review.requestedAt));
  }
  return entries;
}

/** The trade's console work, including timeouts that are not yet due. */
export function listQueueEntries(state: TradeState): QueueEntryRow[] {
  return state.sides.flatMap(side => listSideEntries(state, side));
}
