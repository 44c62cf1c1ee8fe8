import type { ReactElement } from 'react';
import type { ClosetBulkResult, ClosetItem } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { Pill } from '../../../ui/components/Pill';
import { Sheet, type SheetController } from '../../../ui/components/Sheet';
import { Text } from '../../../ui/components/Text';
import { formatCount } from '../../../ui/format/text';
import { PairRow } from './PairRow';

const REASON_LABELS = { locked: 'In a trade', in_offer: 'In an offer' };

interface SkippedPairsSheetProps {
  controller: SheetController<ClosetBulkResult['skippedItems']>;
  onOpenPair(item: ClosetItem): void;
}

export function SkippedPairsSheet({
  controller,
  onOpenPair,
}: SkippedPairsSheetProps): ReactElement {
  const skippedItems = controller.value ?? [];

  async function openPair(item: ClosetItem): Promise<void> {
    await controller.closeSheet();
    onOpenPair(item);
  }

  return (
    <Sheet
      controller={controller}
      title={`We skipped ${formatCount(skippedItems.length, 'pair')}`}
      footer={<Button label="Done" variant="secondary" onPress={controller.closeSheet} />}
    >
      <Text colour="secondaryText">Open a pair to see the offer or trade that holds it.</Text>
      {skippedItems.map(({ item, reason }) => (
        <PairRow key={item.id} pair={item} onPress={() => openPair(item)}>
          <Pill label={REASON_LABELS[reason]} />
        </PairRow>
      ))}
    </Sheet>
  );
}
