import type { PayoutRow } from '../../db/schema/payments.js';
import type { TradeRow } from '../../db/schema/trades.js';
import { sumCents } from '../../money.js';
import type { SideState } from '../trades/tradeState.rules.js';
import type { StatusPill } from '../trades/tradeSummary.schemas.js';
import {
  findPayment,
  getChargeAmounts,
  getTotalCents,
  hasUnknownCharge,
  hasUnresolvedRefund,
  isPaid,
} from './payments.rules.js';
import type { Card, Charge, Payout, Refund } from './payments.schemas.js';

export const MONEY_LABELS = {
  cash: 'Cash top-up',
  fee: 'Authentication and shipping',
  compensation: 'Compensation for the lost parcel',
};

const PAYOUT_PILLS: Record<PayoutRow['status'] | 'claimable', StatusPill> = {
  awaiting_confirmation: { label: 'Being confirmed', tone: 'neutral' },
  pending: { label: 'On its way', tone: 'neutral' },
  claimable: { label: 'Ready to claim', tone: 'accent' },
  failed: { label: 'Delayed', tone: 'accent' },
  succeeded: { label: 'Paid', tone: 'success' },
};

function findCard(side: SideState): Card | null {
  const payment = findPayment(side, 'succeeded');
  return payment?.cardLast4
    ? { brand: payment.cardBrand ?? 'Card', last4: payment.cardLast4 }
    : null;
}

function toTransferStatus({ status }: Pick<PayoutRow, 'status'>): Refund['status'] {
  return status === 'succeeded' ? status : 'pending';
}

export function toCharge(trade: TradeRow, side: SideState): Charge {
  const amounts = getChargeAmounts(trade, side);
  const unpaidStatus = hasUnknownCharge(side) ? 'processing' : 'unpaid';
  return {
    ...amounts,
    amountCents: getTotalCents(amounts),
    status: isPaid(side) ? 'paid' : unpaidStatus,
    card: findCard(side),
  };
}

export function toRefund(side: SideState): Refund | null {
  if (side.refunds.length === 0) {
    return null;
  }
  const lines = side.refunds.flatMap(refund => [
    { label: MONEY_LABELS.cash, amountCents: refund.cashCents, status: toTransferStatus(refund) },
    { label: MONEY_LABELS.fee, amountCents: refund.feeCents, status: toTransferStatus(refund) },
  ]);
  return {
    amountCents: sumCents(side.refunds, getTotalCents),
    status: hasUnresolvedRefund(side) ? 'pending' : 'succeeded',
    lines: lines.filter(line => line.amountCents > 0),
    card: findCard(side),
  };
}

export function toPayout(payout: PayoutRow): Payout {
  const { id, kind, amountCents, claimUrl } = payout;
  return {
    id,
    kind,
    label: MONEY_LABELS[kind],
    amountCents,
    status: toTransferStatus(payout),
    statusPill: PAYOUT_PILLS[claimUrl ? 'claimable' : payout.status],
    claimUrl,
  };
}
