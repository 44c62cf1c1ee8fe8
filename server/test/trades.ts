import { ACCEPTED_CARD_NUMBER } from '../dev/standIns/paymentStandIn.js';
import { findClosetItem } from '../src/modules/closet/closet.repository.js';
import { uploadPhoto } from './media.js';
import { ADDRESS, createAuthenticator, createTrader } from './members.js';
import { acceptOffer, sendOffer } from './offers.js';
import { createPair } from './pairs.js';

export const FAIL_NOTE = 'Both outsoles show wear at the heel.';

/** A trader with `pairs` and, unless `hasAddress` is false, a saved `address` of their own. */
export async function createTradeParty(
  server,
  { pairCount = 1, hasAddress = true, ...pairOverrides } = {},
) {
  const trader = createTrader(server);
  const address = { ...ADDRESS, line1: `${trader.id.slice(-8)} Alder Street` };
  if (hasAddress) {
    await trader.api.put('/account/address').send(address).expect(200);
  }
  const pairs = Array.from({ length: pairCount }, () => createPair(server, trader, pairOverrides));
  return { ...trader, address, pairs };
}

/** Drives one trade over HTTP. A method named `post…` returns the request without checking it. */
class TradeDriver {
  constructor(server, id, sender, accepter) {
    Object.assign(this, { server, id, sender, accepter });
    this.traders = [sender, accepter];
    this.authenticator = createAuthenticator(server);
  }

  async readTrade(trader = this.sender) {
    return (await trader.api.get(`/trades/${this.id}`).expect(200)).body;
  }

  async readOwnSide(trader) {
    return (await this.readTrade(trader)).sides.find(side => side.isMine);
  }

  async readStatus() {
    return (await this.readTrade()).status;
  }

  async readInspection() {
    return (await this.authenticator.api.get(`/inspections/${this.id}`).expect(200)).body;
  }

  async readInspectionSide(trader) {
    return (await this.readInspection()).sides.find(side => side.userId === trader.id);
  }

  async listQueueKinds(queue) {
    const { body } = await this.authenticator.api.get(`/inspection-queues/${queue}`).expect(200);
    return body.items.filter(entry => entry.tradeId === this.id).map(entry => entry.kind);
  }

  /** The current `closet_items` row of a pair that `trader` started with. */
  readPairRow(trader, pairIndex = 0) {
    return findClosetItem(this.server.context.db, trader.pairs[pairIndex].id);
  }

  postCheckout(trader) {
    return trader.api.post(`/trades/${this.id}/checkout`);
  }

  /** Checks out and enters a card. Resolves to the payment's id. */
  async authorisePayment(trader, cardNumber = ACCEPTED_CARD_NUMBER) {
    const { paymentId } = (await this.postCheckout(trader).expect(200)).body;
    this.server.standIns.payments.enterCard(paymentId, cardNumber);
    return paymentId;
  }

  postPayment(trader, paymentId) {
    return trader.api.post(`/trades/${this.id}/pay`).send({ paymentId });
  }

  async payCharge(trader) {
    return (await this.postPayment(trader, await this.authorisePayment(trader)).expect(200)).body;
  }

  async sendTrackingEvent(trackingNumber, status) {
    await this.server.api.post(`/dev/shipments/${trackingNumber}`).send({ status }).expect(200);
  }

  async shipParcel(trader) {
    await this.sendTrackingEvent((await this.readOwnSide(trader)).inboundTracking, 'in_transit');
  }

  postConsoleAction(path, body, authenticator = this.authenticator) {
    return authenticator.api.post(`/inspections/${this.id}/${path}`).send(body);
  }

  postSideAction(trader, action, body, authenticator) {
    return this.postConsoleAction(`sides/${trader.id}/${action}`, body, authenticator);
  }

  async receiveParcel(trader) {
    return (await this.postSideAction(trader, 'receive').expect(200)).body;
  }

  postPass(trader, pairs = trader.pairs) {
    const items = pairs.map(pair => ({ itemId: pair.id, result: 'pass' }));
    return this.postSideAction(trader, 'verdict', { items });
  }

  async passSide(trader) {
    return (await this.postPass(trader).expect(200)).body;
  }

  /** The body of a verdict that fails the trader's first pair. */
  async createFailBody(trader, overrides = {}) {
    const verdict = {
      itemId: trader.pairs[0].id,
      result: 'fail',
      reason: 'condition_mismatch',
      note: FAIL_NOTE,
      photoUrls: [await uploadPhoto(this.authenticator)],
    };
    return { items: [{ ...verdict, ...overrides }] };
  }

  async failSide(trader, overrides) {
    const body = await this.createFailBody(trader, overrides);
    return (await this.postSideAction(trader, 'verdict', body).expect(200)).body;
  }

  async dispatchParcelTo(trader) {
    const trackingNumber = (await this.readOwnSide(trader)).outboundTracking;
    return (await this.postSideAction(trader, 'dispatch', { trackingNumber }).expect(200)).body;
  }

  /** Dispatches the trader's outbound parcel, then sends the carrier's `status` for it. */
  async deliverParcelTo(trader, status = 'delivered') {
    await this.dispatchParcelTo(trader);
    await this.sendTrackingEvent((await this.readOwnSide(trader)).outboundTracking, status);
  }

  /** `parcelName` is `inboundParcel` or `outboundParcel`, as `trader` sees the trade. */
  async resolveParcel(trader, parcelName, outcome) {
    const { id } = (await this.readTrade(trader))[parcelName];
    return (await this.postConsoleAction(`shipments/${id}/resolve`, { outcome }).expect(200)).body;
  }
}

/** The driver method that both sides go through to reach each status, in order. */
const STEPS_BY_STATUS = {
  awaiting_shipment: 'payCharge',
  in_transit: 'shipParcel',
  received: 'receiveParcel',
  passed: 'passSide',
  complete: 'deliverParcelTo',
};

/**
 * An accepted offer, advanced to `status`. The sender pays any `cashCents`. `sender` and `accepter`
 * default to new one-pair parties.
 */
export async function startTrade(
  server,
  { status = 'awaiting_payment', cashCents = 0, ...parties } = {},
) {
  const sender = parties.sender ?? (await createTradeParty(server));
  const accepter = parties.accepter ?? (await createTradeParty(server));
  const cash = { cashCents, cashPayer: cashCents > 0 ? 'from' : 'none' };
  const offer = await sendOffer(sender, accepter, sender.pairs, accepter.pairs, cash);
  const trade = new TradeDriver(server, (await acceptOffer(accepter, offer)).id, sender, accepter);

  const stepCount = Object.keys(STEPS_BY_STATUS).indexOf(status) + 1;
  for (const methodName of Object.values(STEPS_BY_STATUS).slice(0, stepCount)) {
    await trade[methodName](sender);
    await trade[methodName](accepter);
  }
  return trade;
}
