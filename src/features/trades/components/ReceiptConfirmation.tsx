import type { ReactElement } from 'react';
import type { Trade } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { useSheet } from '../../../ui/components/Sheet';
import { useConfirmReceipt } from '../useTrade';

/** The sheet outlives the button, so that it can close after the action is no longer allowed. */
export function ReceiptConfirmation({ trade }: { trade: Trade }): ReactElement {
  const sheet = useSheet();
  const confirmReceipt = useConfirmReceipt(trade.id);
  return (
    <>
      {trade.allowedActions.includes('confirm_receipt') && (
        <Button label="My parcel has arrived" variant="muted" isCompact onPress={sheet.openSheet} />
      )}
      <ConfirmSheet
        controller={sheet}
        title="Do you have the parcel?"
        message="We’ll mark it as delivered and stop tracking it. This can’t be undone."
        confirmLabel="Yes, I have it"
        cancelLabel="Not yet"
        mutation={confirmReceipt}
        onConfirm={() => confirmReceipt.mutate(undefined, { onSuccess: sheet.closeSheet })}
      />
    </>
  );
}
