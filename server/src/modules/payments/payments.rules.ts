import type { PaymentRow } from '../../db/schema/payments.js';
import type { TradeRow } from '../../db/schema/trades.js';
import type { SideState } from '../trades/tradeState.rules.js';

/** The two parts of a charge or a refund. */
export type Amounts = Pick<PaymentRow, 'cashCents' | 'feeCents'>;

export function getTotalCents({ cashCents, feeCents }: Amounts): number {
  return cashCents + feeCents;
}

export function getChargeAmounts(trade: TradeRow, side: SideState): Amounts {
  return {
    cashCents: side.userId === trade.primaryPayerId ? trade.cashCents : 0,
    feeCents: side.feeCents,
  };
}

export function findPayment(side: SideState, status: PaymentRow['status']): PaymentRow | undefined {
  return side.payments.find(payment => payment.status === status);
}

export function isPaid(side: SideState): boolean {
  return findPayment(side, 'succeeded') !== undefined;
}

export function hasUnknownCharge(side: SideState): boolean {
  return findPayment(side, 'unknown') !== undefined;
}

export function hasUnresolvedRefund(side: SideState): boolean {
  return side.refunds.some(refund => refund.status !== 'succeeded');
}

export function hasUnsettledMoney(side: SideState): boolean {
  return (
    hasUnknownCharge(side) ||
    hasUnresolvedRefund(side) ||
    side.payouts.some(payout => payout.status !== 'succeeded')
  );
}
