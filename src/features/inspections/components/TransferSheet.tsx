import type { ReactElement } from 'react';
import type { Inspection, InspectionTransfer } from '../../../core/api/generated/types';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import type { SheetController } from '../../../ui/components/Sheet';
import { useToast } from '../../../ui/components/Toast';
import { formatAmount } from '../../../ui/format/money';
import { formatUsername } from '../../../ui/format/text';
import { confirmPayout, retryRefund } from '../inspections.service';
import type { SideProps } from '../inspectionSides';
import { useInspectionMutation } from '../useInspection';

export function TransferSheet({
  controller,
  inspection,
  side,
}: SideProps & { controller: SheetController<InspectionTransfer> }): ReactElement {
  const showToast = useToast();
  const transfer = controller.value;
  const amount = formatAmount(transfer?.amountCents ?? 0);
  const sendTransfer = useInspectionMutation({
    mutationFn: (api, { id, allowedAction }: InspectionTransfer) =>
      allowedAction === 'retry_refund'
        ? retryRefund(api, inspection.id, id)
        : confirmPayout(api, inspection.id, id),
    errorDisplay: 'inline',
  });

  /** The request succeeds even if the provider refuses the transfer. */
  function reportOutcome({ sides }: Inspection, { id }: InspectionTransfer): void {
    const result = sides.flatMap(({ transfers }) => transfers).find(updated => updated.id === id);
    controller.closeSheet();
    if (result?.allowedAction) {
      showToast('It hasn’t gone through yet. Check again later.', 'danger');
    } else {
      showToast(`${amount} sent`);
    }
  }

  return (
    <ConfirmSheet
      controller={controller}
      title={`Send ${amount} to ${formatUsername(side.member.username)}?`}
      message="It’s paid once, even if you retry, and can’t be taken back."
      confirmLabel={`Send ${amount}`}
      mutation={sendTransfer}
      onConfirm={() => transfer && sendTransfer.mutate(transfer, { onSuccess: reportOutcome })}
    />
  );
}
