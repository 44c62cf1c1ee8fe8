import type { AppContext } from '../../context.js';
import type { ShipmentRow } from '../../db/schema/shipments.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { updateClosetItemRow } from '../closet/closet.repository.js';
import { isEnRoute, listShipments } from '../shipments/shipments.rules.js';
import { recordParcelProgress } from '../shipments/tracking.service.js';
import { listLockedItemIds } from '../trades/itemLocks.repository.js';
import { updateTradeAndDrain } from '../trades/settlement.service.js';
import { changeTradeStatus } from '../trades/tradeEvents.service.js';
import { getSide, isOpen, type TradeState } from '../trades/tradeState.rules.js';
import type { ShipmentResolution } from './inspectionInput.schemas.js';
import { recordArrival } from './receiving.service.js';

function applyLoss(context: AppContext, { trade }: TradeState, shipment: ShipmentRow): void {
  const archivedAt = context.clock.getTime();
  for (const itemId of listLockedItemIds(context.db, shipment)) {
    updateClosetItemRow(context.db, itemId, { archivedAt });
  }
  if (shipment.kind === 'inbound' && isOpen(trade)) {
    changeTradeStatus(context, trade, 'cancelled', 'parcel_lost');
  }
}

/** Marks a parcel delivered or lost. An inbound parcel that is marked delivered is received. */
export function resolveShipment(
  context: AppContext,
  authenticatorId: string,
  { tradeId, shipmentId }: { tradeId: string; shipmentId: string },
  { outcome }: ShipmentResolution,
): Promise<void> {
  return updateTradeAndDrain(context, tradeId, state => {
    const shipment = listShipments(state).find(({ id }) => id === shipmentId);
    if (!shipment) {
      throw createNotFoundError('parcel');
    }
    const status = shipment.kind === 'inbound' && outcome === 'delivered' ? 'received' : outcome;
    if (shipment.status === status) {
      return;
    }
    if (!isEnRoute(shipment)) {
      throw new ApiError(409, 'parcel_not_in_transit', 'This parcel isn’t with the carrier.');
    }
    if (status === 'received') {
      recordArrival(context, getSide(state, shipment.userId), authenticatorId);
      return;
    }
    recordParcelProgress(context, state, shipment, { status, authenticatorId });
    if (status === 'lost') {
      applyLoss(context, state, shipment);
    }
  });
}
