import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_BULK_PAIR_COUNT, WILLINGNESS } from '../../../core/api/generated/constants';
import type { ClosetBulkResult, ClosetItem, Willingness } from '../../../core/api/generated/types';
import { Button } from '../../../ui/components/Button';
import { ConfirmSheet } from '../../../ui/components/ConfirmSheet';
import { Row } from '../../../ui/components/Layout';
import { Notice, OfflineNote } from '../../../ui/components/Notice';
import { Footer } from '../../../ui/components/Screen';
import { useSheet, type SheetController } from '../../../ui/components/Sheet';
import { useToast } from '../../../ui/components/Toast';
import { formatCount } from '../../../ui/format/text';
import { useIsNarrowLayout } from '../../../ui/hooks/useIsNarrowLayout';
import { useDeletePairs, useSetWillingnessOfPairs } from '../useClosetMutations';
import type { PairSelection } from '../usePairSelection';
import { SkippedPairsSheet } from './SkippedPairsSheet';
import { WillingnessField } from './WillingnessField';

interface SelectionActionsProps {
  selection: PairSelection;
  onOpenPair(item: ClosetItem): void;
}

/** The footer of selection mode. Keep it mounted, because its report outlives the selection. */
export function SelectionActions({ selection, onOpenPair }: SelectionActionsProps): ReactElement {
  const showToast = useToast();
  const isNarrow = useIsNarrowLayout();
  const [willingness, setWillingness] = useState<Willingness>(WILLINGNESS.open);
  const updatePairs = useSetWillingnessOfPairs();
  const deletePairs = useDeletePairs();
  const willingnessSheet = useSheet();
  const deleteSheet = useSheet();
  const skippedSheet = useSheet<ClosetBulkResult['skippedItems']>();

  const itemIds = selection.selectedIds ?? [];
  const pairCount = formatCount(itemIds.length, 'pair');
  const isOverLimit = itemIds.length > MAX_BULK_PAIR_COUNT;
  const isDisabled = itemIds.length === 0 || isOverLimit;

  async function reportResult(
    { changedItemIds, skippedItems }: ClosetBulkResult,
    sheet: SheetController,
    outcome: string,
  ): Promise<void> {
    await sheet.closeSheet();
    selection.setSelectedIds(null);
    if (changedItemIds.length > 0) {
      showToast(`${formatCount(changedItemIds.length, 'pair')} ${outcome}`);
    }
    if (skippedItems.length > 0) {
      skippedSheet.openSheet(skippedItems);
    }
  }

  return (
    <>
      {selection.selectedIds && (
        <Footer>
          <OfflineNote action="change pairs" />
          {isOverLimit && (
            <Notice message={`Select up to ${MAX_BULK_PAIR_COUNT} pairs at a time.`} />
          )}
          <Row wraps gap={8}>
            <Button
              label="Delete"
              icon={isNarrow ? undefined : 'trash-can-outline'}
              variant="secondary"
              disabled={isDisabled}
              requiresNetwork
              onPress={deleteSheet.openSheet}
              style={styles.action}
            />

            <Button
              label="Set willingness"
              disabled={isDisabled}
              requiresNetwork
              onPress={willingnessSheet.openSheet}
              style={styles.action}
            />
          </Row>
        </Footer>
      )}
      <ConfirmSheet
        controller={willingnessSheet}
        title={`Change ${pairCount}`}
        message="Collectors can ask for Open and Maybe pairs."
        confirmLabel={`Update ${pairCount}`}
        mutation={updatePairs}
        onConfirm={() =>
          updatePairs.mutate(
            { itemIds, willingness },
            { onSuccess: result => reportResult(result, willingnessSheet, 'updated') },
          )
        }
      >
        <WillingnessField value={willingness} onChange={setWillingness} />
        {willingness === WILLINGNESS.untouchable && (
          <Notice
            tone="accent"
            message="Any pending offer that asks for one of these pairs will expire."
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        controller={deleteSheet}
        title={`Delete ${pairCount}?`}
        message="Their photos go too, and you can’t undo this. A pair in an offer or a trade stays."
        confirmLabel={`Delete ${pairCount}`}
        isDestructive
        mutation={deletePairs}
        onConfirm={() =>
          deletePairs.mutate(itemIds, {
            onSuccess: result => reportResult(result, deleteSheet, 'deleted'),
          })
        }
      />
      <SkippedPairsSheet controller={skippedSheet} onOpenPair={onOpenPair} />
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
