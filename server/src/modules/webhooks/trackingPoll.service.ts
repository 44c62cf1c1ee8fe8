import type { AppContext } from '../../context.js';
import { memoisePerDatabase } from '../../db/database.js';
import { applyTrackingEvent } from '../shipments/tracking.service.js';
import { listTrackedShipments } from './trackingPoll.repository.js';

const BATCH_SIZE = 25;

const getPollCursor = memoisePerDatabase(() => ({ lastShipmentId: '' }));

/**
 * The provider does not retry a webhook, and a missed first scan would make a punctual trader late.
 * Each run looks up the next batch of parcels, wrapping around after the last.
 */
export async function pollTrackedShipments(context: AppContext): Promise<void> {
  const cursor = getPollCursor(context.db);
  const shipments = listTrackedShipments(context.db, cursor.lastShipmentId, BATCH_SIZE);
  for (const { id, status, trackingNumber } of shipments) {
    cursor.lastShipmentId = id;
    const event = await context.providers.shipping.findTrackingEvent(trackingNumber);
    // Applying an unchanged status would hide a stalled parcel by renewing its last event time.
    if (event && event.status !== status) {
      applyTrackingEvent(context, event);
    }
  }
  if (shipments.length < BATCH_SIZE) {
    cursor.lastShipmentId = '';
  }
}
