import type { Address } from '../../modules/account/address.schemas.js';
import type { Webhook } from '../webhook.js';

export const TRACKING_STATUSES = ['in_transit', 'delivered', 'undeliverable'] as const;

export interface TrackingEvent {
  trackingNumber: string;
  status: (typeof TRACKING_STATUSES)[number];
}

export interface LabelRequest {
  /** Our id for this label. A reissued label needs a new one. */
  reference: string;
  direction: 'to_centre' | 'from_centre';
  traderAddress: Address;
  /** The trade's short code, printed for staff to type. */
  tradeCode: string;
  /** The contents of the QR code that staff scan. */
  qrPayload: string;
}

export interface Label {
  trackingNumber: string;
  /** For display, such as "UPS". */
  carrier: string;
  pdf: Buffer;
}

/** Every method is idempotent, and rejects when the caller should retry. */
export interface ShippingProvider {
  buyLabel(request: LabelRequest): Promise<Label>;
  /** Does nothing if no label has the reference, or if the carrier already has the parcel. */
  voidLabel(reference: string): Promise<void>;
  /** Subscribes to tracking events for a label that was bought elsewhere. */
  trackParcel(trackingNumber: string): Promise<void>;
  /** The parcel's latest event, or undefined before the carrier's first scan. */
  findTrackingEvent(trackingNumber: string): Promise<TrackingEvent | undefined>;
  /** Authenticates `webhook`, and returns the event that it reports. */
  readWebhook(webhook: Webhook): TrackingEvent | undefined;
}
