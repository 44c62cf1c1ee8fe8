import type { Webhook } from '../webhook.js';

export interface NewPayment {
  paymentId: string;
  amountCents: number;
  description: string;
}

export interface CreatedPayment {
  /** Opaque to the server. The app's card adapter authorises the payment with them. */
  clientParameters: Record<string, string>;
}

/**
 * `succeeded`, `declined` and `cancelled` are final, so another attempt needs a new payment.
 * `not_authorised` means that no card was entered, or that 3-D Secure is unfinished.
 */
export type CaptureResult =
  | { status: 'succeeded'; cardBrand: string | null; cardLast4: string | null }
  | { status: 'declined' }
  | { status: 'cancelled' }
  | { status: 'not_authorised' };

export type PaymentState = CaptureResult | { status: 'authorised' };

export type CancelResult = Extract<CaptureResult, { status: 'succeeded' | 'cancelled' }>;

export interface NewRefund {
  refundId: string;
  paymentId: string;
  amountCents: number;
}

export interface NewPayout {
  payoutId: string;
  amountCents: number;
  recipientId: string;
}

/** The state of a refund or payout. `failed` is final, so a retry needs a new id. */
export interface TransferResult {
  status: 'pending' | 'succeeded' | 'failed';
  /** The page where a payout's recipient chooses how to receive it. Absent once they have. */
  claimUrl?: string;
}

/**
 * Every method is idempotent by our id: a repeated call has no further effect and resolves to the
 * current state. A method rejects only when the outcome is unknown.
 */
export interface PaymentProvider {
  createPayment(payment: NewPayment): Promise<CreatedPayment>;
  capturePayment(paymentId: string): Promise<CaptureResult>;
  /** A payment that the provider never received is `not_authorised`. */
  getPayment(paymentId: string): Promise<PaymentState>;
  /** Releases any authorisation. Resolves to `succeeded` if the payment was already captured. */
  cancelPayment(paymentId: string): Promise<CancelResult>;
  refundPayment(refund: NewRefund): Promise<TransferResult>;
  sendPayout(payout: NewPayout): Promise<TransferResult>;
  /** Authenticates `webhook`, and returns our id of the payment, refund or payout that changed. */
  readWebhook(webhook: Webhook): string | undefined;
}
