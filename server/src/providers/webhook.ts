import { hash, timingSafeEqual } from 'node:crypto';
import type { z } from 'zod';
import { ApiError } from '../http/ApiError.js';

export interface Webhook {
  /** The exact bytes that the provider signed. */
  body: Buffer;
  getHeader(name: string): string | undefined;
}

export function rejectWebhook(): never {
  throw new ApiError(401, 'invalid_signature', 'The webhook signature is missing or invalid.');
}

export function assertSignature(signature: string | undefined, expectedSignature: string): void {
  // `timingSafeEqual` needs inputs of equal length, so it compares digests.
  const toDigest = (value: string): Buffer => hash('sha256', value, 'buffer');
  if (!timingSafeEqual(toDigest(signature ?? ''), toDigest(expectedSignature))) {
    rejectWebhook();
  }
}

/** Returns undefined for an event that does not match `schema`, which needs no action. */
export function parseWebhookEvent<Event>(
  webhook: Webhook,
  schema: z.ZodType<Event>,
): Event | undefined {
  try {
    return schema.safeParse(JSON.parse(webhook.body.toString())).data;
  } catch {
    throw new ApiError(400, 'malformed_request', 'The webhook body is not JSON.');
  }
}
