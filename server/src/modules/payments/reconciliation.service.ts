import type { AppContext } from '../../context.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import type { PaymentRow } from '../../db/schema/payments.js';
import { formatMoney } from '../../money.js';
import type { CaptureResult } from '../../providers/payments/PaymentProvider.js';
import { updateTrade } from '../trades/settlement.service.js';
import { notifySide, recordSideEvent } from '../trades/tradeEvents.service.js';
import { isOpen } from '../trades/tradeState.rules.js';
import { getTradeState } from '../trades/tradeState.service.js';
import { enqueueTradeTask } from '../trades/tradeTasks.js';
import { findPaymentById, updatePayment } from './payments.repository.js';
import { getTotalCents } from './payments.rules.js';
import { findPayout, findRefund } from './transfers.repository.js';

function recordPaymentResult(
  context: AppContext,
  payment: PaymentRow,
  result: CaptureResult,
): void {
  const { db, clock } = context;
  updateTrade(context, payment.tradeId, ({ trade }) => {
    if (result.status === 'succeeded') {
      updatePayment(db, payment.id, {
        ...result,
        succeededAt: clock.getTime(),
        succeededAfterClose: !isOpen(trade),
      });
      const note = formatMoney(getTotalCents(payment));
      recordSideEvent(context, payment, 'payment_succeeded', { note });
      return;
    }
    const status = result.status === 'not_authorised' ? 'created' : result.status;
    updatePayment(db, payment.id, { status });
    if (status === 'declined') {
      recordSideEvent(context, payment, 'payment_declined');
    }
  });
}

/** Both provider calls report a capture that an earlier attempt made, so neither charges twice. */
async function resolveUnknownCharge(
  context: AppContext,
  payment: PaymentRow,
  isRetry: boolean,
): Promise<void> {
  const { payments } = context.providers;
  const isTradeOpen = isOpen(getTradeState(context, payment.tradeId).trade);
  const result = isTradeOpen
    ? await payments.capturePayment(payment.id)
    : await payments.cancelPayment(payment.id);
  recordPaymentResult(context, payment, result);
  // After a first attempt, the member reads the result in the response to their request.
  if (isRetry && isTradeOpen && result.status !== 'succeeded') {
    notifySide(context, payment, {
      title: 'Your payment didn’t go through',
      body: 'You weren’t charged. Open the trade to pay again before its deadline.',
    });
  }
}

/** Ends a checkout that the provider has declined or expired, so that the next gets a new payment. */
async function refreshCheckout(context: AppContext, payment: PaymentRow): Promise<void> {
  const result = await context.providers.payments.getPayment(payment.id);
  const isUnchanged = findPaymentById(context.db, payment.id)?.status === 'created';
  if (isUnchanged && (result.status === 'declined' || result.status === 'cancelled')) {
    recordPaymentResult(context, payment, result);
  }
}

/** Outbox handler that brings a payment's row and the provider's record into agreement. */
export async function reconcilePayment(context: AppContext, task: OutboxTaskRow): Promise<void> {
  const payment = findPaymentById(context.db, task.subjectId);
  if (payment?.status === 'unknown') {
    await resolveUnknownCharge(context, payment, task.attemptCount > 0);
  } else if (payment?.status === 'created') {
    await refreshCheckout(context, payment);
  } else if (payment?.status === 'cancelled') {
    await context.providers.payments.cancelPayment(payment.id);
  }
}

/**
 * Schedules a look-up of the payment, refund or payout that a webhook names. Returns its trade's
 * id, or undefined if `providerReferenceId` is not ours.
 */
export function enqueueReconciliation(
  context: AppContext,
  providerReferenceId: string,
): string | undefined {
  const lookups = [
    { kind: 'reconcilePayment', findSubject: findPaymentById },
    { kind: 'sendRefund', findSubject: findRefund },
    { kind: 'sendPayout', findSubject: findPayout },
  ] as const;
  for (const { kind, findSubject } of lookups) {
    const subject = findSubject(context.db, providerReferenceId);
    if (subject) {
      enqueueTradeTask(context, kind, subject);
      return subject.tradeId;
    }
  }
  return undefined;
}
