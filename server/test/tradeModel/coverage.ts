const hasShipment =
  (kind, status) =>
  ({ rows }) =>
    rows.shipments.some(shipment => shipment.kind === kind && shipment.status === status);
const hasRow =
  (name, column, value) =>
  ({ rows }) =>
    rows[name].some(row => row[column] === value);

/** States that the generated sequences must reach, or the invariants would hold vacuously. */
export const DEEP_STATES = {
  complete: hasRow('trades', 'status', 'complete'),
  failedWithRefundUnresolved: hasRow('trades', 'status', 'failed'),
  refunded: hasRow('trades', 'status', 'refunded'),
  paymentTimeout: hasRow('trades', 'cancel_reason', 'payment_timeout'),
  shippingTimeout: hasRow('trades', 'cancel_reason', 'shipping_timeout'),
  cancelledByLateParcel: hasRow('trades', 'cancel_reason', 'pair_unavailable'),
  unknownCharge: hasRow('payments', 'status', 'unknown'),
  chargeAfterClose: hasRow('payments', 'succeeded_after_close', 1),
  failedRefund: hasRow('refunds', 'status', 'failed'),
  cashPayout: hasRow('payouts', 'kind', 'cash'),
  overturned: hasRow('reviews', 'outcome', 'overturned'),
  missingAddress: hasRow('queueEntries', 'kind', 'missing_address'),
  returnDelivered: hasShipment('return', 'delivered'),
  returnShippedAgain: hasShipment('return', 'replaced'),
  inboundLost: hasShipment('inbound', 'lost'),
  onwardLost: hasShipment('onward', 'lost'),
  returnLost: hasShipment('return', 'lost'),
  bothFailed: ({ sides }) => sides.some(side => side.hasFailed && side.other.hasFailed),
  abortedAfterPassed: ({ sides }) =>
    sides.some(
      side => side.trade.isAborted && side.shipments.some(({ kind }) => kind === 'onward'),
    ),
  medianEstimate: ({ rows }) => rows.shoeStats.some(stats => stats.median_value_cents !== null),
};
