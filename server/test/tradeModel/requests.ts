import { ACCEPTED_CARD_NUMBER } from '../../dev/standIns/paymentStandIn.js';
import { dispatchParcel } from '../../src/modules/inspections/dispatch.service.js';
import { receiveParcel } from '../../src/modules/inspections/receiving.service.js';
import { decideReview } from '../../src/modules/inspections/reviews.service.js';
import { resolveShipment } from '../../src/modules/inspections/shipmentResolution.service.js';
import { recordVerdicts } from '../../src/modules/inspections/verdicts.service.js';
import { createOffer } from '../../src/modules/offers/offerCreation.service.js';
import { acceptOffer } from '../../src/modules/offers/offerResponses.service.js';
import { capturePayment, startCheckout } from '../../src/modules/payments/checkout.service.js';
import { confirmPayout, retryRefund } from '../../src/modules/payments/transfers.service.js';
import { changeShippingAddress } from '../../src/modules/shipments/shippingAddress.service.js';
import { applyTrackingEvent } from '../../src/modules/shipments/tracking.service.js';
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

export const runAtomically = ({ context }, service, ...inputs) =>
  context.transactions.runAtomically(() => service(context, ...inputs));

export function sendOffer(simulation, { rows }, pickOne) {
  const sender = pickOne(simulation.traders);
  const recipient = pickOne(simulation.traders.filter(trader => trader !== sender));
  const pickItemIds = owner => {
    const ownedItems = rows.items.filter(item => item.owner_id === owner.id);
    const freeItems = ownedItems.filter(
      item => !item.lock_trade_id && !item.inspection_hold && !item.archived_at,
    );
    // An owner with no free pair offers an unavailable one, which must be refused.
    return (freeItems.length > 0 ? freeItems : rows.items)
      .slice(0, pickOne([1, 1, 2]))
      .map(item => item.id);
  };
  const offer = runAtomically(simulation, createOffer, sender, {
    toUserId: recipient.id,
    fromItemIds: pickItemIds(sender),
    toItemIds: pickItemIds(recipient),
    ...pickOne([
      { cashCents: 0, cashPayer: 'none' },
      { cashCents: 4000, cashPayer: 'from' },
      { cashCents: 500_000, cashPayer: 'to' },
    ]),
  });
  return { id: offer.id, to_user_id: recipient.id };
}

export function acceptAsRecipient(simulation, offer) {
  const recipient = simulation.traders.find(({ id }) => id === offer.to_user_id);
  return runAtomically(simulation, acceptOffer, recipient, offer.id);
}

export const sendCarrierEvent = ({ context }, shipment, status) =>
  applyTrackingEvent(context, { trackingNumber: shipment.tracking_number, status });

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
