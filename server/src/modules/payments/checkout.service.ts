import type { AppContext } from '../../context.js';
import { createId } from '../../db/ids.js';
import type { PaymentRow } from '../../db/schema/payments.js';
import type { SideKey } from '../../db/schema/trades.js';
import { ApiError, createNotFoundError } from '../../http/ApiError.js';
import { findAddress } from '../account/address.repository.js';
import type { Address } from '../account/address.schemas.js';
import { updateTradeAndDrain } from '../trades/settlement.service.js';
import { canPay } from '../trades/tradeActions.rules.js';
import { formatTradeCode } from '../trades/tradeCode.rules.js';
import { updateTradeSide } from '../trades/trades.repository.js';
import { getSide, type SideState, type TradeState } from '../trades/tradeState.rules.js';
import { getTradeState } from '../trades/tradeState.service.js';
import { enqueueTradeTask } from '../trades/tradeTasks.js';
import { findPaymentById, insertPayment, updatePayment } from './payments.repository.js';
import {
  findPayment,
  getChargeAmounts,
  getTotalCents,
  hasUnknownCharge,
  isPaid,
} from './payments.rules.js';
import type { Checkout } from './payments.schemas.js';

function createPaymentError(status: PaymentRow['status'] | undefined): ApiError {
  switch (status) {
    case 'declined':
      return new ApiError(402, 'card_declined', 'Your card was declined. Try another card.');
    case 'created':
      return new ApiError(402, 'card_required', 'Your card wasn’t confirmed. Enter it again.');
    case 'unknown':
      return new ApiError(
        409,
        'payment_processing',
        'We’re still confirming your payment. There’s no need to pay again.',
      );
    default:
      return new ApiError(
        409,
        'checkout_expired',
        'This checkout has ended and you weren’t charged. Open the trade to see where it stands.',
      );
  }
}

function assertPayable(context: AppContext, state: TradeState, side: SideState): void {
  if (isPaid(side)) {
    throw new ApiError(409, 'already_paid', 'You’ve already paid for this trade.');
  }
  if (hasUnknownCharge(side)) {
    throw createPaymentError('unknown');
  }
  if (!canPay(state, side, context.clock.getTime())) {
    throw new ApiError(409, 'trade_closed', 'This trade has ended, so there’s nothing to pay.');
  }
}

function getShippingAddress(context: AppContext, userId: string): Address {
  const address = findAddress(context.db, userId);
  if (!address) {
    throw new ApiError(422, 'address_required', 'Add your shipping address before you pay.');
  }
  return address;
}

function findOrCreatePayment(context: AppContext, state: TradeState, userId: string): PaymentRow {
  const side = getSide(state, userId);
  assertPayable(context, state, side);
  updateTradeSide(context.db, side, { address: getShippingAddress(context, userId) });
  return (
    findPayment(side, 'created') ??
    insertPayment(context.db, {
      id: createId(),
      tradeId: side.tradeId,
      userId,
      ...getChargeAmounts(state.trade, side),
      status: 'created',
      createdAt: context.clock.getTime(),
    })
  );
}

/** Repeats the side's open checkout, unless the provider has declined its card. */
export async function startCheckout(
  context: AppContext,
  { tradeId, userId }: SideKey,
): Promise<Checkout> {
  const openPayment = findPayment(getSide(getTradeState(context, tradeId), userId), 'created');
  if (openPayment) {
    enqueueTradeTask(context, 'reconcilePayment', openPayment);
    await context.outbox.drainGroup(tradeId);
  }

  const state = getTradeState(context, tradeId);
  const payment = context.transactions.runAtomically(() =>
    findOrCreatePayment(context, state, userId),
  );
  const { id: paymentId, cashCents, feeCents } = payment;
  const amountCents = getTotalCents(payment);
  try {
    const { clientParameters } = await context.providers.payments.createPayment({
      paymentId,
      amountCents,
      description: `Crosslace trade ${formatTradeCode(state.trade.code)}`,
    });
    return { paymentId, amountCents, cashCents, feeCents, clientParameters };
  } catch (error) {
    context.logger.warn({ err: error, paymentId }, 'createPayment failed');
    throw new ApiError(
      503,
      'payments_unavailable',
      'We can’t take payments right now. You weren’t charged. Try again in a minute.',
    );
  }
}

/** Resolves once the payment has succeeded, and otherwise rejects with its current state. */
export async function capturePayment(
  context: AppContext,
  { tradeId, userId }: SideKey,
  paymentId: string,
): Promise<void> {
  const { db } = context;
  await updateTradeAndDrain(context, tradeId, state => {
    const side = getSide(state, userId);
    const payment = side.payments.find(candidate => candidate.id === paymentId);
    if (!payment) {
      throw createNotFoundError('payment');
    }
    if (payment.status === 'created') {
      assertPayable(context, state, side);
      // The member may have edited their address since the checkout started.
      updateTradeSide(db, side, { address: getShippingAddress(context, userId) });
      updatePayment(db, paymentId, { status: 'unknown' });
      enqueueTradeTask(context, 'reconcilePayment', payment);
    }
  });
  const status = findPaymentById(db, paymentId)?.status;
  if (status !== 'succeeded') {
    throw createPaymentError(status);
  }
}
