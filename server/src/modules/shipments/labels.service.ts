import type { AppContext } from '../../context.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import type { ShipmentRow } from '../../db/schema/shipments.js';
import type { UserRow } from '../../db/schema/users.js';
import { createNotFoundError } from '../../http/ApiError.js';
import type { Address } from '../account/address.schemas.js';
import { updateTrade } from '../trades/settlement.service.js';
import { formatQrPayload, formatTradeCode } from '../trades/tradeCode.rules.js';
import { getSide } from '../trades/tradeState.rules.js';
import { getTradeState } from '../trades/tradeState.service.js';
import { findShipment, updateShipment } from './shipments.repository.js';
import { hasLabelFile } from './shipments.rules.js';

function getLabelKey(shipment: ShipmentRow): string {
  return `label-${shipment.id}.pdf`;
}

async function buyLabel(
  context: AppContext,
  shipment: ShipmentRow,
  traderAddress: Address,
): Promise<void> {
  const { shipping, mediaStorage } = context.providers;
  const state = getTradeState(context, shipment.tradeId);
  const { trackingNumber, carrier, pdf } = await shipping.buyLabel({
    reference: shipment.id,
    direction: shipment.kind === 'inbound' ? 'to_centre' : 'from_centre',
    traderAddress,
    tradeCode: formatTradeCode(state.trade.code),
    qrPayload: formatQrPayload(state.trade.code, getSide(state, shipment.userId).sideIndex),
  });
  await mediaStorage.writeFile(getLabelKey(shipment), pdf);
  updateTrade(context, shipment.tradeId, () =>
    updateShipment(context.db, shipment.id, { trackingNumber, carrier }),
  );
}

/**
 * Outbox handler that brings the carrier and the stored label into line with a shipment's row. Each
 * status change enqueues it again, so a label that is voided during its purchase is still cancelled.
 */
export async function syncShipment(context: AppContext, task: OutboxTaskRow): Promise<void> {
  const { shipping, mediaStorage } = context.providers;
  const shipment = findShipment(context.db, task.subjectId);
  if (!shipment) {
    throw new Error(`Shipment ${task.subjectId} does not exist`);
  }
  const { status, address, trackingNumber, carrier } = shipment;
  if (status === 'pending') {
    if (address && trackingNumber === null) {
      await buyLabel(context, shipment, address);
    }
    return;
  }

  if (status === 'voided' || trackingNumber === null) {
    // Without a tracking number, a purchase that timed out may still have created a label.
    await shipping.voidLabel(shipment.id);
  } else if (status === 'in_transit' && carrier === null) {
    await shipping.trackParcel(trackingNumber);
  }
  if (!hasLabelFile(shipment)) {
    await mediaStorage.deleteFile(getLabelKey(shipment));
  }
}

/** A trader can read only their own inbound label. Any other gives 404. */
export async function readLabel(
  context: AppContext,
  viewer: UserRow,
  shipmentId: string,
): Promise<Buffer> {
  const shipment = findShipment(context.db, shipmentId);
  const isOwnInbound = shipment?.kind === 'inbound' && shipment.userId === viewer.id;
  const isReadable =
    shipment && hasLabelFile(shipment) && (isOwnInbound || viewer.role === 'authenticator');
  const pdf = isReadable && (await context.providers.mediaStorage.readFile(getLabelKey(shipment)));
  if (!pdf) {
    throw createNotFoundError('label');
  }
  return pdf;
}
