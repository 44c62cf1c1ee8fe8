import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { ShipmentRow, ShipmentStatus } from '../../db/schema/shipments.js';
import type { SideKey } from '../../db/schema/trades.js';
import { enqueueTradeTask } from '../trades/tradeTasks.js';
import { insertShipment, updateShipment } from './shipments.repository.js';

type NewShipment = Pick<ShipmentRow, 'kind' | 'address'> & { trackingNumber?: string };

/** A shipment of the pairs of `sender`. Without `trackingNumber`, a label is bought for it. */
export function createShipment(
  context: AppContext,
  sender: SideKey,
  newShipment: NewShipment,
): ShipmentRow {
  const now = context.clock.getTime();
  const shipment = insertShipment(context.db, {
    ...newShipment,
    id: createId(),
    tradeId: sender.tradeId,
    userId: sender.userId,
    status: 'pending',
    createdAt: now,
    lastEventAt: now,
  });
  enqueueTradeTask(context, 'syncShipment', shipment);
  return shipment;
}

export function changeShipmentStatus(
  context: AppContext,
  shipment: ShipmentRow,
  status: Exclude<ShipmentStatus, 'pending'>,
): void {
  const now = context.clock.getTime();
  const shippedAt = status === 'voided' ? null : (shipment.shippedAt ?? now);
  updateShipment(context.db, shipment.id, { status, shippedAt, lastEventAt: now });
  if (status !== shipment.status) {
    enqueueTradeTask(context, 'syncShipment', shipment);
  }
}
