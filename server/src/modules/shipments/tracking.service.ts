import type { AppContext } from '../../context.js';
import type { ShipmentRow } from '../../db/schema/shipments.js';
import type { SideKey } from '../../db/schema/trades.js';
import { ApiError } from '../../http/ApiError.js';
import type { TrackingEvent } from '../../providers/shipping/ShippingProvider.js';
import { updateTrade, updateTradeAndDrain } from '../trades/settlement.service.js';
import { recordSideEvent, type EventDetails } from '../trades/tradeEvents.service.js';
import { getSide, type TradeState } from '../trades/tradeState.rules.js';
import { findShipmentByTrackingNumber } from './shipments.repository.js';
import { canApplyEvent, findOutboundTo, getShipmentTrader } from './shipments.rules.js';
import { changeShipmentStatus } from './shipments.service.js';

/** Records progress reported by the carrier, the recipient or an authenticator. */
export function recordParcelProgress(
  context: AppContext,
  state: TradeState,
  shipment: ShipmentRow,
  { status, ...details }: EventDetails & { status: TrackingEvent['status'] | 'lost' },
): void {
  const trader = getShipmentTrader(state, shipment);
  changeShipmentStatus(context, shipment, status);
  if (shipment.shippedAt === null) {
    const type = shipment.kind === 'inbound' ? 'parcel_shipped' : 'parcel_dispatched';
    recordSideEvent(context, trader, type, details);
  }
  if (status !== 'in_transit') {
    recordSideEvent(context, trader, `parcel_${status}`, details);
  }
}

/**
 * Ignores a step backwards and any event of a voided label. Returns the shipment's trade id, or
 * undefined if `trackingNumber` is not ours.
 */
export function applyTrackingEvent(
  context: AppContext,
  { trackingNumber, status }: TrackingEvent,
): string | undefined {
  const shipment = findShipmentByTrackingNumber(context.db, trackingNumber);
  if (shipment && canApplyEvent(shipment, status)) {
    updateTrade(context, shipment.tradeId, state =>
      recordParcelProgress(context, state, shipment, { status }),
    );
  }
  return shipment?.tradeId;
}

export function confirmReceipt(context: AppContext, { tradeId, userId }: SideKey): Promise<void> {
  return updateTradeAndDrain(context, tradeId, state => {
    const shipment = findOutboundTo(state, getSide(state, userId));
    if (shipment?.status === 'in_transit') {
      const note = 'Confirmed by the recipient';
      recordParcelProgress(context, state, shipment, { status: 'delivered', note });
    } else if (shipment?.status !== 'delivered') {
      throw new ApiError(409, 'parcel_not_in_transit', 'No parcel is on its way to you right now.');
    }
  });
}
