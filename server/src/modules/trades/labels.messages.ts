import type { ShipmentStatus } from '../../db/schema/shipments.js';
import type { TradeEventRow } from '../../db/schema/trades.js';
import type { Review } from './trades.schemas.js';
import type { StatusPill } from './tradeSummary.schemas.js';

export const EVENT_LABELS: Record<TradeEventRow['type'], string> = {
  awaiting_payment: 'Trade agreed',
  awaiting_shipment: 'Trade secured',
  in_transit: 'Both parcels shipped',
  received: 'Both parcels at the centre',
  authenticating: 'Authentication under way',
  passed: 'Both sides passed',
  failed: 'A pair did not pass',
  complete: 'Trade complete',
  refunded: 'Refunds settled',
  cancelled: 'Trade cancelled',
  payment_succeeded: 'Payment received',
  payment_declined: 'Card declined',
  address_changed: 'Address confirmed',
  parcel_shipped: 'Parcel shipped to the centre',
  parcel_received: 'Parcel received',
  verdict_recorded: 'Pair inspected',
  parcel_dispatched: 'Parcel dispatched',
  parcel_delivered: 'Parcel delivered',
  parcel_undeliverable: 'Parcel undeliverable',
  parcel_lost: 'Parcel lost',
  review_requested: 'Review requested',
  review_decided: 'Review decided',
  refund_retried: 'Refund retried',
  refund_succeeded: 'Refund issued',
  payout_confirmed: 'Payout confirmed',
  payout_succeeded: 'Payout sent',
};

export const PARCEL_PILLS: Record<ShipmentStatus, StatusPill> = {
  pending: { label: 'Not shipped yet', tone: 'neutral' },
  in_transit: { label: 'In transit', tone: 'accent' },
  delivered: { label: 'Delivered', tone: 'success' },
  received: { label: 'Received', tone: 'accent' },
  undeliverable: { label: 'Undeliverable', tone: 'danger' },
  lost: { label: 'Lost', tone: 'danger' },
  voided: { label: 'Not shipped', tone: 'neutral' },
  replaced: { label: 'Shipped again', tone: 'neutral' },
};

export const REVIEW_MESSAGES: Record<
  Review['status'],
  Pick<Review, 'statusPill' | 'explanation'>
> = {
  pending: {
    statusPill: { label: 'In review', tone: 'accent' },
    explanation: 'A different authenticator is taking a second look. We’ll tell you the outcome.',
  },
  upheld: {
    statusPill: { label: 'Result upheld', tone: 'neutral' },
    explanation: 'A second authenticator reviewed the evidence and reached the same result.',
  },
  overturned: {
    statusPill: { label: 'Result overturned', tone: 'success' },
    explanation: 'We got it wrong. Your record is clear, and you pay no fee for this trade.',
  },
};
