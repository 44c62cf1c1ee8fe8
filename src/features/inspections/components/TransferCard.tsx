import type { ReactElement } from 'react';
import type { InspectionSide, InspectionTransfer } from '../../../core/api/generated/types';
import { AmountRow } from '../../../ui/components/AmountRow';
import { Button } from '../../../ui/components/Button';
import { Card } from '../../../ui/components/Layout';
import { Text } from '../../../ui/components/Text';
import { formatUsername } from '../../../ui/format/text';
import { CardHeading } from '../../trades/components/CardHeading';

function getActionLabel({ allowedAction, status }: InspectionTransfer): string {
  if (allowedAction === 'retry_refund') {
    return 'Retry refund';
  }
  return status === 'awaiting_confirmation' ? 'Confirm compensation' : 'Retry payout';
}

interface TransferCardProps {
  side: InspectionSide;
  transfer: InspectionTransfer;
  onSend(transfer: InspectionTransfer): void;
}

/** A refund or payout to the side's member. */
export function TransferCard({ side, transfer, onSend }: TransferCardProps): ReactElement {
  return (
    <Card gap={10}>
      <CardHeading
        title={`Money to ${formatUsername(side.member.username)}`}
        statusPill={transfer.statusPill}
      />
      <AmountRow label={transfer.label} amountCents={transfer.amountCents} isTotal />
      {transfer.allowedAction && transfer.status !== 'awaiting_confirmation' && (
        <Text variant="caption" colour="secondaryText">
          The payment provider hasn’t completed this yet.
        </Text>
      )}
      {transfer.allowedAction && (
        <Button label={getActionLabel(transfer)} requiresNetwork onPress={() => onSend(transfer)} />
      )}
    </Card>
  );
}
