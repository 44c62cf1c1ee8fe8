import { DECLINED_CARD_NUMBER } from '../../dev/standIns/paymentStandIn.js';
import { saveAddress } from '../../src/modules/account/address.service.js';
import { updateClosetItem } from '../../src/modules/closet/closet.service.js';
import { deleteClosetItem } from '../../src/modules/closet/closetRemoval.service.js';
import { requestReview } from '../../src/modules/inspections/reviews.service.js';
import { createOffer } from '../../src/modules/offers/offerCreation.service.js';
import { acceptOffer } from '../../src/modules/offers/offerResponses.service.js';
import { capturePayment } from '../../src/modules/payments/checkout.service.js';
import { enqueueReconciliation } from '../../src/modules/payments/reconciliation.service.js';
import {
  applyTrackingEvent,
  confirmReceipt,
} from '../../src/modules/shipments/tracking.service.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import {
  changeAddress,
  createAddress,
  decideSideReview,
  dispatchFrom,
  failPair,
  getRecipient,
  getSideKey,
  passPairs,
  paySide,
  receiveSide,
  resendTransfer,
  resolveParcel,
} from './requests.js';

const MAX_OPEN_TRADE_COUNT = 2;
const FAULTY_OPERATIONS = [
  'createPayment',
  'capturePayment',
  'capturePayment',
  'cancelPayment',
  'refundPayment',
  'sendPayout',
  'buyLabel',
  'voidLabel',
];

const runAtomically = ({ context }, service, ...inputs) =>
  context.transactions.runAtomically(() => service(context, ...inputs));
const selectAlways = () => [{}];
const selectSides =
  (predicate = () => true) =>
  ({ sides }) =>
    sides.filter(predicate);
const selectRows =
  (name, predicate = () => true) =>
  ({ rows }) =>
    rows[name].filter(predicate);
const hasOutboundStatus = status => side => side.outbounds[0]?.status === status;

function sendOffer(simulation, { rows }, pickOne) {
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

function acceptAsRecipient(simulation, offer) {
  const recipient = simulation.traders.find(({ id }) => id === offer.to_user_id);
  return runAtomically(simulation, acceptOffer, recipient, offer.id);
}

const sendCarrierEvent = ({ context }, shipment, status) =>
  applyTrackingEvent(context, { trackingNumber: shipment.tracking_number, status });

/**
 * Each command is `[weight, listTargets(snapshot), run(simulation, target, pickOne)]`, and is enabled
 * while it has a target. Heavy commands advance trades; light ones also try what must be refused.
 */
export const IDEMPOTENT_COMMANDS = {
  capturePayment: [
    1,
    selectRows('payments'),
    ({ context }, payment) => capturePayment(context, getSideKey(payment), payment.id),
  ],
  shipParcel: [
    12,
    selectSides(({ inbound }) => inbound?.status === 'pending' && inbound.tracking_number),
    (simulation, side) => sendCarrierEvent(simulation, side.inbound, 'in_transit'),
  ],
  receiveExpectedParcel: [
    16,
    selectSides(({ inbound }) => ['pending', 'in_transit'].includes(inbound?.status)),
    receiveSide,
  ],
  receiveAnyParcel: [4, selectSides(side => !side.isReceived), receiveSide],
  passSide: [
    14,
    selectSides(side => side.trade.isOpen && side.isReceived && !side.hasPassed),
    (simulation, side) => passPairs(simulation, side),
  ],
  passAnyPair: [
    1,
    selectSides(),
    (simulation, side, pickOne) => passPairs(simulation, side, [pickOne(side.pairs)]),
  ],
  failPair: [
    5,
    selectSides(side => side.isReceived),
    (simulation, side, pickOne) =>
      failPair(simulation, pickOne(side.pairs), pickOne(['not_authentic', 'defect'])),
  ],
  dispatchParcel: [
    14,
    selectSides(hasOutboundStatus('pending')),
    (simulation, side, pickOne) => dispatchFrom(simulation, side, pickOne([false, false, true])),
  ],
  dispatchAnyParcel: [1, selectSides(), (simulation, side) => dispatchFrom(simulation, side)],
  deliverParcel: [
    9,
    selectSides(hasOutboundStatus('in_transit')),
    (simulation, side, pickOne) =>
      sendCarrierEvent(
        simulation,
        side.outbounds[0],
        pickOne(['delivered', 'delivered', 'undeliverable']),
      ),
  ],
  sendAnyCarrierEvent: [
    3,
    selectRows('shipments', shipment => shipment.tracking_number),
    (simulation, shipment, pickOne) =>
      sendCarrierEvent(simulation, shipment, pickOne(['in_transit', 'delivered', 'undeliverable'])),
  ],
  confirmReceipt: [
    2,
    selectSides(side => side.outbounds.length > 0),
    ({ context }, side) => confirmReceipt(context, getSideKey(side)),
  ],
  resolveParcel: [
    3,
    selectRows('shipments', ({ status }) => ['in_transit', 'undeliverable'].includes(status)),
    (simulation, shipment, pickOne) =>
      resolveParcel(simulation, shipment, pickOne(['lost', 'lost', 'delivered'])),
  ],
  changeAddress: [
    2,
    selectSides(),
    (simulation, side, pickOne) => changeAddress(simulation, side, pickOne([1, 2])),
  ],
  confirmAddress: [
    8,
    selectSides(hasOutboundStatus('undeliverable')),
    (simulation, side) => changeAddress(simulation, getRecipient(side)),
  ],
  requestReview: [
    4,
    selectSides(side => side.hasFailed && side.reviews.length === 0),
    ({ context }, side) => requestReview(context, getSideKey(side)),
  ],
  decideReview: [
    6,
    selectRows('reviews', review => !review.outcome),
    (simulation, review, pickOne) =>
      decideSideReview(simulation, review, pickOne(['overturned', 'upheld'])),
  ],
  acceptOffer: [1, selectRows('offers', offer => offer.status !== 'accepted'), acceptAsRecipient],
};

export const COMMANDS = {
  agreeTrade: [
    10,
    snapshot =>
      snapshot.trades.filter(trade => trade.isOpen).length < MAX_OPEN_TRADE_COUNT ? [snapshot] : [],
    (simulation, snapshot, pickOne) =>
      acceptAsRecipient(simulation, sendOffer(simulation, snapshot, pickOne)),
  ],
  paySide: [
    24,
    selectSides(side => side.trade.isOpen && !side.charge),
    (simulation, side) => {
      const trader = simulation.traders.find(({ id }) => id === side.user_id);
      runAtomically(simulation, saveAddress, trader, createAddress(trader.id, 3));
      return paySide(simulation, side);
    },
  ],
  payWithDeclinedCard: [
    2,
    selectSides(side => !side.charge),
    (simulation, side) => paySide(simulation, side, DECLINED_CARD_NUMBER),
  ],
  ...IDEMPOTENT_COMMANDS,
  resendTransfer: [
    3,
    ({ rows }) => [...rows.refunds, ...rows.payouts].filter(({ status }) => status !== 'succeeded'),
    resendTransfer,
  ],
  sendOffer: [2, snapshot => [snapshot], sendOffer],
  editPair: [
    1,
    selectRows('items'),
    (simulation, item, pickOne) =>
      runAtomically(
        simulation,
        updateClosetItem,
        item.owner_id,
        item.id,
        pickOne([{ hasBox: !item.has_box }, { willingness: 1 }, { willingness: 3 }]),
      ),
  ],
  deletePair: [
    1,
    selectRows('pairs'),
    (simulation, pair) => runAtomically(simulation, deleteClosetItem, pair.user_id, pair.item_id),
  ],
  injectTimeout: [
    3,
    selectAlways,
    ({ standIns }, _target, pickOne) =>
      standIns.faults.injectFault(
        pickOne(FAULTY_OPERATIONS),
        pickOne(['timeout_after', 'fail_before']),
      ),
  ],
  injectTransferFault: [
    2,
    selectAlways,
    ({ standIns }, _target, pickOne) =>
      standIns.faults.injectFault(
        pickOne(['refundPayment', 'sendPayout']),
        pickOne(['failed', 'failed', 'pending']),
        pickOne([1, 6, 6]),
      ),
  ],
  sendPaymentWebhook: [
    8,
    ({ rows }) =>
      [...rows.payments, ...rows.refunds, ...rows.payouts].filter(({ status }) =>
        ['unknown', 'pending'].includes(status),
      ),
    ({ context, standIns }, row, pickOne) => {
      standIns.payments.settlePendingTransfers(pickOne(['succeeded', 'failed']));
      return context.outbox.drainGroup(
        enqueueReconciliation(context, row.provider_reference_id ?? row.id),
      );
    },
  ],
  delayNextResponse: [3, selectAlways, simulation => (simulation.delaysNextResponse = true)],
  releaseResponses: [
    8,
    (_snapshot, simulation) => simulation.delayedResponses,
    simulation => simulation.releaseResponses(),
  ],
  restartServer: [3, selectRows('tasks'), simulation => simulation.restartServer()],
};

/** The time that passes after a command. Most steps take none. */
export const STEP_DURATIONS_MS = [
  ...Array(70).fill(0),
  ...Array(6).fill(MINUTE_MS),
  HOUR_MS,
  HOUR_MS,
  DAY_MS,
  5 * DAY_MS,
  15 * DAY_MS,
];
