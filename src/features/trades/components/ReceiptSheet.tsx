import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import type { SheetController } from '../../../ui/components/Sheet';
import { useConfirmReceipt } from '../useTrade';

interface ReceiptSheetProps {
  controller: SheetController;
  tradeId: string;
}

export function ReceiptSheet({ controller, tradeId }: ReceiptSheetProps): ReactElement {
  const confirmReceipt = useConfirmReceipt(tradeId);
  return (
    <ConfirmSheet
      controller={controller}
      title="Do you have the parcel?"
      message="We’ll mark it as delivered and stop tracking it. This can’t be undone."
      confirmLabel="Yes, I have it"
      cancelLabel="Not yet"
      mutation={confirmReceipt}
      onConfirm={() => confirmReceipt.mutate(undefined, { onSuccess: controller.closeSheet })}
    />
  );
}
