import { TRUSTED_TRADE_COUNT } from '../src/core/api/generated/constants';
import {
  createAuthenticator,
  createFixtureClient,
  createUniqueName,
  signInMember,
} from './apiFixtures';
import { acceptOffer, createTraderWithPairs, sendOffer, SKUS } from './offerFixtures';
import { addPair, uploadPhoto } from './pairFixtures';

export const ACCEPTED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';
export const FAIL_NOTE = 'Both outsoles show wear at the heel.';
export const REVIEW_NOTE = 'I checked the photos against your listing.';

/** Drives one trade over HTTP. `trader` is always its `sender` or its `accepter`. */
class TradeFixture {
  constructor(apiUrl, { id, code }, members) {
    Object.assign(this, { apiUrl, id, code, ...members });
    this.devApi = createFixtureClient(`${apiUrl}/dev`);
  }

  readTrade(trader = this.sender) {
    return trader.api.get(`/trades/${this.id}`);
  }

  async payCharge(trader) {
    const { paymentId } = await trader.api.post(`/trades/${this.id}/checkout`);
    await this.devApi.post(`/payments/${paymentId}/card`, { cardNumber: ACCEPTED_CARD_NUMBER });
    return trader.api.post(`/trades/${this.id}/pay`, { paymentId });
  }

  /** `parcelName` is `inboundParcel` or `outboundParcel`, as `trader` sees the trade. */
  async sendCarrierEvent(trader, parcelName, status) {
    const parcel = (await this.readTrade(trader))[parcelName];
    await this.devApi.post(`/shipments/${parcel.trackingNumber}`, { status });
  }

  shipParcel(trader) {
    return this.sendCarrierEvent(trader, 'inboundParcel', 'in_transit');
  }

  postSideAction(trader, action, body, { api } = this.authenticator) {
    return api.post(`/inspections/${this.id}/sides/${trader.id}/${action}`, body);
  }

  receiveParcel(trader) {
    return this.postSideAction(trader, 'receive');
  }

  passSide(trader, pairs = trader.pairs) {
    return this.postSideAction(trader, 'verdict', {
      items: pairs.map(({ id }) => ({ itemId: id, result: 'pass' })),
    });
  }

  /** Fails the trader's first pair. `overrides` replaces fields of its verdict. */
  async failSide(trader, overrides = {}) {
    const photoUrls = overrides.photoUrls ?? [await uploadPhoto(this.authenticator)];
    const evidence = { reason: 'condition_mismatch', note: FAIL_NOTE, photoUrls };
    return this.postSideAction(trader, 'verdict', {
      items: [{ itemId: trader.pairs[0].id, result: 'fail', ...evidence, ...overrides }],
    });
  }

  async dispatchParcelTo(trader) {
    const { trackingNumber } = (await this.readTrade(trader)).outboundParcel;
    return this.postSideAction(trader, 'dispatch', { trackingNumber });
  }

  /** Dispatches the parcel addressed to `trader`, then reports the carrier's `status` for it. */
  async deliverParcelTo(trader, status = 'delivered') {
    await this.dispatchParcelTo(trader);
    await this.sendCarrierEvent(trader, 'outboundParcel', status);
  }

  /** `outcome` is `delivered` or `lost`. */
  async resolveParcel(trader, parcelName, outcome) {
    const parcel = (await this.readTrade(trader))[parcelName];
    return this.authenticator.api.post(`/inspections/${this.id}/shipments/${parcel.id}/resolve`, {
      outcome,
    });
  }

  requestReview(trader, message) {
    return trader.api.post(`/trades/${this.id}/review`, { message });
  }

  /** A new authenticator decides. `outcome` is `upheld` or `overturned`. */
  async decideReview(trader, outcome) {
    const reviewer = await createAuthenticator(this.apiUrl);
    return this.postSideAction(trader, 'review-decision', { outcome, note: REVIEW_NOTE }, reviewer);
  }

  sendSupportMessage(trader, text) {
    return trader.api.post(`/trades/${this.id}/support/messages`, { text });
  }

  /** Answers the trade's most recently opened support conversation. */
  async replyAsAgent(text) {
    const { items } = await this.devApi.get('/support');
    const { conversationId } = items.find(item => item.attributes.trade_id === this.id);
    await this.devApi.post(`/support/${conversationId}/reply`, { text });
  }
}

/** Each status, with the method that both sides go through to leave it. */
const TRANSITIONS = [
  ['awaiting_payment', 'payCharge'],
  ['awaiting_shipment', 'shipParcel'],
  ['in_transit', 'receiveParcel'],
  ['received', 'passSide'],
  ['passed', 'deliverParcelTo'],
];

/**
 * A trade of all of `sender.pairs` for all of `accepter.pairs`, advanced to `status` (one of
 * TRANSITIONS, or `complete`). The sender pays any `cashCents`. Omitted members are created.
 */
export async function startTrade(apiUrl, options = {}) {
  const {
    status = 'awaiting_payment',
    cashCents = 0,
    sender = await createTraderWithPairs(apiUrl, [SKUS.militaryBlue], 'jo'),
    accepter = await createTraderWithPairs(apiUrl, [SKUS.zebra], 'mara'),
    authenticator = await createAuthenticator(apiUrl),
  } = options;
  const offer = await sendOffer(sender, accepter, sender.pairs, accepter.pairs, {
    cashCents,
    cashPayer: cashCents > 0 ? 'from' : 'none',
  });
  const members = { sender, accepter, authenticator };
  const trade = new TradeFixture(apiUrl, await acceptOffer(accepter, offer), members);
  for (const [currentStatus, methodName] of TRANSITIONS) {
    if (currentStatus === status) {
      break;
    }
    await trade[methodName](sender);
    await trade[methodName](accepter);
  }
  return trade;
}

/** The sender has passed and paid $40 cash, and the accepter has failed. Neither parcel has left. */
export async function startFailedTrade(apiUrl, options) {
  const trade = await startTrade(apiUrl, { status: 'received', cashCents: 4000, ...options });
  await trade.passSide(trade.sender);
  await trade.failSide(trade.accepter);
  return trade;
}

export async function createTraderWithoutAddress(apiUrl) {
  const username = createUniqueName();
  const member = await signInMember(apiUrl, `${username}@example.com`);
  const user = await member.api.patch('/account', {
    username,
    sizeUS: 10.5,
    favouriteBrands: ['Nike'],
  });
  return { ...member, ...user, pairs: [await addPair(member, SKUS.samba)] };
}

/** Like `createTraderWithPairs`, after enough completed trades to be Trusted. */
export async function createTrustedTrader(apiUrl, skus) {
  const trader = await createTraderWithPairs(apiUrl, skus, 'tom');
  for (let tradeCount = 0; tradeCount < TRUSTED_TRADE_COUNT; tradeCount += 1) {
    const sender = { ...trader, pairs: [await addPair(trader, SKUS.samba)] };
    await startTrade(apiUrl, { status: 'complete', sender });
  }
  return trader;
}

/** The clock is shared, so only a serial test run (Playwright, not Jest) may advance it. */
export function advanceClock(apiUrl, advanceHours) {
  return createFixtureClient(apiUrl).post('/dev/clock', { advanceHours });
}

/** Applies `fault` to the next call of a provider `operation`. Serial test runs only. */
export function injectProviderFault(apiUrl, operation, fault) {
  return createFixtureClient(apiUrl).post('/dev/provider-faults', { operation, fault });
}
