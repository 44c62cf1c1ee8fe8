import express from 'express';
import { z } from 'zod';
import type { AppContext } from '../../context.js';
import { defineRoute, type RouteDefinition } from '../../http/route.js';
import type { Webhook } from '../../providers/webhook.js';
import {
  receivePaymentWebhook,
  receiveShippingWebhook,
  receiveSupportWebhook,
} from './webhooks.service.js';

const MAX_WEBHOOK_BYTES = 1024 * 1024;

function defineWebhookRoute(
  description: Pick<RouteDefinition, 'path' | 'operationId' | 'summary'>,
  receiveWebhook: (context: AppContext, webhook: Webhook) => void,
): RouteDefinition {
  return defineRoute({
    ...description,
    method: 'post',
    access: 'public',
    customBody: {
      contentType: 'application/json',
      schema: z.looseObject({}),
      parser: express.raw({ type: 'application/json', limit: MAX_WEBHOOK_BYTES }),
    },
    response: null,
    errors: { 401: 'The provider’s signature is missing or invalid.' },
    handler: ({ context, request }) =>
      receiveWebhook(context, {
        body: request.body ?? Buffer.alloc(0),
        getHeader: name => request.get(name),
      }),
  });
}

export const webhookRoutes = [
  defineWebhookRoute(
    {
      path: '/webhooks/payments',
      operationId: 'receivePaymentWebhook',
      summary: 'Receive a payment, refund or payout event',
    },
    receivePaymentWebhook,
  ),
  defineWebhookRoute(
    {
      path: '/webhooks/shipping',
      operationId: 'receiveShippingWebhook',
      summary: 'Receive a tracking event',
    },
    receiveShippingWebhook,
  ),
  defineWebhookRoute(
    {
      path: '/webhooks/support',
      operationId: 'receiveSupportWebhook',
      summary: 'Receive a support console event',
    },
    receiveSupportWebhook,
  ),
];
