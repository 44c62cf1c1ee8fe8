import { createHmac } from 'node:crypto';
import type { z } from 'zod';
import { createProviderClient, hasResponseStatus, type ProviderClient } from '../providerClient.js';
import {
  customerSchema,
  errorCodeSchema,
  paymentSchema,
  transferSchema,
  type HyperswitchPayment,
  type HyperswitchSettings,
  type HyperswitchTransfer,
} from './hyperswitch.schemas.js';

const DUPLICATE_CODE = 'HE_01';
const NOT_FOUND_CODE = 'HE_02';
const ID_LENGTH = 30;
/** Makes Hyperswitch ask the processor for the current status. */
const SYNC_QUERY = '?force_sync=true';

interface Resource<Entity> {
  name: string;
  createPath: string;
  retrieveQuery?: string;
  schema: z.ZodType<Entity>;
}

export const CUSTOMER = { name: 'customer', createPath: '/customers', schema: customerSchema };
export const PAYMENT = {
  name: 'payment',
  createPath: '/payments',
  retrieveQuery: SYNC_QUERY,
  schema: paymentSchema,
};
export const REFUND = {
  name: 'refund',
  createPath: '/refunds',
  retrieveQuery: SYNC_QUERY,
  schema: transferSchema,
};
export const PAYOUT = {
  name: 'payout',
  createPath: '/payouts/create',
  retrieveQuery: SYNC_QUERY,
  schema: transferSchema,
};

/** Addresses Hyperswitch's payments, refunds and payouts by our ids. */
export class HyperswitchClient {
  private readonly client: ProviderClient;

  constructor(private readonly settings: HyperswitchSettings) {
    this.client = createProviderClient({
      providerName: 'Hyperswitch',
      baseUrl: settings.HYPERSWITCH_URL,
      headers: { 'api-key': settings.HYPERSWITCH_API_KEY },
      timeoutMs: settings.PROVIDER_TIMEOUT_MS,
      errorCodeSchema,
    });
  }

  /** A keyed hash, because whoever knows a payout's Hyperswitch id can open its claim link. */
  toProviderId(id: string): string {
    const hmac = createHmac('sha256', this.settings.HYPERSWITCH_ID_SECRET);
    return hmac.update(id).digest('hex').slice(0, ID_LENGTH);
  }

  async findEntity<Entity>(resource: Resource<Entity>, id: string): Promise<Entity | undefined> {
    try {
      return await this.client.sendRequest({
        operation: `retrieve ${resource.name}`,
        method: 'GET',
        path: `/${resource.name}s/${this.toProviderId(id)}${resource.retrieveQuery ?? ''}`,
        responseSchema: resource.schema,
      });
    } catch (error) {
      if (hasResponseStatus(error, 404) && error.responseCode === NOT_FOUND_CODE) {
        return undefined;
      }
      throw error;
    }
  }

  /** Resolves to undefined if Hyperswitch refused the request and created nothing. */
  async findOrCreateEntity<Entity>(
    resource: Resource<Entity>,
    id: string,
    fields: object,
  ): Promise<Entity | undefined> {
    return (await this.findEntity(resource, id)) ?? this.createEntity(resource, id, fields);
  }

  sendPaymentAction(paymentId: string, action: 'capture' | 'cancel'): Promise<HyperswitchPayment> {
    return this.client.sendRequest({
      operation: `${action} payment`,
      method: 'POST',
      path: `/payments/${this.toProviderId(paymentId)}/${action}`,
      body: {},
      responseSchema: paymentSchema,
    });
  }

  cancelPayout(payoutId: string): Promise<HyperswitchTransfer> {
    const providerId = this.toProviderId(payoutId);
    return this.client.sendRequest({
      operation: 'cancel payout',
      method: 'POST',
      path: `/payouts/${providerId}/cancel`,
      body: { payout_id: providerId },
      responseSchema: transferSchema,
    });
  }

  private async createEntity<Entity>(
    resource: Resource<Entity>,
    id: string,
    fields: object,
  ): Promise<Entity | undefined> {
    try {
      return await this.client.sendRequest({
        operation: `create ${resource.name}`,
        method: 'POST',
        path: resource.createPath,
        body: {
          ...fields,
          [`${resource.name}_id`]: this.toProviderId(id),
          metadata: { crosslace_id: id },
        },
        responseSchema: resource.schema,
      });
    } catch (error) {
      if (!hasResponseStatus(error, 400)) {
        throw error;
      }
      // An earlier request that timed out may have created it since the look-up.
      const original = await this.findEntity(resource, id);
      if (!original && error.responseCode === DUPLICATE_CODE) {
        throw error;
      }
      return original;
    }
  }
}
