import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { RefundRow } from '../../db/schema/payments.js';
import { isOpen, type SideState, type TradeState } from '../trades/tradeState.rules.js';
import { enqueueTradeTask } from '../trades/tradeTasks.js';
import { updatePayment } from './payments.repository.js';
import { findPayment, getTotalCents } from './payments.rules.js';
import { insertPayout, insertRefund } from './transfers.repository.js';
import {
  calculateCashPayoutDue,
  calculateCompensationDue,
  calculateRefundDue,
} from './transfers.rules.js';

type TransferFields = Pick<
  RefundRow,
  'id' | 'tradeId' | 'userId' | 'status' | 'providerReferenceId' | 'createdAt'
>;

function createTransferFields(context: AppContext, { tradeId, userId }: SideState): TransferFields {
  const id = createId();
  const createdAt = context.clock.getTime();
  return { id, tradeId, userId, status: 'pending', providerReferenceId: id, createdAt };
}

function cancelUnusedCheckout(context: AppContext, { trade }: TradeState, side: SideState): void {
  const payment = findPayment(side, 'created');
  if (payment && !isOpen(trade)) {
    updatePayment(context.db, payment.id, { status: 'cancelled' });
    enqueueTradeTask(context, 'reconcilePayment', payment);
  }
}

function createDueRefund(context: AppContext, state: TradeState, side: SideState): void {
  const payment = findPayment(side, 'succeeded');
  const amounts = calculateRefundDue(state, side);
  if (payment && getTotalCents(amounts) > 0) {
    const fields = createTransferFields(context, side);
    const refund = insertRefund(context.db, { ...fields, ...amounts, paymentId: payment.id });
    enqueueTradeTask(context, 'sendRefund', refund);
  }
}

function createDueCashPayout(context: AppContext, state: TradeState, side: SideState): void {
  const amountCents = calculateCashPayoutDue(state, side);
  if (amountCents > 0) {
    const fields = createTransferFields(context, side);
    const payout = insertPayout(context.db, { ...fields, kind: 'cash', amountCents });
    enqueueTradeTask(context, 'sendPayout', payout);
  }
}

function createDueCompensation(context: AppContext, state: TradeState, side: SideState): void {
  const amountCents = calculateCompensationDue(state, side);
  if (amountCents > 0) {
    insertPayout(context.db, {
      ...createTransferFields(context, side),
      kind: 'compensation',
      amountCents,
      status: 'awaiting_confirmation',
    });
  }
}

/** Creates the refunds and payouts that `side` is owed and does not have yet. */
export function settleMoney(context: AppContext, state: TradeState, side: SideState): void {
  cancelUnusedCheckout(context, state, side);
  createDueRefund(context, state, side);
  createDueCashPayout(context, state, side);
  createDueCompensation(context, state, side);
}
