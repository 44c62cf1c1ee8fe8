import type { ShipmentRow, ShipmentStatus } from '../../db/schema/shipments.js';
import type { TrackingEvent } from '../../providers/shipping/ShippingProvider.js';
import { DAY_MS } from '../../time.js';
import {
  getOtherSide,
  getSide,
  type SideState,
  type TradeState,
} from '../trades/tradeState.rules.js';

export const STALLED_SHIPMENT_DAYS = 14;

/** Applies after `normaliseTrackingNumber`. */
export const TRACKING_NUMBER_RULE = {
  pattern: '^[A-Za-z0-9_-]{4,64}$',
  message: 'Enter the tracking number from the label: 4 to 64 letters and digits.',
};

/** The statuses from which each carrier event applies. Events repeat and arrive out of order. */
const STATUSES_BEFORE_EVENT: Record<TrackingEvent['status'], ShipmentStatus[]> = {
  in_transit: ['pending', 'in_transit'],
  undeliverable: ['pending', 'in_transit'],
  delivered: ['pending', 'in_transit', 'undeliverable'],
};

/** Carriers print tracking numbers in groups. */
export function normaliseTrackingNumber(input: string): string {
  return input.replace(/\s/g, '');
}

export function canApplyEvent(shipment: ShipmentRow, status: TrackingEvent['status']): boolean {
  return STATUSES_BEFORE_EVENT[status].includes(shipment.status);
}

export function listShipments(state: TradeState): ShipmentRow[] {
  return state.sides.flatMap(side => side.shipments);
}

export function findInbound(side: SideState): ShipmentRow | undefined {
  return side.shipments.find(shipment => shipment.kind === 'inbound');
}

/** The active onward or return shipment that carries the pairs of `side`. */
export function findOutboundFrom(side: SideState): ShipmentRow | undefined {
  return side.shipments.find(
    ({ kind, status }) => kind !== 'inbound' && status !== 'voided' && status !== 'replaced',
  );
}

/** The trader at the other end from the centre, who is left without the pairs if it is lost. */
export function getShipmentTrader(state: TradeState, shipment: ShipmentRow): SideState {
  const sender = getSide(state, shipment.userId);
  return shipment.kind === 'onward' ? getOtherSide(state, sender) : sender;
}

/** The active onward or return shipment that is addressed to `side`. */
export function findOutboundTo(state: TradeState, side: SideState): ShipmentRow | undefined {
  return state.sides
    .map(findOutboundFrom)
    .find(shipment => shipment && getShipmentTrader(state, shipment).userId === side.userId);
}

/** The carrier or the centre has scanned the side's parcel. */
export function isShipped(side: SideState): boolean {
  const inbound = findInbound(side);
  return inbound !== undefined && inbound.shippedAt !== null;
}

export function getReceivedTime(side: SideState): number | null {
  const inbound = findInbound(side);
  return inbound?.status === 'received' ? inbound.lastEventAt : null;
}

export function isReceived(side: SideState): boolean {
  return getReceivedTime(side) !== null;
}

export function isDispatched(shipment: ShipmentRow): boolean {
  return shipment.kind !== 'inbound' && shipment.shippedAt !== null;
}

/** After this, the trade can no longer fail or be cancelled. */
export function hasOnwardDispatch(state: TradeState): boolean {
  return listShipments(state).some(
    shipment => shipment.kind === 'onward' && isDispatched(shipment),
  );
}

/** Shipped and not yet at its destination. An inbound parcel arrives only with the centre's scan. */
export function isEnRoute({ kind, status }: ShipmentRow): boolean {
  return (
    status === 'in_transit' ||
    status === 'undeliverable' ||
    (kind === 'inbound' && status === 'delivered')
  );
}

/** When an en-route shipment with no further event is listed for the centre. */
export function getStallTime(shipment: ShipmentRow): number {
  return shipment.lastEventAt + STALLED_SHIPMENT_DAYS * DAY_MS;
}

export function isOutboundSettled(side: SideState): boolean {
  const status = findOutboundFrom(side)?.status;
  return status === 'delivered' || status === 'lost';
}

/** The side's pairs are with the carrier or at the centre. */
export function hasUnsettledParcel(side: SideState): boolean {
  return isReceived(side) ? !isOutboundSettled(side) : side.shipments.some(isEnRoute);
}

/** The lost shipment that left `side` without pairs. */
export function findLostShipment(state: TradeState, side: SideState): ShipmentRow | undefined {
  return listShipments(state).find(
    shipment =>
      shipment.status === 'lost' && getShipmentTrader(state, shipment).userId === side.userId,
  );
}

/** A label holds an address, so its file is kept only while it may need printing. */
export function hasLabelFile({ carrier, status }: ShipmentRow): boolean {
  return carrier !== null && (status === 'pending' || status === 'in_transit');
}

export function getLabelUrl(shipment: ShipmentRow | undefined): string | null {
  return shipment && hasLabelFile(shipment) ? `/shipments/${shipment.id}/label` : null;
}
