import type { AppContext } from '../../context.js';
import type { ShipmentRow } from '../../db/schema/shipments.js';
import type { SideKey } from '../../db/schema/trades.js';
import { ApiError } from '../../http/ApiError.js';
import { findShipmentByTrackingNumber } from '../shipments/shipments.repository.js';
import { findOutboundTo, isDispatched } from '../shipments/shipments.rules.js';
import { changeShipmentStatus, createShipment } from '../shipments/shipments.service.js';
import { recordParcelProgress } from '../shipments/tracking.service.js';
import { updateTradeAndDrain } from '../trades/settlement.service.js';
import { isParcelHeld } from '../trades/tradeActions.rules.js';
import { getSide, type TradeState } from '../trades/tradeState.rules.js';

function getAddressedParcel(state: TradeState, recipientId: string): ShipmentRow {
  const recipient = getSide(state, recipientId);
  const shipment = findOutboundTo(state, recipient);
  if (!shipment) {
    throw new ApiError(
      409,
      'dispatch_not_allowed',
      'A parcel ships onward once both sides have passed and paid, or goes back once the trade ends.',
    );
  }
  if (isParcelHeld(state, recipient)) {
    throw new ApiError(409, 'parcel_held', 'Hold this parcel until its address is confirmed.');
  }
  return shipment;
}

function replaceLabel(
  context: AppContext,
  shipment: ShipmentRow,
  trackingNumber: string,
): ShipmentRow {
  const { kind, address } = shipment;
  changeShipmentStatus(context, shipment, 'voided');
  return createShipment(context, shipment, { kind, address, trackingNumber });
}

/**
 * Dispatches the parcel that is addressed to `userId`. A `trackingNumber` other than its label's
 * voids that label and is tracked instead.
 */
export function dispatchParcel(
  context: AppContext,
  authenticatorId: string,
  { tradeId, userId }: SideKey,
  { trackingNumber }: { trackingNumber: string },
): Promise<void> {
  return updateTradeAndDrain(context, tradeId, state => {
    const shipment = getAddressedParcel(state, userId);
    const trackedShipment = findShipmentByTrackingNumber(context.db, trackingNumber);
    const isOwnNumber = trackedShipment?.id === shipment.id;
    if (isDispatched(shipment)) {
      if (isOwnNumber) {
        return;
      }
      throw new ApiError(409, 'already_dispatched', 'This parcel has already been dispatched.');
    }
    if (trackedShipment && !isOwnNumber) {
      throw new ApiError(
        409,
        'tracking_number_in_use',
        'That number belongs to another parcel or a replaced label. Refresh, and use this parcel’s current label.',
        'trackingNumber',
      );
    }
    const dispatched = isOwnNumber ? shipment : replaceLabel(context, shipment, trackingNumber);
    recordParcelProgress(context, state, dispatched, { status: 'in_transit', authenticatorId });
  });
}
