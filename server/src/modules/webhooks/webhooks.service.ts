import type { AppContext } from '../../context.js';
import type { Webhook } from '../../providers/webhook.js';
import { enqueueReconciliation } from '../payments/reconciliation.service.js';
import { applyTrackingEvent } from '../shipments/tracking.service.js';
import { enqueueReplyFetch } from '../support/supportSync.service.js';

/** Only prompts a look-up, so a repeated or reordered event cannot set a stale status. */
export function receivePaymentWebhook(context: AppContext, webhook: Webhook): void {
  const referenceId = context.providers.payments.readWebhook(webhook);
  if (referenceId) {
    enqueueReconciliation(context, referenceId);
  }
}

export function receiveShippingWebhook(context: AppContext, webhook: Webhook): void {
  const event = context.providers.shipping.readWebhook(webhook);
  if (event) {
    applyTrackingEvent(context, event);
  }
}

/** Only prompts a fetch of the conversation, so replies keep their order and arrive once. */
export function receiveSupportWebhook(context: AppContext, webhook: Webhook): void {
  const conversationReference = context.providers.support.readWebhook(webhook);
  if (conversationReference) {
    enqueueReplyFetch(context, conversationReference);
  }
}
