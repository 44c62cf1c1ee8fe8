import type { KarrioTracker } from './karrio.schemas.js';
import type { TrackingEvent } from './ShippingProvider.js';

// Karrio's USPS connector reports a label that was never scanned as `in_transit`, and a parcel that
// went back to its sender as `delivered`. USPS's own event codes distinguish both.

/**
 * USPS's "Shipping Label Created" and "Pre-Shipment Info Sent", then the placeholder events with
 * which Karrio starts a tracker and which it keeps beside the carrier's.
 */
const PRE_SHIPMENT_CODES = ['GX', 'MA', 'CREATED', 'UNKNOWN'];
const RETURN_TO_SENDER_CODE_PATTERN = /^(09|2[1-9]|31)$/;

/** A tracker status that is absent here says nothing of where the parcel is. */
const STATUSES_BY_TRACKER_STATUS = new Map<string, TrackingEvent['status']>([
  ['picked_up', 'in_transit'],
  ['in_transit', 'in_transit'],
  ['on_hold', 'in_transit'],
  ['delivery_delayed', 'in_transit'],
  ['out_for_delivery', 'in_transit'],
  ['ready_for_pickup', 'in_transit'],
  // The carrier tries again after a failed attempt.
  ['delivery_failed', 'in_transit'],
  ['delivered', 'delivered'],
  ['return_to_sender', 'undeliverable'],
]);

export function toTrackingEvent(tracker: KarrioTracker): TrackingEvent | undefined {
  const trackingNumber = tracker.tracking_number;
  const eventCodes = tracker.events?.map(({ code }) => code ?? '') ?? [];
  if (eventCodes.some(code => RETURN_TO_SENDER_CODE_PATTERN.test(code))) {
    return { trackingNumber, status: 'undeliverable' };
  }
  if (eventCodes.every(code => PRE_SHIPMENT_CODES.includes(code))) {
    return undefined;
  }
  const status = STATUSES_BY_TRACKER_STATUS.get(tracker.status);
  return status && { trackingNumber, status };
}
