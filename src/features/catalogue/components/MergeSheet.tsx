import { useState, type ReactElement } from 'react';
import type { Shoe } from '../../../core/api/generated/types';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { Icon } from '../../../ui/components/Icon';
import { Card, Divider } from '../../../ui/components/Layout';
import { ListRow } from '../../../ui/components/ListRow';
import type { SheetController } from '../../../ui/components/Sheet';
import { joinDetails } from '../../../ui/format/text';
import { SIZE_SCALE_LABELS } from '../sizes';
import { useMergeShoe } from '../useShoeReview';
import { ShoeRow } from './ShoeRow';

interface MergeSheetProps {
  /** Opened with the approved shoe to merge into. */
  controller: SheetController<Shoe>;
  pendingShoe: Shoe;
  onMerged(): void;
}

export function MergeSheet({ controller, pendingShoe, onMerged }: MergeSheetProps): ReactElement {
  const mergeShoe = useMergeShoe(pendingShoe.id);
  const [keepsSku, setKeepsSku] = useState(false);
  const targetShoe = controller.value;

  function confirmMerge(): void {
    if (targetShoe) {
      mergeShoe.mutate(
        { targetShoeId: targetShoe.id, keepsSku },
        { onSuccess: () => controller.closeSheet().then(onMerged) },
      );
    }
  }

  return (
    <ConfirmSheet
      controller={controller}
      title="Merge into this shoe?"
      message={`The member’s pairs of “${pendingShoe.name}” become pairs of this shoe and can be traded. This can’t be undone.`}
      confirmLabel="Merge shoes"
      mutation={mergeShoe}
      onConfirm={confirmMerge}
    >
      {targetShoe && (
        <Card gap={0}>
          <ShoeRow
            shoe={targetShoe}
            detail={joinDetails(targetShoe.sku, SIZE_SCALE_LABELS[targetShoe.sizeCategory])}
          />
          <Divider />
          <ListRow
            role="checkbox"
            aria-checked={keepsSku}
            title={`Keep ${pendingShoe.sku}`}
            detail="Only if it is a real style code of this shoe."
            trailing={<Icon name={keepsSku ? 'checkbox-marked' : 'checkbox-blank-outline'} />}
            onPress={() => setKeepsSku(!keepsSku)}
          />
        </Card>
      )}
    </ConfirmSheet>
  );
}
