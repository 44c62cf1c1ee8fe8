import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { OutboxTaskRow } from '../../db/schema/infrastructure.js';
import type { PayoutRow, RefundRow } from '../../db/schema/payments.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { formatMoney } from '../../money.js';
import type { TransferResult } from '../../providers/payments/PaymentProvider.js';
import { describePayout } from '../trades/outcome.messages.js';
import { updateTrade, updateTradeAndDrain } from '../trades/settlement.service.js';
import { notifySide, recordSideEvent } from '../trades/tradeEvents.service.js';
import { enqueueTradeTask } from '../trades/tradeTasks.js';
import { getTotalCents } from './payments.rules.js';
import { findPayout, findRefund, updatePayout, updateRefund } from './transfers.repository.js';

/** After this many refusals by the provider, a refund or payout waits for an authenticator. */
const MAX_FAILURE_COUNT = 3;

type TransferProgress = Pick<RefundRow, 'status' | 'providerReferenceId' | 'failureCount'>;

function getProgress(transfer: RefundRow | PayoutRow, result: TransferResult): TransferProgress {
  const { providerReferenceId, failureCount } = transfer;
  if (result.status !== 'failed') {
    return { status: result.status, providerReferenceId, failureCount };
  }
  return {
    status: failureCount + 1 < MAX_FAILURE_COUNT ? 'pending' : 'failed',
    providerReferenceId: createId(),
    failureCount: failureCount + 1,
  };
}

/** Throws so that the outbox runs the task again, with backoff. */
function assertResolved(task: OutboxTaskRow, { status, failureCount }: TransferProgress): void {
  if (status === 'pending') {
    throw new Error(`Transfer ${task.subjectId} is pending with failureCount ${failureCount}`);
  }
}

export async function sendRefund(context: AppContext, task: OutboxTaskRow): Promise<void> {
  const refund = findRefund(context.db, task.subjectId);
  if (refund?.status !== 'pending') {
    return;
  }
  const amountCents = getTotalCents(refund);
  const result = await context.providers.payments.refundPayment({
    refundId: refund.providerReferenceId,
    paymentId: refund.paymentId,
    amountCents,
  });
  const progress = getProgress(refund, result);
  updateTrade(context, refund.tradeId, () => {
    updateRefund(context.db, refund.id, progress);
    if (progress.status === 'succeeded') {
      recordSideEvent(context, refund, 'refund_succeeded', { note: formatMoney(amountCents) });
      notifySide(context, refund, {
        title: `We’ve refunded ${formatMoney(amountCents)}`,
        body: 'It goes back to the card you paid with. Your bank may take a few days to show it.',
      });
    }
  });
  assertResolved(task, progress);
}

export async function sendPayout(context: AppContext, task: OutboxTaskRow): Promise<void> {
  const payout = findPayout(context.db, task.subjectId);
  if (payout?.status !== 'pending') {
    return;
  }
  const { amountCents } = payout;
  const result = await context.providers.payments.sendPayout({
    payoutId: payout.providerReferenceId,
    recipientId: payout.userId,
    amountCents,
  });
  const claimUrl = result.status === 'pending' ? (result.claimUrl ?? null) : null;
  const changes = { ...getProgress(payout, result), claimUrl };
  updateTrade(context, payout.tradeId, () => {
    updatePayout(context.db, payout.id, changes);
    const body = describePayout({ ...payout, ...changes });
    if (changes.status === 'succeeded') {
      recordSideEvent(context, payout, 'payout_succeeded', { note: formatMoney(amountCents) });
      notifySide(context, payout, { title: `We’ve sent you ${formatMoney(amountCents)}`, body });
    } else if (claimUrl && !payout.claimUrl) {
      notifySide(context, payout, { title: `Claim your ${formatMoney(amountCents)}`, body });
    }
  });
  assertResolved(task, changes);
}

export function retryRefund(
  context: AppContext,
  authenticatorId: string,
  { tradeId, refundId }: { tradeId: string; refundId: string },
): Promise<void> {
  return updateTradeAndDrain(context, tradeId, ({ sides }) => {
    const refund = sides.flatMap(side => side.refunds).find(({ id }) => id === refundId);
    if (!refund) {
      throw createNotFoundError('refund');
    }
    if (refund.status === 'failed') {
      updateRefund(context.db, refundId, { status: 'pending' });
      recordSideEvent(context, refund, 'refund_retried', { authenticatorId });
    }
    enqueueTradeTask(context, 'sendRefund', refund);
  });
}

/** Releases a compensation payout, or retries any payout that failed. */
export function confirmPayout(
  context: AppContext,
  authenticatorId: string,
  { tradeId, payoutId }: { tradeId: string; payoutId: string },
): Promise<void> {
  return updateTradeAndDrain(context, tradeId, ({ sides }) => {
    const payout = sides.flatMap(side => side.payouts).find(({ id }) => id === payoutId);
    if (!payout) {
      throw createNotFoundError('payout');
    }
    if (payout.status === 'awaiting_confirmation' || payout.status === 'failed') {
      updatePayout(context.db, payoutId, { status: 'pending' });
      recordSideEvent(context, payout, 'payout_confirmed', { authenticatorId });
    }
    enqueueTradeTask(context, 'sendPayout', payout);
  });
}
