import { ACCEPTED_CARD_NUMBER } from '../../dev/standIns/paymentStandIn.js';
import { dispatchParcel } from '../../src/modules/inspections/dispatch.service.js';
import { receiveParcel } from '../../src/modules/inspections/receiving.service.js';
import { decideReview } from '../../src/modules/inspections/reviews.service.js';
import { resolveShipment } from '../../src/modules/inspections/shipmentResolution.service.js';
import { recordVerdicts } from '../../src/modules/inspections/verdicts.service.js';
import { capturePayment, startCheckout } from '../../src/modules/payments/checkout.service.js';
import { confirmPayout, retryRefund } from '../../src/modules/payments/transfers.service.js';
import { changeShippingAddress } from '../../src/modules/shipments/shippingAddress.service.js';
import { ADDRESS } from '../members.js';

export const getSideKey = row => ({ tradeId: row.trade_id, userId: row.user_id });

/** The name on each address is its owner's id, so that the invariants can identify a parcel's recipient. */
export const createAddress = (userId, streetNumber) => ({
  ...ADDRESS,
  name: userId,
  line1: `${streetNumber} Birch Road`,
});

const callAsAuthenticator = ({ context, authenticators }, service, ...inputs) =>
  service(context, authenticators[0].id, ...inputs);

export async function paySide({ context, standIns }, side, cardNumber = ACCEPTED_CARD_NUMBER) {
  const { paymentId } = await startCheckout(context, getSideKey(side));
  standIns.payments.enterCard(paymentId, cardNumber);
  await capturePayment(context, getSideKey(side), paymentId);
}

export const receiveSide = (simulation, side) =>
  callAsAuthenticator(simulation, receiveParcel, getSideKey(side));

export function passPairs(simulation, side, pairs = side.pairs) {
  const items = pairs.map(pair => ({ itemId: pair.item_id, result: 'pass' }));
  return callAsAuthenticator(simulation, recordVerdicts, getSideKey(side), { items });
}

export function failPair(simulation, pair, reason) {
  const photoUrls = [simulation.createEvidenceUrl(simulation.authenticators[0].id)];
  const items = [
    { itemId: pair.item_id, result: 'fail', reason, note: 'See the photo.', photoUrls },
  ];
  return callAsAuthenticator(simulation, recordVerdicts, getSideKey(pair), { items });
}

/** The side that the outbound parcel of `sender` is, or would be, addressed to. */
export const getRecipient = sender => (sender.trade.isAborted ? sender : sender.other);

export function dispatchFrom(simulation, sender, usesOwnLabel = false) {
  const [shipment] = sender.outbounds;
  const trackingNumber = (!usesOwnLabel && shipment?.tracking_number) || `OWN-${shipment?.id}`;
  return callAsAuthenticator(simulation, dispatchParcel, getSideKey(getRecipient(sender)), {
    trackingNumber,
  });
}

export const changeAddress = ({ context }, side, streetNumber = 1) =>
  changeShippingAddress(context, getSideKey(side), createAddress(side.user_id, streetNumber));

export const resolveParcel = (simulation, { trade_id, id }, outcome) =>
  callAsAuthenticator(
    simulation,
    resolveShipment,
    { tradeId: trade_id, shipmentId: id },
    { outcome },
  );

export const decideSideReview = ({ context, authenticators }, side, outcome) =>
  decideReview(context, authenticators[1].id, getSideKey(side), {
    outcome,
    note: 'Checked again.',
  });

export function resendTransfer(simulation, { trade_id, id, payment_id }) {
  return payment_id
    ? callAsAuthenticator(simulation, retryRefund, { tradeId: trade_id, refundId: id })
    : callAsAuthenticator(simulation, confirmPayout, { tradeId: trade_id, payoutId: id });
}
