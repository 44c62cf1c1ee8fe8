import { DECLINED_CARD_NUMBER } from '../../dev/standIns/paymentStandIn.js';
import { saveAddress } from '../../src/modules/account/address.service.js';
import { updateClosetItem } from '../../src/modules/closet/closet.service.js';
import { deleteClosetItem } from '../../src/modules/closet/closetRemoval.service.js';
import { requestReview } from '../../src/modules/inspections/reviews.service.js';
import { capturePayment } from '../../src/modules/payments/checkout.service.js';
import { enqueueReconciliation } from '../../src/modules/payments/reconciliation.service.js';
import { confirmReceipt } from '../../src/modules/shipments/tracking.service.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/time.js';
import {
  acceptAsRecipient,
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
  runAtomically,
  sendCarrierEvent,
  sendOffer,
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

/**
 * A command is enabled while it has a target, and `weight` is its relative frequency. Frequent
 * commands advance trades; rare ones also try what must be refused.
 */
export const IDEMPOTENT_COMMANDS = {
  capturePayment: {
    weight: 1,
    listTargets: selectRows('payments'),
    runCommand: ({ context }, payment) => capturePayment(context, getSideKey(payment), payment.id),
  },
  shipParcel: {
    weight: 12,
    listTargets: selectSides(
      ({ inbound }) => inbound?.status === 'pending' && inbound.tracking_number,
    ),
    runCommand: (simulation, side) => sendCarrierEvent(simulation, side.inbound, 'in_transit'),
  },
  receiveExpectedParcel: {
    weight: 16,
    listTargets: selectSides(({ inbound }) => ['pending', 'in_transit'].includes(inbound?.status)),
    runCommand: receiveSide,
  },
  receiveAnyParcel: {
    weight: 4,
    listTargets: selectSides(side => !side.isReceived),
    runCommand: receiveSide,
  },
  passSide: {
    weight: 14,
    listTargets: selectSides(side => side.trade.isOpen && side.isReceived && !side.hasPassed),
    runCommand: (simulation, side) => passPairs(simulation, side),
  },
  passAnyPair: {
    weight: 1,
    listTargets: selectSides(),
    runCommand: (simulation, side, pickOne) => passPairs(simulation, side, [pickOne(side.pairs)]),
  },
  failPair: {
    weight: 5,
    listTargets: selectSides(side => side.isReceived),
    runCommand: (simulation, side, pickOne) =>
      failPair(simulation, pickOne(side.pairs), pickOne(['not_authentic', 'defect'])),
  },
  dispatchParcel: {
    weight: 14,
    listTargets: selectSides(hasOutboundStatus('pending')),
    runCommand: (simulation, side, pickOne) =>
      dispatchFrom(simulation, side, pickOne([false, false, true])),
  },
  dispatchAnyParcel: {
    weight: 1,
    listTargets: selectSides(),
    runCommand: (simulation, side) => dispatchFrom(simulation, side),
  },
  deliverParcel: {
    weight: 9,
    listTargets: selectSides(hasOutboundStatus('in_transit')),
    runCommand: (simulation, side, pickOne) =>
      sendCarrierEvent(
        simulation,
        side.outbounds[0],
        pickOne(['delivered', 'delivered', 'undeliverable']),
      ),
  },
  sendAnyCarrierEvent: {
    weight: 3,
    listTargets: selectRows('shipments', shipment => shipment.tracking_number),
    runCommand: (simulation, shipment, pickOne) =>
      sendCarrierEvent(simulation, shipment, pickOne(['in_transit', 'delivered', 'undeliverable'])),
  },
  confirmReceipt: {
    weight: 2,
    listTargets: selectSides(side => side.outbounds.length > 0),
    runCommand: ({ context }, side) => confirmReceipt(context, getSideKey(side)),
  },
  resolveParcel: {
    weight: 3,
    listTargets: selectRows('shipments', ({ status }) =>
      ['in_transit', 'undeliverable'].includes(status),
    ),
    runCommand: (simulation, shipment, pickOne) =>
      resolveParcel(simulation, shipment, pickOne(['lost', 'lost', 'delivered'])),
  },
  changeAddress: {
    weight: 2,
    listTargets: selectSides(),
    runCommand: (simulation, side, pickOne) => changeAddress(simulation, side, pickOne([1, 2])),
  },
  confirmAddress: {
    weight: 8,
    listTargets: selectSides(hasOutboundStatus('undeliverable')),
    runCommand: (simulation, side) => changeAddress(simulation, getRecipient(side)),
  },
  requestReview: {
    weight: 4,
    listTargets: selectSides(side => side.hasFailed && side.reviews.length === 0),
    runCommand: ({ context }, side) => requestReview(context, getSideKey(side)),
  },
  decideReview: {
    weight: 6,
    listTargets: selectRows('reviews', review => !review.outcome),
    runCommand: (simulation, review, pickOne) =>
      decideSideReview(simulation, review, pickOne(['overturned', 'upheld'])),
  },
  acceptOffer: {
    weight: 1,
    listTargets: selectRows('offers', offer => offer.status !== 'accepted'),
    runCommand: acceptAsRecipient,
  },
};

export const COMMANDS = {
  agreeTrade: {
    weight: 10,
    listTargets: snapshot =>
      snapshot.trades.filter(trade => trade.isOpen).length < MAX_OPEN_TRADE_COUNT ? [snapshot] : [],
    runCommand: (simulation, snapshot, pickOne) =>
      acceptAsRecipient(simulation, sendOffer(simulation, snapshot, pickOne)),
  },
  paySide: {
    weight: 24,
    listTargets: selectSides(side => side.trade.isOpen && !side.charge),
    runCommand: (simulation, side) => {
      const trader = simulation.traders.find(({ id }) => id === side.user_id);
      runAtomically(simulation, saveAddress, trader, createAddress(trader.id, 3));
      return paySide(simulation, side);
    },
  },
  payWithDeclinedCard: {
    weight: 2,
    listTargets: selectSides(side => !side.charge),
    runCommand: (simulation, side) => paySide(simulation, side, DECLINED_CARD_NUMBER),
  },
  ...IDEMPOTENT_COMMANDS,
  resendTransfer: {
    weight: 3,
    listTargets: ({ rows }) =>
      [...rows.refunds, ...rows.payouts].filter(({ status }) => status !== 'succeeded'),
    runCommand: resendTransfer,
  },
  sendOffer: { weight: 2, listTargets: snapshot => [snapshot], runCommand: sendOffer },
  editPair: {
    weight: 1,
    listTargets: selectRows('items'),
    runCommand: (simulation, item, pickOne) =>
      runAtomically(
        simulation,
        updateClosetItem,
        item.owner_id,
        item.id,
        pickOne([{ hasBox: !item.has_box }, { willingness: 1 }, { willingness: 3 }]),
      ),
  },
  deletePair: {
    weight: 1,
    listTargets: selectRows('pairs'),
    runCommand: (simulation, pair) =>
      runAtomically(simulation, deleteClosetItem, pair.user_id, pair.item_id),
  },
  injectTimeout: {
    weight: 3,
    listTargets: selectAlways,
    runCommand: ({ standIns }, _target, pickOne) =>
      standIns.faults.injectFault(
        pickOne(FAULTY_OPERATIONS),
        pickOne(['timeout_after', 'fail_before']),
      ),
  },
  injectTransferFault: {
    weight: 2,
    listTargets: selectAlways,
    runCommand: ({ standIns }, _target, pickOne) =>
      standIns.faults.injectFault(
        pickOne(['refundPayment', 'sendPayout']),
        pickOne(['failed', 'failed', 'pending']),
        pickOne([1, 6, 6]),
      ),
  },
  sendPaymentWebhook: {
    weight: 8,
    listTargets: ({ rows }) =>
      [...rows.payments, ...rows.refunds, ...rows.payouts].filter(({ status }) =>
        ['unknown', 'pending'].includes(status),
      ),
    runCommand: ({ context, standIns }, row, pickOne) => {
      standIns.payments.settlePendingTransfers(pickOne(['succeeded', 'failed']));
      return context.outbox.drainGroup(
        enqueueReconciliation(context, row.provider_reference_id ?? row.id),
      );
    },
  },
  delayNextResponse: {
    weight: 3,
    listTargets: selectAlways,
    runCommand: simulation => (simulation.delaysNextResponse = true),
  },
  releaseResponses: {
    weight: 8,
    listTargets: (_snapshot, simulation) => simulation.delayedResponses,
    runCommand: simulation => simulation.releaseResponses(),
  },
  restartServer: {
    weight: 3,
    listTargets: selectRows('tasks'),
    runCommand: simulation => simulation.restartServer(),
  },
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
