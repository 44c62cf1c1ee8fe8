import type { ReactElement } from 'react';
import type { Charge, Payout, Refund } from '../../../core/api/generated/types';
import { AmountRow } from '../../../ui/components/AmountRow';
import { Card, Divider } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';
import { describeChargeTotal, describeRefundLine, describeRefundTotal } from '../trades.messages';
import { CardHeading } from './CardHeading';

export function ChargeCard({ charge }: { charge: Charge }): ReactElement {
  return (
    <Card gap={10}>
      {charge.cashCents > 0 && <AmountRow label="Cash top-up" amountCents={charge.cashCents} />}
      <AmountRow label="Authentication and shipping" amountCents={charge.feeCents} />
      <Divider />
      <AmountRow label={describeChargeTotal(charge)} amountCents={charge.amountCents} isTotal />
    </Card>
  );
}

export function RefundCard({ refund }: { refund: Refund }): ReactElement {
  return (
    <Card gap={10}>
      {refund.lines.map((line, index) => (
        <AmountRow
          key={index}
          label={describeRefundLine(line, refund)}
          amountCents={line.amountCents}
        />
      ))}
      <Divider />
      <AmountRow label={describeRefundTotal(refund)} amountCents={refund.amountCents} isTotal />
      {refund.status === 'pending' && (
        <Notice tone="accent" icon="clock-outline" message="We’ll tell you when it goes through." />
      )}
    </Card>
  );
}

export function PayoutCard({ payout }: { payout: Payout }): ReactElement {
  return (
    <Card gap={6}>
      <CardHeading title="Your payout" statusPill={payout.statusPill} />
      <AmountRow label={payout.label} amountCents={payout.amountCents} isTotal />
    </Card>
  );
}
