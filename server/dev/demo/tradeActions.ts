import type { FailReason } from '../../src/db/schema/inspections.js';
import type { ShipmentRow } from '../../src/db/schema/shipments.js';
import { WILLINGNESS } from '../../src/modules/closet/closet.rules.js';
import { updateWillingness } from '../../src/modules/closet/closet.service.js';
import { dispatchParcel } from '../../src/modules/inspections/dispatch.service.js';
import type { PairVerdict } from '../../src/modules/inspections/inspectionInput.schemas.js';
import { receiveParcel } from '../../src/modules/inspections/receiving.service.js';
import { requestReview } from '../../src/modules/inspections/reviews.service.js';
import { resolveShipment } from '../../src/modules/inspections/shipmentResolution.service.js';
import { recordVerdicts } from '../../src/modules/inspections/verdicts.service.js';
import type { PairSnapshot } from '../../src/modules/offers/pairSnapshot.schemas.js';
import { capturePayment, startCheckout } from '../../src/modules/payments/checkout.service.js';
import { findInbound, findOutboundTo } from '../../src/modules/shipments/shipments.rules.js';
import { applyTrackingEvent } from '../../src/modules/shipments/tracking.service.js';
import { findConversationBySubject } from '../../src/modules/support/support.repository.js';
import { enqueueReplyFetch } from '../../src/modules/support/supportSync.service.js';
import { sendSupportMessage } from '../../src/modules/support/tradeSupport.service.js';
import { cancelOverdueTrades } from '../../src/modules/trades/tradeDeadlines.service.js';
import type { SideKey } from '../../src/db/schema/trades.js';
import { getSide } from '../../src/modules/trades/tradeState.rules.js';
import { getTradeState } from '../../src/modules/trades/tradeState.service.js';
import type { TrackingEvent } from '../../src/providers/shipping/ShippingProvider.js';
import { ACCEPTED_CARD_NUMBER } from '../standIns/paymentStandIn.js';
import { getDemoUser, requireValue, type DemoContext } from './demoContext.js';
import { uploadShoePhotos, type PhotoView } from './photos.js';

export type SideAction = (context: DemoContext, side: SideKey) => void | Promise<void>;

function getAuthenticatorId(context: DemoContext): string {
  return getDemoUser(context, 'authenticator').id;
}

function listPairs(context: DemoContext, { tradeId, userId }: SideKey): PairSnapshot[] {
  return getSide(getTradeState(context, tradeId), userId).pairs.map(pair => pair.snapshot);
}

function getInbound(context: DemoContext, { tradeId, userId }: SideKey): ShipmentRow {
  return requireValue(
    findInbound(getSide(getTradeState(context, tradeId), userId)),
    'an inbound shipment',
  );
}

function getOutbound(context: DemoContext, { tradeId, userId }: SideKey): ShipmentRow {
  const state = getTradeState(context, tradeId);
  return requireValue(findOutboundTo(state, getSide(state, userId)), 'an outbound shipment');
}

function getTrackingNumber({ id, trackingNumber }: ShipmentRow): string {
  return requireValue(trackingNumber, `the tracking number of shipment ${id}`);
}

function createCarrierAction(
  getShipment: typeof getInbound,
  status: TrackingEvent['status'],
): SideAction {
  return (context, side) => {
    const trackingNumber = getTrackingNumber(getShipment(context, side));
    applyTrackingEvent(context, { trackingNumber, status });
  };
}

function createPassVerdict({ itemId }: PairSnapshot): PairVerdict {
  return { itemId, result: 'pass' };
}

export const shipParcel = createCarrierAction(getInbound, 'in_transit');
export const deliverParcel = createCarrierAction(getOutbound, 'delivered');
export const markParcelUndeliverable = createCarrierAction(getOutbound, 'undeliverable');

export const payCharge: SideAction = async (context, side) => {
  const { paymentId } = await startCheckout(context, side);
  context.standIns.payments.enterCard(paymentId, ACCEPTED_CARD_NUMBER);
  await capturePayment(context, side, paymentId);
};

export const scanParcel: SideAction = (context, side) =>
  receiveParcel(context, getAuthenticatorId(context), side);

export const passPairs: SideAction = (context, side) =>
  recordVerdicts(context, getAuthenticatorId(context), side, {
    items: listPairs(context, side).map(createPassVerdict),
  });

export const dispatchOutboundParcel: SideAction = (context, side) =>
  dispatchParcel(context, getAuthenticatorId(context), side, {
    trackingNumber: getTrackingNumber(getOutbound(context, side)),
  });

export const markParcelLost: SideAction = (context, side) =>
  resolveShipment(
    context,
    getAuthenticatorId(context),
    { tradeId: side.tradeId, shipmentId: getInbound(context, side).id },
    { outcome: 'lost' },
  );

/** The side's pairs reach their new owner as Untouchable. That owner marks them Open. */
export const reopenTradedPairs: SideAction = (context, side) =>
  listPairs(context, side).forEach(pair =>
    updateWillingness(context, pair.itemId, WILLINGNESS.open),
  );

export const applyDeadlines: SideAction = cancelOverdueTrades;

export const injectRefundFailure: SideAction = ({ standIns }) =>
  standIns.faults.injectFault('refundPayment', 'failed');

/** The action fails the side's first pair and passes the rest. */
export function createFailAction(reason: FailReason, note: string, views: PhotoView[]): SideAction {
  return async (context, side) => {
    const authenticatorId = getAuthenticatorId(context);
    const [firstPair, ...otherPairs] = listPairs(context, side);
    const { itemId, shoe } = requireValue(firstPair, 'a pair to fail');
    const photoUrls = await uploadShoePhotos(context, authenticatorId, shoe, views);
    await recordVerdicts(context, authenticatorId, side, {
      items: [
        ...otherPairs.map(createPassVerdict),
        { itemId, result: 'fail', reason, note, photoUrls },
      ],
    });
  };
}

export function createReviewAction(message: string): SideAction {
  return (context, side) => requestReview(context, side, message);
}

export function createSupportAction(question: string, reply: string): SideAction {
  return async (context, side) => {
    sendSupportMessage(context, side, { text: question });
    const { id } = requireValue(
      findConversationBySubject(context.db, side.userId, side.tradeId),
      'a support conversation',
    );
    await context.outbox.drainGroup(id);
    context.standIns.support.addAgentReply(id, reply);
    enqueueReplyFetch(context, id);
  };
}
