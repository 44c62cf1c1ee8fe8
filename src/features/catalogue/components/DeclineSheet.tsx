import { useState, type ReactElement } from 'react';
import { SHOE_LIMITS } from '../../../core/api/generated/constants';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import type { SheetController } from '../../../ui/components/Sheet';
import { TextField } from '../../../ui/components/TextField';
import { useDeclineShoe } from '../useShoeReview';

interface DeclineSheetProps {
  controller: SheetController;
  shoeId: string;
  onDeclined(): void;
}

export function DeclineSheet({ controller, shoeId, onDeclined }: DeclineSheetProps): ReactElement {
  const declineShoe = useDeclineShoe(shoeId);
  const [reason, setReason] = useState('');
  return (
    <ConfirmSheet
      controller={controller}
      title="Decline this shoe?"
      message="The member keeps their pair, but nobody else can see it or trade for it. They can send corrected details."
      confirmLabel="Decline shoe"
      isDestructive
      mutation={declineShoe}
      onConfirm={() =>
        declineShoe.mutate(reason, { onSuccess: () => controller.closeSheet().then(onDeclined) })
      }
    >
      <TextField
        label="What should they fix?"
        multiline
        maxLength={SHOE_LIMITS.maxReasonLength}
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmSheet>
  );
}
