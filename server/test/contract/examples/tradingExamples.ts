import { createOfferTerms } from '../../offers.js';
import { createPair } from '../../pairs.js';
import {
  sendOwnerOffer,
  startFailedTrade,
  startOwnerTrade,
  startReviewedTrade,
} from '../fixture.js';

function createTerms(server, sender, recipient) {
  const cash = { cashCents: 4000, cashPayer: 'from' };
  return createOfferTerms([createPair(server, sender)], [createPair(server, recipient)], cash);
}

async function createOfferAnswer(fixture) {
  const { owner, partner, outsider } = fixture;
  const { id } = await sendOwnerOffer(fixture);
  return { caller: partner, params: { id }, deniedMembers: [owner, outsider] };
}

function createTradeRequest(trade, body) {
  return { params: { id: trade.id }, body };
}

function createSideRequest(trade, body) {
  return { params: { tradeId: trade.id, userId: trade.sender.id }, body };
}

export const tradingExamples = {
  createOffer: ({ server, owner, partner }) => ({
    body: { toUserId: partner.id, ...createTerms(server, owner, partner) },
  }),
  listOffers: () => ({ query: { segment: 'sent' } }),
  getActionCounts: () => ({}),
  getOfferQuote: ({ server, partner, pair }) => ({
    query: {
      toUserId: partner.id,
      fromItemIds: pair.id,
      toItemIds: createPair(server, partner).id,
    },
  }),
  getOffer: async fixture => ({ params: { id: (await sendOwnerOffer(fixture)).id } }),
  counterOffer: async fixture => ({
    ...(await createOfferAnswer(fixture)),
    body: createTerms(fixture.server, fixture.partner, fixture.owner),
  }),
  acceptOffer: createOfferAnswer,
  declineOffer: createOfferAnswer,
  cancelOffer: async fixture => ({
    params: { id: (await sendOwnerOffer(fixture)).id },
    deniedMembers: [fixture.partner, fixture.outsider],
  }),

  listTrades: () => ({ query: { segment: 'active' } }),
  getTrade: ({ failedTrade }) => createTradeRequest(failedTrade),
  startCheckout: async fixture => createTradeRequest(await startOwnerTrade(fixture)),
  async payTrade(fixture) {
    const trade = await startOwnerTrade(fixture);
    return {
      ...createTradeRequest(trade, { paymentId: await trade.authorisePayment(fixture.owner) }),
      deniedMembers: [fixture.partner, fixture.outsider],
    };
  },
  async getLabel(fixture) {
    const { owner, partner, outsider } = fixture;
    const trade = await startOwnerTrade(fixture);
    const { inboundParcel } = await trade.payCharge(owner);
    return { params: { id: inboundParcel.id }, deniedMembers: [partner, outsider] };
  },
  changeTradeAddress: ({ failedTrade, owner }) =>
    createTradeRequest(failedTrade, { ...owner.address, line2: 'Unit 3' }),
  async confirmReceipt(fixture) {
    const trade = await startOwnerTrade(fixture, 'passed');
    await trade.dispatchParcelTo(fixture.owner);
    return createTradeRequest(trade);
  },
  requestReview: async fixture =>
    createTradeRequest(await startFailedTrade(fixture), { message: 'Please look at them again.' }),
  listSupportMessages: ({ failedTrade }) => createTradeRequest(failedTrade),
  sendSupportMessage: ({ failedTrade }) =>
    createTradeRequest(failedTrade, {
      text: 'Is there any news of my parcel?',
      clientId: 'draft-1',
    }),

  getQueueCounts: () => ({}),
  listQueue: () => ({ params: { queue: 'toReturn' } }),
  lookUpParcel: async ({ failedTrade }) => ({
    query: { code: (await failedTrade.readTrade()).code },
  }),
  getInspection: ({ failedTrade }) => ({ params: { tradeId: failedTrade.id } }),
  receiveParcel: async fixture =>
    createSideRequest(await startOwnerTrade(fixture, 'awaiting_shipment')),
  async recordVerdicts(fixture) {
    const trade = await startOwnerTrade(fixture, 'received');
    return {
      ...createSideRequest(trade, await trade.createFailBody(trade.sender)),
      caller: trade.authenticator,
    };
  },
  async dispatchParcel(fixture) {
    const trade = await startOwnerTrade(fixture, 'passed');
    const { outboundTracking } = await trade.readOwnSide(fixture.owner);
    return createSideRequest(trade, { trackingNumber: outboundTracking });
  },
  decideReview: async fixture =>
    createSideRequest(await startReviewedTrade(fixture), {
      outcome: 'overturned',
      note: 'The marks are from the factory.',
    }),
  async addressHeldParcel(fixture) {
    const trade = await startOwnerTrade(fixture, 'passed');
    await trade.deliverParcelTo(trade.sender, 'undeliverable');
    return createSideRequest(trade, { ...trade.sender.address, line2: 'Unit 4' });
  },
  async resolveShipment(fixture) {
    const trade = await startOwnerTrade(fixture, 'in_transit');
    const shipmentId = (await trade.readTrade()).inboundParcel.id;
    return { params: { tradeId: trade.id, shipmentId }, body: { outcome: 'lost' } };
  },
  async retryRefund({ failedTrade, partner }) {
    const [refund] = (await failedTrade.readInspectionSide(partner)).transfers;
    return { params: { tradeId: failedTrade.id, refundId: refund.id } };
  },
  async confirmPayout(fixture) {
    const trade = await startOwnerTrade(fixture, 'in_transit');
    await trade.resolveParcel(fixture.owner, 'inboundParcel', 'lost');
    const { transfers } = await trade.readInspectionSide(fixture.owner);
    const payout = transfers.find(transfer => transfer.status === 'awaiting_confirmation');
    return { params: { tradeId: trade.id, payoutId: payout.id } };
  },
};
