import { beforeEach, describe, expect, it } from 'vitest';
import { startChatwootServer } from '../../../../test/providerServers/chatwootServer.js';
import { startHyperswitchServer } from '../../../../test/providerServers/hyperswitchServer.js';
import { startKarrioServer } from '../../../../test/providerServers/karrioServer.js';
import { postWebhook } from '../../../../test/providerServers/providerServer.js';
import { createTestServer } from '../../../../test/testServer.js';
import { startTrade } from '../../../../test/trades.js';
import { hyperswitchSettingsSchema } from '../../../providers/payments/hyperswitch.schemas.js';
import { createHyperswitchPayments } from '../../../providers/payments/hyperswitchPayments.js';
import { karrioSettingsSchema } from '../../../providers/shipping/karrio.schemas.js';
import { createKarrioShipping } from '../../../providers/shipping/karrioShipping.js';
import {
  chatwootSettingsSchema,
  createChatwootSupport,
} from '../../../providers/support/chatwootSupport.js';
import { DAY_MS } from '../../../time.js';
import { findShipmentByTrackingNumber } from '../../shipments/shipments.repository.js';

let server;

beforeEach(() => {
  server = createTestServer();
});

describe('payments', () => {
  let hyperswitch;

  beforeEach(async () => {
    hyperswitch = await startHyperswitchServer();
    const settings = hyperswitchSettingsSchema.parse({
      ...server.context.settings,
      ...hyperswitch.settings,
    });
    server.context.providers.payments = createHyperswitchPayments(settings);
  });

  it('refuses a request without a body or signature', async () => {
    expect((await server.api.post('/webhooks/payments')).status).toBe(401);
  });

  it('resolves an unknown charge from the provider’s record, not from a stale event', async () => {
    const trade = await startTrade(server);
    const { paymentId, clientParameters } = (await trade.postCheckout(trade.accepter)).body;
    hyperswitch.confirmPayment(clientParameters, 'processing');
    await trade.postPayment(trade.accepter, paymentId).expect(409);
    const staleWebhook = hyperswitch.createWebhook(
      'payment_processing',
      ...hyperswitch.payments.values(),
    );
    hyperswitch.confirmPayment(clientParameters, 'succeeded');

    await postWebhook(server.api, 'payments', staleWebhook).expect(204);
    await server.runDueJobs();
    expect(await trade.readStatus()).toBe('awaiting_shipment');
  });
});

describe('shipping', () => {
  let karrio, trackingNumber;

  beforeEach(async () => {
    karrio = await startKarrioServer();
    server.context.providers.shipping = createKarrioShipping(
      karrioSettingsSchema.parse(karrio.settings),
    );
    const trade = await startTrade(server);
    await trade.payCharge(trade.accepter);
    trackingNumber = (await trade.readOwnSide(trade.accepter)).inboundTracking;
  });

  const readShipment = () => findShipmentByTrackingNumber(server.context.db, trackingNumber);
  const postScan = (status, overrides) =>
    postWebhook(server.api, 'shipping', {
      ...karrio.scanParcel(trackingNumber, status),
      ...overrides,
    });

  it('keeps the furthest status when events repeat and arrive out of order', async () => {
    for (const status of ['delivered', 'delivered', 'in_transit']) {
      await postScan(status).expect(204);
    }
    expect(readShipment().status).toBe('delivered');
  });

  it.each([
    ['a wrong secret', { headers: { 'X-Event-Id': 'wrong' } }, 401],
    ['a body that is not JSON', { body: '{' }, 400],
    ['another kind of event', { body: '{"event":"order_created"}' }, 204],
  ])('changes nothing for %s', async (_description, overrides, expectedStatus) => {
    await postScan('delivered', overrides).expect(expectedStatus);
    expect(readShipment().status).toBe('pending');
  });

  it('recovers a missed webhook by polling', async () => {
    karrio.scanParcel(trackingNumber, 'picked_up');
    await server.runDueJobs();
    expect(readShipment().status).toBe('in_transit');
  });

  it('does not count a poll as a carrier event', async () => {
    await postScan('in_transit');
    const { lastEventAt } = readShipment();
    await server.advanceClock(DAY_MS);
    expect(readShipment().lastEventAt).toBe(lastEventAt);
  });
});

describe('support', () => {
  let chatwoot, member, messagesPath;

  async function sendMessage(text) {
    await member.api.post(messagesPath).send({ text }).expect(201);
    await server.runDueJobs();
  }

  beforeEach(async () => {
    chatwoot = await startChatwootServer();
    server.context.providers.support = createChatwootSupport(
      chatwootSettingsSchema.parse(chatwoot.settings),
    );
    const trade = await startTrade(server);
    member = trade.sender;
    messagesPath = `/trades/${trade.id}/support/messages`;
    await sendMessage('Question');
  });

  it('stores a reply once when its webhook repeats', async () => {
    const webhook = chatwoot.addReply(...chatwoot.contacts.keys(), 'Answer');
    for (const delivery of [webhook, webhook]) {
      await postWebhook(server.api, 'support', delivery).expect(204);
      await server.runDueJobs();
    }
    const { body } = await member.api.get(messagesPath);
    expect(body.items).toMatchObject([{ text: 'Answer', agentName: 'Noor' }, { text: 'Question' }]);
  });

  it('forwards a message after an agent deleted the contact', async () => {
    chatwoot.contacts.clear();
    await sendMessage('Another question');
    const [{ conversations }] = chatwoot.contacts.values();
    expect(conversations).toMatchObject([{ messages: [{ content: 'Another question' }] }]);
  });
});
