import type {
  CaptureResult,
  NewPayment,
  NewPayout,
  NewRefund,
  PaymentProvider,
  PaymentState,
  TransferResult,
} from '../../src/providers/payments/PaymentProvider.js';
import { rejectWebhook } from '../../src/providers/webhook.js';
import type { Fault, FaultInjector } from './FaultInjector.js';
import type { Collection, StandInStore } from './StandInStore.js';

export const ACCEPTED_CARD_NUMBER = '4242424242424242';
export const DECLINED_CARD_NUMBER = '4000000000000002';

const CAPTURED_STATE = {
  status: 'succeeded',
  cardBrand: 'Visa',
  cardLast4: ACCEPTED_CARD_NUMBER.slice(-4),
} as const;

const UNCLAIMED_PAYOUT = {
  status: 'pending',
  claimUrl: 'https://payouts.crosslace.test/claim',
} as const;

type PaymentRecord = NewPayment & Pick<PaymentState, 'status'>;
type TransferStatus = TransferResult['status'];
type RefundRecord = NewRefund & TransferResult;
type PayoutRecord = NewPayout & TransferResult;

export interface PaymentLedger {
  payments: PaymentRecord[];
  refunds: RefundRecord[];
  payouts: PayoutRecord[];
}

export interface PaymentStandIn extends PaymentProvider {
  /**
   * Does what the app's card adapter does: authorises `ACCEPTED_CARD_NUMBER` and declines any other.
   * Returns the payment's status, or undefined if no payment has the id.
   */
  enterCard(paymentId: string, cardNumber: string): PaymentState['status'] | undefined;
  /** Gives every pending refund and payout its final status, and returns their ids. */
  settlePendingTransfers(status: Exclude<TransferStatus, 'pending'>): string[];
  getLedger(): PaymentLedger;
}

function toPaymentState(status: PaymentState['status']): PaymentState {
  return status === 'succeeded' ? CAPTURED_STATE : { status };
}

function getTransferStatus(fault: Fault | undefined): TransferStatus {
  return fault === 'pending' || fault === 'failed' ? fault : 'succeeded';
}

function saveTransferOnce<Transfer extends TransferResult>(
  transfers: Collection<Transfer>,
  transferId: string,
  newTransfer: Transfer,
): TransferResult {
  const transfer = transfers.getValue(transferId) ?? newTransfer;
  transfers.setValue(transferId, transfer);
  return { status: transfer.status, claimUrl: transfer.claimUrl };
}

function settleTransfers<Transfer extends TransferResult>(
  transfers: Collection<Transfer>,
  getId: (transfer: Transfer) => string,
  status: TransferStatus,
): string[] {
  const pendingTransfers = transfers.listValues().filter(({ status }) => status === 'pending');
  pendingTransfers.forEach(transfer =>
    transfers.setValue(getId(transfer), { ...transfer, status }),
  );
  return pendingTransfers.map(getId);
}

export function createPaymentStandIn(store: StandInStore, faults: FaultInjector): PaymentStandIn {
  const payments = store.openCollection<PaymentRecord>('payments');
  const refunds = store.openCollection<RefundRecord>('refunds');
  const payouts = store.openCollection<PayoutRecord>('payouts');

  function getState(paymentId: string): PaymentState {
    return toPaymentState(payments.getValue(paymentId)?.status ?? 'not_authorised');
  }

  function setStatus(paymentId: string, status: PaymentState['status']): void {
    const payment = payments.getValue(paymentId);
    if (payment) {
      payments.setValue(paymentId, { ...payment, status });
    }
  }

  function getRefundableCents(paymentId: string): number {
    const payment = payments.getValue(paymentId);
    const capturedCents = payment?.status === 'succeeded' ? payment.amountCents : 0;
    return refunds
      .listValues()
      .filter(refund => refund.paymentId === paymentId && refund.status !== 'failed')
      .reduce((remainingCents, refund) => remainingCents - refund.amountCents, capturedCents);
  }

  return {
    createPayment: payment =>
      faults.runOperation('createPayment', () => {
        if (!payments.getValue(payment.paymentId)) {
          payments.setValue(payment.paymentId, { ...payment, status: 'not_authorised' });
        }
        return { clientParameters: {} };
      }),
    capturePayment: paymentId =>
      faults.runOperation('capturePayment', (): CaptureResult => {
        const state = getState(paymentId);
        if (state.status !== 'authorised') {
          return state;
        }
        setStatus(paymentId, 'succeeded');
        return CAPTURED_STATE;
      }),
    getPayment: paymentId => faults.runOperation('getPayment', () => getState(paymentId)),
    cancelPayment: paymentId =>
      faults.runOperation('cancelPayment', () => {
        if (getState(paymentId).status === 'succeeded') {
          return CAPTURED_STATE;
        }
        setStatus(paymentId, 'cancelled');
        return { status: 'cancelled' } as const;
      }),
    refundPayment: refund =>
      faults.runOperation('refundPayment', fault => {
        const isCovered = refund.amountCents <= getRefundableCents(refund.paymentId);
        const status = isCovered ? getTransferStatus(fault) : 'failed';
        return saveTransferOnce(refunds, refund.refundId, { ...refund, status });
      }),
    sendPayout: payout =>
      faults.runOperation('sendPayout', fault => {
        const result =
          fault === 'unclaimed' ? UNCLAIMED_PAYOUT : { status: getTransferStatus(fault) };
        return saveTransferOnce(payouts, payout.payoutId, { ...payout, ...result });
      }),
    readWebhook: rejectWebhook,
    enterCard(paymentId, cardNumber) {
      if (getState(paymentId).status === 'not_authorised') {
        setStatus(paymentId, cardNumber === ACCEPTED_CARD_NUMBER ? 'authorised' : 'declined');
      }
      return payments.getValue(paymentId)?.status;
    },
    settlePendingTransfers: status => [
      ...settleTransfers(refunds, refund => refund.refundId, status),
      ...settleTransfers(payouts, payout => payout.payoutId, status),
    ],
    getLedger: () => ({
      payments: payments.listValues(),
      refunds: refunds.listValues(),
      payouts: payouts.listValues(),
    }),
  };
}
