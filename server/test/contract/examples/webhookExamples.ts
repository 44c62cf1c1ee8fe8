import { hyperswitchSettingsSchema } from '../../../src/providers/payments/hyperswitch.schemas.js';
import { createHyperswitchPayments } from '../../../src/providers/payments/hyperswitchPayments.js';
import { karrioSettingsSchema } from '../../../src/providers/shipping/karrio.schemas.js';
import { createKarrioShipping } from '../../../src/providers/shipping/karrioShipping.js';
import {
  chatwootSettingsSchema,
  createChatwootSupport,
} from '../../../src/providers/support/chatwootSupport.js';
import {
  createReplyWebhook,
  signChatwootWebhook,
  startChatwootServer,
} from '../../providerServers/chatwootServer.js';
import {
  signHyperswitchWebhook,
  startHyperswitchServer,
} from '../../providerServers/hyperswitchServer.js';
import { startKarrioServer } from '../../providerServers/karrioServer.js';

/** A stand-in refuses every webhook, so it is given the real adapter's `readWebhook`. */
function installWebhookReader({ context }, providerName, adapter) {
  context.providers[providerName].readWebhook = adapter.readWebhook;
}

export const webhookExamples = {
  async receivePaymentWebhook({ server, failedTrade, owner }) {
    const hyperswitch = await startHyperswitchServer();
    const settings = hyperswitchSettingsSchema.parse({
      ...server.context.settings,
      ...hyperswitch.settings,
    });
    installWebhookReader(server, 'payments', createHyperswitchPayments(settings));
    const metadata = { crosslace_id: (await failedTrade.readOwnSide(owner)).paymentId };
    const { body } = hyperswitch.createWebhook('payment_succeeded', { metadata });
    return { body: JSON.parse(body), signPayload: signHyperswitchWebhook };
  },
  async receiveShippingWebhook({ server, failedTrade, owner }) {
    const karrio = await startKarrioServer();
    const settings = karrioSettingsSchema.parse(karrio.settings);
    installWebhookReader(server, 'shipping', createKarrioShipping(settings));
    const { inboundTracking } = await failedTrade.readOwnSide(owner);
    const { body, headers } = karrio.scanParcel(inboundTracking, 'delivered');
    return { body: JSON.parse(body), signPayload: () => headers };
  },
  async receiveSupportWebhook({ server }) {
    const settings = chatwootSettingsSchema.parse((await startChatwootServer()).settings);
    installWebhookReader(server, 'support', createChatwootSupport(settings));
    const [{ conversationId }] = server.standIns.support.listConversations();
    const { body } = createReplyWebhook(conversationId);
    return { body: JSON.parse(body), signPayload: signChatwootWebhook };
  },
};
